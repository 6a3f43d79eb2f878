import { koreaWeek } from '@sherbet/core/calendar';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKorean } from '../../locales/KoreanContext';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Card, Inset } from '../basics/Card';
import { LinkRow } from '../basics/Rows';
import type { ChildProps } from '../frame/childScreens';
import { ActionTitle } from '../guide/ActionCard';

export function MainActionCard({ child: { guide } }: ChildProps): ReactNode {
  const t = useKorean();
  const navigation = useAppNavigation();
  const openGuide = (): void => navigation.navigate('Tabs', { screen: 'Guide' });
  if (!guide?.actions || !guide.mainSection || guide.weekStart < koreaWeek(Date.now())) {
    return (
      <Card>
        <LinkRow
          icon="book-outline"
          label={t('today.openGuide')}
          detail={t('today.guideWaits')}
          onPress={openGuide}
        />
      </Card>
    );
  }
  const action = guide.actions[guide.mainSection];
  return (
    <Card>
      <ActionTitle section={guide.mainSection} action={action} eyebrow={t('today.mainAction')} />
      <Inset>
        <AppText>{action.text}</AppText>
      </Inset>
      <Button look="soft" label={t('today.openGuide')} onPress={openGuide} />
    </Card>
  );
}
