import { birthDateProblem, formatAge, SCHOOL_STAGES, STAGE_LABELS, suggestStage } from '@sherbet/core/age';
import type { ChildInput } from '@sherbet/core/api/children';
import { addMonths } from '@sherbet/core/calendar';
import { formatFullDay, parseDay } from '@sherbet/core/dayText';
import { TEXT_LIMITS } from '@sherbet/core/text';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { useKorean } from '../../locales/KoreanContext';
import { Choices } from '../basics/Choices';
import { Field, FormText } from '../basics/Fields';
import { CalendarButton } from './CalendarButton';

const PICKER_STARTS_MONTHS_AGO = 60;
const AS_EDIT = { shouldDirty: true };

export function ChildFields({ form: { control, setValue } }: { form: UseFormReturn<ChildInput> }): ReactNode {
  const t = useKorean();
  const today = useToday();
  const [typedDate, sex, chosenStage] = useWatch({ control, name: ['birthDate', 'sex', 'schoolStage'] });
  const birthDate = parseDay(typedDate);
  const suggested = birthDate ? suggestStage(birthDate, today) : undefined;
  const understood =
    birthDate &&
    `${formatFullDay(birthDate)} · ${birthDate > today ? birthDateProblem(birthDate, today) : formatAge(birthDate, today)}`;
  const calendar = (
    <CalendarButton
      day={birthDate ?? addMonths(today, -PICKER_STARTS_MONTHS_AGO)}
      onPick={(day) => setValue('birthDate', day, { ...AS_EDIT, shouldValidate: true })}
    />
  );

  return (
    <>
      <FormText
        control={control}
        name="nickname"
        label={t('child.nickname')}
        placeholder={t('child.nicknamePlaceholder')}
        limit={TEXT_LIMITS.nickname}
      />
      <FormText
        control={control}
        name="birthDate"
        label={t('child.birthDate')}
        placeholder={t('child.birthDatePlaceholder')}
        hint={understood ?? undefined}
        inputMode="numeric"
        accessory={calendar}
      />
      <Field label={t('child.sex')}>
        <Choices
          label={t('child.sex')}
          value={sex ?? null}
          onChange={(value) => setValue('sex', value, AS_EDIT)}
          options={(['f', 'm', null] as const).map((value) => ({
            value,
            label: t(`child.sexes.${value ?? 'none'}`),
          }))}
        />
      </Field>
      <Field label={t('child.stage')} hint={t('child.stageHint')}>
        <Choices
          look="chips"
          label={t('child.stage')}
          value={chosenStage ?? suggested}
          onChange={(value) => setValue('schoolStage', value === suggested ? null : value, AS_EDIT)}
          options={SCHOOL_STAGES.map((value) => ({ value, label: STAGE_LABELS[value] }))}
        />
      </Field>
    </>
  );
}
