import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Connection, Database } from '../db/database';
import type { Log } from '../log';

export type TextKind = 'report' | 'weekly_guide' | 'stage_guide' | 'insight';

/** What each queue's jobs carry: ids only, never a parent's words. */
export interface JobData {
  'write-text': { kind: TextKind; id: string; attempt: number; parentId: string; childIds: string[] };
  'plan-monday': object;
  'make-guides': { shard: number; shards: number };
  'drop-expired-sessions': object;
}
type QueueName = keyof JobData;

const QUEUES: QueueName[] = ['write-text', 'plan-monday', 'make-guides', 'drop-expired-sessions'];
/** A job whose server died misses its heartbeat and goes to another. */
const QUEUE_OPTIONS = { heartbeatSeconds: 10, retryLimit: 5, retryDelay: 1, deleteAfterSeconds: 3600 };
const WATCH_SECONDS = 5;

export class JobQueue {
  private readonly workerIds = new Map<QueueName, string[]>();

  private constructor(
    private readonly boss: PgBoss,
    private readonly log: Log,
  ) {}

  static async open({ queueOptions }: Connection, log: Log): Promise<JobQueue> {
    const boss = new PgBoss({
      ...queueOptions,
      superviseIntervalSeconds: WATCH_SECONDS,
      monitorIntervalSeconds: WATCH_SECONDS,
    });
    boss.on('error', (error) => log('job queue error', error));
    await boss.start();
    for (const name of QUEUES) await boss.createQueue(name, QUEUE_OPTIONS);
    return new JobQueue(boss, log);
  }

  /** Pass the transaction that made the work necessary, so that both commit or neither does. */
  async add<Name extends QueueName>(
    db: Database,
    name: Name,
    jobs: JobData[Name][],
    priority = 0,
  ): Promise<void> {
    const inserts = jobs.map((data) => ({ data, priority }));
    await this.boss.insert(name, inserts, { db: fromDrizzle(db, sql) });
  }

  /** Spares committed jobs the wait for the next poll. */
  wake(name: QueueName): void {
    for (const id of this.workerIds.get(name) ?? []) this.boss.notifyWorker(id);
  }

  async work<Name extends QueueName>(
    name: Name,
    workers: number,
    handle: (data: JobData[Name]) => Promise<void>,
  ): Promise<void> {
    const ids: string[] = [];
    while (ids.length < workers) {
      const id: string = await this.boss.work<JobData[Name]>(name, async (jobs) => {
        try {
          for (const job of jobs) await handle(job.data);
        } catch (error) {
          this.log('job failed', error, name);
          // eslint-disable-next-line preserve-caught-error -- the queue stores what is thrown, and a cause may hold SQL parameters
          throw new Error('Job failed');
        } finally {
          this.boss.notifyWorker(id);
        }
      });
      ids.push(id);
    }
    this.workerIds.set(name, ids);
  }

  /** A run missed during downtime is made up once. */
  schedule(name: QueueName, cron: string): Promise<void> {
    return this.boss.schedule(name, cron, {}, { tz: 'Asia/Seoul', missed: 'once' });
  }

  async forget(db: Database, owner: { parentId: string } | { childIds: [string] }): Promise<void> {
    await db.execute(
      sql`delete from pgboss.job where name = 'write-text' and data @> ${JSON.stringify(owner)}::jsonb`,
    );
  }

  stop(): Promise<void> {
    return this.boss.stop({ graceful: true, timeout: 10_000 });
  }
}
