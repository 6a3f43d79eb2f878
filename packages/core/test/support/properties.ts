import fc from 'fast-check';
import { scoreAnswers } from '../../src/scoring';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

/** Checks a property on the fixed seed. */
export const forAll = <T>(values: fc.Arbitrary<T>, check: (value: T) => void) =>
  fc.assert(fc.property(values, (value) => void check(value)));

export const DAY_MS = 86_400_000;
export const isoDay = (epochMs: number) => new Date(epochMs).toISOString().slice(0, 10);

export const rating = fc.integer({ min: 1, max: 5 });
export const ratings = (count: number) => fc.array(rating, { minLength: count, maxLength: count });
export const anyScores = ratings(30).map(scoreAnswers);

/** From 1901 to 2169. */
export const anyDay = fc.integer({ min: -25_000, max: 73_000 }).map((count) => isoDay(count * DAY_MS));

export const scoresOf = (
  ...[leadership, sociability, creativity, inquisitiveness, perseverance, empathy]: number[]
) => ({
  leadership,
  sociability,
  creativity,
  inquisitiveness,
  perseverance,
  empathy,
});
