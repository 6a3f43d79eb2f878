import type { GuideAction } from '@sherbet/core/api/guides';
import { addDays, type Day, daysBetween, mondayOf } from '@sherbet/core/calendar';
import type { RatedDay } from '@sherbet/core/checkIns';
import { GUIDE_SECTIONS, type GuideSection, mapSections } from '@sherbet/core/guide';
import { mayBeGrowthPoint, mayBeStrength } from '@sherbet/core/profile';
import { baselineCheckIns, findSignals, guideCheckIns } from '@sherbet/core/signals/findSignals';
import type { NoteSubject } from '@sherbet/core/signals/noteSubjects';
import type { Signal } from '@sherbet/core/signals/signal';
import type { Observed } from '../observed';
import type { Card } from './cards';
import { chooseCard, type Lesson, lessonBehind } from './chooseAction';
import { type Finding, gatherFindings } from './findings';
import { type GuideTrail, pastActionsOf } from './pastActions';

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

/** Pure: the same input always gives the same plan. */
export function planWeek({ seed, today, age, observed, checkIns, notes, trails }: WeekInput): WeekPlan {
  const weekStart = mondayOf(today);
  const signals = findSignals(checkIns, today);
  const findings = gatherFindings(signals, notes, keysOfWeeksBefore(trails, weekStart));
  const shown = pastActionsOf(trails, weekStart);
  const past = shown.filter(({ weeksAgo }) => weeksAgo > 0);
  const kept = shown.filter(({ weeksAgo, mark }) => weeksAgo === 0 && mark).map(({ card }) => card);

  const chosen = [...kept];
  const situation = { seed: seed + weekStart, age, scores: observed?.scores ?? null, findings, past, chosen };
  const actions = mapSections((section): PlannedAction => {
    const card = kept.find((one) => one.section === section) ?? chooseCard(section, situation);
    chosen.push(card);
    const answers = findings.find(({ cue }) => cue === card.cue) ?? null;
    return { card, answers, basis: basisOf(card, answers, observed), lesson: lessonBehind(card, past) };
  });

  const weekNumber = daysBetween('2024-01-01', weekStart) / 7;
  const pressing = findings.find((finding) => actions[finding.section].answers === finding);
  const isLongLow = signals.some(({ kind }) => kind === 'long_low');
  return {
    age,
    observed,
    weekNumber: Math.abs(weekNumber),
    checkIns: guideCheckIns(checkIns, today),
    baseline: baselineCheckIns(checkIns, today),
    signals,
    findings,
    actions,
    mainSection: pressing?.section ?? GUIDE_SECTIONS.at(weekNumber % GUIDE_SECTIONS.length) ?? 'emotions',
    care: notes.some((note) => note.raisesConcern) ? 'concern' : isLongLow ? 'long_low' : null,
  };
}

export const trailOf = ({ actions, findings }: WeekPlan): Pick<GuideTrail, 'cardIds' | 'signalKeys'> => ({
  cardIds: GUIDE_SECTIONS.map((section) => actions[section].card.id),
  signalKeys: findings.map(({ key }) => key),
});
