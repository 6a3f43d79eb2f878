import { HELP_LINES, type HelpNumber, helpNumbersFor } from '@sherbet/core/helpLines';
import type { Concern } from '@sherbet/core/safety/concerns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { COLOURS } from '../styles/tokens';
import { AppText } from './basics/AppText';
import { Icon } from './basics/Icon';
import { Tap } from './basics/Tap';

/** On a device that cannot call, the number is still there to read. */
export const dial = (number: HelpNumber): void =>
  void Linking.openURL(`tel:${number}`).catch(() => undefined);

function BannerButton({
  label,
  role,
  onPress,
}: {
  label: string;
  role: 'link' | 'button';
  onPress(): void;
}): ReactNode {
  return (
    <Tap
      role={role}
      onPress={onPress}
      className="max-w-full flex-row items-center gap-1 rounded-control bg-white px-2.5"
    >
      <Icon name={role === 'link' ? 'call' : 'list'} size={14} colour={COLOURS.alert.text} />
      <AppText size="caption" bold className="shrink">
        {label}
      </AppText>
    </Tap>
  );
}

export function SafetyBanner({ concerns, text }: { concerns: readonly Concern[]; text?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const numbers = helpNumbersFor(concerns);
  return (
    <View role="alert" testID="safety-banner" className="gap-2 rounded-control bg-alert-tint p-3">
      <AppText bold size="small" colour={COLOURS.alert.text}>
        {t('safety.title')}
      </AppText>
      {text && <AppText size="small">{text}</AppText>}
      <View className="flex-row flex-wrap gap-1.5">
        {numbers.map((number) => (
          <BannerButton
            key={number}
            role="link"
            label={`${HELP_LINES[number].name} ${number}`}
            onPress={() => dial(number)}
          />
        ))}
        <BannerButton
          role="button"
          label={t('safety.all')}
          onPress={() => navigation.navigate('HelpLines')}
        />
      </View>
      {numbers.includes('1388') && <AppText size="caption">{t('safety.areaCode')}</AppText>}
    </View>
  );
}
