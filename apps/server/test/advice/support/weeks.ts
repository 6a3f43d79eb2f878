import { addDays, daysEndingOn, weekdayOf } from '@sherbet/core/calendar';
import { FIRST_MONDAY } from '../../../../../evaluation/simulatedCheckIns';
import { observedAt } from '../../../../../evaluation/simulatedGuides';
import { planWeek } from '../../../src/advice/weekly/planWeek';
import { ORDINARY } from './profiles';

/** Daily check-ins, newest first, from eight weeks before the first guide (week 0). Unstated ratings are 4. */
export const checkInsWith = (on: (week: number, weekday: number) => object | false, weeks = 0) =>
  daysEndingOn(addDays(FIRST_MONDAY, 7 * weeks - 1), 7 * (weeks + 8))
    .map((date, index) => ({
      date,
      mood: 4,
      energy: 4,
      sleep: 4,
      ...on(Math.floor(index / 7) - 8, weekdayOf(date)),
    }))
    .reverse();

/** The first guide of a nine-year-old, unless told otherwise. */
export const planFor = ({ age = 9, answers = ORDINARY, ...input }: any = {}) =>
  planWeek({
    seed: 'child',
    today: FIRST_MONDAY,
    age,
    observed: observedAt(age, answers),
    checkIns: [],
    notes: [],
    trails: [],
    ...input,
  });

export const noteAbout = (...subjects: string[]) => ({
  date: addDays(FIRST_MONDAY, -2),
  subjects,
  raisesConcern: false,
});
export const cardsOf = (plan: any) => Object.values<any>(plan.actions).map(({ card }) => card);
