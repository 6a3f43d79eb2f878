import { useIsFocused } from '@react-navigation/native';
import type { ChildOverview } from '@sherbet/core/api/home';
import type { Report } from '@sherbet/core/api/reports';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef } from 'react';
import { useParentStore } from '../contexts/ParentStoreContext';
import { withChild } from '../services/effects';
import { messageOf } from '../services/failure';
import { HOME_KEY } from '../services/replyCache';
import { useIsOnline } from './useIsOnline';
import { useIsWaiting } from './useIsWaiting';
import { useTask } from './useTask';
import type { TextProgress } from './useWrittenText';

const POLL_MS = 700;

/** The report on the child's newest check. Home holds it, so it is there offline; a pending one is polled. */
export function useLatestReport(child: ChildOverview): TextProgress & { report: Report | null } {
  const store = useParentStore();
  const [isOnline, isFocused, isWaiting] = [useIsOnline(), useIsFocused(), useIsWaiting(child.id)];
  const ofLatestSet = (report: Report | null): Report | null =>
    report?.observationSetId === child.latestSet?.id ? report : null;
  const [report, next] = [ofLatestSet(child.report), ofLatestSet(child.nextReport)];
  const isHeld = isWaiting && !report && !next;
  const isAwaited = next ? next.status === 'pending' : !report;

  const settle = (latest: Report): void =>
    store.changeHome((home) =>
      withChild(home, child.id, (one) =>
        latest.status === 'ready'
          ? { ...one, report: latest, nextReport: null }
          : { ...one, nextReport: latest },
      ),
    );

  const poll = useQuery({
    queryKey: ['report-progress', child.id],
    async queryFn() {
      // Straight after submitting, only Home knows the new report's id.
      if (!next)
        await store.queries.fetchQuery({ queryKey: HOME_KEY, queryFn: store.fetchHome, staleTime: 0 });
      const latest = next && (await store.api.report(child.id, next.id));
      if (latest && latest.status !== 'pending') settle(latest);
      return null;
    },
    // A screen out of sight keeps the child that it last showed, so it would never see the report arrive.
    enabled: isOnline && isFocused && isAwaited && !isHeld,
    staleTime: 0,
    refetchInterval: ({ state }) => state.status !== 'error' && POLL_MS,
  });

  // Kept until the server answers, so a retry after a lost reply asks for the same report.
  const requestId = useRef<string | null>(null);
  const renewal = useTask(async () => {
    settle(await store.api.requestReport(child.id, (requestId.current ??= randomUUID())));
    requestId.current = null;
  });

  const pollError = isAwaited && poll.error && !poll.isFetching ? messageOf(poll.error) : null;
  const error = renewal.error ?? pollError ?? (next?.status === 'failed' ? t('writing.failed') : null);
  return {
    report,
    isHeld,
    isWriting: renewal.isBusy || (isOnline && isAwaited && !pollError),
    error: renewal.isBusy ? null : error,
    retry: pollError ? () => void poll.refetch() : () => renewal.run(),
    regenerate: () => renewal.run(),
  };
}
