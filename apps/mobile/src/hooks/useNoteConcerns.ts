import type { ChildOverview } from '@sherbet/core/api/home';
import { addDays } from '@sherbet/core/calendar';
import { BACKFILL_DAYS } from '@sherbet/core/checkIns';
import type { Concern } from '@sherbet/core/safety/concerns';
import { screenForConcerns } from '@sherbet/core/safety/screen';
import { useMemo } from 'react';
import { useToday } from './useToday';

/** What the newest flagged note of the last seven days is about, or null when there is none. */
export function useNoteConcerns({ checkIns }: ChildOverview): Concern[] | null {
  const since = addDays(useToday(), -BACKFILL_DAYS);
  const note = checkIns.find(({ date, safetyFlag }) => safetyFlag && date >= since)?.note;
  return useMemo(() => (note ? screenForConcerns(note) : null), [note]);
}
