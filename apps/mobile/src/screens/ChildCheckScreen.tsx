import { formFor, type ObservedBand } from '@sherbet/core/age';
import { memo, type ReactNode } from 'react';
import { Button } from '../components/basics/Button';
import { ConsentPrompt } from '../components/family/ConsentPrompt';
import { type ChildProps, RoutedChild } from '../components/frame/childScreens';
import { StackPage } from '../components/frame/StackPage';
import { ObservationFlow } from '../components/observation/ObservationFlow';
import { ObservationPrompt } from '../components/observation/ObservationPrompt';
import { useFamily } from '../contexts/FamilyContext';
import { useChildAnswerSheet } from '../hooks/useAnswerSheet';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useToday } from '../hooks/useToday';
import { useKorean } from '../locales/KoreanContext';

function StatementsOf({ child, form }: ChildProps & { form: ObservedBand }): ReactNode {
  const t = useKorean();
  const navigation = useAppNavigation();
  const sheet = useChildAnswerSheet(child, form);
  return (
    <ObservationFlow
      title={t('check.childTitle', { child: child.nickname })}
      introTitle={t('check.childIntro', { child: child.nickname })}
      sheet={sheet}
      onSubmitted={() => navigation.popTo('Report', { childId: child.id })}
      onPause={() => {
        sheet.pause();
        navigation.goBack();
      }}
    />
  );
}

/** Each answer changes the child's draft, which the cards already know: that must not draw them again. */
const Statements = memo(StatementsOf, (before, after) => before.child.nickname === after.child.nickname);

function ChildCheck({ child }: ChildProps): ReactNode {
  const t = useKorean();
  const [navigation, today] = [useAppNavigation(), useToday()];
  const hasConsent = useFamily().parent.consents.childData;
  const form = child.draft?.form ?? formFor(child.birthDate, today);
  if (form && hasConsent) return <Statements key={child.id} child={child} form={form} />;
  return (
    <StackPage title={t('check.childTitle', { child: child.nickname })}>
      {hasConsent ? <ObservationPrompt child={child} /> : <ConsentPrompt />}
      <Button
        look="soft"
        label={t('common.toHome')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    </StackPage>
  );
}

export const ChildCheckScreen = (): ReactNode => (
  <RoutedChild>{(child) => <ChildCheck child={child} />}</RoutedChild>
);
