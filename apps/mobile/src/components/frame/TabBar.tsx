import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabRoutes } from '../../hooks/useAppNavigation';
import { COLOURS } from '../../styles/tokens';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { HEADER_SCALE } from './StackPage';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'home-outline',
  Guide: 'book-outline',
  Relations: 'people-outline',
  Counsel: 'chatbubble-ellipses-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row bg-frame pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {state.routes.map((route, index) => {
        const [name, isSelected] = [route.name as keyof TabRoutes, index === state.index];
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center"
          >
            <View
              className={`h-9 w-9 items-center justify-center rounded-full ${isSelected ? 'bg-main' : 'bg-white'}`}
            >
              <Icon name={ICONS[name]} colour={isSelected ? COLOURS.white : COLOURS.ink} />
            </View>
            <AppText size="caption" bold={isSelected} maxFontSizeMultiplier={HEADER_SCALE}>
              {t(`tabs.${name}`)}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}
