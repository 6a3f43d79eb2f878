import { TOPICS, type Topic } from '@sherbet/core/topics';
import topicCues from '../content/vocabulary/topicCues.json';
import { compileCue } from './cue';

const WEIGHTS = { naming: 6, strong: 4, fair: 2, faint: 0.7, against: -4 } as const;
type Strength = keyof typeof WEIGHTS;
const STRENGTHS = Object.keys(WEIGHTS) as Strength[];
/** Cues of one topic often fire on the same words, so each further one counts for less. */
const FURTHER_CUE = 0.6;

const VOCABULARY: Record<Topic, Record<Strength, string[]>> = topicCues;
const CUES = TOPICS.map((topic) =>
  STRENGTHS.flatMap((strength) =>
    VOCABULARY[topic][strength].map((cue) => ({ weight: WEIGHTS[strength], found: compileCue(cue) })),
  ),
);

/** What the vocabulary says for each topic, in the order of TOPICS. */
export function cueScores(message: string): number[] {
  return CUES.map((cues) =>
    cues
      .filter(({ found }) => found(message))
      .reduce((sum, { weight }, rank) => sum + (weight < 0 ? weight : weight * FURTHER_CUE ** rank), 0),
  );
}

/** Whether the message has a topic of its own, rather than a passing word. */
export const namesTrouble = (message: string): boolean => Math.max(...cueScores(message)) >= WEIGHTS.strong;
