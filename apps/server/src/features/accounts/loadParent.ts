import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type ParentRow, parents } from '../../db/schema';
import { found } from '../refusal';

/** The whole row, for the few routes that need more than the session check brings. */
export const loadParent = async (db: Database, id: string): Promise<ParentRow> =>
  found((await db.select().from(parents).where(eq(parents.id, id)))[0]);
