import { type ReactNode, useRef, useState } from 'react';
import type { View } from 'react-native';
import { SoftText } from '../components/basics/AppText';
import { TaskButton } from '../components/basics/Button';
import { SwitchRow } from '../components/basics/Rows';
import { type ChildProps, RoutedChild } from '../components/frame/childScreens';
import { StackPage } from '../components/frame/StackPage';
import { ShareCard } from '../components/report/ShareCard';
import { useDevice } from '../contexts/DeviceContext';
import { useTask } from '../hooks/useTask';
import { useKorean } from '../locales/KoreanContext';

function ShareResult({ child }: ChildProps): ReactNode {
  const t = useKorean();
  const { sharing } = useDevice();
  const card = useRef<View>(null);
  const [showsNickname, setShowsNickname] = useState(false);
  const sending = useTask(async () => {
    // Loaded on demand: its web version is larger than any screen.
    const { captureRef } = await import('react-native-view-shot');
    const content = await captureRef(card, { format: 'png', result: 'base64' });
    await sharing.share({ name: 'sherbet.png', mimeType: 'image/png', content });
  });
  const footer = <TaskButton task={sending} icon="share-outline" label={t('share.send')} />;
  return (
    <StackPage title={t('share.title')} footer={footer}>
      {child.latestSet && (
        <ShareCard ref={card} set={child.latestSet} nickname={showsNickname ? child.nickname : null} />
      )}
      <SwitchRow label={t('share.showNickname')} isOn={showsNickname} onChange={setShowsNickname} />
      <SoftText>{t('share.leftOut')}</SoftText>
    </StackPage>
  );
}

export const ShareResultScreen = (): ReactNode => (
  <RoutedChild>{(child) => <ShareResult child={child} />}</RoutedChild>
);
