import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export const APP_ROOT = join(__dirname, '../..');

/** The modules under a folder that a phone's bundle can hold. */
export const modulesUnder = (folder) =>
  readdirSync(join(APP_ROOT, folder), { recursive: true })
    .filter((name) => /(?<!\.web|\.d)\.tsx?$/.test(name))
    .map((name) => join(APP_ROOT, folder, name));

export const filesMatching = (folder, pattern) =>
  modulesUnder(folder)
    .filter((path) => pattern.test(readFileSync(path, 'utf8')))
    .map((path) => basename(path))
    .sort();
