import { type HelpLine, helpLinesFor } from '@sherbet/core/helpLines';
import type { Concern } from '@sherbet/core/safety/concerns';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useKorean } from '../locales/KoreanContext';
import { COLOURS } from '../styles/tokens';
import { AppText } from './basics/AppText';
import { Icon } from './basics/Icon';
import { Tap } from './basics/Tap';

/** On a device that cannot call, the number is still there to read. */
export const dial = (number: string): void => void Linking.openURL(`tel:${number}`).catch(() => undefined);

function CallButton({ number, name }: HelpLine): ReactNode {
  return (
    <Tap
      role="link"
      aria-label={`${name} ${number}`}
      onPress={() => dial(number)}
      className="max-w-full grow items-center justify-center rounded-control bg-white px-2 py-1"
    >
      <View className="flex-row items-center gap-1">
        <Icon name="call" size={14} colour={COLOURS.alert.text} />
        <AppText bold size="small">
          {number}
        </AppText>
      </View>
      <AppText size="caption" className="text-center">
        {name}
      </AppText>
    </Tap>
  );
}

export function SafetyBanner({ concerns, text }: { concerns: readonly Concern[]; text?: string }): ReactNode {
  const t = useKorean();
  useAnnouncement(t('safety.title'));
  const lines = helpLinesFor(concerns);
  return (
    <View
      role="alert"
      aria-live="assertive"
      testID="safety-banner"
      className="gap-2 rounded-control bg-alert-tint p-3"
    >
      <AppText bold size="small" maxFontSizeMultiplier={1.3} colour={COLOURS.alert.text}>
        {t('safety.title')}
      </AppText>
      {text && <AppText size="small">{text}</AppText>}
      <View className="flex-row flex-wrap gap-1.5">
        {lines.map((line) => (
          <CallButton key={line.number} {...line} />
        ))}
      </View>
      {lines.some(({ number }) => number === '1388') && (
        <AppText size="caption">{t('safety.areaCode')}</AppText>
      )}
    </View>
  );
}
