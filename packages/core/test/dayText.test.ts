import { expect, it } from 'vitest';
import { partsOf } from '../src/calendar';
import { formatDayRange, formatDayWithWeekday, formatFullDay, parseDay } from '../src/dayText';
import { anyDay, forAll } from './support/properties';

it('reads every year-first spelling of a day', () =>
  forAll(anyDay, (day) => {
    const { year, month, date } = partsOf(day);
    const spellings = [
      day,
      ` ${day.replaceAll('-', '')} `,
      `${year}.${month}.${date}`,
      `${year}. ${month}. ${date}.`,
      `${year}/${month}/${date}`,
      `${year} ${month} ${date}`,
      `${year}년${month}월${date}일`,
      `${year} 년 ${month} 월 ${date} 일`,
      formatFullDay(day).normalize('NFD'),
      day.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit))),
    ];
    expect(spellings.map(parseDay)).toEqual(spellings.map(() => day));
  }));

it.each(['', '190510', '19.5.10', '05/10/2019', '2019511', '2019-02-29', '2019-13-01', '2019-05', '어제'])(
  'refuses "%s" rather than guess',
  (typed) => expect(parseDay(typed)).toBeNull(),
);

it('writes days in Korean', () => {
  expect(formatDayWithWeekday('2027-01-03')).toBe('1월 3일 일요일');
  expect(formatDayRange('2026-12-28', '2027-01-03')).toBe('12월 28일~1월 3일');
  expect(formatDayRange('2027-01-03', '2027-01-03')).toBe('1월 3일');
});
