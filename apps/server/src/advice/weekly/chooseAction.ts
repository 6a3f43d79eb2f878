import type { Axis, Scores } from '@sherbet/core/axes';
import type { GuideSection } from '@sherbet/core/guide';
import { mayBeGrowthPoint, mayBeStrength, readProfile } from '@sherbet/core/profile';
import { suitsAge } from '../observed';
import { stableHash } from '../variety';
import { type Card, CARDS } from './cards';
import type { Finding } from './findings';
import type { PastAction } from './pastActions';

const REST_WEEKS = { child: 16, infant: 8 };
/** A card that helped may come back after this many weeks. */
const ENCORE_AFTER_WEEKS = 5;
/** A lasting finding gets a new action this often. */
const ANSWER_EVERY_WEEKS = 3;
/** How long a mark steers its own section. The newest marked week steers all four. */
const MARK_WEEKS = 8;

export interface Situation {
  seed: string;
  age: number;
  scores: Scores | null;
  findings: Finding[];
  /** Of earlier weeks, newest first. */
  past: PastAction[];
  /** Already chosen for this guide. */
  chosen: Card[];
}

/** How an earlier mark shaped the choice. */
export interface Lesson {
  kind: 'encore' | 'same_approach' | 'other_approach';
  card: Card;
}

const shelves = new Map<string, Card[]>();
function shelfOf(section: GuideSection, age: number): Card[] {
  const key = `${section} ${age}`;
  const shelf = shelves.get(key) ?? CARDS.filter((card) => card.section === section && suitsAge(card, age));
  shelves.set(key, shelf);
  return shelf;
}

/** The two leading axes are used and the two quietest grown, unless the score forbids the word. */
function usesOf(scores: Scores): Map<Axis, Card['use']> {
  const { leading, quietest } = readProfile(scores);
  return new Map<Axis, Card['use']>([
    ...leading.map((axis) => [axis, mayBeStrength(scores[axis]) ? 'strength' : 'grow'] as const),
    ...quietest.map((axis) => [axis, mayBeGrowthPoint(scores[axis]) ? 'grow' : 'strength'] as const),
  ]);
}

const FIT = { newFinding: 0, dueFinding: 1, profile: 2, answeredFinding: 3, age: 4, otherAxis: 5 };

/** Lower is better; null rules the card out. */
function fitRater({ scores, findings, past }: Situation): (card: Card) => number | null {
  const uses = scores && usesOf(scores);
  return ({ cue, axis, use }) => {
    if (cue) {
      const place = findings.findIndex((finding) => finding.cue === cue);
      if (place < 0) return null;
      const urgency = place / findings.length;
      if (findings.some((finding) => finding.cue === cue && finding.weeks === 1))
        return FIT.newFinding + urgency;
      const isAnswered = past.some(({ card, weeksAgo }) => card.cue === cue && weeksAgo < ANSWER_EVERY_WEEKS);
      return isAnswered ? FIT.answeredFinding : FIT.dueFinding + urgency;
    }
    if (!axis) return FIT.age;
    if (!scores) return FIT.otherAxis;
    if (uses?.get(axis) === use) return FIT.profile;
    return (use === 'strength' ? mayBeStrength : mayBeGrowthPoint)(scores[axis]) ? FIT.otherAxis : null;
  };
}

function compareRanks(a: number[], b: number[]): number {
  const differing = a.findIndex((value, index) => value !== b[index]);
  return (a[differing] ?? 0) - (b[differing] ?? 0);
}

function marksThatSteer(
  section: GuideSection,
  past: PastAction[],
): { newest: PastAction[]; own: PastAction[] } {
  const marked = past.filter(({ mark, weeksAgo }) => weeksAgo <= MARK_WEEKS && mark && mark !== 'not_tried');
  return {
    newest: marked.filter(({ weeksAgo }) => weeksAgo === marked[0]?.weeksAgo),
    own: marked.filter(({ card }) => card.section === section),
  };
}

export function chooseCard(section: GuideSection, situation: Situation): Card {
  const { seed, age, past, chosen } = situation;
  const rateFit = fitRater(situation);
  const restWeeks = age < 2 ? REST_WEEKS.infant : REST_WEEKS.child;
  const { newest, own } = marksThatSteer(section, past);
  const inSection = past.filter(({ card }) => card.section === section);
  const lastWeek = inSection[0]?.card;
  const hasEncore = chosen.some((card) =>
    past.some((action) => action.card === card && action.mark === 'helped'),
  );

  const rank = (card: Card, fit: number): number[] => {
    const last = inSection.find((action) => action.card === card);
    const isEncore = !hasEncore && last?.mark === 'helped' && last.weeksAgo >= ENCORE_AFTER_WEEKS;
    const isResting = last !== undefined && last.weeksAgo <= restWeeks && !isEncore;
    const withApproach = ({ card: other }: PastAction): boolean => other.approach === card.approach;
    const ownMark = own.find(withApproach)?.mark;
    const newestMarks = newest.filter(withApproach).map(({ mark }) => mark);
    return [
      isResting ? restWeeks + 1 - last.weeksAgo : 0,
      Number(newestMarks.includes('not_helped')),
      Number(last?.mark === 'not_helped'),
      fit,
      Number(ownMark === 'not_helped'),
      -Number(isEncore && card.approach !== lastWeek?.approach),
      -Number(ownMark === 'helped'),
      -Number(newestMarks.includes('helped')),
      Number(last !== undefined),
      chosen.filter(({ axis }) => axis && axis === card.axis).length,
      Number(card.axis !== null && card.axis === lastWeek?.axis),
      chosen.filter(({ approach }) => approach === card.approach).length,
      stableHash(seed + card.id),
    ];
  };

  const [best] = shelfOf(section, age)
    .flatMap((card) => {
      const fit = rateFit(card);
      return fit === null ? [] : [{ card, rank: rank(card, fit) }];
    })
    .sort((a, b) => compareRanks(a.rank, b.rank));
  if (!best) throw new Error('The library has no card for this section and age');
  return best.card;
}

export function lessonBehind(card: Card, past: PastAction[]): Lesson | null {
  if (past.find((action) => action.card === card)?.mark === 'helped') return { kind: 'encore', card };
  const { newest, own } = marksThatSteer(card.section, past);
  const alike = [...own, ...newest].find((action) => action.card.approach === card.approach);
  if (alike?.mark === 'helped') return { kind: 'same_approach', card: alike.card };
  const dropped = newest.find(
    (action) => action.card.section === card.section && action.mark === 'not_helped',
  );
  return dropped && dropped.card.approach !== card.approach
    ? { kind: 'other_approach', card: dropped.card }
    : null;
}
