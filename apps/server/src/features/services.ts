import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Cipher } from '../db/cipher';
import type { Database } from '../db/database';
import type { ChildRow, SignedInParent } from '../db/schema';
import type { JobQueue } from '../jobs/jobQueue';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { ModelWriter } from '../writing/modelWriter';

export interface Services {
  settings: Settings;
  db: Database;
  cipher: Cipher;
  jobs: JobQueue;
  model: ModelWriter | null;
  log: Log;
  now: () => number;
}

export type Routes = FastifyPluginAsyncZod<{ services: Services }>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a session. */
    parent: SignedInParent;
    /** Set on every route with a `:childId`, and always this parent's. */
    child: ChildRow;
  }
}
