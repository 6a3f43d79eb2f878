import { ACTION_MARKS, GUIDE_SECTIONS } from '@sherbet/core/guide';
import { expect, it } from 'vitest';
import { liveWeeks } from '../../../../evaluation/simulatedGuides';
import { stableHash } from '../../src/advice/variety';
import { wordWeek } from '../../src/writing/builtIn/wordWeek';
import { AGES, ORDINARY, PROFILES } from './support/profiles';
import { checkInsWith, planFor } from './support/weeks';
import { faultsIn, sentencesOf } from './support/wording';

const mark = (id: string) => ACTION_MARKS[stableHash(id) % 3];
const SPELLS = [
  () => ({}),
  () => ({ mood: 2, energy: 2 }),
  () => ({ mood: 2 }),
  (weekday) => ({ mood: weekday % 2 ? 1 : 5, sleep: weekday % 2 ? 2 : 5 }),
  () => ({ mood: 5, energy: 5 }),
];
const eventful = checkInsWith(
  (week, weekday) => SPELLS[week]?.(weekday) ?? (weekday === 0 && { mood: 2 }),
  6,
);

it.each(AGES)('writes sound guides at %i for every profile, with no sentence in two sections', (age) => {
  for (const [index, answers] of [null, ...PROFILES].entries()) {
    for (const checkIns of [[], eventful]) {
      for (const { plan, wording } of liveWeeks({ seed: `${index}`, age, answers, checkIns, mark }, 6)) {
        const sentences = Object.values(wording).flatMap(sentencesOf);
        expect(faultsIn(wording, { age, scores: plan.observed?.scores })).toEqual([]);
        expect(sentences.filter((sentence, place) => sentences.indexOf(sentence) < place)).toEqual([]);
      }
    }
  }
});

it('says what the guide rests on', () => {
  expect(wordWeek(planFor()).summary).toContain('관찰 체크 점수만으로');
  expect(wordWeek(planFor({ answers: null })).summary).toContain('나이만 보고');
  expect(wordWeek(planFor({ checkIns: checkInsWith(() => false) })).summary).toContain(
    '12월 28일~1월 3일의 기록 7개',
  );
});

it('claims neither change nor steadiness from two check-ins', () => {
  const { summary, emotionsSeen } = wordWeek(
    planFor({ checkIns: checkInsWith(() => ({ mood: 1 })).slice(0, 2) }),
  );
  expect(summary).toContain('기록이 더 쌓이면');
  expect(summary + emotionsSeen).not.toMatch(/변화는 없|내려갔|낮은/);
});

it('gives the numbers behind each reason', () => {
  const wording = wordWeek(planFor({ checkIns: checkInsWith((week) => week === -1 && { mood: 2 }) }));
  expect(wording.emotionsSeen).toContain('평소 4.0점에서 2.0점으로');
  for (const section of GUIDE_SECTIONS) expect(wording[`${section}Why`]).toMatch(/\d점/);
});

it('tells an old pattern from news', () => {
  const checkIns = checkInsWith((_, weekday) => weekday === 0 && { mood: 2 }, 5);
  const [first, , , , fifth] = liveWeeks({ seed: 'child', age: 9, answers: ORDINARY, checkIns }, 5);
  expect(first.wording.summary).toContain('눈에 띄어요');
  expect(fifth.wording.summary).toContain('계속 이어지고 있어요');
  expect(fifth.wording.emotionsSeen).toMatch(/월요일.*5주째/);
});

it.each(['helped', 'not_helped'] as const)(
  'speaks of an action marked %s once, in the next guide',
  (verdict) => {
    for (const age of AGES) {
      const markOne = (id, week) => (week === 0 && id.includes('health') ? verdict : null);
      const weeks = liveWeeks({ seed: 'child', age, answers: ORDINARY, mark: markOne }, 5);
      const title = `‘${weeks[0].plan.actions.health.card.title}’`;
      expect(weeks.map(({ wording }) => Object.values(wording).join().split(title).length - 1)).toEqual([
        0, 1, 0, 0, 0,
      ]);
    }
  },
);

it('sends a listless baby to a doctor', () =>
  expect(
    wordWeek(planFor({ age: 0, checkIns: checkInsWith((week) => week === -1 && { energy: 1 }) })).healthSeen,
  ).toContain('소아청소년과'));
