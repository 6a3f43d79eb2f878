import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Connection } from './database';
import * as schema from './schema';

const START_UP_LOCK = 6_015_030;

export function connectToPostgres(connectionString: string, log: Log): Connection {
  const pool = new pg.Pool({ connectionString, max: 12, connectionTimeoutMillis: 10_000 });
  // A connection that breaks, idle or in use, must not take the process with it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (error) => log('database connection lost', error)));
  const db = drizzle(pool, { schema, casing: 'snake_case' });
  return {
    db,
    queueOptions: { connectionString, max: 4 },
    async prepare(setUp) {
      const holder = await pool.connect();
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
