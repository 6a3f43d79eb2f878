import { useIsFocused } from '@react-navigation/native';
import type { TextStatus } from '@sherbet/core/api/fields';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useParentStore } from '../contexts/ParentStoreContext';
import type { ParentApi } from '../services/backend';
import { messageOf } from '../services/failure';
import { useIsOnline } from './useIsOnline';
import { useTask } from './useTask';

/** The built-in writer is done in moments; a model takes many seconds. */
const POLL_MS = { first: 250, later: 1500, quickPolls: 4 };

export interface TextProgress {
  isWriting: boolean;
  /** Its inputs are still in this phone's queue. */
  isHeld: boolean;
  error: string | null;
  retry(): void;
  regenerate(): void;
}

interface TextRequest<Text> {
  queryKey: QueryKey;
  load(api: ParentApi, known: Text | undefined): Promise<Text>;
  renew(api: ParentApi): Promise<Text>;
  isHeld: boolean;
}

/** A text that the server writes: drawn from the cache, polled while pending, and kept when a new one fails. */
export function useWrittenText<Text extends { status: TextStatus }>({
  queryKey,
  load,
  renew,
  isHeld,
}: TextRequest<Text>): TextProgress & { text: Text | undefined } {
  const store = useParentStore();
  const [isOnline, isFocused] = [useIsOnline(), useIsFocused()];
  const isEnabled = isOnline && isFocused && !isHeld;
  const query = useQuery({
    queryKey,
    queryFn: () => store.read((api) => load(api, store.queries.getQueryData<Text>(queryKey))),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' &&
      state.status !== 'error' &&
      (state.dataUpdateCount <= POLL_MS.quickPolls ? POLL_MS.first : POLL_MS.later),
  });
  const renewal = useTask(async () => {
    const pending = await renew(store.api);
    await store.queries.cancelQueries({ queryKey });
    store.queries.setQueryData(queryKey, pending);
  });

  const { data: text } = query;
  const isAwaited = !text || text.status === 'pending';
  const loadError = query.error && isAwaited && !query.isFetching ? messageOf(query.error) : null;
  const error = renewal.error ?? loadError ?? (text?.status === 'failed' ? t('writing.failed') : null);
  return {
    text,
    isHeld,
    isWriting: renewal.isBusy || (isEnabled && isAwaited && !loadError),
    error: renewal.isBusy ? null : error,
    retry: loadError && !renewal.error ? () => void query.refetch() : () => renewal.run(),
    regenerate: () => renewal.run(),
  };
}
