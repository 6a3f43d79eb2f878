import { AXES, AXIS_LABELS } from '@sherbet/core/axes';
import { fillNames } from '@sherbet/core/particles';
import { flawIn } from '../../../src/writing/outputChecks';

/** Words, and the ages at which a parent may read them. */
const AGE_WORDS: [RegExp, number, number][] = [
  [/숙제|시험(?!해|하| 삼아)|받아쓰기|문제집|교과서|성적|학원|용돈/, 4, 19],
  [/수행평가|모의고사|중간고사|기말고사|수능|입시|내신|사춘기/, 7, 19],
  [/어린이집|유치원|등원|하원|기저귀|배변 훈련|까꿍|쪽쪽이|이유식/, 0, 7],
  [/스티커|칭찬 도장|소꿉|인형 ?놀이|역할 ?놀이/, 0, 12],
];

export const wrongForAge = (text: string, age: number) =>
  AGE_WORDS.flatMap(([words, from, to]) =>
    age < from || age > to ? (words.exec(text) ?? []).slice(0, 1) : [],
  );

const PRAISE =
  /빛나요|싹이 보여요|눈여겨볼 만|든든한 힘|돋보이|자주 보여요|살리는|살려 보세요|꺼내 쓰는 힘|발판|지닌 힘|배우는 힘|강점으로/;
const FAULT = /조용한|키워 볼|키워 가는|키우는|자랄 자리|자랄 기회|받쳐 주세요|연습해요/;

export const sentencesOf = (text: string) => text.split(/(?<=\.)\s+|\n+/);

/** The sentences that name an axis and praise it under 40, fault it over 75, or misquote its score. */
function misjudged(text: string, scores: Record<string, number>) {
  return sentencesOf(text).filter((sentence) =>
    AXES.some((axis) => {
      const named = new RegExp(
        `${AXIS_LABELS[axis]}(?:\\((\\d+)점\\)|[이가] (\\d+)점|에서 싹|도 눈여겨)`,
      ).exec(sentence);
      if (!named) return false;
      const score = scores[axis];
      const isMisquoted = Number(named[1] ?? named[2] ?? score) !== score;
      return isMisquoted || (score < 40 && PRAISE.test(sentence)) || (score > 75 && FAULT.test(sentence));
    }),
  );
}

/** Everything that is wrong with texts that a parent is about to read. */
export function faultsIn(texts: Record<string, string>, { age, scores }: any) {
  return Object.entries(texts).flatMap(([part, text]) => {
    const shown = fillNames(text, { 아이: '하늘', 상대: '지우' });
    const faults = [
      flawIn(text),
      /undefined|null|NaN|false|[{}]| {2}|\n{3}|^\s|\s$|\.\./.exec(shown)?.[0],
      ...wrongForAge(shown, age),
      ...(scores ? misjudged(shown, scores) : []),
    ];
    return faults.filter(Boolean).map((fault) => `${part} at ${age}: ${fault} in ${shown}`);
  });
}
