import type { Concern } from './concerns';
import type { Passage, Span } from './passage';
import type { Attribution } from './roles';
import { DENIED } from './vocabulary/grammar';
import type { Words } from './words';

/** Each list within reach adds its points once, and the sum must come to `needs`. */
export interface Score {
  needs: number;
  points: [Words, number][];
}

export interface Rule {
  concern: Concern | Attribution;
  sign: Words;
  /** A word from each of these lists must be within reach of the sign. */
  near?: Words[];
  /** An innocent explanation within reach cancels this sign, and no other. */
  unless?: Words[];
  score?: Score;
  /** In letters, on either side. */
  reach?: number;
}

/** About a sentence. */
const DEFAULT_REACH = 40;

export function atLeast(needs: number, ...lists: Words[]): Score {
  return { needs, points: lists.map((words) => [words, 1]) };
}

/** The concern that one occurrence of a rule's sign raises, if the words around it bear it out. */
export function concernAt(passage: Passage, rule: Rule, sign: Span): Concern | undefined {
  const { concern, near = [], unless = [], score, reach = DEFAULT_REACH } = rule;
  const isNear = (words: Words): boolean => passage.has(words, sign.start - reach, sign.end + reach);
  if (!near.every(isNear) || unless.some(isNear)) return undefined;
  if (score && !reaches(score, isNear)) return undefined;
  if (passage.has(DENIED, sign.end, sign.end + 1)) return undefined;
  return typeof concern === 'string' ? concern : concern(passage, sign);
}

function reaches({ needs, points }: Score, isNear: (words: Words) => boolean): boolean {
  const sum = (sign: number): number =>
    points.reduce((total, [words, value]) => (value * sign > 0 && isNear(words) ? total + value : total), 0);
  // Most messages fall short, and then the lists that count against need not be searched.
  const gained = sum(1);
  return gained >= needs && gained + sum(-1) >= needs;
}
