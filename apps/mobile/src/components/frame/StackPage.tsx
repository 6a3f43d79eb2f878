import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKorean } from '../../locales/KoreanContext';
import { AppText, Heading } from '../basics/AppText';
import { IconButton } from '../basics/Button';
import { Page, type PageProps } from './Page';

/** Header text stops growing here, so that the page keeps its room. */
export const HEADER_SCALE = 1.4;

export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-frame" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center gap-2 px-3 py-1.5">{children}</View>
    </View>
  );
}

export const StackHeader = memo(function StackHeader({ title }: { title: string }): ReactNode {
  const t = useKorean();
  const navigation = useAppNavigation();
  return (
    <HeaderBar>
      {navigation.canGoBack() ? (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      ) : (
        <View />
      )}
      <Heading numberOfLines={2} maxFontSizeMultiplier={HEADER_SCALE} className="flex-1">
        {title}
      </Heading>
    </HeaderBar>
  );
});

interface StackPageProps extends Omit<PageProps, 'header' | 'top' | 'isTab'> {
  title: string;
  /** A form's opening line, on a teal top with round lower corners. */
  lead?: string;
}

export function StackPage({ title, lead, ...page }: StackPageProps): ReactNode {
  const top = lead && (
    <View className="-mb-12 rounded-b-top bg-frame px-5 pb-12 pt-1">
      <AppText>{lead}</AppText>
    </View>
  );
  return <Page header={<StackHeader title={title} />} top={top} {...page} />;
}
