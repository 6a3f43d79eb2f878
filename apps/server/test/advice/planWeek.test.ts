import { GUIDE_SECTIONS } from '@sherbet/core/guide';
import { describe, expect, it } from 'vitest';
import { meetsTarget } from '../../../../evaluation/figures';
import { evaluateOverlap, evaluatePlanner } from '../../../../evaluation/planner';
import { FIRST_MONDAY } from '../../../../evaluation/simulatedCheckIns';
import { liveWeeks } from '../../../../evaluation/simulatedGuides';
import { suitsAge } from '../../src/advice/observed';
import { CARDS } from '../../src/advice/weekly/cards';
import { trailOf } from '../../src/advice/weekly/planWeek';
import { AGES, ORDINARY } from './support/profiles';
import { cardsOf, checkInsWith, noteAbout, planFor } from './support/weeks';

const live = (count: number, child = {}) =>
  liveWeeks({ seed: 'child', age: 9, answers: ORDINARY, ...child }, count);

describe('over half a year at every age', () => {
  it.each([false, true])('meets its targets for repeats, fit, signals and marks (marking: %s)', (isMarking) =>
    expect(evaluatePlanner('test', 5, isMarking).figures.filter((figure) => !meetsTarget(figure))).toEqual(
      [],
    ),
  );

  it('gives opposite profiles different actions', () =>
    expect(evaluateOverlap('test', 2).figures[0].value).toBeLessThanOrEqual(0.25));

  it.each(AGES)('gives an unobserved child of %i fresh actions for that age, claiming no axis', (age) => {
    const plans = live(age < 2 ? 9 : 17, { age, answers: null }).map(({ plan }) => plan);
    const cards = plans.flatMap(cardsOf);
    expect(new Set(cards.map(({ id }) => id)).size).toBe(cards.length);
    expect(cards.filter((card) => !suitsAge(card, age) || card.cue)).toEqual([]);
    expect(new Set(plans.flatMap(({ actions }) => Object.values(actions).map(({ basis }) => basis)))).toEqual(
      new Set(['age']),
    );
  });
});

describe('one guide', () => {
  it('is the same for the same input, and differs between twins', () => {
    expect(planFor()).toEqual(planFor());
    expect(cardsOf(planFor({ seed: 'twin' }))).not.toEqual(cardsOf(planFor()));
  });

  it.each([
    ['mood', 'emotions'],
    ['energy', 'health'],
    ['sleep', 'health'],
  ])('answers a drop in %s with the main action, under %s', (measure, section) => {
    const plan = planFor({
      checkIns: checkInsWith((week) => week === -1 && { [measure]: 2 }),
      notes: [noteAbout('friend')],
    });
    expect(plan.mainSection).toBe(section);
    expect(plan.actions[section]).toMatchObject({ basis: 'signal', card: { cue: `${measure}_down` } });
  });

  it.each([
    ['friend', 'relationships'],
    ['sibling', 'relationships'],
    ['exam', 'learning'],
  ])('answers a note about a %s under %s', (cue, section) =>
    expect(planFor({ notes: [noteAbout(cue)] }).actions[section]).toMatchObject({
      basis: 'note',
      card: { cue },
    }),
  );

  it("answers this week's note even if last week's had the same subject", () => {
    const notes = [noteAbout('friend')];
    const trails = [{ weekStart: FIRST_MONDAY, ...trailOf(planFor({ notes })), marks: {} }];
    expect(planFor({ notes, trails, today: '2027-01-11' }).actions.relationships.basis).toBe('note');
  });

  it("ignores an exam in a toddler's note", () =>
    expect(planFor({ age: 3, notes: [noteAbout('exam')] }).findings).toEqual([]));

  it('names the hard weekday in its action', () => {
    const { card } = planFor({ checkIns: checkInsWith((_, weekday) => weekday === 3 && { mood: 2 }) }).actions
      .emotions;
    expect(card.action).toContain('목요일');
    expect(card.action + card.say).not.toContain('그 요일');
  });

  it('suggests a professional after two low weeks or a worrying note, and not after one low week', () => {
    const lowFor = (weeks) => checkInsWith((week) => week >= -weeks && { mood: 2 });
    expect([1, 2].map((weeks) => planFor({ checkIns: lowFor(weeks) }).care)).toEqual([null, 'long_low']);
    expect(planFor({ notes: [{ ...noteAbout(), raisesConcern: true }] }).care).toBe('concern');
  });

  it('keeps the marked actions through a refresh', () => {
    const first = planFor();
    const marks = { [first.actions.emotions.card.id]: 'not_tried' };
    const checkIns = checkInsWith((week) => week === -1 && { mood: 2, sleep: 2 });
    const { actions } = planFor({
      checkIns,
      trails: [{ weekStart: FIRST_MONDAY, ...trailOf(first), marks }],
    });
    expect(actions.emotions.card).toBe(first.actions.emotions.card);
    expect(actions.health.basis).toBe('signal');
  });
});

describe('week after week', () => {
  it('never makes a passing remark the main action of a calm week, and gives each section a turn', () => {
    const plans = live(16).map(({ plan }) => plan);
    for (const plan of plans) {
      const longest = Math.max(...cardsOf(plan).map(({ minutes }) => minutes));
      expect(plan.actions[plan.mainSection].card.minutes).toBeGreaterThanOrEqual(Math.min(5, longest));
    }
    expect(new Set(plans.map(({ mainSection }) => mainSection))).toEqual(new Set(GUIDE_SECTIONS));
  });

  it('brings back at most one action a month, even if everything helped', () => {
    const encoreWeeks = live(17, { mark: () => 'helped' }).flatMap(({ plan }, week) =>
      Object.values(plan.actions).flatMap(({ lesson }) => (lesson?.kind === 'encore' ? [week] : [])),
    );
    expect(encoreWeeks[0]).toBeGreaterThanOrEqual(8);
    encoreWeeks
      .slice(1)
      .forEach((week, index) => expect(week - encoreWeeks[index]).toBeGreaterThanOrEqual(4));
  });

  it('never brings back an action that did not help', () => {
    const weeks = live(27, { mark: (_id, week) => (week === 0 ? 'not_helped' : null) });
    const [failed, ...later] = weeks.map(({ trail }) => trail.cardIds);
    expect(later.flat().filter((id) => failed.includes(id))).toEqual([]);
  });

  it('answers a returning sleep signal with something restful once its own cards are used up', () => {
    const used = CARDS.filter(({ cue }) => cue === 'sleep_down').map(({ id }) => id);
    const trails = [{ weekStart: '2026-12-07', cardIds: used, signalKeys: [], marks: {} }];
    const checkIns = checkInsWith((week) => week === -1 && { sleep: 2 });
    for (const age of AGES) {
      const { basis, card } = planFor({ age, checkIns, trails }).actions.health;
      expect([basis, card.cue]).toEqual(['signal', null]);
      expect(card.approach + card.action + card.benefit).toMatch(/^rest|잠|자기 전|재[우워]/);
    }
  });

  it('keeps a lasting low as the main section, with a new action for it every other week', () => {
    const plans = live(8, { checkIns: checkInsWith(() => ({ sleep: 2 }), 8) }).map(({ plan }) => plan);
    expect(plans.map(({ mainSection, findings }) => [mainSection, findings[0].weeks])).toEqual(
      plans.map((_, week) => ['health', week + 1]),
    );
    expect(plans.map(({ actions }) => actions.health.basis === 'signal')).toEqual(
      plans.map((_, week) => week % 2 === 0),
    );
  });
});
