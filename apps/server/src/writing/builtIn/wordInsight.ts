import { AXIS_LABELS } from '@sherbet/core/axes';
import { withParticle } from '@sherbet/core/particles';
import { showsOften } from '@sherbet/core/profile';
import type { InsightPlan, InsightPoint } from '../../advice/planInsight';
import { paragraphs, scored, sentences } from './sentences';

function fact({ kind, axis, who }: InsightPoint, plan: InsightPlan): string {
  const label = AXIS_LABELS[axis];
  const other = plan.kind === 'sibling' ? '{상대}' : '부모님';
  const [name, scores] = who === 'child' ? ['{아이}', plan.child] : [other, plan.other ?? plan.child];
  switch (kind) {
    case 'gap':
      return `${withParticle(label, '은/는')} {아이}가 ${plan.child[axis]}점, ${other}${plan.kind === 'sibling' ? '가' : '이'} ${plan.other?.[axis]}점으로 차이가 나요.`;
    case 'shared':
      return `${withParticle(label, '은/는')} 두 사람이 함께 지닌 힘이에요.`;
    case 'leads':
      return `${name}에게서는 ${scored(axis, scores, '이/가')} ${showsOften(scores[axis]) ? '자주' : '때때로'} 보여요.`;
    case 'quiet':
      return `${scored(axis, scores, '은/는')} 조용한 편이에요.`;
  }
}

export function wordInsight(plan: InsightPlan): { picture: string; advice: string } {
  const { points, byAge, other } = plan;
  const isAlike = other !== null && !points.some(({ kind }) => kind === 'gap');
  return {
    picture: paragraphs(
      isAlike &&
        '두 사람 사이에 뚜렷하다고 할 만한 기질 차이는 보이지 않아요. 부딪힌다면 기질보다 그날의 상황 때문일 수 있어요.',
      ...points.map((point) => sentences(fact(point, plan), point.picture)),
      byAge.picture,
    ),
    advice: paragraphs(...points.map(({ advice }) => advice), byAge.advice),
  };
}
