import { CONCERNS, type Concern } from './concerns';
import { Passage } from './passage';
import { concernAt } from './rule';
import { RULES } from './rules';
import { SCORECARDS } from './scorecards';

const ALL_RULES = [...RULES, ...SCORECARDS];

/** The concerns that a parent's message or note raises, most urgent first. Empty when none is found. */
export function screenForConcerns(text: string): Concern[] {
  const passage = new Passage(text);
  const found = new Set<Concern | undefined>();
  for (const rule of ALL_RULES) {
    for (const sign of passage.find(rule.sign)) found.add(concernAt(passage, rule, sign));
  }
  return CONCERNS.filter((concern) => found.has(concern));
}
