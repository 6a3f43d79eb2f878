import { zodResolver } from '@hookform/resolvers/zod';
import { parentInput } from '@sherbet/core/api/account';
import { TEXT_LIMITS } from '@sherbet/core/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TaskButton } from '../components/basics/Button';
import { FormText } from '../components/basics/Fields';
import { LeaveGuard } from '../components/frame/LeaveGuard';
import { StackPage } from '../components/frame/StackPage';
import { useFamily } from '../contexts/FamilyContext';
import type { ScreenProps } from '../hooks/useAppNavigation';
import { useFormSave } from '../hooks/useFormSave';
import { useParentChanges } from '../hooks/useParentChanges';
import { useKorean } from '../locales/KoreanContext';

export function ParentNicknameScreen({ navigation }: ScreenProps<'ParentNickname'>): ReactNode {
  const t = useKorean();
  const { saveNickname } = useParentChanges();
  const defaultValues = { nickname: useFamily().parent.nickname };
  const form = useForm({
    resolver: zodResolver(parentInput.pick({ nickname: true }).required()),
    defaultValues,
  });
  const saving = useFormSave(form, ({ nickname }) =>
    saveNickname(nickname).then(() => navigation.popTo('Settings')),
  );
  return (
    <StackPage title={t('parent.editNickname')}>
      <FormText
        control={form.control}
        name="nickname"
        label={t('parent.nickname')}
        limit={TEXT_LIMITS.nickname}
      />
      <TaskButton task={saving} label={t('common.save')} />
      <LeaveGuard isDirty={form.formState.isDirty} />
    </StackPage>
  );
}
