import type { Insight, InsightKind } from '@sherbet/core/api/insights';
import { useIsWaiting } from './useIsWaiting';
import type { TextProgress } from './useTextProgress';
import { useWrittenText } from './useWrittenText';

export function useInsight(
  kind: InsightKind,
  childId: string,
  siblingId: string | null,
): TextProgress & { text: Insight | undefined } {
  const pair = { kind, subjectAId: childId, subjectBId: siblingId };
  return useWrittenText<Insight>({
    queryKey: ['insight', childId, kind, siblingId ?? ''],
    load: (api, known) => (known ? api.insight(known.id) : api.requestInsight(pair)),
    renew: (api) => api.requestInsight({ ...pair, regenerate: true }),
    // Null stands for the parent's own waiting answers.
    isHeld: useIsWaiting(childId, siblingId),
  });
}
