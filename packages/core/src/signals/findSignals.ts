import { addDays, type Day, mondayOf } from '../calendar';
import { MEASURES, type RatedDay } from '../checkIns';
import { findMoodPatterns } from './moodPatterns';
import { type Signal, SIGNAL_KINDS } from './signal';
import { findLow, findShift, findSwings } from './weekSignals';

const GUIDE_CHECK_INS = 7;
const BASELINE_DAYS = 28;

/** The first day that signals look at: eight weeks before this week's Monday. */
export const historyStart = (today: Day): Day => addDays(mondayOf(today), -56);

/** What a guide made today rests on: the newest seven since the previous Monday. */
export function guideCheckIns<Entry extends { date: Day }>(
  newestFirst: readonly Entry[],
  today: Day,
): Entry[] {
  const since = addDays(mondayOf(today), -7);
  return newestFirst.filter(({ date }) => date >= since && date <= today).slice(0, GUIDE_CHECK_INS);
}

/** The child's own four weeks before the check-ins that a guide rests on. */
export function baselineCheckIns(newestFirst: readonly RatedDay[], today: Day): RatedDay[] {
  const until = guideCheckIns(newestFirst, today).at(-1)?.date ?? today;
  const since = addDays(until, -BASELINE_DAYS);
  return newestFirst.filter(({ date }) => date >= since && date < until);
}

/** Most pressing first. */
export function findSignals(newestFirst: readonly RatedDay[], today: Day): Signal[] {
  const recent = guideCheckIns(newestFirst, today);
  if (recent.length === 0) return [];
  const baseline = baselineCheckIns(newestFirst, today);
  const since = historyStart(today);
  const ofWeek = MEASURES.flatMap((measure) => {
    const ratings = recent.map((day) => day[measure]);
    const earlier = baseline.map((day) => day[measure]);
    return [findShift(measure, ratings, earlier), findLow(measure, ratings), findSwings(measure, ratings)];
  });
  return [...ofWeek, ...findMoodPatterns(newestFirst.filter(({ date }) => date >= since && date <= today))]
    .filter((signal) => signal !== null)
    .sort((a, b) => SIGNAL_KINDS.indexOf(a.kind) - SIGNAL_KINDS.indexOf(b.kind));
}
