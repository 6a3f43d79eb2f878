import { z } from 'zod';
import { parentSchema, serviceSchema } from './account';
import { checkInSchema } from './checkIns';
import { childSchema } from './children';
import { scoresSchema, typeKeySchema } from './fields';
import { weeklyGuideSchema } from './guides';
import { observationSchema, submittedSetSchema } from './observations';
import { reportSchema } from './reports';

const childOverviewSchema = childSchema.extend({
  scores: scoresSchema.nullable(),
  typeKey: typeKeySchema.nullable(),
  latestSet: submittedSetSchema.nullable(),
  draft: observationSchema.nullable(),
  /** The newest report that is ready. */
  report: reportSchema.nullable(),
  /** A newer one that is pending or has failed. */
  nextReport: reportSchema.nullable(),
  /** The newest eight, newest first. */
  checkIns: z.array(checkInSchema),
  /** This week's, once it has been made, without `sections`, which repeats `actions`. */
  guide: weeklyGuideSchema.nullable(),
});
export type ChildOverview = z.infer<typeof childOverviewSchema>;

export const homeSchema = z.object({
  parent: parentSchema,
  children: z.array(childOverviewSchema),
  service: serviceSchema,
});
export type Home = z.infer<typeof homeSchema>;
