import { scoreAnswers } from '@sherbet/core/scoring';
import fc from 'fast-check';

const fiveEach = (...byAxis: number[]) => byAxis.flatMap((answer) => Array(5).fill(answer));
const aroundLevel = fc
  .integer({ min: 1, max: 4 })
  .chain((min) => fc.array(fc.integer({ min, max: Math.min(5, min + 2) }), { minLength: 5, maxLength: 5 }));

export const AGES = [...Array(20).keys()];
export const FLOOR = fiveEach(1, 1, 1, 1, 1, 1);
export const MIDDLE = fiveEach(3, 3, 3, 3, 3, 3);
export const CEILING = fiveEach(5, 5, 5, 5, 5, 5);
export const ORDINARY = fiveEach(3, 4, 5, 3, 1, 2);

/** Answers: the extremes, one high axis in each place, and a fixed random sample. */
export const PROFILES = [
  FLOOR,
  MIDDLE,
  CEILING,
  ...[0, 1, 2, 3, 4, 5].map((high) => fiveEach(...Array(6).fill(1).with(high, 5))),
  ...fc
    .sample(fc.array(aroundLevel, { minLength: 6, maxLength: 6 }), { seed: 20270106, numRuns: 12 })
    .map((axes) => axes.flat()),
];
export const SCORES = PROFILES.map(scoreAnswers);
