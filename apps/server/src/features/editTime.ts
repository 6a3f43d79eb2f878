import { type Day, dayAtOffset, KOREA_OFFSET_MINUTES, offsetOf } from '@sherbet/core/calendar';

/** A phone that is a few minutes fast may still start its new day. */
const CLOCK_TOLERANCE_MS = 15 * 60_000;

/** When a write was made, and on which of the phone's days. A fast clock earns no lead over later edits. */
export function editTime(editedAt: string | undefined, now: number): { at: Date; day: Day } {
  const claimed = editedAt ? Date.parse(editedAt) : now;
  const offset = editedAt ? offsetOf(editedAt) : KOREA_OFFSET_MINUTES;
  return {
    at: new Date(Math.min(claimed, now)),
    day: dayAtOffset(Math.min(claimed, now + CLOCK_TOLERANCE_MS), offset),
  };
}
