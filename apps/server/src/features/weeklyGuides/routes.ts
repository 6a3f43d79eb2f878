import { dayField, doneSchema } from '@sherbet/core/api/fields';
import { markInput, pastGuideSchema, weeklyGuideSchema } from '@sherbet/core/api/guides';
import { koreaWeek } from '@sherbet/core/calendar';
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { weeklyGuides } from '../../db/schema';
import { childParams } from '../children/params';
import { found } from '../refusal';
import type { Routes } from '../services';
import { currentGuide, isGuideOf } from './currentGuide';
import { markAction } from './markAction';
import { presentGuide } from './presentGuide';

const PAST_GUIDES_PER_PAGE = 26;

export const weeklyGuideRoutes: Routes = async (app, { services }) => {
  const { db, now } = services;
  const schema = { params: childParams, response: { 200: weeklyGuideSchema } };
  const weekParams = childParams.extend({ weekStart: dayField('날짜') });

  app.get('/children/:childId/weekly-guide', { schema }, ({ parent, child }) =>
    currentGuide(services, parent, child, 'viewed'),
  );

  app.post('/children/:childId/weekly-guide', { schema }, ({ parent, child }) =>
    currentGuide(services, parent, child, 'asked'),
  );

  app.get(
    '/children/:childId/weekly-guides',
    {
      schema: {
        params: childParams,
        querystring: z.object({ before: dayField('날짜').optional() }),
        response: { 200: z.array(pastGuideSchema) },
      },
    },
    ({ child, query }) => {
      const { weekStart, content, childId } = weeklyGuides;
      return db
        .select({
          weekStart,
          title: sql<string>`${content}->'actions'->(${content}->>'mainSection')->>'title'`,
          checkInCount: sql<number>`jsonb_array_length(${content}->'checkIns')`,
        })
        .from(weeklyGuides)
        .where(
          and(eq(childId, child.id), lt(weekStart, query.before ?? koreaWeek(now())), isNotNull(content)),
        )
        .orderBy(desc(weekStart))
        .limit(PAST_GUIDES_PER_PAGE);
    },
  );

  app.get(
    '/children/:childId/weekly-guides/:weekStart',
    { schema: { ...schema, params: weekParams } },
    async ({ parent, child, params }) => {
      if (params.weekStart === koreaWeek(now())) return currentGuide(services, parent, child, 'viewed');
      const [guide] = await db.select().from(weeklyGuides).where(isGuideOf(child.id, params.weekStart));
      return presentGuide(found(guide), child, [], now());
    },
  );

  app.put(
    '/children/:childId/weekly-guides/:weekStart/marks/:actionId',
    {
      schema: {
        params: weekParams.extend({ actionId: z.string() }),
        body: markInput,
        response: { 200: doneSchema },
      },
    },
    async ({ child, params, body }) => {
      await markAction(services, child.id, params.weekStart, params.actionId, body);
      return { done: true } as const;
    },
  );
};
