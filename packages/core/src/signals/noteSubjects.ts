export const NOTE_SUBJECTS = ['friend', 'sibling', 'exam'] as const;
export type NoteSubject = (typeof NOTE_SUBJECTS)[number];

const MENTIONS: Record<NoteSubject, RegExp> = {
  friend: /친구|칭구|짝꿍|짝궁|단짝|절친|또래|반\s?(?:애|아이)|애들이랑/,
  // 형 stands alone, or it would match 인형, 도형 and 형광펜. Playmates and cousins go by the same words.
  sibling:
    /형제|자매|남매|쌍둥이|(?<!(?:동네|옆집|사촌|학원|친구)\s?)(?:동생|누나|언니|오빠|(?<![가-힣])(?:큰|작은)?형(?:아|(?![가-힣])|이|과|한테|하고|에게|은|을|의|도|만))/,
  exam: /시험(?!\s?삼아|관)|중간\s?고사|기말|모의\s?고사|수행\s?평가|단원\s?평가|받아쓰기|레벨\s?테스트|수능|성적표/,
};

const AFTER_NAME = /^이?(?:랑|하고|와|과|한테|에게|가|는|은|를|을|의|도|[\s,.]|$)/;

/** The name starts a word and takes a particle, so a sibling called 봄 is not found in 봄비 or 돌봄. */
function names(note: string, nickname: string): boolean {
  const pieces = note.split(nickname);
  return pieces
    .slice(1)
    .some((after, index) => AFTER_NAME.test(after) && !/[가-힣]$/.test(pieces[index] ?? ''));
}

/** What a check-in note is about, as far as the guide can use it. */
export const subjectsOfNote = (note: string, siblingNames: string[]): NoteSubject[] =>
  NOTE_SUBJECTS.filter(
    (subject) =>
      MENTIONS[subject].test(note) ||
      (subject === 'sibling' && siblingNames.some((name) => names(note, name))),
  );
