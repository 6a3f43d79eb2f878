import { isInfant } from '@sherbet/core/age';
import type { Axis, Scores } from '@sherbet/core/axes';
import type { GuideSection } from '@sherbet/core/guide';
import { mayBeGrowthPoint, mayBeStrength, readProfile } from '@sherbet/core/profile';
import { suitsAge } from '../observed';
import { stableHash } from '../variety';
import { type Card, CARDS } from './cards';
import { type Finding, findingAnsweredBy, isDownturn } from './findings';
import { freshVerdicts, isVerdict } from './lessons';
import type { PastAction } from './pastActions';

const REST_WEEKS = { child: 16, infant: 8 };
/**
 * A card that helped may come back early after this many weeks, in one guide out of so many. It comes
 * more often only when no fresh card fits the child or answers a new signal.
 */
const ENCORE = { afterWeeks: 8, everyWeeks: 4 };
/** A lasting signal gets a new action this often. Each cue has few cards, so they are spread out. */
const ANSWER_EVERY_WEEKS = { downturn: 2, other: 4 };
/** How long a mark steers its own section. The newest marked week steers all four. */
const MARK_WEEKS = 8;
/** More of an approach that helped, but never a whole guide of it. */
const MOST_OF_ONE_APPROACH = 2;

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

const FIT = {
  newFinding: 0,
  standIn: 1,
  encoreForNews: 2,
  dueFinding: 3,
  profile: 4,
  otherUse: 5,
  answeredFinding: 6,
  extraEncore: 7,
  age: 8,
  otherAxis: 9,
  spare: 10,
};

function fitOfCue(finding: Finding, { scores, findings, past }: Situation): number {
  const urgency = findings.indexOf(finding) / findings.length;
  if (findings.some(({ cue, weeks }) => cue === finding.cue && weeks === 1)) return FIT.newFinding + urgency;
  const every = isDownturn(finding) ? ANSWER_EVERY_WEEKS.downturn : ANSWER_EVERY_WEEKS.other;
  // Each week's note is news, however many weeks its subject has come up.
  const isAnswered =
    'signal' in finding && past.some(({ card, weeksAgo }) => card.cue === finding.cue && weeksAgo < every);
  if (!isAnswered) return FIT.dueFinding + urgency;
  // Without scores every ordinary card fits as well, and the cue's few cards are kept for its next spell.
  return scores ? FIT.answeredFinding : FIT.spare;
}

/** Lower is better; null rules the card out. */
function fitRater(situation: Situation): (card: Card) => number | null {
  const { scores, findings } = situation;
  const uses = scores && usesOf(scores);
  const fitOfAxis = ({ axis, use }: Card): number | null => {
    if (!axis) return FIT.age;
    if (!scores) return FIT.otherAxis;
    if (uses?.get(axis) === use) return FIT.profile;
    if (!(use === 'strength' ? mayBeStrength : mayBeGrowthPoint)(scores[axis])) return null;
    return uses?.has(axis) ? FIT.otherUse : FIT.otherAxis;
  };
  return (card) => {
    const finding = findingAnsweredBy(card, findings);
    if (card.cue) return finding && fitOfCue(finding, situation);
    const fit = fitOfAxis(card);
    return finding && fit !== null ? FIT.standIn + fit / (FIT.otherAxis + 1) : fit;
  };
}

function compareRanks(a: number[], b: number[]): number {
  const differing = a.findIndex((value, index) => value !== b[index]);
  return (a[differing] ?? 0) - (b[differing] ?? 0);
}

function hasEncoreWithin(weeks: number, { past, chosen }: Situation): boolean {
  const lately = past.filter(({ weeksAgo }) => weeksAgo < weeks);
  return [...chosen.map((card) => ({ card, weeksAgo: 0 })), ...lately].some(({ card, weeksAgo }) =>
    past.some((action) => action.card === card && action.mark === 'helped' && action.weeksAgo > weeksAgo),
  );
}

export function chooseCard(section: GuideSection, situation: Situation): Card {
  const { seed, age, findings, past, chosen } = situation;
  const rateFit = fitRater(situation);
  const restWeeks = isInfant(age) ? REST_WEEKS.infant : REST_WEEKS.child;
  const verdicts = past.filter((action) => action.weeksAgo <= MARK_WEEKS && isVerdict(action));
  const failed = freshVerdicts(verdicts).filter(({ mark }) => mark === 'not_helped');
  const helped = freshVerdicts(past).filter(({ mark }) => mark === 'helped');
  const inSection = past.filter(({ card }) => card.section === section);
  const lastWeek = inSection[0]?.card;
  const isEncoreDue = !hasEncoreWithin(ENCORE.everyWeeks, situation);
  const mayEncore = !hasEncoreWithin(1, situation);
  const isHardWeek = findings.some((finding) => finding.section === section && isDownturn(finding));

  /** Compared in order, lowest first: the promises to the parent, then fit, then marks, then variety. */
  const rank = (card: Card, fit: number): number[] => {
    const last = inSection.find((action) => action.card === card);
    const hasHelped = last?.mark === 'helped';
    const weeksAgo = last?.weeksAgo ?? Infinity;
    const isReady = hasHelped && mayEncore && weeksAgo >= ENCORE.afterWeeks;
    const isDue = isReady && isEncoreDue;
    const answersNews = fit < FIT.encoreForNews;
    const isResting = weeksAgo <= restWeeks && !isDue;
    const fillsIn = isResting && (answersNews ? hasHelped : isReady && fit < FIT.extraEncore);
    const fitAsFillIn = answersNews ? FIT.encoreForNews : FIT.extraEncore;
    const restLeft = isResting && !fillsIn ? restWeeks + 1 - weeksAgo : 0;
    const withApproach = ({ card: other }: PastAction): boolean => other.approach === card.approach;
    const ownMark = verdicts.find((action) => action.card.section === section && withApproach(action))?.mark;
    const alikeChosen = chosen.filter(({ approach }) => approach === card.approach).length;
    return [
      hasHelped ? 0 : restLeft,
      Number(failed.some(withApproach)),
      restLeft,
      Number(last?.mark === 'not_helped'),
      fillsIn ? fitAsFillIn : fit,
      Number(ownMark === 'not_helped'),
      Number(alikeChosen >= MOST_OF_ONE_APPROACH),
      Number(isHardWeek && card.use === 'grow'),
      -Number(helped.some(withApproach) && (alikeChosen === 0 || ownMark === 'helped')),
      -Number(isDue),
      -Number(ownMark === 'helped'),
      Number(last !== undefined),
      chosen.filter(({ axis }) => axis && axis === card.axis).length,
      Number(card.axis !== null && card.axis === lastWeek?.axis),
      alikeChosen,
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
