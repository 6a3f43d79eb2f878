export interface DraftAnswers {
  answers: (number | null)[];
  /** When each answer was given, in epoch milliseconds; 0 while unanswered. */
  answeredAt: number[];
}

/** Item by item, the later answer wins. An unanswered item never erases an answer. */
export function mergeDrafts(stored: DraftAnswers, incoming: DraftAnswers): DraftAnswers {
  const sourceOf = (slot: number): DraftAnswers =>
    incoming.answers[slot] != null && (incoming.answeredAt[slot] ?? 0) >= (stored.answeredAt[slot] ?? 0)
      ? incoming
      : stored;
  return {
    answers: stored.answers.map((_, slot) => sourceOf(slot).answers[slot] ?? null),
    answeredAt: stored.answers.map((_, slot) => sourceOf(slot).answeredAt[slot] ?? 0),
  };
}

export const blankDraft = (itemCount: number): DraftAnswers => ({
  answers: Array<null>(itemCount).fill(null),
  answeredAt: Array<number>(itemCount).fill(0),
});
