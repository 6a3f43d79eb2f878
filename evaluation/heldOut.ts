import { readFileSync } from 'node:fs';

export const readLines = (path: string | URL): string[] =>
  readFileSync(path, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line.trim());

/** A model-labelled set of `label<TAB>text`. It stays held out only while its sentences are never printed. */
export const readSet = (name: string): { label: string; text: string }[] =>
  readLines(new URL(`sets/${name}.tsv`, import.meta.url)).map((line) => {
    const [label = '', text = ''] = line.split('\t');
    return { label, text };
  });
