// Preloaded into a server: it lists each file that is synced to disk in FSYNC_LOG.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { openSync, fsyncSync } = fs;
const log = openSync(process.env.FSYNC_LOG, 'a');
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, path);
  return descriptor;
};
fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  fs.writeSync(log, `${paths.get(descriptor)}\n`);
};
syncBuiltinESMExports();
