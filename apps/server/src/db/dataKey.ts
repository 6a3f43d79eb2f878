import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from '../startupError';
import { type Cipher, createCipher } from './cipher';
import type { Database } from './database';
import { keyChecks } from './schema';

export function generatedKey(dataDir: string): string {
  const file = join(dataDir, 'data.key');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // Named once written: a crash must not leave an empty file to be taken for the key.
    const unfinished = `${file}.new`;
    writeFileSync(unfinished, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(unfinished, file);
  }
  return readFileSync(file, 'utf8').trim();
}

/** Starting with another key would leave a database that no single key can read. */
export async function cipherFor(db: Database, hexKey: string): Promise<Cipher> {
  const cipher = createCipher(hexKey);
  const digest = cipher.digest('', 'key check');
  await db.insert(keyChecks).values({ id: 1, digest }).onConflictDoNothing();
  const [stored] = await db.select().from(keyChecks);
  if (stored?.digest !== digest) {
    throw new StartupError('This database was written with another data key. Set DATA_KEY to that key.');
  }
  return cipher;
}
