import { type Measure, MEASURES, type RatedDay } from '@sherbet/core/checkIns';
import { formatDayRange } from '@sherbet/core/dayText';
import { GUIDE_SECTIONS, type GuideSection } from '@sherbet/core/guide';
import { quoted, withParticle } from '@sherbet/core/particles';
import { readProfile } from '@sherbet/core/profile';
import { mean } from '@sherbet/core/signals/statistics';
import { tellingStatements } from '../../advice/observed';
import { APPROACH_LABELS } from '../../advice/weekly/cards';
import type { Lesson } from '../../advice/weekly/chooseAction';
import type { PlannedAction, WeekPlan } from '../../advice/weekly/planWeek';
import { answered, scored, sentences } from './sentences';
import { measureName, nameFinding, points, wordFinding, worthSaying } from './wordFindings';

export type WeekWording = Record<'summary' | `${GuideSection}Seen` | `${GuideSection}Why`, string>;

export const CARE_TEXTS = {
  long_low:
    '기분이 가라앉은 날이 2주 가까이 이어졌어요. 누구의 잘못도 아니에요. 소아청소년과나 상담 선생님 같은 전문가와 한번 이야기해 보시면 마음이 한결 놓일 거예요.',
  concern:
    '최근 메모에 안전이 걱정되는 내용이 있었어요. 아래 활동보다 먼저, 전문 기관과 이야기해 보시기를 권해요.',
};

const SEE_A_DOCTOR = '아기가 축 처지거나 잘 먹지 않으면 기다리지 말고 소아청소년과에 가 주세요.';

const MEASURES_OF: Partial<Record<GuideSection, Measure[]>> = {
  health: ['sleep', 'energy'],
  emotions: ['mood'],
};
/** With fewer check-ins than this, no trend is spoken of. */
const ENOUGH = { recent: 3, baseline: 7 };

const average = (days: RatedDay[], measure: Measure): string => points(mean(days.map((day) => day[measure])));
const inTurn = <T>(variants: readonly T[], turn: number): T | undefined => variants[turn % variants.length];

function summary({ checkIns, baseline, findings, observed, age }: WeekPlan): string {
  const [newest, oldest] = [checkIns[0], checkIns.at(-1)];
  if (!newest || !oldest) {
    const source = observed ? '관찰 체크 점수만으로' : `${age < 2 ? '아기의' : '아이의'} 나이만 보고`;
    return `최근 컨디션 기록이 없어서 ${source} 만든 가이드예요. 하루만 기록해도 {아이}의 요즘 모습을 담아 다시 만들어 드려요.`;
  }
  const averages = MEASURES.map((measure) => `${measureName(measure)} ${average(checkIns, measure)}`).join(
    ', ',
  );
  const [first] = findings;
  const canCompare = checkIns.length >= ENOUGH.recent && baseline.length >= ENOUGH.baseline;
  return sentences(
    `${formatDayRange(oldest.date, newest.date)}의 기록 ${checkIns.length}개를 살펴봤어요.`,
    `${checkIns.length > 1 ? '평균은 ' : ''}${averages}이에요.`,
    first && `이번 주에는 ${withParticle(nameFinding(first), '을/를')} 먼저 살펴요.`,
    !first && canCompare && '그 전 4주와 견주어 뚜렷한 변화는 없었어요.',
    !canCompare && '기록이 더 쌓이면 {아이}의 평소 모습과 견주어 알려 드려요.',
  );
}

function seenInRatings(measures: Measure[], { checkIns, baseline }: WeekPlan): string {
  const isFew = checkIns.length < ENOUGH.recent;
  const stated = measures.map(
    (measure) =>
      `${withParticle(measureName(measure), '은/는')} ${checkIns.length > 1 ? '평균 ' : ''}${average(checkIns, measure)}`,
  );
  const usual = measures.map((measure) => average(baseline, measure)).join(', ');
  return sentences(
    `${stated.join(', ')}이었어요.`,
    isFew && '아직 기록이 적어 흐름을 말하기는 일러요.',
    !isFew && baseline.length >= ENOUGH.baseline && `그 전 4주에는 ${usual}이었어요.`,
  );
}

