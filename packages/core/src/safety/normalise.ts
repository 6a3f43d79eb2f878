import { joinLooseJamo } from '../hangul';
import { ACCIDENTAL_JOINS, IDIOMS } from './vocabulary/idioms';
import { INITIALISMS, MISSPELLINGS } from './vocabulary/spelling';
import { compile, foldFinals, type Words } from './words';

/** Spacing is too unreliable to match on, so it is kept beside the letters, as a hint. */
export interface Normalised {
  letters: string;
  mayStartWord: boolean[];
}

/** Anything but Hangul, Latin letters, digits, spaces and punctuation: emoji and invisible characters. */
const NOISE = /[^\t-\r -~\u00a0\u00b7\u2000-\u200a\u2018-\u2026\u3000\u1100-\u115e\u1161-\u11ffㄱ-ㅣ가-힣]/g;
const SEPARATORS = /[^가-힣a-z0-9]+/g;
/** Puts the next sentence further off, so that its words less often support or excuse this one's. */
const SENTENCE_GAP = ` ${'_'.repeat(32)} `;
const PARTICLE_ENDS = '이가은는을를에서도고로테게요만꾸';
/** A run of letters this long was typed without spaces, so a word may start anywhere in it. */
const UNSPACED_RUN = 8;

const ANY_TYPO = Object.values(MISSPELLINGS).join(' ');

const endsSentence = (last: string, gap: string): boolean => /[요다죠음함]/.test(last) && /[.?!\n]/.test(gap);

const blank = (found: string): string => '_'.repeat(found.length);

function rewrite(letters: string, words: Words, replacement: (found: string) => string): string {
  const pattern = compile(words).anywhere;
  return pattern ? letters.replace(pattern, replacement) : letters;
}

/** Composes Hangul, drops what is not a letter, mends common typos and blanks out idioms. */
export function normalise(text: string): Normalised {
  let composed = joinLooseJamo(text.replace(NOISE, '').normalize('NFC')).toLowerCase();
  for (const [pattern, word] of INITIALISMS) composed = composed.replace(pattern, word);

  const spaced = foldFinals(composed).replace(SEPARATORS, (gap, at: number, whole: string) =>
    endsSentence(whole.charAt(at - 1), gap) ? SENTENCE_GAP : ' ',
  );
  const runs = rewrite(spaced, ACCIDENTAL_JOINS, blank).match(/\S+/g) ?? [];
  const mayStartWord: boolean[] = [];
  for (const run of runs) {
    for (let at = 0; at < run.length; at++) {
      mayStartWord.push(at === 0 || run.length >= UNSPACED_RUN || PARTICLE_ENDS.includes(run.charAt(at - 1)));
    }
  }

  let letters = runs.join('');
  // Most text has no typo, which one search shows.
  if (rewrite(letters, ANY_TYPO, blank) !== letters)
    for (const [word, typos] of Object.entries(MISSPELLINGS)) letters = rewrite(letters, typos, () => word);
  return { letters: rewrite(letters, IDIOMS, blank), mayStartWord };
}
