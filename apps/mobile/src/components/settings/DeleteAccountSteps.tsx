import { type ReactNode, useState } from 'react';
import { useTask } from '../../hooks/useTask';
import { useKorean } from '../../locales/KoreanContext';
import { AppText, ErrorText } from '../basics/AppText';
import { Button } from '../basics/Button';

/** Two confirmations. The buttons swap places between them, so a double tap lands on Cancel. */
export function DeleteAccountSteps({
  onDelete,
  onCancel,
}: {
  onDelete(): Promise<void>;
  onCancel(): void;
}): ReactNode {
  const t = useKorean();
  const [isLastStep, setIsLastStep] = useState(false);
  const deleting = useTask(onDelete);
  const cancel = <Button look="soft" label={t('common.cancel')} onPress={onCancel} />;
  if (!isLastStep) {
    return (
      <>
        <AppText>{t('account.deleteText')}</AppText>
        <Button look="danger" label={t('account.deleteContinue')} onPress={() => setIsLastStep(true)} />
        {cancel}
      </>
    );
  }
  return (
    <>
      <AppText bold role="alert">
        {t('account.deleteLastText')}
      </AppText>
      <ErrorText>{deleting.error}</ErrorText>
      {cancel}
      <Button
        look="danger"
        label={t('account.deleteConfirm')}
        isBusy={deleting.isBusy}
        onPress={deleting.run}
      />
    </>
  );
}
