import { AXIS_LABELS } from '@sherbet/core/axes';
import type { StagePlan } from '../../advice/planStage';
import { paragraphs, scored } from './sentences';

export function wordStage({ study, career, fitted, isInfant }: StagePlan): {
  studyStrategy: string;
  careerDirection: string;
} {
  if (!fitted) {
    const invitation = !isInfant && '관찰 체크를 마치면 {아이}의 기질에 맞춘 방법을 더해 드려요.';
    return { studyStrategy: paragraphs(study, invitation), careerDirection: career };
  }
  const { scores, strengths, quiet } = fitted;
  return {
    studyStrategy: paragraphs(
      study,
      ...strengths.map(
        ({ axis, study: advice }, place) =>
          `${place === 0 ? `${scored(axis, scores, '을/를')} 살려 보세요.` : `${scored(axis, scores)}도 배우는 힘이 돼요.`} ${advice}`,
      ),
      ...quiet.map(
        ({ axis, study: advice }) => `${scored(axis, scores, '은/는')} 곁에서 받쳐 주세요. ${advice}`,
      ),
    ),
    careerDirection: paragraphs(
      career,
      ...strengths.map(
        ({ axis, career: advice }, place) =>
          `${AXIS_LABELS[axis]}${place === 0 ? '에서 실마리를 찾아볼 수 있어요' : '도 좋은 출발점이에요'}. ${advice}`,
      ),
    ),
  };
}
