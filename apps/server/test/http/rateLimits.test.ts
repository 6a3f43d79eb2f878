import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findOrCreateParent, openSession } from '../../src/features/signIn/sessions';
import { inProduction, serverForFile } from '../support/scenario';

// Requests are injected, so these addresses are only labels and nothing is sent to them.
const PROXY = '127.0.0.2';
const server = serverForFile(() => ({
  env: { REQUESTS_PER_MINUTE: '3', TRUSTED_PROXIES: PROXY },
  adjust: inProduction,
}));
const LIMITED = [200, 200, 200, 429];

const get = (url: string, from: string, { via = PROXY, token = '' } = {}) =>
  server.app.inject({
    url,
    remoteAddress: via,
    headers: { 'x-forwarded-for': from, authorization: `Bearer ${token}` },
  });

async function fourTimes(send: (turn: number) => ReturnType<typeof get>) {
  const statuses = [];
  for (let turn = 1; turn <= 4; turn++) statuses.push((await send(turn)).statusCode);
  return statuses;
}

async function newToken() {
  const { id } = await findOrCreateParent(server.services, 'google', randomUUID());
  return openSession(server.services, id);
}

describe('guests', () => {
  it('are limited by their own address behind the proxy, and told how long to wait', async () => {
    expect(await fourTimes(() => get('/service', '127.1.0.1'))).toEqual(LIMITED);
    const refused = await get('/service', '127.1.0.1');
    const message = expect.stringContaining(`${refused.headers['retry-after']}초 뒤에`);
    expect(refused.json()).toEqual({ code: 'too_many_requests', message });
    expect((await get('/service', '127.1.0.2')).statusCode).toBe(200);
    expect((await get('/health', '127.1.0.1')).statusCode).toBe(200);
  });

  it('are counted by the address that the trusted proxy saw, whatever else the header says', async () => {
    expect(await fourTimes((turn) => get('/service', `127.2.0.${turn}, 127.2.1.1`))).toEqual(LIMITED);
    expect(await fourTimes((turn) => get('/service', `127.3.0.${turn}`, { via: '127.3.1.1' }))).toEqual(
      LIMITED,
    );
  });

  it('include those with a wrong token', async () => {
    expect(await fourTimes(() => get('/home', '127.4.0.1', { token: 'wrong' }))).toEqual([
      401, 401, 401, 429,
    ]);
  });
});

describe('parents', () => {
  it('are limited by account, from any address', async () => {
    const token = await newToken();
    expect(await fourTimes((turn) => get('/home', `127.5.0.${turn}`, { token }))).toEqual(LIMITED);
  });

  it("do not use up each other's requests on one carrier's address", async () => {
    await fourTimes(() => get('/service', '127.6.0.1'));
    for (const token of [await newToken(), await newToken()]) {
      expect(await fourTimes(() => get('/home', '127.6.0.1', { token }))).toEqual(LIMITED);
    }
  });
});
