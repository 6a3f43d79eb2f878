import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmSheet } from '../basics/Sheet';

/** Asks before unsaved typing is lost by going back. A screen that has saved leaves by another action. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? setHeld(action) : navigation.dispatch(action),
  );
  if (!held) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('leave.title')}
      message={t('leave.text')}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      onConfirm={() => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
