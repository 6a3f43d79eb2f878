import type { WeeklyGuide } from '@sherbet/core/api/guides';
import type { Scores } from '@sherbet/core/axes';
import { koreaDay, koreaWeek } from '@sherbet/core/calendar';
import { mapSections } from '@sherbet/core/guide';
import { fillNames } from '@sherbet/core/particles';
import { guideCheckIns } from '@sherbet/core/signals/findSignals';
import { stableHash } from '../../advice/variety';
import type { CheckInRow, ChildRow, GuideRow } from '../../db/schema';
import { scoresKey } from '../observations/queries';
import { statusOf } from '../texts/textSource';

export type GuideCheckIn = Pick<CheckInRow, 'date' | 'mood' | 'energy' | 'sleep' | 'noteDigest'>;

/** A guide is remade unasked when this changes. */
export const guideBasis = (child: ChildRow, scores: Scores | undefined, recent: GuideCheckIn[]): string =>
  `${scoresKey(scores)}|${child.birthDate}|${recent.length > 0}`;

/** A refresh is offered when this changes. */
export const fingerprintOf = (recent: GuideCheckIn[]): string =>
  String(stableHash(recent.map((day) => [day.date, day.mood, day.energy, day.sleep, day.noteDigest]).join()));

export function presentGuide(
  row: GuideRow,
  child: ChildRow,
  newestCheckIns: GuideCheckIn[],
  now: number,
): WeeklyGuide {
  const { id, childId, weekStart, writer, content, marks } = row;
  const named = (text: string): string => fillNames(text, { 아이: child.nickname });
  const actions =
    content &&
    mapSections((section) => {
      const action = content.actions[section];
      return {
        ...action,
        seen: named(action.seen),
        why: named(action.why),
        mark: marks[action.id]?.mark ?? null,
      };
    });
  const isCurrent = content !== null && weekStart === koreaWeek(now);
  return {
    id,
    childId,
    weekStart,
    status: statusOf(row, now),
    writer,
    summary: content && named(content.summary),
    sections:
      actions &&
      mapSections((section) => {
        const { seen, text, why, say } = actions[section];
        return `${seen}\n${text}\n${why}\n“${say}”`;
      }),
    actions,
    mainSection: content?.mainSection ?? null,
    signals: content?.signals ?? [],
    care: content?.care ?? null,
    checkIns: content?.checkIns ?? [],
    checkInCount: content?.checkIns.length ?? 0,
    canRefresh:
      isCurrent && content.fingerprint !== fingerprintOf(guideCheckIns(newestCheckIns, koreaDay(now))),
  };
}
