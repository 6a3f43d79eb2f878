import { checkOpensOn, formFor } from '@sherbet/core/age';
import type { ObservationInput } from '@sherbet/core/api/observations';
import { formatFullDay } from '@sherbet/core/dayText';
import { blankDraft, mergeDrafts } from '@sherbet/core/drafts';
import { FORM_VERSION } from '@sherbet/core/forms';
import { CHILD_ITEM_COUNT, isComplete, scoreAnswers } from '@sherbet/core/scoring';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type ChildRow, observationSets, type SignedInParent, type SetRow } from '../../db/schema';
import { editTime } from '../editTime';
import { found, Refusal } from '../refusal';
import { reportSource } from '../reports/reportSource';
import { insertReport } from '../reports/queries';
import type { Services } from '../services';
import { requestText } from '../texts/writeText';
import { newestSet } from './queries';

const SETS_PER_CHILD = 1000;

interface SetWrite {
  child: ChildRow;
  id: string;
  input: ObservationInput;
  now: number;
}

/** Finds or starts the set, and holds its row until the transaction ends. */
async function lockSet(tx: Database, { child, id, input, now }: SetWrite): Promise<SetRow> {
  const ofChild = eq(observationSets.childId, child.id);
  const select = (): Promise<SetRow[]> =>
    tx
      .select()
      .from(observationSets)
      .where(and(eq(observationSets.id, id), ofChild))
      .for('update');
  const [existing] = await select();
  if (existing) return existing;

  const { at, day } = editTime(input.editedAt, now);
  const formByAge = formFor(child.birthDate, day);
  if (!formByAge) {
    const opens = formatFullDay(checkOpensOn(child.birthDate));
    throw new Refusal(422, 'too_young', `관찰 체크는 24개월부터 할 수 있어요. ${opens}에 열려요.`);
  }
  if ((await tx.$count(observationSets, ofChild)) >= SETS_PER_CHILD) {
    throw new Refusal(409, 'too_many_sets', `관찰 체크는 아이마다 ${SETS_PER_CHILD}번까지 저장할 수 있어요.`);
  }
  const form = { form: input.form ?? formByAge, formVersion: FORM_VERSION };
  await tx
    .insert(observationSets)
    .values({
      id,
      childId: child.id,
      ...form,
      ...blankDraft(CHILD_ITEM_COUNT),
      status: 'draft',
      editedAt: at,
    })
    .onConflictDoNothing();
  return found((await select())[0]);
}

function changesTo(stored: SetRow, { input, now }: SetWrite): Partial<SetRow> {
  const { answers, status } = input;
  const { at } = editTime(input.editedAt, now);
  const answeredAt = answers.map((_, slot) => Math.min(input.answeredAt?.[slot] ?? at.getTime(), now));
  // A submission is taken whole: these are the answers that the parent reviewed.
  if (status === 'submitted' && isComplete(answers)) {
    return { answers, answeredAt, status, scores: scoreAnswers(answers), editedAt: at };
  }
  return {
    ...mergeDrafts(stored, { answers, answeredAt }),
    editedAt: at > stored.editedAt ? at : stored.editedAt,
  };
}

/** Submitting also starts the set's first report, in the same transaction. */
export async function saveSet(services: Services, parent: SignedInParent, write: SetWrite): Promise<SetRow> {
  let saved: SetRow | undefined;
  await requestText(services, { source: reportSource, parent, occasion: 'viewed' }, async (tx) => {
    saved = await lockSet(tx, write);
    if (saved.status === 'submitted') {
      if (write.input.status === 'draft' || write.input.answers.join() === saved.answers.join()) return [];
      throw new Refusal(
        409,
        'already_submitted',
        '이미 제출된 관찰 체크는 바꿀 수 없어요. 새로 체크해 주세요.',
      );
    }
    [saved] = await tx
      .update(observationSets)
      .set(changesTo(saved, write))
      .where(eq(observationSets.id, write.id))
      .returning();
    // A set that waited offline while a newer one was submitted must not displace that one's report.
    if (saved?.status !== 'submitted' || (await newestSet(tx, saved.childId))?.id !== saved.id) return [];
    return insertReport(tx, saved, { attempt: 0, now: write.now });
  });
  return found(saved);
}
