import { ANSWER_LABELS, type FormItem } from '@sherbet/core/forms';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLOURS } from '../../styles/tokens';
import { AppText, Heading, SoftText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { Tap } from '../basics/Tap';

interface StatementCardProps {
  item: FormItem;
  exampleLabel: string;
  answer: number | null;
  isLocked: boolean;
  onAnswer(value: number): void;
}

/** The axis is not shown: knowing what a statement measures would colour the answer. */
export function StatementCard({
  item,
  exampleLabel,
  answer,
  isLocked,
  onAnswer,
}: StatementCardProps): ReactNode {
  useAnnouncement(item.text);
  return (
    <>
      <Card>
        <View aria-live="polite" className="min-h-[128px] justify-center gap-2">
          <Heading testID="statement" size="page">
            {item.text}
          </Heading>
          <SoftText>{`${exampleLabel} ${item.example}`}</SoftText>
        </View>
      </Card>
      <View role="radiogroup" aria-label={item.text} className="gap-2">
        {ANSWER_LABELS.map((label, index) => {
          const isChosen = answer === index + 1;
          const dot = 8 + index * 4;
          return (
            <Tap
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isChosen}
              disabled={isLocked}
              onPress={() => onAnswer(index + 1)}
              className={`min-h-13 flex-row items-center gap-3 rounded-control border px-4 py-2 ${isChosen ? 'border-main bg-main' : 'border-frame bg-white'}`}
            >
              <View className="w-6 items-center">
                <View
                  className={`rounded-full ${isChosen ? 'bg-white' : 'bg-mint-fill'}`}
                  style={{ width: dot, height: dot }}
                />
              </View>
              <AppText bold={isChosen} colour={isChosen ? COLOURS.white : COLOURS.ink} className="flex-1">
                {label}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </>
  );
}
