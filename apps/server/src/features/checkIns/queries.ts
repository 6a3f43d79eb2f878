import type { CheckIn } from '@sherbet/core/api/checkIns';
import type { Day } from '@sherbet/core/calendar';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Cipher } from '../../db/cipher';
import { type CheckInRow, checkIns } from '../../db/schema';
import type { Services } from '../services';

const isLive = eq(checkIns.removed, false);

/** For a relational query on children. */
export const LIVE_CHECK_INS = { where: isLive, orderBy: [desc(checkIns.date)] };

export function presentCheckIn(
  row: Omit<CheckInRow, 'childId' | 'removed'>,
  childId: string,
  open: Cipher['open'],
): CheckIn {
  const { id, date, mood, energy, sleep, safetyFlag, noteDigest } = row;
  let note: string | null = null;
  const otherNotes: string[] = [];
  for (const [digest, sealed] of Object.entries(row.notes)) {
    if (digest === noteDigest) note = open(sealed, childId);
    else otherNotes.push(open(sealed, childId));
  }
  return {
    id,
    childId,
    date,
    mood,
    energy,
    sleep,
    note,
    otherNotes,
    safetyFlag,
    editedAt: row.editedAt.toISOString(),
  };
}

export async function listCheckIns(
  { db, cipher }: Services,
  childId: string,
  { before, limit }: { before?: Day; limit: number },
): Promise<CheckIn[]> {
  const rows = await db
    .select()
    .from(checkIns)
    .where(and(eq(checkIns.childId, childId), isLive, before ? lt(checkIns.date, before) : undefined))
    .orderBy(desc(checkIns.date))
    .limit(limit);
  return rows.map((row) => presentCheckIn(row, childId, cipher.open));
}
