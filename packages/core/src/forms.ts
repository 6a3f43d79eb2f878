import type { ObservedBand } from './age';
import { AXES, type Axis } from './axes';
import type { Statement } from './content/shapes';
import { PARENT_STATEMENTS } from './content/statements/parent';
import { PRESCHOOLER_STATEMENTS } from './content/statements/preschooler';
import { SCHOOLCHILD_STATEMENTS } from './content/statements/schoolchild';
import { TEEN_STATEMENTS } from './content/statements/teen';
import { TODDLER_STATEMENTS } from './content/statements/toddler';

/** Stored with each set. Changing what a statement asks means a new version beside this one. */
export const FORM_VERSION = 1;

export const ANSWER_LABELS = [
  '전혀 안 그래요',
  '별로 안 그래요',
  '가끔 그래요',
  '자주 그래요',
  '항상 그래요',
] as const;
export const answerLabel = (answer: number): string => ANSWER_LABELS[answer - 1] ?? '';

const STATEMENTS: Record<ObservedBand | 'parent', Record<Axis, Statement[]>> = {
  toddler: TODDLER_STATEMENTS,
  preschooler: PRESCHOOLER_STATEMENTS,
  schoolchild: SCHOOLCHILD_STATEMENTS,
  teen: TEEN_STATEMENTS,
  parent: PARENT_STATEMENTS,
};

export interface FormItem extends Statement {
  axis: Axis;
  /** Its place in the stored answers. */
  slot: number;
}

/** In the order shown: the axes take turns, so that one answer does not colour the next. */
export function itemsOf(form: ObservedBand | 'parent'): FormItem[] {
  const perAxis = STATEMENTS[form].leadership.length;
  return AXES.flatMap((axis) => STATEMENTS[form][axis].map((statement) => ({ ...statement, axis })))
    .map((item, slot) => ({ ...item, slot }))
    .sort((a, b) => (a.slot % perAxis) - (b.slot % perAxis));
}
