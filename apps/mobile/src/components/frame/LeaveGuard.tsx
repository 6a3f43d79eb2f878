import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKorean } from '../../locales/KoreanContext';
import { ConfirmSheet } from '../basics/Sheet';

/** Going back, or a reminder's jump to the tabs. A screen that has saved leaves by another action. */
const isTurningAway = ({ type, payload }: NavigationAction): boolean =>
  type === 'GO_BACK' ||
  type === 'POP' ||
  (type === 'POP_TO' && payload !== undefined && 'name' in payload && payload.name === 'Tabs');

/** Asks before unsaved typing is lost. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const t = useKorean();
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isTurningAway(action) ? setHeld(action) : navigation.dispatch(action),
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
