import { resolve } from 'node:path';
import { MOBILE_FOLDER, runExpo } from './expo';

export const PHONE_BUNDLES = resolve(MOBILE_FOLDER, '.cache/phones');

export function exportPhones(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    PHONE_BUNDLES,
    ...bytecode,
  ]);
}
