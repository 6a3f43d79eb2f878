import { checkOpensOn, formFor } from '@sherbet/core/age';
import { formatFullDay } from '@sherbet/core/dayText';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { useKorean } from '../../locales/KoreanContext';
import { EmptyState } from '../basics/States';
import type { ChildProps } from '../frame/childScreens';

/** For a child without scores: how to get them, or why they must wait. */
export function ObservationPrompt({ child }: ChildProps): ReactNode {
  const t = useKorean();
  const [navigation, today] = [useAppNavigation(), useToday()];
  if (!child.draft && !formFor(child.birthDate, today)) {
    const title = t('check.opensOn', { date: formatFullDay(checkOpensOn(child.birthDate)) });
    return <EmptyState title={title} text={t('check.tooYoung')} />;
  }
  const action = {
    label: t(child.draft ? 'check.resume' : 'check.begin'),
    onPress: () => navigation.navigate('ChildCheck', { childId: child.id }),
  };
  return (
    <EmptyState
      title={t('check.inviteTitle', { child: child.nickname })}
      text={t('check.inviteText')}
      action={action}
    />
  );
}
