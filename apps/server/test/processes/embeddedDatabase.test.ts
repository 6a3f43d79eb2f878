import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { newDeployment } from './support/deployment';
import { checkInPath, parentWithChild, RATINGS } from './support/family';

const preloading = (file) => ({ NODE_OPTIONS: `--import ${new URL(`support/${file}`, import.meta.url)}` });

it('syncs its log to disk before each acknowledgement, and refuses a second process', async () => {
  const { env, start, launch } = await newDeployment({ onPostgres: false });
  const FSYNC_LOG = join(env.DATA_DIR, 'fsyncs');
  const { parent, child } = await parentWithChild(
    (await start({ FSYNC_LOG, ...preloading('recordFsyncs.mjs') })).url,
  );

  expect(await launch().exited).toEqual({
    code: 1,
    stderr: expect.stringContaining('Another process is using'),
  });

  const logSyncs = () => readFileSync(FSYNC_LOG, 'utf8').split('pg_wal').length;
  for (let write = 0; write < 20; write++) {
    const before = logSyncs();
    expect((await parent.call('PUT', checkInPath(child), RATINGS)).status).toBe(200);
    expect(logSyncs()).toBeGreaterThan(before);
  }
});

it('starts unaided after being killed while it was first writing its files', async () => {
  const { start, launch } = await newDeployment({ onPostgres: false });
  expect((await launch(preloading('dieWhileCreating.mjs')).exited).code).toBeNull();

  const { parent, child } = await parentWithChild((await start()).url);
  expect((await parent.call('PUT', checkInPath(child), RATINGS)).status).toBe(200);
});
