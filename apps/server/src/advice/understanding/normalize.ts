import { FINALS, FIRST_SYLLABLE, joinLooseJamo, VOWELS } from '@sherbet/core/hangul';

/** By index in the syllable block: ㅒ ㅔ ㅖ become ㅐ, and ㅙ ㅞ become ㅚ. */
const SAME_VOWEL: Record<number, number> = { 3: 1, 5: 1, 7: 1, 10: 11, 15: 11 };
/** ㄲ ㄶ ㅀ ㅄ ㅆ become ㄱ ㄴ ㄹ ㅂ ㅅ. */
const SAME_FINAL: Record<number, number> = { 2: 1, 6: 4, 15: 8, 18: 17, 20: 19 };
/** Folding these would merge words that matter: 떼 with 때, 에 with 애, 걔 with 개, 싫 with 실. */
const KEPT = new Set('떼에얘걔예싫퉤');

function foldSyllable(syllable: string): string {
  if (KEPT.has(syllable)) return syllable;
  const code = syllable.charCodeAt(0) - FIRST_SYLLABLE;
  const final = code % FINALS;
  const vowel = Math.floor(code / FINALS) % VOWELS;
  const shift = ((SAME_VOWEL[vowel] ?? vowel) - vowel) * FINALS + (SAME_FINAL[final] ?? final) - final;
  return String.fromCharCode(FIRST_SYLLABLE + code + shift);
}

/** Merges spellings that sound alike, so that the commonest typos (숙재, 햇어요, 않자요) cost nothing. */
export const foldSpelling = (text: string): string => text.replace(/[가-힣]/g, foldSyllable);

/** Folded syllables, digits and lower-case letters, with one space for anything else. */
export function normalize(text: string): string {
  const words = joinLooseJamo(text)
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^가-힣a-z0-9]+/g, ' ');
  return foldSpelling(words.trim());
}
