import fc from 'fast-check';
import { expect, it } from 'vitest';
import { blankDraft, mergeDrafts } from '../src/drafts';
import { forAll, rating } from './support/properties';

/** Times are few, so that two phones often answer in the same millisecond. */
const draft = fc
  .array(fc.option(fc.tuple(rating, fc.integer({ min: 1, max: 4 })), { freq: 3 }), {
    minLength: 30,
    maxLength: 30,
  })
  .map((items) => ({
    answers: items.map((item) => item?.[0] ?? null),
    answeredAt: items.map((item) => item?.[1] ?? 0),
  }));

it('keeps the later answer to each item, and never erases one', () =>
  forAll(fc.tuple(draft, draft), ([stored, incoming]) => {
    const merged = mergeDrafts(stored, incoming);
    merged.answers.forEach((answer, slot) => {
      const latest = Math.max(stored.answeredAt[slot], incoming.answeredAt[slot]);
      const winners = [stored, incoming].filter(({ answeredAt }) => answeredAt[slot] === latest);
      expect(winners.map(({ answers }) => answers[slot])).toContain(answer);
      expect(merged.answeredAt[slot]).toBe(latest);
    });
  }));

it('gives the same draft in any order of arrival when no two answers share a time', () =>
  forAll(fc.tuple(draft, draft, draft), (drafts) => {
    const [a, b, c] = drafts.map(({ answers, answeredAt }, phone) => ({
      answers,
      answeredAt: answeredAt.map((time) => time && time * 3 + phone),
    }));
    expect([c, a, b].reduce(mergeDrafts)).toEqual([a, b, c].reduce(mergeDrafts));
  }));

it('is unchanged by a blank draft or by a write sent twice', () =>
  forAll(fc.tuple(draft, draft), ([stored, incoming]) => {
    const merged = mergeDrafts(stored, incoming);
    expect(mergeDrafts(merged, incoming)).toEqual(merged);
    expect(mergeDrafts(stored, blankDraft(30))).toEqual(stored);
    expect(mergeDrafts(blankDraft(30), stored)).toEqual(stored);
  }));
