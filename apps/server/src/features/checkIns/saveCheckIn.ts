import type { CheckIn, CheckInInput, CheckInRemoval } from '@sherbet/core/api/checkIns';
import type { Day } from '@sherbet/core/calendar';
import { checkInDateProblem } from '@sherbet/core/checkIns';
import { screenForConcerns } from '@sherbet/core/safety/screen';
import { isBlank } from '@sherbet/core/text';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Cipher } from '../../db/cipher';
import { checkIns, type ChildRow } from '../../db/schema';
import { editTime } from '../editTime';
import { invalid, Refusal } from '../refusal';
import type { Services } from '../services';
import { presentCheckIn } from './queries';

const target = [checkIns.childId, checkIns.date];
const isLater = sql`excluded.edited_at >= ${checkIns.editedAt}`;

const noteDigest = (cipher: Cipher, childId: string, date: Day, note: string): string =>
  cipher.digest(note, childId + date);

/** The stored notes that the writer had not seen. A writer who does not say has seen them all. */
const unseenNotes = (seenDigests: unknown): SQL =>
  sql`coalesce(${checkIns.notes} - ${seenDigests}::text[], '{}'::jsonb)`;

/**
 * The latest edit wins, whichever arrives last. A note that the winner never saw stays beside it, so
 * none vanishes unannounced. All of that is one statement, since this is the most frequent write.
 */
export function checkInSaver({
  db,
  cipher,
  now,
}: Services): (child: ChildRow, date: Day, input: CheckInInput) => Promise<CheckIn> {
  const latest = (column: PgColumn, name: string): SQL =>
    sql`case when ${isLater} then excluded.${sql.identifier(name)} else ${column} end`;
  const seen = sql.placeholder('seen');
  const afterLosing = sql`coalesce((${checkIns.notes} - array_remove(${seen}::text[], ${checkIns.noteDigest})) || excluded.notes, ${checkIns.notes})`;
  const notes = sql`case when ${isLater} then ${unseenNotes(seen)} || excluded.notes else ${afterLosing} end`;
  // The losing edit's flag stands while a note is kept beside the winner's.
  const hasOtherNotes = sql`(${notes}) - coalesce(${latest(checkIns.noteDigest, 'note_digest')}, '') <> '{}'::jsonb`;
  const safetyFlag = sql`case when ${hasOtherNotes} then ${checkIns.safetyFlag} or excluded.safety_flag else ${latest(checkIns.safetyFlag, 'safety_flag')} end`;
  const upsert = db
    .insert(checkIns)
    .values({
      childId: sql.placeholder('childId'),
      date: sql.placeholder('date'),
      mood: sql.placeholder('mood'),
      energy: sql.placeholder('energy'),
      sleep: sql.placeholder('sleep'),
      notes: sql.placeholder('notes'),
      noteDigest: sql.placeholder('digest'),
      safetyFlag: sql.placeholder('safetyFlag'),
      editedAt: sql.placeholder('editedAt'),
      removed: false,
    })
    .onConflictDoUpdate({
      target,
      set: {
        mood: latest(checkIns.mood, 'mood'),
        energy: latest(checkIns.energy, 'energy'),
        sleep: latest(checkIns.sleep, 'sleep'),
        noteDigest: latest(checkIns.noteDigest, 'note_digest'),
        safetyFlag,
        editedAt: latest(checkIns.editedAt, 'edited_at'),
        notes,
        removed: false,
      },
      setWhere: sql`${isLater} or not ${checkIns.removed}`,
    })
    .returning()
    .prepare('save_check_in');

  return async ({ id: childId, birthDate }, date, { mood, energy, sleep, note, seenNotes, editedAt }) => {
    const { at, day } = editTime(editedAt, now());
    const problem = checkInDateProblem(date, day, birthDate);
    if (problem) throw invalid('date', problem);
    const text = note && !isBlank(note) ? note : null;
    const digest = text && noteDigest(cipher, childId, date, text);
    const sealed = text && cipher.seal(text, childId);
    const [row] = await upsert.execute({
      childId,
      date,
      mood,
      energy,
      sleep,
      digest,
      editedAt: at,
      notes: digest ? { [digest]: sealed } : {},
      safetyFlag: text !== null && screenForConcerns(text).length > 0,
      seen: seenNotes?.map((one) => noteDigest(cipher, childId, date, one)) ?? null,
    });
    if (!row) throw new Refusal(409, 'removed_since', '이 날의 기록은 그 뒤에 삭제되어서 저장하지 않았어요.');
    return presentCheckIn(row, childId, (note) =>
      text && note === sealed ? text : cipher.open(note, childId),
    );
  };
}

export async function removeCheckIn(
  { db, cipher, now }: Services,
  childId: string,
  date: Day,
  input: CheckInRemoval,
): Promise<void> {
  const editedAt = editTime(input.editedAt, now()).at;
  const seen = input.seenNotes?.map((note) => noteDigest(cipher, childId, date, note)) ?? null;
  const emptied = {
    mood: 0,
    energy: 0,
    sleep: 0,
    notes: {},
    noteDigest: null,
    safetyFlag: false,
    removed: true,
    editedAt,
  };
  const removed = await db
    .insert(checkIns)
    .values({ childId, date, ...emptied })
    .onConflictDoUpdate({
      target,
      set: emptied,
      setWhere: sql`${isLater} and ${unseenNotes(sql.param(seen))} = '{}'::jsonb`,
    })
    .returning({ date: checkIns.date });
  const isStillThere = and(
    eq(checkIns.childId, childId),
    eq(checkIns.date, date),
    eq(checkIns.removed, false),
  );
  if (removed.length === 0 && (await db.$count(checkIns, isStillThere)) > 0) {
    throw new Refusal(
      409,
      'edited_since',
      '다른 휴대폰에서 이 날의 기록을 고쳐서 삭제하지 않았어요. 확인한 뒤 다시 삭제해 주세요.',
    );
  }
}
