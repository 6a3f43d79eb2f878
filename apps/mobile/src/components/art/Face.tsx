import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { COLOURS } from '../../styles/tokens';

/** Drawn around the origin, about 30 units wide. */
const EYES = {
  dots: 'M-10 -2v.1M10 -2v.1',
  arcs: 'M-14 -1q4 -6 8 0M6 -1q4 -6 8 0',
  calm: 'M-14 -3q4 5 8 0M6 -3q4 5 8 0',
  wink: 'M-14 -1q4 -6 8 0',
};
const MOUTHS = {
  frown: 'M-7 11q7 -8 14 0',
  uneasy: 'M-6 10q6 -3 12 0',
  level: 'M-6 9h12',
  smile: 'M-6 7q6 6 12 0',
  grin: 'M-6 6h12a6 6 0 0 1 -12 0z',
  wonder: 'M0 6a2.6 3 0 1 0 .1 0z',
};

export interface Expression {
  eyes: keyof typeof EYES;
  mouth: keyof typeof MOUTHS;
}

export function Features({ eyes, mouth }: Expression): ReactNode {
  const isOpen = mouth === 'grin' || mouth === 'wonder';
  return (
    <G stroke={COLOURS.ink} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Path d={EYES[eyes]} strokeWidth={eyes === 'dots' ? 5.2 : 2.4} />
      {eyes === 'wink' && <Path d="M10 -2v.1" strokeWidth={5.2} />}
      <Path d={MOUTHS[mouth]} fill={isOpen ? COLOURS.ink : 'none'} />
    </G>
  );
}

const BY_RATING: Expression[] = [
  { eyes: 'calm', mouth: 'frown' },
  { eyes: 'dots', mouth: 'uneasy' },
  { eyes: 'dots', mouth: 'level' },
  { eyes: 'dots', mouth: 'smile' },
  { eyes: 'arcs', mouth: 'grin' },
];

/** A round face for a rating from 1 to 5. */
export const RatingFace = memo(function RatingFace({
  rating,
  fill,
  size,
}: {
  rating: number;
  fill: string;
  size: number;
}): ReactNode {
  const expression = BY_RATING[rating - 1];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-25 -22 50 50">
      <Circle cy={3} r={25} fill={fill} />
      {expression && <Features {...expression} />}
    </Svg>
  );
});
