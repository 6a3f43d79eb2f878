import type { MarkInput } from '@sherbet/core/api/guides';
import type { Day } from '@sherbet/core/calendar';
import { sql } from 'drizzle-orm';
import { CARDS_BY_ID } from '../../advice/weekly/cards';
import { weeklyGuides } from '../../db/schema';
import { editTime } from '../editTime';
import { found } from '../refusal';
import type { Services } from '../services';
import { isGuideOf } from './currentGuide';

/** The latest mark wins. One made offline on an action that has since been replaced still counts. */
export async function markAction(
  { db, now }: Services,
  childId: string,
  weekStart: Day,
  actionId: string,
  input: MarkInput,
): Promise<void> {
  const { id } = found(CARDS_BY_ID.get(actionId));
  const at = editTime(input.editedAt, now()).at.getTime();
  const { marks } = weeklyGuides;
  const isLater = sql`coalesce((${marks}->${id}::text->>'at')::bigint, 0) <= ${at}`;
  const marked = sql`${marks} || ${JSON.stringify({ [id]: { mark: input.mark, at } })}::jsonb`;
  const [guide] = await db
    .update(weeklyGuides)
    .set({ marks: sql`case when ${isLater} then ${marked} else ${marks} end` })
    .where(isGuideOf(childId, weekStart))
    .returning({ id: weeklyGuides.id });
  found(guide);
}
