import type { Axis } from './axes';
import type { Sherbet } from './content/shapes';
import { SHERBETS } from './content/sherbets';
import { axesOfType, type TypeKey } from './scoring';

export const FLAVOURS: Record<Axis, string> = {
  leadership: '오렌지',
  sociability: '레몬',
  creativity: '포도',
  inquisitiveness: '민트',
  perseverance: '라임',
  empathy: '딸기',
};

export function sherbetOf(typeKey: TypeKey): Sherbet {
  const pair = axesOfType(typeKey);
  const sherbet = SHERBETS.find(({ axes }) => axes.every((axis) => pair.includes(axis)));
  if (!sherbet) throw new Error('A type key needs two different axes');
  return sherbet;
}
