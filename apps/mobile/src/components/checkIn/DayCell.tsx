import type { CheckIn } from '@sherbet/core/api/checkIns';
import type { Day } from '@sherbet/core/calendar';
import { formatDayWithWeekday } from '@sherbet/core/dayText';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKorean } from '../../locales/KoreanContext';
import { COLOURS, MEASURE_HUES } from '../../styles/tokens';
import { RatingFace } from '../art/Face';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Tap } from '../basics/Tap';

const FACE = 30;

interface DayCellProps {
  date: Day;
  caption: string;
  checkIn: CheckIn | undefined;
  isToday: boolean;
  /** Absent for a day with nothing to see or fill in. */
  onPress?(): void;
}

/** One day of a strip or calendar: its mood, an invitation, or nothing. A missed day is never marked as a fault. */
export function DayCell({ date, caption, checkIn, isToday, onPress }: DayCellProps): ReactNode {
  const t = useKorean();
  const state = checkIn ? t('checkIn.summary', { ...checkIn }) : t('checkIn.none');
  return (
    <Tap
      aria-label={`${formatDayWithWeekday(date)}, ${state}`}
      disabled={!onPress}
      onPress={onPress}
      className={`flex-1 items-center gap-1 rounded-control py-1.5 ${isToday ? 'bg-grape-tint' : ''}`}
    >
      <AppText
        size="caption"
        bold={isToday}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        colour={isToday ? COLOURS.main : COLOURS.soft}
      >
        {caption}
      </AppText>
      {checkIn ? (
        <RatingFace rating={checkIn.mood} size={FACE} fill={MEASURE_HUES.mood.fill} />
      ) : (
        <View
          style={{ width: FACE, height: FACE }}
          className={`items-center justify-center rounded-full ${onPress ? 'border border-dashed border-mint-text' : ''}`}
        >
          {onPress && <Icon name="add" size={16} colour={COLOURS.mint.text} />}
        </View>
      )}
    </Tap>
  );
}

/** Seven thumb-sized cells. On a small phone the row spreads over the page's gutters. */
export const DAY_ROW_WIDTH = 7 * 44;

export function DayRow({ className = '', children }: Pick<ViewProps, 'className' | 'children'>): ReactNode {
  return (
    <View className={`w-full flex-row self-center ${className}`} style={{ minWidth: DAY_ROW_WIDTH }}>
      {children}
    </View>
  );
}
