import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { apiClient, emptyStorage } from '../../support/testServer';
import { launchServer } from './serverProcess';

export async function query(url, statement, values?) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/** Empty storage and the server processes started on it. All are removed when the test ends. */
export async function newDeployment({ onPostgres, env: shared }: any = {}) {
  const { env, remove } = await emptyStorage(onPostgres);
  const servers = [];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.end('SIGKILL')));
    await remove();
  });
  const launch = (own = {}) => {
    servers.push(launchServer({ ...env, ...shared, ...own }));
    return servers.at(-1);
  };
  const start = async (own = {}) => {
    const server = launch(own);
    const url = await server.url;
    return { ...server, url, as: (parent?) => apiClient(url, parent?.token) };
  };
  return { env, launch, start, sql: (statement, values?) => query(env.DATABASE_URL, statement, values) };
}

/** Long enough for a dead server's job to miss its heartbeat and be taken over. */
export const eventually = (check, interval = 100) => vi.waitFor(check, { timeout: 90_000, interval });
