import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardRoom } from '../components/frame/KeyboardRoom';
import { IntroPages } from '../components/welcome/IntroPages';
import { SignInPanel } from '../components/welcome/SignInPanel';

export function WelcomeScreen({ hasExpired }: { hasExpired: boolean }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [isIntroDone, setIsIntroDone] = useState(hasExpired);
  return (
    <KeyboardRoom>
      <View
        className={`flex-1 ${isIntroDone ? 'bg-frame' : 'bg-intro'}`}
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        {isIntroDone ? (
          <SignInPanel hasExpired={hasExpired} />
        ) : (
          <IntroPages onDone={() => setIsIntroDone(true)} />
        )}
      </View>
    </KeyboardRoom>
  );
}
