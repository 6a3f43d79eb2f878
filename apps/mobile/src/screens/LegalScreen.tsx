import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../components/basics/AppText';
import { StackPage } from '../components/frame/StackPage';
import type { ScreenProps } from '../hooks/useAppNavigation';
import { useKorean } from '../locales/KoreanContext';

export function LegalScreen({ route: { params } }: ScreenProps<'Legal'>): ReactNode {
  const t = useKorean();
  return (
    <StackPage title={t(`legal.${params.page}.title`)}>
      {t(`legal.${params.page}.parts`, { returnObjects: true }).map(({ heading, text }) => (
        <View key={heading} className="gap-1 pb-2">
          <Heading>{heading}</Heading>
          <AppText>{text}</AppText>
        </View>
      ))}
    </StackPage>
  );
}
