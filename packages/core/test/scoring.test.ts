import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AXES, mapAxes } from '../src/axes';
import { SHERBETS } from '../src/content/sherbets';
import { axesOfType, isComplete, rankAxes, scoreAnswers, typeKeyOf } from '../src/scoring';
import { sherbetOf } from '../src/sherbet';
import { anyScores, forAll, ratings, scoresOf } from './support/properties';

const total = (answers) => answers.reduce((sum, answer) => sum + answer);

describe('scores', () => {
  it("are (sum − 5) / 20 × 100 of a child's five answers", () =>
    forAll(ratings(30), (answers) =>
      expect(scoreAnswers(answers)).toEqual(
        mapAxes((_, index) => (total(answers.slice(index * 5, index * 5 + 5)) - 5) * 5),
      ),
    ));

  it("are (sum − 2) / 8 × 100, rounded, of a parent's two answers", () =>
    forAll(ratings(12), (answers) =>
      expect(scoreAnswers(answers)).toEqual(
        mapAxes(
          (_, index) => [0, 13, 25, 38, 50, 63, 75, 88, 100][answers[index * 2] + answers[index * 2 + 1] - 2],
        ),
      ),
    ));

  it('need every answer', () => {
    expect(isComplete([1, 5, 3])).toBe(true);
    expect(isComplete([1, null, 3])).toBe(false);
  });
});

describe('the type', () => {
  it('starts with creativity when only creativity is answered high', () => {
    const scores = scoreAnswers(AXES.flatMap((axis) => Array(5).fill(axis === 'creativity' ? 5 : 1)));
    expect(scores).toEqual(scoresOf(0, 0, 100, 0, 0, 0));
    expect(typeKeyOf(scores)).toBe('creativity_leadership');
  });

  it('ranks by score, and ties by the fixed order', () => {
    const oftenTied = fc
      .array(fc.constantFrom(0, 50, 100), { minLength: 6, maxLength: 6 })
      .map((six) => scoresOf(...six));
    forAll(fc.oneof(anyScores, oftenTied), (scores) => {
      const standing = (axis) => scores[axis] * 10 - AXES.indexOf(axis);
      const expected = AXES.toReversed().sort((a, b) => standing(b) - standing(a));
      expect(rankAxes(scores)).toEqual(expected);
      expect(axesOfType(typeKeyOf(scores))).toEqual(expected.slice(0, 2));
    });
  });

  it("ignores the order of the scores' keys", () =>
    forAll(anyScores, (scores) =>
      expect(typeKeyOf(Object.fromEntries(Object.entries(scores).reverse()) as any)).toBe(typeKeyOf(scores)),
    ));

  it('is one of 15 sherbets, the same for both orders of a pair', () => {
    const pairs = AXES.flatMap((first) =>
      AXES.filter((axis) => axis !== first).map((second) => [first, second]),
    );
    const reached = pairs.map(([first, second]) => {
      const sherbet = sherbetOf(typeKeyOf({ ...mapAxes(() => 20), [first]: 90, [second]: 70 }));
      expect(sherbet.axes).toEqual(AXES.filter((axis) => axis === first || axis === second));
      return sherbet;
    });
    expect(new Set(reached).size).toBe(15);
  });

  it.each(['name', 'tagline', 'portrait'])('has a %s of its own', (field) =>
    expect(new Set(SHERBETS.map((sherbet) => sherbet[field])).size).toBe(15),
  );
});
