import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWeeklyGuide } from '../../hooks/useWeeklyGuide';
import { useKorean } from '../../locales/KoreanContext';
import { AdBanner } from '../AdBanner';
import { Button } from '../basics/Button';
import type { ChildProps } from '../frame/childScreens';
import { Byline, RegenerateButton, WrittenText } from '../writing/WrittenText';
import { GuideBody } from './GuideBody';

export function WeeklyGuideView({ child }: ChildProps): ReactNode {
  const t = useKorean();
  const navigation = useAppNavigation();
  const { guide, ...progress } = useWeeklyGuide(child);
  return (
    <>
      <WrittenText progress={progress} hasText={Boolean(guide?.actions)}>
        {guide && (
          <GuideBody guide={guide}>
            {guide.canRefresh && <RegenerateButton progress={progress} label={t('guide.refresh')} />}
          </GuideBody>
        )}
      </WrittenText>
      <Button
        look="soft"
        icon="albums-outline"
        label={t('guide.past')}
        onPress={() => navigation.navigate('PastGuides', { childId: child.id })}
      />
      {!guide?.care && <AdBanner />}
      <Byline writer={guide?.writer} />
    </>
  );
}
