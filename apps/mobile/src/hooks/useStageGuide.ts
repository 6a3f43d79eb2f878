import type { StageGuide } from '@sherbet/core/api/guides';
import { useIsWaiting } from './useIsWaiting';
import type { TextProgress } from './useTextProgress';
import { useWrittenText } from './useWrittenText';

export const useStageGuide = (childId: string): TextProgress & { text: StageGuide | undefined } =>
  useWrittenText({
    queryKey: ['stage-guide', childId],
    load: (api) => api.stageGuide(childId),
    renew: (api) => api.renewStageGuide(childId),
    isHeld: useIsWaiting(childId),
  });
