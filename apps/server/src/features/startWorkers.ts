import type { TextKind } from '../jobs/jobQueue';
import { insightSource } from './insights/insightSource';
import { reportSource } from './reports/reportSource';
import type { Services } from './services';
import { dropExpiredSessions } from './signIn/sessions';
import { stageSource } from './stageGuides/stageSource';
import type { TextSource } from './texts/textSource';
import { runTextJob } from './texts/writeText';
import { guideSource } from './weeklyGuides/guideSource';
import { makeGuides, MONDAY_SIX_AM, planMonday } from './weeklyGuides/mondayJob';

const TEXT_WORKERS = 4;
const SOURCES: Record<TextKind, TextSource> = {
  report: reportSource,
  weekly_guide: guideSource,
  stage_guide: stageSource,
  insight: insightSource,
};

export async function startWorkers(services: Services): Promise<void> {
  const { jobs } = services;
  await jobs.work('write-text', TEXT_WORKERS, (job) => runTextJob(services, SOURCES[job.kind], job));
  await jobs.work('plan-monday', 1, () => planMonday(services));
  await jobs.work('make-guides', 2, (shard) => makeGuides(services, shard));
  await jobs.work('drop-expired-sessions', 1, () => dropExpiredSessions(services));
  await jobs.schedule('plan-monday', MONDAY_SIX_AM);
  await jobs.schedule('drop-expired-sessions', '0 4 * * *');
}
