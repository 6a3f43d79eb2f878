import { REPORT_SECTIONS } from '@sherbet/core/guide';
import { scoreAnswers } from '@sherbet/core/scoring';
import { expect, it } from 'vitest';
import { observedAt } from '../../../../evaluation/simulatedGuides';
import { planReport } from '../../src/advice/planReport';
import { variantPicker } from '../../src/advice/variety';
import { wordReport } from '../../src/writing/builtIn/wordReport';
import { AGES, CEILING, FLOOR, MIDDLE, ORDINARY, PROFILES } from './support/profiles';
import { faultsIn } from './support/wording';

const report = (answers: number[], age = 9, attempt = 0) =>
  wordReport(planReport(observedAt(age, answers)!, variantPicker('set', attempt)));
const textOf = (answers: number[]) => Object.values(report(answers)).join('\n');

it.each(AGES.slice(2))(
  'writes a sound report at %i for every profile, and another on each regenerate',
  (age) => {
    for (const answers of PROFILES) {
      const versions = [0, 1, 2].map((attempt) => report(answers, age, attempt));
      expect(Object.keys(versions[0])).toEqual(REPORT_SECTIONS);
      expect(versions.flatMap((texts) => faultsIn(texts, { age, scores: scoreAnswers(answers) }))).toEqual(
        [],
      );
      expect(versions[1]).not.toEqual(versions[0]);
      expect(versions[2]).not.toEqual(versions[1]);
    }
  },
);

it('names no strength at the floor and no growth point at the ceiling', () => {
  expect(report(FLOOR).strengths).toContain('강점이 없다는 뜻은 아니에요');
  expect(report(FLOOR).talents).toContain('말하기 일러요');
  expect(report(CEILING).growthPoints).toContain('따로 키울 점을 꼽지 않았어요');
});

it('does not say that a child shines or often shows what was answered 가끔', () => {
  expect(textOf(MIDDLE)).toContain('고르게');
  expect(textOf(MIDDLE)).not.toMatch(/점\)[이가] 빛나요|자주 보여요/);
});

it('does not call scores alike when one stands far above the rest', () =>
  expect(report([...Array(5).fill(5), ...Array(25).fill(3)]).growthPoints).not.toContain('비슷해서'));

it('follows the age and the answers, not only the type', () => {
  expect(new Set([2, 5, 9, 15].map((age) => report(ORDINARY, age).learningStyle)).size).toBe(4);
  const withSociability = (...five: number[]) => report(ORDINARY.toSpliced(5, 5, ...five)).strengths;
  expect(withSociability(5, 5, 3, 3, 3)).not.toBe(withSociability(3, 3, 3, 5, 5));
});
