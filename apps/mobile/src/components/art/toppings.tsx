import type { Axis } from '@sherbet/core/axes';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { AXIS_HUES, COLOURS } from '../../styles/tokens';

const { leadership, sociability, creativity, inquisitiveness, perseverance, empathy } = AXIS_HUES;

/** One for each axis, standing on the origin. A sherbet wears the two of its pair. */
export const TOPPINGS: Record<Axis, ReactNode> = {
  leadership: (
    <>
      <Path d="M0 -20l15 5.5l-15 5.5z" fill={leadership.text} />
      <Path d="M0 3v-23" stroke={COLOURS.ink} strokeWidth={2} strokeLinecap="round" />
    </>
  ),
  sociability: (
    <>
      <Path d="M0 3v-8" stroke={COLOURS.ink} strokeWidth={1.4} />
      <Circle cy={-12} r={8} fill={sociability.fill} stroke={sociability.text} strokeWidth={1.2} />
      <Path
        d="M-4 -13a4.5 4.5 0 0 1 3 -3.5"
        stroke={COLOURS.white}
        strokeWidth={1.6}
        strokeLinecap="round"
        fill="none"
      />
    </>
  ),
  creativity: (
    <Path
      d="M0 -17l3 6.5l7 .8l-5.2 4.8l1.4 7l-6.2 -3.5l-6.2 3.5l1.4 -7l-5.2 -4.8l7 -.8z"
      fill={creativity.text}
      stroke={creativity.text}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  ),
  inquisitiveness: (
    <G stroke={inquisitiveness.text} strokeWidth={2.6} strokeLinecap="round">
      <Path d="M0 3v-8" />
      <Circle cy={-12} r={6.5} fill={COLOURS.white} />
    </G>
  ),
  perseverance: (
    <G fill={perseverance.text}>
      <Path d="M0 3v-10" stroke={perseverance.text} strokeWidth={2} />
      <Path d="M0 -6c-8 0 -11 -5 -11 -10c7 0 11 3 11 10zM0 -7c0 -8 4 -12 11 -12c0 7 -3 12 -11 12z" />
    </G>
  ),
  empathy: (
    <Path
      d="M0 2c-14 -9 -10 -18 -4 -17c2 .3 3.4 1.6 4 3.4c.6 -1.8 2 -3.1 4 -3.4c6 -1 10 8 -4 17z"
      fill={empathy.text}
    />
  ),
};
