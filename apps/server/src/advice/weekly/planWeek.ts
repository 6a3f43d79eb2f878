import type { GuideAction } from '@sherbet/core/api/guides';
import { addDays, type Day, daysBetween, mondayOf } from '@sherbet/core/calendar';
import type { RatedDay } from '@sherbet/core/checkIns';
import { formatWeekday } from '@sherbet/core/dayText';
import { GUIDE_SECTIONS, type GuideSection, mapSections } from '@sherbet/core/guide';
import { mayBeGrowthPoint, mayBeStrength } from '@sherbet/core/profile';
import { baselineCheckIns, findSignals, guideCheckIns } from '@sherbet/core/signals/findSignals';
import type { NoteSubject } from '@sherbet/core/signals/noteSubjects';
import type { Signal } from '@sherbet/core/signals/signal';
import type { Observed } from '../observed';
import type { Card } from './cards';
import { chooseCard } from './chooseAction';
import { type Finding, findingAnsweredBy, gatherFindings, isDownturn } from './findings';
import { freshVerdicts, type Lesson, lessonsBehind } from './lessons';
import { type GuideTrail, type PastAction, pastActionsOf } from './pastActions';

/** A shorter action is a passing remark, too slight to stand for the week on Home. */
const MAIN_MINUTES = 5;
/** An exam in a younger child's note is somebody else's. */
const FIRST_EXAM_AGE = 7;

export interface WeekInput {
  /** Breaks ties, so that similar children do not get the same guide. */
  seed: string;
  today: Day;
  age: number;
  observed: Observed | null;
  /** Newest first. */
  checkIns: RatedDay[];
  /** Of the check-ins that the guide rests on. */
  notes: { date: Day; subjects: NoteSubject[]; raisesConcern: boolean }[];
  /** Earlier guides, and this week's if it is being made again. */
  trails: GuideTrail[];
}

export interface PlannedAction {
  card: Card;
  basis: GuideAction['basis'];
  /** The finding that the card answers. */
  answers: Finding | null;
  lesson: Lesson | null;
}

export interface WeekPlan {
  age: number;
  observed: Observed | null;
  /** Counts weeks, to vary the wording. */
  weekNumber: number;
  checkIns: RatedDay[];
  baseline: RatedDay[];
  signals: Signal[];
  findings: Finding[];
  actions: Record<GuideSection, PlannedAction>;
  /** A mark from the previous guide, when no action's lesson speaks of one. */
  unspokenMark: PastAction | null;
  mainSection: GuideSection;
  care: 'concern' | 'long_low' | null;
}

function keysOfWeeksBefore(trails: GuideTrail[], weekStart: Day): string[][] {
  const keys: string[][] = [];
  for (let week = addDays(weekStart, -7); ; week = addDays(week, -7)) {
    const trail = trails.find((one) => one.weekStart === week);
    if (!trail) return keys;
    keys.push(trail.signalKeys);
  }
}

/** A card kept through a retake may no longer match the scores, and then only the age is claimed. */
function basisOf(
  { axis, use }: Card,
  answers: Finding | null,
  observed: Observed | null,
): PlannedAction['basis'] {
  if (answers) return 'signal' in answers ? 'signal' : 'note';
  if (!axis || !use || !observed) return 'age';
  return (use === 'strength' ? mayBeStrength : mayBeGrowthPoint)(observed.scores[axis]) ? use : 'age';
}

/** Cards for a hard weekday are written about 그 요일. */
function withWeekday(card: Card, answers: Finding | null): Card {
  const weekday = answers && 'signal' in answers ? answers.signal.weekday : undefined;
  if (weekday === undefined) return card;
  const named = (text: string): string => text.replaceAll('그 요일', formatWeekday(weekday));
  return { ...card, action: named(card.action), benefit: named(card.benefit), say: named(card.say) };
}

/** A downturn comes first, then news. In a calm week the sections take turns. */
function mainSectionOf(actions: WeekPlan['actions'], findings: Finding[], weekNumber: number): GuideSection {
  const answered = findings.filter((finding) => actions[finding.section].answers === finding);
  const pressing = findings.find(isDownturn) ?? answered.find(({ weeks }) => weeks === 1) ?? answered[0];
  const turn = weekNumber % GUIDE_SECTIONS.length;
  const weight = (section: GuideSection): number => Math.min(actions[section].card.minutes, MAIN_MINUTES);
  return (
    pressing?.section ??
    [...GUIDE_SECTIONS.slice(turn), ...GUIDE_SECTIONS.slice(0, turn)].reduce((best, section) =>
      weight(section) > weight(best) ? section : best,
    )
  );
}

/** Pure: the same input always gives the same plan. */
export function planWeek({ seed, today, age, observed, checkIns, notes, trails }: WeekInput): WeekPlan {
  const weekStart = mondayOf(today);
  const signals = findSignals(checkIns, today);
  const findings = gatherFindings(signals, notes, keysOfWeeksBefore(trails, weekStart)).filter(
    ({ cue }) => cue !== 'exam' || age >= FIRST_EXAM_AGE,
  );
  const shown = pastActionsOf(trails, weekStart);
  const past = shown.filter(({ weeksAgo }) => weeksAgo > 0);
  const kept = shown.filter(({ weeksAgo, mark }) => weeksAgo === 0 && mark).map(({ card }) => card);

  const chosen = [...kept];
  const situation = { seed: seed + weekStart, age, scores: observed?.scores ?? null, findings, past, chosen };
  const cards = mapSections((section) => {
    const card = kept.find((one) => one.section === section) ?? chooseCard(section, situation);
    if (!chosen.includes(card)) chosen.push(card);
    return card;
  });
  const lessons = lessonsBehind(Object.values(cards), past);
  const actions = mapSections((section): PlannedAction => {
    const card = cards[section];
    // An ordinary card kept through a refresh was not chosen for a signal that came later.
    const answers = kept.includes(card) && !card.cue ? null : findingAnsweredBy(card, findings);
    const lesson = lessons.get(card) ?? null;
    return { card: withWeekday(card, answers), answers, basis: basisOf(card, answers, observed), lesson };
  });

  const weekNumber = Math.abs(daysBetween('2024-01-01', weekStart) / 7);
  const verdicts = freshVerdicts(past);
  const isSpoken = ({ card }: PastAction): boolean =>
    [...lessons.values()].some((lesson) => lesson.card === card);
  const isLongLow = signals.some(({ kind }) => kind === 'long_low');
  return {
    age,
    observed,
    weekNumber,
    checkIns: guideCheckIns(checkIns, today),
    baseline: baselineCheckIns(checkIns, today),
    signals,
    findings,
    actions,
    unspokenMark: verdicts.some(isSpoken) ? null : (verdicts[0] ?? null),
    mainSection: mainSectionOf(actions, findings, weekNumber),
    care: notes.some((note) => note.raisesConcern) ? 'concern' : isLongLow ? 'long_low' : null,
  };
}

export const trailOf = ({ actions, findings }: WeekPlan): Pick<GuideTrail, 'cardIds' | 'signalKeys'> => ({
  cardIds: GUIDE_SECTIONS.map((section) => actions[section].card.id),
  signalKeys: findings.map(({ key }) => key),
});
