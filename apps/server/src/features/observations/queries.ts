import type { ObservationSet, PastSet, SubmittedSet } from '@sherbet/core/api/observations';
import { AXES, type Scores } from '@sherbet/core/axes';
import { isComplete, typeKeyOf } from '@sherbet/core/scoring';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { observationSets, reports, type SetRow } from '../../db/schema';

export function presentSet(row: SetRow): ObservationSet {
  const { id, childId, form, formVersion, answers, answeredAt, status, scores } = row;
  const [typeKey, submittedAt] = scores ? [typeKeyOf(scores), row.editedAt.toISOString()] : [null, null];
  return { id, childId, form, formVersion, answers, answeredAt, status, scores, typeKey, submittedAt };
}

export function presentSubmitted(row: SetRow | undefined): SubmittedSet | null {
  if (!row?.scores || !isComplete(row.answers)) return null;
  const { scores, answers } = row;
  return {
    ...presentSet(row),
    scores,
    answers,
    typeKey: typeKeyOf(scores),
    submittedAt: row.editedAt.toISOString(),
  };
}

const isSubmitted = eq(observationSets.status, 'submitted');
const newestFirst = [desc(observationSets.editedAt), desc(observationSets.id)];

/** For a relational query on children. */
export const NEWEST_SUBMITTED = { where: isSubmitted, orderBy: newestFirst, limit: 1 };
export const NEWEST_DRAFT = { ...NEWEST_SUBMITTED, where: eq(observationSets.status, 'draft') };

export async function newestSet(db: Database, childId: string): Promise<SubmittedSet | null> {
  const where = and(eq(observationSets.childId, childId), isSubmitted);
  const [row] = await db
    .select()
    .from(observationSets)
    .where(where)
    .orderBy(...newestFirst)
    .limit(1);
  return presentSubmitted(row);
}

export async function listSubmitted(db: Database, childId: string): Promise<PastSet[]> {
  const { id, form, scores, editedAt } = observationSets;
  const newestReport = db
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.observationSetId, observationSets.id), eq(reports.status, 'ready')))
    .orderBy(desc(reports.attempt))
    .limit(1)
    .as('newest_report');
  const rows = await db
    .select({ id, form, scores, editedAt, reportId: newestReport.id })
    .from(observationSets)
    .leftJoinLateral(newestReport, sql`true`)
    .where(and(eq(observationSets.childId, childId), isSubmitted))
    .orderBy(...newestFirst);
  return rows.flatMap(({ id, form, scores, editedAt, reportId }) =>
    scores
      ? [{ id, form, scores, typeKey: typeKeyOf(scores), submittedAt: editedAt.toISOString(), reportId }]
      : [],
  );
}

/** Part of a text's basis: it changes exactly when the scores do. */
export const scoresKey = (scores: Scores | null | undefined): string =>
  scores ? AXES.map((axis) => scores[axis]).join() : '';
