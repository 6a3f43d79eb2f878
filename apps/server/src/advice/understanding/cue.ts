import wordClasses from '../content/vocabulary/wordClasses.json';
import { foldSpelling } from './normalize';

const WORD_CLASSES: Record<string, string> = wordClasses;

function wordClass(_match: string, name: string): string {
  const words = WORD_CLASSES[name];
  if (words === undefined) throw new Error(`Unknown word class: ${name}`);
  return `(${words})`;
}

/**
 * Compiles a pattern from the vocabulary files. It is a regular expression in which
 *
 * - a space is optional, since parents leave spaces out;
 * - `_` is a space with room for a particle and an adverb (밥_안 먹 finds 밥을 너무 안 먹어요);
 * - `~` skips up to 12 characters;
 * - `<` is the start of a word, which keeps 형 out of 인형;
 * - `{name}` is one of the word classes.
 *
 * Patterns use no `*` or `+`, which keeps matching linear.
 */
export function compilePattern(pattern: string, flags = ''): RegExp {
  const source = pattern
    .replaceAll('_', '{particle}? {adverb}? ')
    .replace(/\{([a-z]+)\}/gi, wordClass)
    .replace(/\((?!\?)/g, '(?:')
    .replace(/<(?![!=])/g, '(?<![가-힣])')
    .replaceAll(' ', ' ?')
    .replaceAll('~', '.{0,12}');
  return new RegExp(foldSpelling(source), flags);
}

/** Tests a normalized message. */
export type Cue = (message: string) => boolean;

/** A cue is patterns joined by ` & `, all found anywhere in the message; one led by `!` must be absent. */
export function compileCue(cue: string): Cue {
  const parts = cue.split(' & ').map((part) => {
    const wanted = !part.startsWith('!');
    return { wanted, pattern: compilePattern(wanted ? part : part.slice(1)) };
  });
  return (message) => parts.every(({ wanted, pattern }) => pattern.test(message) === wanted);
}

export function compileAny(cues: readonly string[]): Cue {
  const compiled = cues.map(compileCue);
  return (message) => compiled.some((cue) => cue(message));
}
