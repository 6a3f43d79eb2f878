import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const GROW = { from: 0.6, ms: 380 };

/** A scale that grows to 1, or is 1 from the start when motion is unwanted. */
export function useGrowIn(isWanted: boolean): Animated.Value {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!isWanted) return;
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced || !isMounted) return;
      scale.setValue(GROW.from);
      const easing = Easing.out(Easing.cubic);
      Animated.timing(scale, {
        toValue: 1,
        duration: GROW.ms,
        easing,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      isMounted = false;
      scale.setValue(1);
    };
  }, [isWanted, scale]);
  return scale;
}
