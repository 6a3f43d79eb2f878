import { type Day, dayAtOffset, toStamp } from '@sherbet/core/calendar';

const offsetAt = (epochMs: number): number => -new Date(epochMs).getTimezoneOffset();

export const phoneDay = (epochMs: number): Day => dayAtOffset(epochMs, offsetAt(epochMs));

/** The time of an edit. It falls after the version that it replaces, even on a slow clock. */
export function editStamp(epochMs: number, replaces?: string): string {
  const at = Math.max(epochMs, replaces ? Date.parse(replaces) + 1 : 0);
  return toStamp(at, offsetAt(at));
}
