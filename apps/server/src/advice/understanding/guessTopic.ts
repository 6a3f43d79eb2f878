import type { Topic } from '@sherbet/core/topics';
import asides from '../content/vocabulary/asides.json';
import { compileAny, compilePattern } from './cue';
import { cueScores, namedTopic } from './cueScores';
import { exampleScores } from './exampleScores';
import { normalize } from './normalize';

const EXAMPLE_WEIGHT = 45;
const SURE_SCORE = 2.8;
const SURE_LEAD = 0.8;
/** Enough that no likeness to another topic's examples outweighs a plain name. */
const NAMED_BONUS = 8;
const CANDIDATE_SCORE = 1.2;
const MAX_CANDIDATES = 4;
const OFF_TOPIC_EXAMPLE_WEIGHT = 25;
const OFF_TOPIC_PENALTY = 6;

const GOING_WELL = asides.goingWell.map((pattern) => compilePattern(pattern, 'g'));
const isOffTopic = compileAny(asides.offTopic);

/** In "밥은 잘 먹는데 잠을 안 자요" the first clause names a topic only to rule it out. */
function withoutAsides(message: string): string {
  return GOING_WELL.reduce((rest, aside) => rest.replace(aside, ' '), message).trim() || message;
}

/** The topic of a parent's message, or null when unsure, with the likeliest topics to offer as buttons. */
export function guessTopic(text: string): { topic: Topic | null; candidates: Topic[] } {
  const message = withoutAsides(normalize(text));
  const byCue = cueScores(message);
  const byExample = exampleScores(message);
  const offTopic = isOffTopic(message);
  const named = offTopic ? null : namedTopic(byCue);
  const doubt = OFF_TOPIC_EXAMPLE_WEIGHT * Math.max(0, byExample.none) + (offTopic ? OFF_TOPIC_PENALTY : 0);
  const ranked = byCue
    .map(({ topic, score }) => ({
      topic,
      score: score + EXAMPLE_WEIGHT * byExample[topic] + (topic === named ? NAMED_BONUS : 0) - doubt,
    }))
    .filter(({ score }) => score >= CANDIDATE_SCORE)
    .sort((a, b) => b.score - a.score);

  const [best, second] = ranked;
  const sure = best && best.score >= SURE_SCORE && best.score - (second?.score ?? 0) >= SURE_LEAD;
  return {
    topic: sure ? best.topic : null,
    candidates: ranked.slice(0, MAX_CANDIDATES).map(({ topic }) => topic),
  };
}
