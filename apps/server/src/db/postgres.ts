import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { MIGRATIONS_FOLDER } from '../paths';
import { StartupError } from '../startupError';
import type { Connection } from './database';
import * as schema from './schema';

const START_UP_LOCK = 6_015_030;
export const POOL_SIZE = 12;

export function connectToPostgres(connectionString: string, log: Log): Connection {
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE, connectionTimeoutMillis: 10_000 });
  // A connection that breaks, idle or in use, must not take the process with it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (error) => log('database connection lost', error)));
  const db = drizzle(pool, { schema, casing: 'snake_case' });
  return {
    db,
    queueOptions: { connectionString, max: 4 },
    async prepare(setUp) {
      const holder = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
        throw new StartupError(
          `Cannot connect to the database (${cause.code ?? 'no answer'}). Check DATABASE_URL.`,
          { cause },
        );
      });
      try {
        await holder.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
        await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
        return await setUp();
      } finally {
        holder.release(true);
      }
    },
    close: () => pool.end(),
  };
}
