import { expect, it } from 'vitest';
import { readSettings } from '../src/settings';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  DATA_KEY: 'ab'.repeat(32),
  APPLE_CLIENT_IDS: 'kr.test.app',
  GOOGLE_CLIENT_IDS: 'web.client',
};

it('runs in local mode on loopback with the built-in writer unless told otherwise', () => {
  expect(readSettings({ MODEL_URL: '' })).toMatchObject({
    mode: 'local',
    host: '127.0.0.1',
    model: undefined,
  });
  expect(readSettings(PRODUCTION).mode).toBe('production');
});

it('refuses another host in local mode', () => {
  expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow('HOST must be 127.0.0.1');
});

it('names everything that production lacks', () => {
  expect(() => readSettings({ NODE_ENV: 'production', DATA_KEY: '' })).toThrow(
    'Missing settings: DATABASE_URL, DATA_KEY, APPLE_CLIENT_IDS, GOOGLE_CLIENT_IDS',
  );
});

it('ignores a stray comma in a list', () => {
  expect(readSettings({ GOOGLE_CLIENT_IDS: 'a, b,' }).google.clientIds).toEqual(['a', 'b']);
});

const APPLE_TEAM = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

it.each([
  ['DATA_KEY', { DATA_KEY: 'too-short' }],
  ['PORT', { PORT: 'eighty' }],
  ['REQUESTS_PER_MINUTE', { REQUESTS_PER_MINUTE: '0' }],
  ['APPLE_CLIENT_IDS', { APPLE_CLIENT_IDS: ' , ' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['MODEL_NAME', { MODEL_URL: 'http://127.0.0.1:1/v1' }],
  ['MODEL_URL', { MODEL_URL: 'localhost:1/v1', MODEL_NAME: 'model' }],
  ['APPLE_PRIVATE_KEY', APPLE_TEAM],
  ['APPLE_PRIVATE_KEY', { ...APPLE_TEAM, APPLE_PRIVATE_KEY: 'AuthKey.p8' }],
  ['APP_ID', { PLAY_PUBLIC_KEY: 'AAAA' }],
  ['PLAY_PUBLIC_KEY', { APP_ID: 'app', PLAY_PUBLIC_KEY: 'AAAA' }],
  ['APP_STORE_ROOT_CERT', { APP_ID: 'app', APP_STORE_ROOT_CERT: 'AppleRootCA-G3.cer' }],
  ['BANNERS', { BANNERS: '[{' }],
])('refuses to start with a missing or unusable %s, by name', (name, env) => {
  expect(() => readSettings({ ...PRODUCTION, ...env })).toThrow(name);
});
