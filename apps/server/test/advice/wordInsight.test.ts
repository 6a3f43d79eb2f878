import { AXES, AXIS_LABELS } from '@sherbet/core/axes';
import { fillNames } from '@sherbet/core/particles';
import { describe, expect, it } from 'vitest';
import { planInsight } from '../../src/advice/planInsight';
import { variantPicker } from '../../src/advice/variety';
import { wordInsight } from '../../src/writing/builtIn/wordInsight';
import { AGES, SCORES } from './support/profiles';
import { faultsIn } from './support/wording';

const insight = (people: any, attempt = 0) =>
  wordInsight(planInsight({ age: 9, ...people }, variantPicker('pair', attempt)));
const PAIRS = SCORES.flatMap((child) => SCORES.map((other) => ({ child, other })));

it.each(AGES.slice(2))('writes sound insights at %i for every profile, and another on regenerate', (age) => {
  for (const [index, child] of SCORES.entries()) {
    for (const kind of ['sibling', 'parent_child', 'peer']) {
      const other = kind === 'peer' ? null : SCORES[(index + age) % SCORES.length];
      const versions = [0, 1].map((attempt) => insight({ kind, child, other, age }, attempt));
      expect(versions.flatMap((texts) => faultsIn(texts, { age, scores: other ? null : child }))).toEqual([]);
      expect(versions[1]).not.toEqual(versions[0]);
    }
  }
});

describe.each(['sibling', 'parent_child'])('a %s comparison', (kind) => {
  it('puts a gap into words from 30 points, and never under', () => {
    for (const { child, other } of PAIRS) {
      const { picture } = insight({ kind, child, other });
      const wide = AXES.filter((axis) => Math.abs(child[axis] - other[axis]) >= 30);
      const worded = AXES.filter((axis) =>
        new RegExp(`${AXIS_LABELS[axis]}[은는] \\{아이\\}가 ${child[axis]}점`).test(picture),
      );
      expect(wide).toEqual(expect.arrayContaining(worded));
      expect(picture.split('차이가 나요').length - 1).toBe(worded.length);
      expect(worded.length).toBe(Math.min(2, wide.length));
      expect(picture.includes('기질 차이는 보이지 않아요')).toBe(wide.length === 0);
    }
  });

  it('praises no floor', () => {
    for (const { child, other } of PAIRS) {
      const { picture } = insight({ kind, child, other });
      const shared = AXES.filter((axis) => new RegExp(`${AXIS_LABELS[axis]}[은는] 두 사람이`).test(picture));
      expect(shared.filter((axis) => Math.min(child[axis], other[axis]) < 40)).toEqual([]);
      expect(picture).not.toMatch(/\([1-3]?\d점\)[이가] (?:자주|때때로)/);
    }
  });
});

describe('siblings', () => {
  it('get the same advice whichever is named first', () => {
    for (const { child, other } of PAIRS) {
      const paragraphs = (first, second, names) =>
        new Set(
          fillNames(insight({ kind: 'sibling', child: first, other: second }).advice, names).split('\n\n'),
        );
      expect(paragraphs(other, child, { 아이: '지우', 상대: '하늘' })).toEqual(
        paragraphs(child, other, { 아이: '하늘', 상대: '지우' }),
      );
    }
  });

  it.each([2, 5, 9, 15])('of %i may be twins: neither is called older or younger', (age) => {
    const texts = PAIRS.flatMap((pair) =>
      [0, 1].flatMap((attempt) => Object.values(insight({ kind: 'sibling', age, ...pair }, attempt))),
    );
    expect(texts.filter((text) => /동생|큰아이|첫째|둘째|언니|누나|오빠|나이에 따라/.test(text))).toEqual([]);
  });
});
