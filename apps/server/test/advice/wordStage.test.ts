import { suggestStage } from '@sherbet/core/age';
import { expect, it } from 'vitest';
import { planStage } from '../../src/advice/planStage';
import { variantPicker } from '../../src/advice/variety';
import { wordStage } from '../../src/writing/builtIn/wordStage';
import { AGES, SCORES } from './support/profiles';
import { faultsIn } from './support/wording';

const guide = (age: number, scores: any, attempt = 0) =>
  wordStage(
    planStage(
      suggestStage(`${2027 - age}-01-01`, '2027-06-01'),
      age,
      scores,
      variantPicker('child', attempt),
    ),
  );

it.each(AGES)('writes a sound education guide at %i for every profile, and another on regenerate', (age) => {
  for (const scores of [null, ...(age < 2 ? [] : SCORES)]) {
    const versions = [0, 1].map((attempt) => guide(age, scores, attempt));
    expect(versions.flatMap((texts) => faultsIn(texts, { age, scores }))).toEqual([]);
    expect(versions[1]).not.toEqual(versions[0]);
  }
});

it('invites the observation check only once it is open', () =>
  expect([1, 2].map((age) => guide(age, null).studyStrategy.includes('관찰 체크'))).toEqual([false, true]));

it('differs with the leading axis', () =>
  expect(new Set(SCORES.slice(3, 9).map((scores) => guide(9, scores).careerDirection)).size).toBe(6));
