import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

export const MOBILE_FOLDER = 'apps/mobile';

/** Expo's command line, kept from calling Expo's servers. */
export function startExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: MOBILE_FOLDER,
    // Standard output stays free for `npm pack`, which prints the package's name there.
    stdio: args[0] === 'start' ? 'inherit' : ['ignore', process.stderr, 'inherit'],
    // The server reads APP_ID too, but these are not store builds.
    env: { ...process.env, APP_ID: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const [code] = (await once(startExpo(args, env), 'exit')) as [number | null];
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}
