import type { CheckIn } from '@sherbet/core/api/checkIns';
import { type Day, daysEndingOn } from '@sherbet/core/calendar';
import { type Measure, MEASURE_LABELS, MEASURES } from '@sherbet/core/checkIns';
import { formatMonthDay } from '@sherbet/core/dayText';
import { mean } from '@sherbet/core/signals/statistics';
import { type ReactNode, useState } from 'react';
import { useKorean } from '../../locales/KoreanContext';
import { MEASURE_HUES } from '../../styles/tokens';
import { AppText } from '../basics/AppText';
import { Card, Inset } from '../basics/Card';
import { Choices } from '../basics/Choices';
import { TrendChart } from '../TrendChart';

export const TREND_WEEKS = [1, 4, 12];

export function RatingTrend({ byDate, today }: { byDate: ReadonlyMap<Day, CheckIn>; today: Day }): ReactNode {
  const t = useKorean();
  const [weeks, setWeeks] = useState(4);
  const [measure, setMeasure] = useState<Measure>('mood');
  const days = daysEndingOn(today, weeks * 7);
  const points = days.map((day, index) => ({
    position: index / (days.length - 1),
    value: byDate.get(day)?.[measure] ?? null,
  }));
  const ratings = points.flatMap(({ value }) => value ?? []);
  const summary =
    ratings.length === 0
      ? t('history.noRatings')
      : t('history.average', {
          days: ratings.length,
          measure: MEASURE_LABELS[measure],
          average: mean(ratings).toFixed(1),
        });

  return (
    <Card>
      <Choices
        look="segments"
        label={t('history.period')}
        value={weeks}
        onChange={setWeeks}
        options={TREND_WEEKS.map((value) => ({ value, label: t('history.weeks', { weeks: value }) }))}
      />
      <Choices
        label={t('history.measure')}
        value={measure}
        onChange={setMeasure}
        options={MEASURES.map((value) => ({ value, label: MEASURE_LABELS[value] }))}
      />
      <Inset hue={MEASURE_HUES[measure]}>
        <AppText size="small">{summary}</AppText>
      </Inset>
      <TrendChart
        points={points}
        ticks={[1, 2, 3, 4, 5]}
        ends={[formatMonthDay(days[0] ?? today), formatMonthDay(today)]}
        hue={MEASURE_HUES[measure]}
        spoken={summary}
      />
    </Card>
  );
}
