// Preloaded into a server: it is killed once its new database looks complete, at the next file that it opens.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { openSync } = fs;
let looksComplete = false;

fs.openSync = (path, ...rest) => {
  if (looksComplete) process.kill(process.pid, 'SIGKILL');
  looksComplete = /database[^\\/]*[\\/]PG_VERSION$/.test(path);
  return openSync(path, ...rest);
};
syncBuiltinESMExports();
