import { describe, expect, it } from 'vitest';
import { refusal, serverForFile, type TestServer } from '../support/scenario';

// Requests are injected, so host names here are only header text.
async function signIn({ app }: TestServer, headers: Record<string, string>, demoCode?: string) {
  const body = { identityToken: 'local:parent', demoCode };
  const response = await app.inject({ method: 'POST', url: '/auth/apple', headers, body });
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  return { status: response.statusCode, body: response.json() };
}
const localOnly = refusal(403, 'local_only');

describe('local mode', () => {
  const server = serverForFile();

  it('listens on loopback', () => {
    expect(server.app.addresses()).toMatchObject([{ address: '127.0.0.1' }]);
  });

  it.each(['127.0.0.1:3000', 'localhost:3000', '[::1]:3000'])('answers its own page at %s', async (host) => {
    expect((await signIn(server, { host, origin: `http://${host}` })).status).toBe(200);
  });

  it.each([
    { host: 'other.test' },
    { host: 'localhost.other.test' },
    { origin: 'http://other.test' },
    { origin: 'http://localhost:3001' },
    { origin: 'null' },
    { 'x-forwarded-for': '127.0.0.1' },
    { forwarded: 'for=127.0.0.1' },
    { via: '1.1 proxy' },
  ])('refuses a request with %j', async (headers) => {
    expect(await signIn(server, { host: 'localhost:3000', ...headers })).toMatchObject(localOnly);
  });
});

describe('phone mode', () => {
  const server = serverForFile(() => ({
    adjust: (settings: any) => ({ ...settings, mode: 'phone', demoCode: '12345678' }),
  }));
  const host = 'laptop.test:3000';

  it.each(['12345678', ' 1234-5678 ', '１２３４ ５６７８'])(
    'signs in with the code typed as %j',
    async (code) => {
      expect((await signIn(server, { host }, code)).status).toBe(200);
    },
  );

  it.each([undefined, '', '12345679'])('asks for the code when given %j', async (code) => {
    expect(await signIn(server, { host }, code)).toMatchObject(
      refusal(401, 'demo_code', { field: 'demoCode' }),
    );
  });

  it('tells the app that a code is needed, without giving it away', async () => {
    const response = await server.app.inject({ url: '/service', headers: { host } });
    expect(response.json()).toEqual({ standIn: 'code', modelOperator: null, banners: [] });
  });

  it('still refuses other sites and proxies', async () => {
    for (const headers of [{ origin: 'http://other.test' }, { 'x-real-ip': '127.0.0.1' }]) {
      expect(await signIn(server, { host, ...headers }, '12345678')).toMatchObject(localOnly);
    }
  });
});
