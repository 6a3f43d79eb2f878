import { CONCERNS, type Concern } from './concerns';
import { Passage, type Span } from './passage';
import { RULES, type Rule } from './rules';
import { DENIED } from './vocabulary/grammar';
import type { Words } from './words';

/** About a sentence, in letters. */
const DEFAULT_REACH = 40;

function concernAt(passage: Passage, rule: Rule, sign: Span): Concern | undefined {
  const reach = rule.reach ?? DEFAULT_REACH;
  const isNear = (words: Words): boolean => passage.has(words, sign.start - reach, sign.end + reach);
  if (rule.near && !rule.near.every(isNear)) return undefined;
  if (rule.hints && rule.hints.of.filter(isNear).length < rule.hints.atLeast) return undefined;
  if (rule.unless?.some(isNear) || passage.has(DENIED, sign.end, sign.end + 1)) return undefined;
  return typeof rule.concern === 'string' ? rule.concern : rule.concern(passage, sign);
}

/** The concerns that a parent's message or note raises, most urgent first. Empty when none is found. */
export function screenForConcerns(text: string): Concern[] {
  const passage = new Passage(text);
  const found = new Set<Concern | undefined>();
  for (const rule of RULES) {
    for (const sign of passage.find(rule.sign)) found.add(concernAt(passage, rule, sign));
  }
  return CONCERNS.filter((concern) => found.has(concern));
}
