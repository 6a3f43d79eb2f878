import type { Day } from '@sherbet/core/calendar';
import type { GuideSection } from '@sherbet/core/guide';
import { NOTE_SUBJECTS, type NoteSubject } from '@sherbet/core/signals/noteSubjects';
import type { Signal } from '@sherbet/core/signals/signal';
import type { Approach, Card, Cue } from './cards';

/** A signal or a note's subject, placed in the section that answers it. */
export type Finding = {
  key: string;
  section: GuideSection;
  cue: Cue;
  /** How many guides in a row have named it, this one included. */
  weeks: number;
} & ({ signal: Signal } | { subject: NoteSubject; dates: Day[] });

function cueOf({ measure, kind }: Signal): Cue {
  if (kind === 'follows_sleep') return 'sleep_mood';
  if (kind === 'weekday') return 'weekday';
  if (kind === 'rise') return measure === 'mood' ? 'mood_up' : 'body_up';
  if (kind === 'swings') return measure === 'mood' ? 'mood_swings' : 'body_swings';
  return `${measure}_down`;
}

/** A different hard weekday is a different finding. */
const keyOf = ({ measure, kind, weekday }: Signal): string =>
  [measure, kind, ...(weekday === undefined ? [] : [weekday])].join(':');

export const isDownturn = ({ cue }: Finding): boolean => cue.endsWith('_down');

/** It rests on many weeks, so it says nothing about whether this one was different. */
export const isPattern = ({ cue }: Finding): boolean => cue === 'weekday' || cue === 'sleep_mood';

type CardTest = (card: Card) => boolean;

const worksBy =
  (...approaches: Approach[]): CardTest =>
  (card) =>
    approaches.includes(card.approach);
// Health cards also cover meals and washing, so the approach alone would answer poor sleep with a footrest.
const isAboutSleep: CardTest = ({ action, benefit }) =>
  /잠(?!깐|시)|자기 전|재우|재워/.test(action + benefit);

/** When a new signal's own cards are all resting, an ordinary card of this kind answers it. */
const STAND_INS: Partial<Record<Cue, CardTest[]>> = {
  mood_down: [worksBy('rest', 'noticing', 'talk')],
  mood_swings: [worksBy('rest', 'routine', 'noticing')],
  weekday: [worksBy('rest', 'noticing', 'talk')],
  mood_up: [worksBy('play', 'making', 'noticing')],
  sleep_down: [isAboutSleep, worksBy('rest')],
  sleep_mood: [isAboutSleep, worksBy('rest')],
  energy_down: [isAboutSleep, worksBy('rest')],
  body_swings: [isAboutSleep, worksBy('rest', 'routine')],
  body_up: [worksBy('movement', 'play', 'noticing')],
};

export function findingAnsweredBy(card: Card, findings: Finding[]): Finding | null {
  const candidates = findings.filter(({ section, cue, weeks }) =>
    card.cue
      ? cue === card.cue
      : section === card.section && weeks === 1 && STAND_INS[cue]?.some((suits) => suits(card)),
  );
  return candidates[0] ?? null;
}

/** `earlierKeys` holds the keys of the unbroken run of weeks before this one, newest first. */
export function gatherFindings(
  signals: Signal[],
  notes: { date: Day; subjects: NoteSubject[] }[],
  earlierKeys: string[][],
): Finding[] {
  const named = (key: string): { key: string; weeks: number } => {
    const firstWithout = earlierKeys.findIndex((keys) => !keys.includes(key));
    return { key, weeks: 1 + (firstWithout < 0 ? earlierKeys.length : firstWithout) };
  };
  const ofSignals = signals.map((signal): Finding => {
    const isAboutMood = signal.measure === 'mood' && signal.kind !== 'follows_sleep';
    const section = isAboutMood ? 'emotions' : 'health';
    return { ...named(keyOf(signal)), section, cue: cueOf(signal), signal };
  });
  const ofNotes = NOTE_SUBJECTS.flatMap((subject): Finding[] => {
    const dates = notes.filter(({ subjects }) => subjects.includes(subject)).map(({ date }) => date);
    const section = subject === 'exam' ? 'learning' : 'relationships';
    return dates.length === 0 ? [] : [{ ...named(`note:${subject}`), section, cue: subject, subject, dates }];
  });
  return [...ofSignals, ...ofNotes];
}
