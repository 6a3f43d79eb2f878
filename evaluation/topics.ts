import { guessTopic } from '../apps/server/src/advice/understanding/guessTopic';
import { shareOf, type Subject } from './figures';
import { readSet } from './heldOut';

export function evaluateTopics(): Subject {
  const guesses = readSet('topics').map(({ label, text }) => ({ label, topic: guessTopic(text).topic }));
  return {
    title: `Chat topics, held out (${guesses.length} questions)`,
    figures: [
      {
        name: 'right topic',
        value: shareOf(guesses, ({ label, topic }) => topic === label),
        target: { atLeast: 0.7 },
      },
      {
        name: 'wrong topic',
        value: shareOf(guesses, ({ label, topic }) => topic !== null && topic !== label),
        target: { atMost: 0.1 },
      },
      { name: 'unsure, so it asks', value: shareOf(guesses, ({ topic }) => topic === null) },
    ],
  };
}
