import { type SchoolStage, STAGE_LABELS, suggestStage } from '@sherbet/core/age';
import { koreaDay } from '@sherbet/core/calendar';
import type { ReactNode } from 'react';
import { useChildChanges } from '../../hooks/useChildChanges';
import { useTask } from '../../hooks/useTask';
import { useKorean } from '../../locales/KoreanContext';
import { HUES } from '../../styles/tokens';
import { AppText, ErrorText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { TitledCard } from '../basics/Card';
import type { ChildProps } from '../frame/childScreens';

/** Asks about the parent's own choice of stage once the suggestion has moved past it. */
export function StageQuestion({ child }: ChildProps): ReactNode {
  const t = useKorean();
  const { change } = useChildChanges();
  const choosing = useTask((schoolStage: SchoolStage) => change(child.id, { schoolStage }));
  const { schoolStage: own, stageChosenOver } = child;
  const suggested = suggestStage(child.birthDate, koreaDay(Date.now()));
  if (!stageChosenOver || stageChosenOver === suggested) return null;
  return (
    <TitledCard icon="school-outline" hue={HUES.lime} title={t('today.stageTitle')}>
      <AppText>
        {t('today.stageText', { own: STAGE_LABELS[own], suggested: STAGE_LABELS[suggested] })}
      </AppText>
      <ErrorText>{choosing.error}</ErrorText>
      {[...new Set([suggested, own])].map((stage) => (
        <Button key={stage} look="soft" label={STAGE_LABELS[stage]} onPress={() => choosing.run(stage)} />
      ))}
    </TitledCard>
  );
}
