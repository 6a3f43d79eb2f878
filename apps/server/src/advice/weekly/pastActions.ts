import { type Day, daysBetween } from '@sherbet/core/calendar';
import type { ActionMark } from '@sherbet/core/guide';
import { type Card, CARDS_BY_ID } from './cards';

/** How far back the planner looks. */
export const REMEMBERED_WEEKS = 26;

export interface GuideTrail {
  weekStart: Day;
  cardIds: string[];
  signalKeys: string[];
  marks: Record<string, ActionMark | null>;
}

export interface PastAction {
  card: Card;
  /** 0 for an earlier version of this week's guide. */
  weeksAgo: number;
  mark: ActionMark | null;
}

/** Newest first. It includes actions that were marked and then replaced. */
export function pastActionsOf(trails: GuideTrail[], weekStart: Day): PastAction[] {
  return trails
    .flatMap(({ weekStart: then, cardIds, marks }) => {
      const weeksAgo = daysBetween(then, weekStart) / 7;
      return [...new Set([...cardIds, ...Object.keys(marks)])].flatMap((id) => {
        const card = CARDS_BY_ID.get(id);
        return card ? [{ card, weeksAgo, mark: marks[id] ?? null }] : [];
      });
    })
    .sort((a, b) => a.weeksAgo - b.weeksAgo);
}
