import { zodResolver } from '@hookform/resolvers/zod';
import { type CheckIn, type CheckInInput, checkInInput } from '@sherbet/core/api/checkIns';
import { addDays, type Day } from '@sherbet/core/calendar';
import { checkInDateProblem, MEASURES } from '@sherbet/core/checkIns';
import { formatDayWithWeekday } from '@sherbet/core/dayText';
import { TEXT_LIMITS } from '@sherbet/core/text';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useCheckInChanges } from '../../hooks/useCheckInChanges';
import { useFormSave } from '../../hooks/useFormSave';
import { useToday } from '../../hooks/useToday';
import { useKorean } from '../../locales/KoreanContext';
import { Heading, SoftText } from '../basics/AppText';
import { IconButton, TaskButton } from '../basics/Button';
import { Card } from '../basics/Card';
import { FormText } from '../basics/Fields';
import { SecondFrame } from '../basics/Deferred';
import type { ChildProps } from '../frame/childScreens';
import { LeaveGuard } from '../frame/LeaveGuard';
import { StackPage } from '../frame/StackPage';
import { OtherNotes } from './OtherNotes';
import { RatingSlider } from './RatingSlider';

const valuesOf = (checkIn: CheckIn | undefined): Partial<CheckInInput> => ({
  mood: checkIn?.mood,
  energy: checkIn?.energy,
  sleep: checkIn?.sleep,
  note: checkIn?.note ?? '',
});

interface CheckInFormProps extends ChildProps {
  firstDate: Day;
  onSaved(date: Day, note: string): void;
}

export function CheckInForm({ child, firstDate, onSaved }: CheckInFormProps): ReactNode {
  const t = useKorean();
  const [today, changes] = [useToday(), useCheckInChanges()];
  const entryOn = (date: Day): { date: Day; shown?: CheckIn } => ({
    date,
    shown: child.checkIns.find((one) => one.date === date),
  });
  // Held as it was when opened: a sync must not change what is being edited.
  const [{ date, shown }, setEntry] = useState(() => entryOn(firstDate));
  const form = useForm<CheckInInput>({ resolver: zodResolver(checkInInput), defaultValues: valuesOf(shown) });
  const { isDirty } = form.formState;

  const saving = useFormSave(form, async (values) => {
    await changes.save(child.id, date, values, shown);
    onSaved(date, values.note ?? '');
  });

  const stepTo = (next: Day, label: string, icon: 'chevron-back' | 'chevron-forward'): ReactNode => {
    const entry = entryOn(next);
    // What has been entered moves with the date, but never onto a day that has its own entry.
    const isClosed =
      checkInDateProblem(next, today, child.birthDate) !== null || (isDirty && Boolean(entry.shown ?? shown));
    const step = (): void => {
      setEntry(entry);
      if (!isDirty) form.reset(valuesOf(entry.shown));
    };
    return <IconButton icon={icon} label={label} disabled={isClosed} onPress={step} className="bg-mist" />;
  };
  const nearDay = { [today]: t('checkIn.today'), [addDays(today, -1)]: t('checkIn.yesterday') }[date];

  const footer = <TaskButton task={saving} label={t('common.save')} />;
  return (
    <StackPage title={t('checkIn.title', { child: child.nickname })} footer={footer}>
      <View className="flex-row items-center gap-2">
        {stepTo(addDays(date, -1), t('checkIn.dayBefore'), 'chevron-back')}
        <View aria-live="polite" className="flex-1">
          <Heading className="text-center">
            {[nearDay, formatDayWithWeekday(date)].filter(Boolean).join(', ')}
          </Heading>
          {shown && <SoftText className="text-center">{t('checkIn.editing')}</SoftText>}
        </View>
        {stepTo(addDays(date, 1), t('checkIn.dayAfter'), 'chevron-forward')}
      </View>
      <Card>
        {MEASURES.map((measure) => (
          <Controller
            key={measure}
            control={form.control}
            name={measure}
            render={({ field, fieldState }) => (
              <RatingSlider
                key={date}
                measure={measure}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Card>
      {shown && <OtherNotes notes={shown.otherNotes} hint={t('checkIn.otherNotesHint')} />}
      <SecondFrame>
        <FormText
          control={form.control}
          name="note"
          label={t('checkIn.note')}
          placeholder={t('checkIn.notePlaceholder')}
          limit={TEXT_LIMITS.note}
          multiline
          className="min-h-20"
        />
      </SecondFrame>
      <LeaveGuard isDirty={isDirty} />
    </StackPage>
  );
}
