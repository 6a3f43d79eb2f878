import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createLog } from '../../src/log';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/startServer';

/** Set TEST_DATABASE_URL to run on PostgreSQL; each server then gets a new database there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Wednesday 6 January 2027, 20:00 in Korea. */
export const START = Date.parse('2027-01-06T20:00:00+09:00');

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty database, and a way to remove it. */
export async function emptyStorage(onPostgres = Boolean(POSTGRES_URL)) {
  const env: Record<string, string> = { DATA_DIR: mkdtempSync(join(tmpdir(), 'sherbet-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL!), { pathname: name }).href;
  }
  const remove = async () => {
    rmSync(env.DATA_DIR, { recursive: true, force: true });
    if (onPostgres) await administer(`drop database ${name} with (force)`);
  };
  return { env, remove };
}

export function apiClient(url: string, token?: string) {
  return async (method: string, path: string, body?: unknown) => {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: (await response.json()) as any };
  };
}

/** A new parent who has given the two required consents. */
export async function signUp(url: string, { name = randomUUID(), model = false }: any = {}) {
  const { body } = await apiClient(url)('POST', '/auth/apple', { identityToken: `local:${name}` });
  const call = apiClient(url, body.token);
  await call('PUT', '/me/consents', { childData: true, sensitiveData: true, model });
  const addChild = async (details = {}) =>
    (await call('POST', '/children', { nickname: '하늘', birthDate: '2019-05-10', ...details })).body;
  return { name, token: body.token as string, id: body.parent.id as string, call, addChild };
}

/** Five equal answers for each axis, in axis order. */
export const answersOf = (...byAxis: number[]) => byAxis.flatMap((answer) => Array(5).fill(answer));

/** The real server on a real, empty database, with a running clock that a test can set. */
export async function startTestServer({ env = {}, adjust = (settings: any) => settings, model }: any = {}) {
  const storage = await emptyStorage();
  let shift = START - Date.now();
  const logged: string[] = [];
  const limits = { REQUESTS_PER_MINUTE: '1000000', GENERATIONS_PER_DAY: '1000000' };
  const settings = adjust(readSettings({ PORT: '0', ...limits, ...storage.env, ...env }));
  const log = createLog((line) => logged.push(line));
  const server = await startServer(settings, { now: () => Date.now() + shift, log, model });
  return {
    ...server,
    logged,
    setClock: (time: number | string) => void (shift = new Date(time).getTime() - Date.now()),
    stop: () => server.stop().then(storage.remove),
  };
}
