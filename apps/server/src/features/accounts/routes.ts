import { consentsSchema, parentInput, parentSchema } from '@sherbet/core/api/account';
import { doneSchema } from '@sherbet/core/api/fields';
import { scoreAnswers } from '@sherbet/core/scoring';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { parents } from '../../db/schema';
import { editTime } from '../editTime';
import { found } from '../refusal';
import type { Routes } from '../services';
import { revokeAppleGrant } from '../signIn/appleGrant';
import { recordConsents } from './consents';
import { exportAccount } from './exportAccount';
import { exportCheckInsCsv } from './exportCheckInsCsv';
import { loadParent } from './loadParent';
import { presentParent } from './presentParent';

export const accountRoutes: Routes = async (app, { services }) => {
  const { db, settings, jobs, now } = services;
  const change = async (
    id: string,
    values: Partial<typeof parents.$inferInsert>,
  ): Promise<z.infer<typeof parentSchema>> => {
    const [row] = await db
      .update(parents)
      .set({ ...values, lastActiveAt: new Date(now()) })
      .where(eq(parents.id, id))
      .returning();
    return presentParent(found(row), settings);
  };

  app.put(
    '/me/consents',
    { schema: { body: consentsSchema, response: { 200: parentSchema } } },
    ({ parent, body }) => change(parent.id, { consents: recordConsents(parent, body, settings, now()) }),
  );

  app.patch(
    '/me',
    { schema: { body: parentInput, response: { 200: parentSchema } } },
    async ({ parent, body }) => {
      const { selfObservedAt } = await loadParent(db, parent.id);
      const { at } = editTime(body.editedAt, now());
      const isLatest = !selfObservedAt || selfObservedAt <= at;
      const observed = body.selfAnswers &&
        isLatest && { selfScores: scoreAnswers(body.selfAnswers), selfObservedAt: at };
      return change(parent.id, { nickname: body.nickname, ...observed });
    },
  );

  app.get(
    '/account/export',
    { schema: { response: { 200: z.record(z.string(), z.unknown()) } } },
    async ({ parent }) => exportAccount(services, await loadParent(db, parent.id)),
  );

  app.get('/account/export/check-ins.csv', async ({ parent }, reply) => {
    const csv = await exportCheckInsCsv(services, parent.id);
    return reply.type('text/csv; charset=utf-8').send(csv);
  });

  app.delete('/account', { schema: { response: { 200: doneSchema } } }, async ({ parent }) => {
    // Every other table hangs from this row by cascading keys.
    const [deleted] = await db.transaction(async (tx) => {
      const rows = await tx.delete(parents).where(eq(parents.id, parent.id)).returning();
      await jobs.forget(tx, { parentId: parent.id });
      return rows;
    });
    if (deleted) await revokeAppleGrant(services, deleted);
    return { done: true } as const;
  });
};
