import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKorean } from '../../locales/KoreanContext';
import { EmptyState } from '../basics/States';

/** Stands in for a form whose consent has been withdrawn. */
export function ConsentPrompt(): ReactNode {
  const t = useKorean();
  const navigation = useAppNavigation();
  const action = { label: t('consent.title'), onPress: () => navigation.navigate('Consents') };
  return <EmptyState title={t('consent.neededTitle')} text={t('consent.neededText')} action={action} />;
}
