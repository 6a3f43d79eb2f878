import { type Axis, AXIS_LABELS, type Scores } from '@sherbet/core/axes';
import type { ReportSection } from '@sherbet/core/guide';
import { mayBeGrowthPoint, showsOften } from '@sherbet/core/profile';
import type { ReportPlan } from '../../advice/planReport';
import { answered, paragraphs, scored, sentences } from './sentences';

function overview({ scores, reading }: ReportPlan): string {
  const [first, second] = reading.leading;
  if (reading.strengths.length === 0) {
    return '요즘 {아이}는 여섯 가지 모습을 모두 겉으로 크게 드러내지는 않아요. 아직 보여 줄 기회가 적었을 수도 있어요.';
  }
  if (reading.isEven) return '요즘 {아이}는 여섯 가지 모습이 어느 한쪽으로 치우치지 않고 고르게 보여요.';
  const leaders =
    reading.strengths.length === 1
      ? scored(first, scores, '이/가')
      : `${scored(first, scores, '와/과')} ${scored(second, scores, '이/가')}`;
  return `요즘 {아이}에게서는 ${leaders} ${showsOften(scores[first]) ? '가장 자주' : '그중 먼저'} 보여요.`;
}

function personality(plan: ReportPlan): string {
  const { leading, middle, growthPoints, scores, reading } = plan;
  const described = reading.strengths.length > 0 ? leading.filter((point) => point.isStrength) : leading;
  const [quietest] = growthPoints;
  return paragraphs(
    sentences(overview(plan), ...described.map((point) => point.personality)),
    middle && sentences(`${scored(middle.axis, scores)}도 함께 보여요.`, middle.personality),
    quietest &&
      sentences(`${scored(quietest.axis, scores, '은/는')} 그보다 조용한 편이에요.`, quietest.goodSide),
  );
}

function growthPoints({ growthPoints: points, scores, reading }: ReportPlan): string {
  if (points.length > 0) {
    return paragraphs(
      ...points.map(({ axis, evidence, advice }, place) =>
        sentences(
          place === 0
            ? `${scored(axis, scores, '은/는')} 천천히 키워 볼 수 있어요.`
            : `${scored(axis, scores)}도 자랄 자리가 있어요.`,
          evidence && answered(evidence),
          advice,
        ),
      ),
    );
  }
  return mayBeGrowthPoint(scores[reading.quietest[0]])
    ? `${reading.isEven ? '여섯 가지 점수가 비슷해서' : '혼자 뚜렷하게 낮은 점수가 없어서'} 어느 하나를 따로 꼽지 않았어요. 여러 경험을 가볍게 열어 주고, {아이}가 한 번 더 하자고 하는 것을 눈여겨봐 주세요.`
    : '여섯 가지 모두 자주 보여서 따로 키울 점을 꼽지 않았어요. 늘 잘하지 않아도 괜찮다고 말해 주고, 아무것도 하지 않는 시간도 챙겨 주세요.';
}

function strengthOpening(axis: Axis, scores: Scores, place: number): string {
  const subject = place === 0 ? scored(axis, scores, '이/가') : `${scored(axis, scores)}도`;
  if (!showsOften(scores[axis]))
    return `${subject} ${place === 0 ? '강점으로 자랄 수 있어요' : '때때로 힘을 보태요'}.`;
  return `${subject} ${place === 0 ? '빛나요' : '든든한 힘이에요'}.`;
}

export function wordReport(plan: ReportPlan): Record<ReportSection, string> {
  const { leading, strengths, scores } = plan;
  const strong = leading.filter((point) => point.isStrength);
  const isQuiet = strong.length === 0;
  return {
    personality: personality(plan),
    talents: isQuiet
      ? '이번 답변만으로는 어느 쪽에 재능이 있다고 말하기 일러요. {아이}가 시키지 않아도 하는 일과 시간 가는 줄 모르는 순간을 2주쯤 적어 보세요. 거기에 실마리가 있어요.'
      : paragraphs(
          ...strong.map(
            ({ axis, talent }, place) =>
              `${AXIS_LABELS[axis]}${place === 0 ? '에서 싹이 보여요' : '도 눈여겨볼 만해요'}. ${talent}`,
          ),
        ),
    learningStyle: paragraphs(...plan.learning),
    strengths: isQuiet
      ? '아직 강점이라고 부를 만큼 자주 보인 모습은 없었어요. 강점이 없다는 뜻은 아니에요. 집 밖에서는 어떤지 가까이 지내는 어른에게 물어보고, 편안한 때의 모습을 지켜본 뒤 다시 체크해 보세요.'
      : paragraphs(
          ...strengths.map(({ axis, evidence, advice }, place) =>
            sentences(strengthOpening(axis, scores, place), evidence && answered(evidence), advice),
          ),
        ),
    growthPoints: growthPoints(plan),
    careers: paragraphs(
      ...(isQuiet
        ? [
            '지금은 분야를 좁히기보다 몸 쓰기, 만들기, 자연, 이야기처럼 서로 다른 경험을 하나씩 맛보게 해 주세요.',
          ]
        : []),
      ...strong.map(({ field }) => field),
      '관심사는 어른이 될 때까지 여러 번 바뀌어요. 정해진 길이 아니라 함께 둘러볼 곳으로 봐 주세요.',
    ),
  };
}
