import type { Card } from './cards';
import type { PastAction } from './pastActions';

/** How an earlier mark shaped the choice. */
export interface Lesson {
  kind: 'encore' | 'same_approach' | 'other_approach';
  card: Card;
}

export const isVerdict = ({ mark }: PastAction): boolean => mark === 'helped' || mark === 'not_helped';

/** Only the previous guide's marks are spoken of, so that no mark is reported week after week. */
export const freshVerdicts = (past: PastAction[]): PastAction[] =>
  past.filter((action) => action.weeksAgo === past[0]?.weeksAgo && isVerdict(action));

/** The lesson behind each card of a guide, if any. A marked action is named once, in its own section if possible. */
export function lessonsBehind(cards: Card[], past: PastAction[]): Map<Card, Lesson> {
  const lessons = new Map<Card, Lesson>();
  for (const card of cards) {
    if (past.find((action) => action.card === card)?.mark === 'helped')
      lessons.set(card, { kind: 'encore', card });
  }
  for (const { card: marked, mark } of freshVerdicts(past)) {
    const alike = cards.filter(({ approach }) => approach === marked.approach);
    const isOwn = ({ section }: Card): boolean => section === marked.section;
    const places =
      mark === 'helped' ? [...alike.filter(isOwn), ...alike] : alike.length === 0 ? cards.filter(isOwn) : [];
    const place = places.find((card) => !lessons.has(card));
    if (place && !cards.includes(marked))
      lessons.set(place, { kind: mark === 'helped' ? 'same_approach' : 'other_approach', card: marked });
  }
  return lessons;
}
