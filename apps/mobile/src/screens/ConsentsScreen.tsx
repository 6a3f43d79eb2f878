import type { ReactNode } from 'react';
import { ErrorText, SoftText } from '../components/basics/AppText';
import { Card } from '../components/basics/Card';
import { ConsentChoices } from '../components/family/ConsentChoices';
import { StackPage } from '../components/frame/StackPage';
import { useFamily } from '../contexts/FamilyContext';
import { useParentChanges } from '../hooks/useParentChanges';
import { useTask } from '../hooks/useTask';
import { useKorean } from '../locales/KoreanContext';

export function ConsentsScreen(): ReactNode {
  const t = useKorean();
  const { consents } = useFamily().parent;
  const saving = useTask(useParentChanges().saveConsents);
  return (
    <StackPage title={t('consent.title')}>
      <Card>
        <ConsentChoices value={consents} onChange={saving.run} />
      </Card>
      <ErrorText>{saving.error}</ErrorText>
      <SoftText>{t('consent.withdrawal')}</SoftText>
    </StackPage>
  );
}
