import type { Day } from '@sherbet/core/calendar';
import type { GuideSection } from '@sherbet/core/guide';
import { NOTE_SUBJECTS, type NoteSubject } from '@sherbet/core/signals/noteSubjects';
import type { Signal } from '@sherbet/core/signals/signal';
import type { Cue } from './cards';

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
    return { ...named(`${signal.measure}:${signal.kind}`), section, cue: cueOf(signal), signal };
  });
  const ofNotes = NOTE_SUBJECTS.flatMap((subject): Finding[] => {
    const dates = notes.filter(({ subjects }) => subjects.includes(subject)).map(({ date }) => date);
    const section = subject === 'exam' ? 'learning' : 'relationships';
    return dates.length === 0 ? [] : [{ ...named(`note:${subject}`), section, cue: subject, subject, dates }];
  });
  return [...ofSignals, ...ofNotes];
}
