import { addDays, type Day, isDay, partsOf, toDay, WEEKDAY_LABELS, weekdayOf } from './calendar';

const SEPARATED = /^(\d{4})\s*[-./년\s]\s*(\d{1,2})\s*[-./월\s]\s*(\d{1,2})\s*[.일]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;

/** Reads the year-first spellings that Koreans type. A two-digit or trailing year is ambiguous: null. */
export function parseDay(typed: string): Day | null {
  if (isDay(typed)) return typed;
  const text = typed.normalize('NFKC').trim();
  const match = SEPARATED.exec(text) ?? COMPACT.exec(text);
  if (!match) return null;
  const day = toDay(Number(match[1]), Number(match[2]), Number(match[3]));
  return isDay(day) ? day : null;
}

export function formatMonthDay(day: Day): string {
  const { month, date } = partsOf(day);
  return `${month}월 ${date}일`;
}

export const formatFullDay = (day: Day): string => `${partsOf(day).year}년 ${formatMonthDay(day)}`;
export const formatWeekday = (weekday: number): string => `${WEEKDAY_LABELS[weekday] ?? ''}요일`;
export const formatDayWithWeekday = (day: Day): string =>
  `${formatMonthDay(day)} ${formatWeekday(weekdayOf(day))}`;

export const formatWeek = (monday: Day): string => formatDayRange(monday, addDays(monday, 6));

export const formatDayRange = (first: Day, last: Day): string =>
  first === last ? formatMonthDay(first) : `${formatMonthDay(first)}~${formatMonthDay(last)}`;
