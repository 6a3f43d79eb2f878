import { join } from 'node:path';
import { providerSchema } from '@sherbet/core/api/account';
import { seedDemo } from '../apps/server/src/demo/seedDemo';
import { readSettings, type Settings } from '../apps/server/src/settings';
import { type RunningServer, startServer } from '../apps/server/src/startServer';

/** A server on an embedded database of its own, so that a demo never touches real data. */
export async function startDemoServer(
  folder: string,
  overrides: Partial<Settings> = {},
): Promise<RunningServer> {
  const own = { NODE_ENV: undefined, HOST: undefined, DATABASE_URL: undefined, DATA_KEY: undefined };
  const settings = readSettings({ ...process.env, ...own });
  const server = await startServer({ ...settings, dataDir: join(settings.dataDir, folder), ...overrides });
  for (const provider of providerSchema.options) await seedDemo(server.services, provider);
  return server;
}