function seenInAnswers(
  { card, basis }: PlannedAction,
  { observed, age, weekNumber }: WeekPlan,
  turn: number,
): string {
  if (!observed) {
    return age < 2
      ? '두 돌 전에는 기질 점수 없이, 이맘때 아이들의 모습을 바탕으로 살펴요.'
      : '아직 관찰 체크 전이라 또래 아이들의 모습을 바탕으로 살폈어요.';
  }
  const axis = basis === 'age' || !card.axis ? readProfile(observed.scores).leading[0] : card.axis;
  const statement = inTurn(
    tellingStatements(observed, axis, basis === 'grow' ? 'lowest' : 'highest'),
    weekNumber + turn,
  );
  return statement ? `관찰 체크에서 ${answered(statement)}` : '';
}

function seen(section: GuideSection, plan: WeekPlan): string {
  const findings = worthSaying(plan.findings).filter((finding) => finding.section === section);
  const isListlessBaby = plan.age < 2 && findings.some(({ cue }) => cue === 'energy_down');
  if (findings.length > 0) return sentences(...findings.map(wordFinding), isListlessBaby && SEE_A_DOCTOR);
  const measures = MEASURES_OF[section];
  if (measures && plan.checkIns.length > 0) return seenInRatings(measures, plan);
  return seenInAnswers(plan.actions[section], plan, GUIDE_SECTIONS.indexOf(section));
}

function reason(
  { card, basis, answers }: PlannedAction,
  { observed, age }: WeekPlan,
  turn: number,
): string | undefined {
  if (answers) return `${withParticle(nameFinding(answers), '을/를')} 보고 고른 활동이에요.`;
  if (basis === 'age' || !card.axis || !observed) {
    return age === 0 ? '돌 전 아기와 하기 좋은 활동이에요.' : `만 ${age}세 무렵에 잘 맞는 활동이에요.`;
  }
  const [subject, object] = [
    scored(card.axis, observed.scores, '은/는'),
    scored(card.axis, observed.scores, '을/를'),
  ];
  const { isEven, growthPoints } = readProfile(observed.scores);
  if (basis === 'strength') {
    if (isEven) return `고르게 나온 여섯 가지 가운데 이번에는 ${object} 써 봐요.`;
    const ways = [
      `{아이}의 ${object} 살리는 활동이에요.`,
      `${subject} {아이}가 편하게 꺼내 쓰는 힘이에요.`,
      `평소에 보여 준 ${object} 발판으로 삼았어요.`,
    ];
    return inTurn(ways, turn);
  }
  if (!growthPoints.includes(card.axis)) return `이번에는 ${object} 가볍게 연습해 봐요.`;
  const ways = [
    `아직 조용한 ${object} 부담 없이 연습해요.`,
    `${subject} {아이}가 천천히 키워 가는 중이에요.`,
    `${object} 한 뼘 키우는 작은 걸음이에요.`,
  ];
  return inTurn(ways, turn);
}

function lessonLearnt({ kind, card }: Lesson): string {
  const approach = quoted(APPROACH_LABELS[card.approach]);
  switch (kind) {
    case 'encore':
      return `전에 도움이 됐다고 하신 ${quoted(card.title, '을/를')} 다시 가져왔어요.`;
    case 'same_approach':
      return `${quoted(card.title, '이/가')} 도움이 됐다고 하셔서 같은 ${approach} 방식으로 골랐어요.`;
    case 'other_approach':
      return `${quoted(card.title, '은/는')} 잘 맞지 않았다고 하셔서 ${approach} 방식은 뺐어요.`;
  }
}

export function wordWeek(plan: WeekPlan): WeekWording {
  const parts = GUIDE_SECTIONS.flatMap((section, place) => {
    const action = plan.actions[section];
    const why = sentences(
      reason(action, plan, plan.weekNumber + place),
      action.card.benefit,
      action.lesson && lessonLearnt(action.lesson),
    );
    return [
      [`${section}Seen`, seen(section, plan)],
      [`${section}Why`, why],
    ];
  });
  return { summary: summary(plan), ...Object.fromEntries(parts) } as WeekWording;
}
