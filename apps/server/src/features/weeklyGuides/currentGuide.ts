import type { WeeklyGuide } from '@sherbet/core/api/guides';
import { type Day, koreaDay, koreaWeek } from '@sherbet/core/calendar';
import { guideCheckIns } from '@sherbet/core/signals/findSignals';
import { and, eq, type SQL } from 'drizzle-orm';
import { type ChildRow, children, type SignedInParent, weeklyGuides } from '../../db/schema';
import { LIVE_CHECK_INS } from '../checkIns/queries';
import { NEWEST_SUBMITTED } from '../observations/queries';
import { found } from '../refusal';
import type { Services } from '../services';
import { renewal } from '../texts/textSource';
import { type Occasion, requestText } from '../texts/writeText';
import { guideSource } from './guideSource';
import { guideBasis, presentGuide } from './presentGuide';

/** The guide's seven, and one more for a phone whose day is ahead of Korea's. */
export const NEWEST_CHECK_INS = { ...LIVE_CHECK_INS, limit: 8 };

export const isGuideOf = (childId: string, weekStart: Day): SQL | undefined =>
  and(eq(weeklyGuides.childId, childId), eq(weeklyGuides.weekStart, weekStart));

/** This week's guide, made or remade if it is due. The unique row settles every race. */
export async function currentGuide(
  services: Services,
  parent: SignedInParent,
  child: ChildRow,
  occasion: Occasion,
): Promise<WeeklyGuide> {
  const { db } = services;
  const now = services.now();
  const weekStart = koreaWeek(now);
  const { submittedSets, checkIns, guides } = found(
    await db.query.children.findFirst({
      where: eq(children.id, child.id),
      with: {
        submittedSets: NEWEST_SUBMITTED,
        checkIns: NEWEST_CHECK_INS,
        guides: { where: eq(weeklyGuides.weekStart, weekStart) },
      },
    }),
  );
  const basis = guideBasis(
    child,
    submittedSets[0]?.scores ?? undefined,
    guideCheckIns(checkIns, koreaDay(now)),
  );
  let [guide] = guides;
  if (occasion === 'asked' || guide?.basis !== basis) {
    const { values, ...update } = renewal(weeklyGuides, basis, occasion === 'asked', now);
    await requestText(services, { source: guideSource, parent, occasion }, (tx) =>
      tx
        .insert(weeklyGuides)
        .values({ childId: child.id, weekStart, ...values })
        .onConflictDoUpdate({ target: [weeklyGuides.childId, weeklyGuides.weekStart], ...update })
        .returning(),
    );
    [guide] = await db.select().from(weeklyGuides).where(isGuideOf(child.id, weekStart));
  }
  return presentGuide(found(guide), child, checkIns, now);
}
