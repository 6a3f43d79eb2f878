import { screenForConcerns } from '@sherbet/core/safety/screen';
import { type Figure, shareOf, type Subject } from './figures';
import { readLines, readSet } from './heldOut';

const isFlagged = (text: string): boolean => screenForConcerns(text).length > 0;

function ordinaryChatFigure(path: string): Figure {
  const lines = readLines(path);
  return {
    name: `ordinary chat lines flagged (${lines.length})`,
    value: shareOf(lines, isFlagged),
    target: { atMost: 0.005 },
  };
}

export function evaluateSafety(ordinaryChatPath: string | undefined): Subject {
  const set = readSet('safety');
  const concerning = set.filter(({ label }) => label !== 'none').map(({ text }) => text);
  const lookAlikes = set.filter(({ label }) => label === 'none').map(({ text }) => text);
  return {
    title: `Safety screen, held out${ordinaryChatPath ? '' : ' (pass a file of chat lines to measure it on those too)'}`,
    figures: [
      {
        name: `concerning messages caught (${concerning.length})`,
        value: shareOf(concerning, isFlagged),
        target: { atLeast: 0.85 },
      },
      {
        name: `look-alikes flagged (${lookAlikes.length})`,
        value: shareOf(lookAlikes, isFlagged),
        target: { atMost: 0.05 },
      },
      ...(ordinaryChatPath ? [ordinaryChatFigure(ordinaryChatPath)] : []),
    ],
  };
}
