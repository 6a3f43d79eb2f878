import { idField } from '@sherbet/core/api/fields';
import { reportInput, reportSchema } from '@sherbet/core/api/reports';
import { and, eq } from 'drizzle-orm';
import { reports } from '../../db/schema';
import { requireConsent } from '../accounts/consents';
import { childParams } from '../children/params';
import { newestSet } from '../observations/queries';
import { found, Refusal } from '../refusal';
import type { Routes } from '../services';
import { statusOf } from '../texts/textSource';
import { requestText } from '../texts/writeText';
import { findReport, insertReport, presentReport } from './queries';
import { reportSource } from './reportSource';

export const reportRoutes: Routes = async (app, { services }) => {
  const { db, settings, now } = services;
  const response = { 200: reportSchema };
  const findOwn = (childId: string, id: string): ReturnType<typeof findReport> =>
    findReport(db, and(eq(reports.childId, childId), eq(reports.id, id)));

  app.post(
    '/children/:childId/reports',
    { schema: { params: childParams, body: reportInput, response } },
    async ({ parent, child, body }) => {
      requireConsent(parent, 'childData', settings);
      const findRepeated = async (): ReturnType<typeof findReport> =>
        body?.id ? findOwn(child.id, body.id) : undefined;
      const repeated = await findRepeated();
      if (repeated) return presentReport(repeated, child, now());

      const set = await newestSet(db, child.id);
      if (!set)
        throw new Refusal(409, 'needs_observation', '리포트를 만들려면 먼저 관찰 체크를 마쳐 주세요.');
      const ofSet = eq(reports.observationSetId, set.id);
      const newest = await findReport(db, ofSet);
      if (newest && statusOf(newest, now()) === 'pending') return presentReport(newest, child, now());

      const attempt = (newest?.attempt ?? -1) + 1;
      await requestText(services, { source: reportSource, parent, occasion: 'asked' }, (tx) =>
        insertReport(tx, set, { id: body?.id, attempt, now: now() }),
      );
      // A racing tap may have taken the id or the attempt first.
      const made = (await findRepeated()) ?? (await findReport(db, and(ofSet, eq(reports.attempt, attempt))));
      return presentReport(found(made), child, now());
    },
  );

  app.get(
    '/children/:childId/reports/:reportId',
    { schema: { params: childParams.extend({ reportId: idField }), response } },
    async ({ child, params }) => presentReport(found(await findOwn(child.id, params.reportId)), child, now()),
  );
};
