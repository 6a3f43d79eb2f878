import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  dayAtOffset,
  daysBetween,
  daysEndingOn,
  isDay,
  koreaWeek,
  mondayOf,
  offsetOf,
  partsOf,
  toDay,
  toStamp,
  weekdayOf,
} from '../src/calendar';
import { checkInDateProblem } from '../src/checkIns';
import { anyDay, DAY_MS, forAll, isoDay } from './support/properties';

function utcOf(day) {
  const { year, month, date } = partsOf(day);
  return Date.UTC(year, month - 1, date);
}

describe('days', () => {
  it('add and subtract as UTC does', () =>
    forAll(fc.tuple(anyDay, fc.integer({ min: -9000, max: 9000 })), ([day, count]) => {
      expect(addDays(day, count)).toBe(isoDay(utcOf(day) + count * DAY_MS));
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }));

  it('run without a gap through leap years and centuries', () => {
    const days = daysEndingOn('2101-03-01', 75_000);
    expect(
      days.filter((day, index) => day !== isoDay(Date.UTC(2101, 2, 1) - (74_999 - index) * DAY_MS)),
    ).toEqual([]);
  });

  it('fall in weeks that start on Monday', () =>
    forAll(anyDay, (day) => {
      const sinceMonday = (new Date(utcOf(day)).getUTCDay() + 6) % 7;
      expect(weekdayOf(day)).toBe(sinceMonday);
      expect(mondayOf(day)).toBe(isoDay(utcOf(day) - sinceMonday * DAY_MS));
    }));

  it('exist only if the calendar has them', () => {
    for (const year of [1900, 2000, 2024, 2027]) {
      for (let month = 0; month <= 13; month++) {
        for (const day of [0, 1, 28, 29, 30, 31, 32].map((date) => toDay(year, month, date)))
          expect(isDay(day), day).toBe(isoDay(utcOf(day)) === day);
      }
    }
    expect(['', '2027-1-6', '2027-01-06\n', '2027-01-06T00:00', '0000-01-01'].filter(isDay)).toEqual([]);
  });

  it('keep their date when months are added, or move to the 1st if the month lacks it', () =>
    forAll(fc.tuple(anyDay, fc.integer({ min: -240, max: 240 })), ([day, count]) => {
      const { year, month, date } = partsOf(day);
      expect(addMonths(day, count)).toBe(
        isoDay(Math.min(Date.UTC(year, month - 1 + count, date), Date.UTC(year, month + count, 1))),
      );
    }));
});

describe('instants', () => {
  it("keep their moment, offset and the writer's date in a stamp", () =>
    forAll(
      fc.tuple(fc.integer({ min: 0, max: 4e12 }), fc.constantFrom(-480, -210, 0, 345, 540, 780)),
      ([instant, offset]) => {
        const stamp = toStamp(instant, offset);
        expect([Date.parse(stamp), offsetOf(stamp), stamp.slice(0, 10)]).toEqual([
          instant,
          offset,
          dayAtOffset(instant, offset),
        ]);
      },
    ));

  it("enter a new week at Monday's midnight in Korea", () => {
    const midnight = Date.parse('2027-01-04T00:00:00+09:00');
    expect([koreaWeek(midnight - 1), koreaWeek(midnight)]).toEqual(['2026-12-28', '2027-01-04']);
  });
});

it('takes a check-in for the day of entry and the six before it', () =>
  forAll(fc.tuple(anyDay, fc.integer({ min: -3, max: 9 })), ([today, back]) =>
    expect(checkInDateProblem(addDays(today, -back), today) === null).toBe(back >= 0 && back <= 6),
  ));
