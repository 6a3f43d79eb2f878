import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GROW_IN } from '../../styles/tokens';

// The browser runs it. `Animated` would redraw on every frame, and hold up the rest of the screen until it ends.
const { growing } = StyleSheet.create({
  growing: {
    animationKeyframes: [{ from: { transform: `scale(${GROW_IN.from})` } }],
    animationDuration: `${GROW_IN.ms}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});

export function GrowIn({ children }: PropsWithChildren): ReactNode {
  return <View style={!matchMedia('(prefers-reduced-motion)').matches && growing}>{children}</View>;
}
