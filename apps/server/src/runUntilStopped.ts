import { createLog } from './log';
import type { RunningServer } from './startServer';
import { StartupError } from './startupError';

/** Runs a server as this process's job: it prints the address, and stops cleanly on a signal. */
export async function runUntilStopped(start: () => Promise<RunningServer>): Promise<RunningServer> {
  const log = createLog((line) => process.stderr.write(line));
  const fail = (error: unknown): never => {
    if (error instanceof StartupError) console.error(error.message);
    else log('server failed', error);
    process.exit(1);
  };
  // Node's own report of a crash prints the error's message, which may hold a child's data.
  process.on('uncaughtException', fail);
  const server = await start().catch(fail);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0), fail);
    });
  }
  console.log(`Child Temperament Guide is running at ${server.url} (${server.services.settings.mode} mode)`);
  return server;
}
