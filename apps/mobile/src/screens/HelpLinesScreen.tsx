import { HELP_LINES, HELP_LINES_AS_OF, type HelpNumber } from '@sherbet/core/helpLines';
import type { ReactNode } from 'react';
import { AppText, SoftText } from '../components/basics/AppText';
import { Card } from '../components/basics/Card';
import { LinkRow } from '../components/basics/Rows';
import { StackPage } from '../components/frame/StackPage';
import { dial } from '../components/SafetyBanner';
import { useKorean } from '../locales/KoreanContext';

const MOST_URGENT_FIRST: HelpNumber[] = [
  '112',
  '119',
  '109',
  '1577-0199',
  '1388',
  '1366',
  '117',
  '1577-4206',
];

export function HelpLinesScreen(): ReactNode {
  const t = useKorean();
  return (
    <StackPage title={t('safety.link')}>
      <AppText>{t('safety.linesLead')}</AppText>
      <Card>
        {MOST_URGENT_FIRST.map((number) => (
          <LinkRow
            key={number}
            label={`${HELP_LINES[number].name} ${number}`}
            detail={HELP_LINES[number].note}
            endIcon="call"
            onPress={() => dial(number)}
          />
        ))}
      </Card>
      <SoftText size="caption">{t('safety.asOf', { date: HELP_LINES_AS_OF })}</SoftText>
    </StackPage>
  );
}
