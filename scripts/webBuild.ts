import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';

const FONT_PACKAGE = dirname(createRequire(import.meta.url).resolve('pretendard/package.json'));
/** public/index.html links to this path. */
const FONT_FOLDER = 'fonts/pretendard-1.3.9';

/** The font comes in slices, so a page fetches only the syllables that it shows. */
function copyFont(output: string): void {
  for (const name of ['pretendardvariable-dynamic-subset.css', 'woff2-dynamic-subset']) {
    cpSync(join(FONT_PACKAGE, 'dist/web/variable', name), join(output, FONT_FOLDER, name), {
      recursive: true,
    });
  }
}

function compress(output: string): void {
  for (const name of readdirSync(output, { recursive: true, encoding: 'utf8' })) {
    const file = join(output, name);
    if (/\.(?:js|css|html|ttf)$/.test(name))
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

export async function buildWeb(output: string, env: Record<string, string> = {}): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', resolve(output)], env);
  copyFont(output);
  compress(output);
}
