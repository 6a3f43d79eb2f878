import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';

const { resolve: locate } = createRequire(import.meta.url);
/** public/index.html names these paths, which change with each package's version. */
const FONTS = {
  'pretendard-1.3.9': ['Regular', 'Bold'].flatMap((weight) => [
    `pretendard/dist/web/static/woff2-subset/Pretendard-${weight}.subset.woff2`,
    `pretendard/dist/web/static/woff2/Pretendard-${weight}.woff2`,
  ]),
  'vector-icons-15.1.1': ['@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'],
};

function copyFonts(output: string): void {
  for (const [folder, files] of Object.entries(FONTS))
    for (const file of files) cpSync(locate(file), join(output, 'fonts', folder, basename(file)));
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
  copyFonts(output);
  compress(output);
}
