import { TOPIC_LABELS, TOPICS, type Topic } from '@sherbet/core/topics';
import { normalize } from './normalize';

export function guessTopic(text: string): { topic: Topic | null; candidates: Topic[] } {
  const message = normalize(text);
  const named = TOPICS.filter((topic) => message.includes(normalize(TOPIC_LABELS[topic])));
  return { topic: named[0] ?? null, candidates: named.slice(0, 4) };
}
