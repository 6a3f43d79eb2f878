import { parentSchema } from '@sherbet/core/api/account';
import { purchaseInput } from '@sherbet/core/api/purchases';
import { eq, exists, inArray, sql } from 'drizzle-orm';
import { parents, purchases } from '../../db/schema';
import { presentParent } from '../accounts/presentParent';
import { found } from '../refusal';
import type { Routes } from '../services';
import { PRODUCT_ID, verifyTransaction } from './verifyTransaction';

export const purchaseRoutes: Routes = async (app, { services }) => {
  const { db, settings, now } = services;

  app.post(
    '/purchases',
    { schema: { body: purchaseInput, response: { 200: parentSchema } } },
    async ({ parent, body }) => {
      const transactionId = await verifyTransaction(body, settings);
      // A transaction serves one account at a time: restoring it here takes it from the last.
      const updated = await db.transaction(async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${transactionId}))`);
        const [earlier] = await tx.select().from(purchases).where(eq(purchases.transactionId, transactionId));
        await tx
          .insert(purchases)
          .values({ transactionId, parentId: parent.id, productId: PRODUCT_ID })
          .onConflictDoUpdate({
            target: purchases.transactionId,
            set: { parentId: parent.id, restoredAt: new Date(now()) },
          });
        return tx
          .update(parents)
          .set({ adFree: exists(tx.select().from(purchases).where(eq(purchases.parentId, parents.id))) })
          .where(inArray(parents.id, [parent.id, earlier?.parentId ?? parent.id]))
          .returning();
      });
      return presentParent(found(updated.find(({ id }) => id === parent.id)), settings);
    },
  );
};
