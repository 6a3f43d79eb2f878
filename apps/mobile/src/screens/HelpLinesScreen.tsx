import { HELP_LINES, HELP_LINES_AS_OF } from '@sherbet/core/helpLines';
import type { ReactNode } from 'react';
import { AppText, SoftText } from '../components/basics/AppText';
import { Card } from '../components/basics/Card';
import { LinkRow } from '../components/basics/Rows';
import { StackPage } from '../components/frame/StackPage';
import { dial } from '../components/SafetyBanner';
import { useKorean } from '../locales/KoreanContext';

export function HelpLinesScreen(): ReactNode {
  const t = useKorean();
  return (
    <StackPage title={t('safety.link')}>
      <AppText>{t('safety.linesLead')}</AppText>
      <Card>
        {HELP_LINES.map(({ number, name, note }) => (
          <LinkRow
            key={number}
            label={`${name} ${number}`}
            detail={note}
            endIcon="call"
            onPress={() => dial(number)}
          />
        ))}
      </Card>
      <SoftText size="caption">{t('safety.asOf', { date: HELP_LINES_AS_OF })}</SoftText>
    </StackPage>
  );
}
