import { type Day, daysBetween } from './calendar';

export const MEASURES = ['mood', 'energy', 'sleep'] as const;
export type Measure = (typeof MEASURES)[number];
export type Ratings = Record<Measure, number>;
export type RatedDay = Ratings & { date: Day };

export const MEASURE_LABELS: Record<Measure, string> = { mood: '기분', energy: '활력', sleep: '잠' };

export const BACKFILL_DAYS = 6;

/** Judged against the day of entry, so a write that waited in the queue is still accepted. */
export function checkInDateProblem(date: Day, enteredOn: Day, birthDate?: Day): string | null {
  if (birthDate && date < birthDate) return '태어나기 전의 날짜는 기록할 수 없어요.';
  const daysBack = daysBetween(date, enteredOn);
  if (daysBack < 0) return '아직 오지 않은 날짜는 기록할 수 없어요.';
  if (daysBack > BACKFILL_DAYS) return `${BACKFILL_DAYS}일 전까지의 날짜만 기록할 수 있어요.`;
  return null;
}
