import type { ObservedBand } from '@sherbet/core/age';
import type { Axis, Scores } from '@sherbet/core/axes';
import { itemsOf } from '@sherbet/core/forms';

/** A submitted check, as the planners see it. */
export interface Observed {
  form: ObservedBand;
  answers: number[];
  scores: Scores;
}

export interface AnsweredStatement {
  text: string;
  answer: number;
}

/** The statements that speak most for an axis, or least: those answered 자주 or more (별로 or less), else the nearest. */
export function tellingStatements(
  observed: Observed,
  axis: Axis,
  end: 'highest' | 'lowest',
): AnsweredStatement[] {
  const answered = itemsOf(observed.form)
    .filter((item) => item.axis === axis)
    .map(({ text, slot }) => ({ text, answer: observed.answers[slot] ?? 0 }));
  const answers = answered.map(({ answer }) => answer);
  return answered.filter(({ answer }) =>
    end === 'highest'
      ? answer >= Math.min(4, Math.max(...answers))
      : answer <= Math.max(2, Math.min(...answers)),
  );
}

export const suitsAge = ({ ages }: { ages: readonly [number, number] }, age: number): boolean =>
  ages[0] <= age && age <= ages[1];
