import { type ChildOverview, homeSchema } from '@sherbet/core/api/home';
import { koreaWeek } from '@sherbet/core/calendar';
import { asc, eq, sql } from 'drizzle-orm';
import { children, parents, reports, weeklyGuides } from '../../db/schema';
import { presentParent, presentService } from '../accounts/presentParent';
import { presentCheckIn } from '../checkIns/queries';
import { presentChild } from '../children/queries';
import { NEWEST_DRAFT, NEWEST_SUBMITTED, presentSet, presentSubmitted } from '../observations/queries';
import { found } from '../refusal';
import { NEWEST_REPORT, presentReport } from '../reports/queries';
import type { Routes } from '../services';
import { NEWEST_CHECK_INS } from '../weeklyGuides/currentGuide';
import { presentGuide } from '../weeklyGuides/presentGuide';

/** PostgreSQL plans a statement anew on every call while its limits are parameters. */
const fixed = <Part extends { limit: number }>(part: Part): Part => ({
  ...part,
  limit: sql.raw(`${part.limit}`),
});

export const homeRoutes: Routes = async (app, { services }) => {
  const { db, cipher, settings } = services;
  // One query, however many children there are.
  const loadFamily = db.query.parents
    .findMany({
      where: eq(parents.id, sql.placeholder('parentId')),
      with: {
        children: {
          orderBy: [asc(children.createdAt), asc(children.id)],
          with: {
            submittedSets: fixed(NEWEST_SUBMITTED),
            drafts: fixed(NEWEST_DRAFT),
            checkIns: fixed(NEWEST_CHECK_INS),
            readyReports: fixed({ ...NEWEST_REPORT, where: eq(reports.status, 'ready'), limit: 1 }),
            reports: fixed({ ...NEWEST_REPORT, columns: { content: false } as const, limit: 1 }),
            guides: { where: eq(weeklyGuides.weekStart, sql.placeholder('weekStart')) },
          },
        },
      },
    })
    .prepare('load_family');

  app.get('/home', { schema: { response: { 200: homeSchema } } }, async (request) => {
    const now = services.now();
    const parent = found(
      (await loadFamily.execute({ parentId: request.parent.id, weekStart: koreaWeek(now) }))[0],
    );
    const overviews = parent.children.map((child): ChildOverview => {
      const [[submitted], [draft], [guide]] = [child.submittedSets, child.drafts, child.guides];
      const [[ready], [newest]] = [child.readyReports, child.reports];
      const latestSet = presentSubmitted(submitted);
      const isUnfinished = draft && (!submitted || draft.editedAt > submitted.editedAt);
      return {
        ...presentChild(child, now),
        scores: latestSet?.scores ?? null,
        typeKey: latestSet?.typeKey ?? null,
        latestSet,
        draft: isUnfinished ? presentSet(draft) : null,
        report: ready ? presentReport(ready, child, now) : null,
        nextReport:
          newest && newest.status !== 'ready'
            ? presentReport({ ...newest, content: null }, child, now)
            : null,
        checkIns: child.checkIns.map((row) => presentCheckIn(row, cipher)),
        guide: guide ? { ...presentGuide(guide, child, child.checkIns, now), sections: null } : null,
      };
    });
    return {
      parent: presentParent(parent, settings),
      children: overviews,
      service: presentService(settings),
    };
  });
};
