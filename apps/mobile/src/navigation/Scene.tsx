import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { HeldFamily } from '../contexts/FamilyContext';

/** What stands around every screen. On the web, one behind the front screen would still take keyboard focus. */
export function Scene({ onBack, children }: PropsWithChildren<{ onBack?: () => void }>): ReactNode {
  const isInFront = useIsFocused();
  return (
    <View className={isInFront ? 'flex-1' : 'flex-1 web:invisible'}>
      <HeldFamily isLive={isInFront}>
        <ScreenBoundary onBack={onBack}>{children}</ScreenBoundary>
      </HeldFamily>
    </View>
  );
}
