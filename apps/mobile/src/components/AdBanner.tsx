import { daysBetween } from '@sherbet/core/calendar';
import { memo, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useFamily } from '../contexts/FamilyContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useBilling } from '../hooks/useBilling';
import { useToday } from '../hooks/useToday';
import { useKorean } from '../locales/KoreanContext';
import { COLOURS } from '../styles/tokens';
import { Pill } from './basics/Card';
import { LinkRow } from './basics/Rows';

/** From the operator's list in daily turns, never by anything about a child. */
export const AdBanner = memo(function AdBanner(): ReactNode {
  const t = useKorean();
  const { parent, service } = useFamily();
  const [navigation, today, billing] = [useAppNavigation(), useToday(), useBilling()];
  const listed = service.banners[daysBetween('2000-01-03', today) % service.banners.length];
  if (parent.adFree || (!listed && !billing)) return null;
  return (
    <View testID="ad-banner" className="rounded-control border border-grid px-3 py-1">
      <LinkRow
        picture={
          <View>
            <Pill label={t('ads.mark')} hue={COLOURS.lemon} />
          </View>
        }
        label={listed?.title ?? t('ads.ownTitle')}
        detail={listed?.text ?? t('ads.ownText')}
        onPress={() => (listed ? void Linking.openURL(listed.url) : navigation.navigate('Settings'))}
      />
    </View>
  );
});
