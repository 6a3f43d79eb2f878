import { FINALS, FIRST_SYLLABLE, INITIALS, VOWELS } from '../hangul';

/**
 * A list of patterns separated by white space, matched against text that has had its spaces removed.
 * Each is a regular expression without `*` or `+`, which keeps matching linear, with two additions:
 * a leading `<` asks for the start of a word, and `~` lets the syllable or class before it take a
 * verb's final consonants, so `때[리려]~` covers 때리, 때린, 때릴, 때려 and 때렸.
 */
export type Words = string;

const split = (words: Words): string[] => words.trim().split(/\s+/);

/** Every one of the words, followed by the same pattern. */
export function followedBy(words: Words, ending: string): Words {
  return split(words)
    .map((word) => word + ending)
    .join(' ');
}

const DOUBLE_SIOT = 20;

const WITH_DOUBLE_SIOT = new RegExp(
  `[${String.fromCharCode(...Array.from({ length: INITIALS * VOWELS }, (_, open) => FIRST_SYLLABLE + open * FINALS + DOUBLE_SIOT))}]`,
  'g',
);

/** 했 is so often typed 햇 that both the text and the patterns drop the difference. */
export const foldFinals = (text: string): string =>
  text.replace(WITH_DOUBLE_SIOT, (syllable) => String.fromCharCode(syllable.charCodeAt(0) - 1));

/** None, ㄴ, ㄹ, ㅁ, ㅂ and ㅅ, which stands for ㅆ too. */
const VERB_FINALS = [0, 4, 8, 16, 17, 19];

function conjugate(syllables: string): string {
  const forms = (open: string): string =>
    String.fromCharCode(...VERB_FINALS.map((final) => open.charCodeAt(0) + final));
  return `[${syllables.replace(/[[\]]/g, '').replace(/./g, forms)}]`;
}

function toRegExp(patterns: string[]): RegExp | undefined {
  if (patterns.length === 0) return undefined;
  const source = foldFinals(patterns.join('|'))
    .replace(/\((?!\?)/g, '(?:')
    .replace(/(\[[가-힣]+\]|[가-힣])~/g, (_, syllables: string) => conjugate(syllables));
  return new RegExp(source, 'g');
}

interface Compiled {
  anywhere?: RegExp;
  atWordStart?: RegExp;
}

const compiled = new Map<Words, Compiled>();

/** Compiles on first use, so that loading the module costs the app's launch nothing. */
export function compile(words: Words): Compiled {
  let result = compiled.get(words);
  if (!result) {
    const patterns = split(words);
    result = {
      anywhere: toRegExp(patterns.filter((pattern) => !pattern.startsWith('<'))),
      atWordStart: toRegExp(
        patterns.filter((pattern) => pattern.startsWith('<')).map((word) => word.slice(1)),
      ),
    };
    compiled.set(words, result);
  }
  return result;
}
