import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { GROW_IN } from '../../styles/tokens';

/** Grows to full size, unless the parent has asked for less motion. */
export function GrowIn({ children }: PropsWithChildren): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced || !isMounted) return;
      scale.setValue(GROW_IN.from);
      const easing = Easing.out(Easing.cubic);
      Animated.timing(scale, { toValue: 1, duration: GROW_IN.ms, easing, useNativeDriver: true }).start();
    });
    return () => {
      isMounted = false;
      scale.setValue(1);
    };
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
