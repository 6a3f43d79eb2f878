/** A calendar day as `YYYY-MM-DD`. Days never pass through `Date`, so no time zone can shift them. */
export type Day = string;

export const KOREA_OFFSET_MINUTES = 540;
export const WEEKDAY_LABELS = ['월', '화', '수', '목', '금', '토', '일'] as const;

const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
/** From 1 March of year 0 to 1 January 1970. */
const DAYS_BEFORE_EPOCH = 719_468;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

export function toDay(year: number, month: number, date: number): Day {
  return `${pad(year, 4)}-${pad(month)}-${pad(date)}`;
}

export function partsOf(day: Day): { year: number; month: number; date: number } {
  return { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)), date: Number(day.slice(8, 10)) };
}

// Years are counted from March here, which puts the leap day last.
const daysBeforeYear = (year: number): number =>
  year * 365 + Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
const daysBeforeMonth = (monthsSinceMarch: number): number => Math.floor((153 * monthsSinceMarch + 2) / 5);

function toSerial(day: Day): number {
  const { year, month, date } = partsOf(day);
  return daysBeforeYear(month < 3 ? year - 1 : year) + daysBeforeMonth((month + 9) % 12) + date - 1;
}

function fromSerial(serial: number): Day {
  let year = Math.floor(serial / 365.2425) + 1;
  while (daysBeforeYear(year) > serial) year -= 1;
  const dayOfYear = serial - daysBeforeYear(year);
  const monthsSinceMarch = Math.floor((5 * dayOfYear + 2) / 153);
  const month = ((monthsSinceMarch + 2) % 12) + 1;
  return toDay(month < 3 ? year + 1 : year, month, dayOfYear - daysBeforeMonth(monthsSinceMarch) + 1);
}

export const isDay = (text: string): boolean =>
  /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && fromSerial(toSerial(text)) === text;

export const addDays = (day: Day, count: number): Day => fromSerial(toSerial(day) + count);
export const daysBetween = (from: Day, to: Day): number => toSerial(to) - toSerial(from);

/** Monday is 0. */
export const weekdayOf = (day: Day): number => (toSerial(day) + 2) % 7;
export const mondayOf = (day: Day): Day => addDays(day, -weekdayOf(day));

export const daysEndingOn = (last: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(last, index - count + 1));

/** A date that the month lacks becomes the first of the next month, as birthdays do. */
export function addMonths(day: Day, count: number): Day {
  const { year, month, date } = partsOf(day);
  const inMonth = (months: number, dayOfMonth: number): Day =>
    toDay(Math.floor(months / 12), (months % 12) + 1, dayOfMonth);
  const target = year * 12 + month - 1 + count;
  return isDay(inMonth(target, date)) ? inMonth(target, date) : inMonth(target + 1, 1);
}

export const dayAtOffset = (epochMs: number, offsetMinutes: number): Day =>
  fromSerial(Math.floor((epochMs + offsetMinutes * MS_PER_MINUTE) / MS_PER_DAY) + DAYS_BEFORE_EPOCH);

export const koreaDay = (epochMs: number): Day => dayAtOffset(epochMs, KOREA_OFFSET_MINUTES);
export const koreaWeek = (epochMs: number): Day => mondayOf(koreaDay(epochMs));

/** An instant as ISO 8601 with the given offset, so that it also tells the writer's own date. */
export function toStamp(epochMs: number, offsetMinutes: number): string {
  const wallClock = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, -1);
  const size = Math.abs(offsetMinutes);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${pad(Math.floor(size / 60))}:${pad(size % 60)}`;
}

export function offsetOf(stamp: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d{2}):(\d{2})$/.exec(stamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}
