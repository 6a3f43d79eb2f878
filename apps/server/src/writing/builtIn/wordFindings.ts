import { type Measure, MEASURE_LABELS } from '@sherbet/core/checkIns';
import { formatMonthDay, formatWeekday } from '@sherbet/core/dayText';
import { withParticle } from '@sherbet/core/particles';
import type { Signal, SignalKind } from '@sherbet/core/signals/signal';
import type { Finding } from '../../advice/weekly/findings';
import { sentences } from './sentences';

const SUBJECT_LABELS = { friend: '친구', sibling: '형제자매', exam: '시험' };

/** The app records how well the child slept, not how long. */
export const measureName = (measure: Measure): string =>
  measure === 'sleep' ? '잠의 질' : MEASURE_LABELS[measure];
export const points = (value: number): string => `${value.toFixed(1)}점`;

function evidence({ measure, kind, value, against = 0, days, weekday = 0 }: Signal): string {
  const subject = withParticle(measureName(measure), '이/가');
  switch (kind) {
    case 'drop':
      return `${subject} 평소 ${points(against)}에서 ${points(value)}으로 내려갔어요.`;
    case 'rise':
      return `${subject} 평소 ${points(against)}에서 ${points(value)}으로 올라갔어요.`;
    case 'low':
      return `기록한 ${days}일 동안 ${subject} 평균 ${points(value)}으로 낮은 편이었어요.`;
    case 'long_low':
      return `${subject} 최근 2주 동안 평균 ${points(value)}으로 계속 낮았어요.`;
    case 'swings':
      return `${subject} ${value}점에서 ${against}점 사이를 크게 오르내렸어요.`;
    case 'follows_sleep':
      return `최근 몇 주 동안 잘 잔 날의 기분은 평균 ${points(against)}, 잠을 설친 날은 ${points(value)}이었어요.`;
    case 'weekday':
      return `최근 몇 주 동안 ${formatWeekday(weekday)}의 기분이 평균 ${points(value)}으로 다른 요일(${points(against)})보다 낮았어요.`;
  }
}

export function wordFinding(finding: Finding): string {
  if ('subject' in finding) {
    const dates = finding.dates.slice(0, 2).reverse().map(formatMonthDay).join('과 ');
    return `${dates} 메모에 ${SUBJECT_LABELS[finding.subject]} 이야기가 있었어요.`;
  }
  const isLasting = finding.weeks > 1 && finding.signal.kind !== 'long_low';
  return sentences(evidence(finding.signal), isLasting && `${finding.weeks}주째 보이는 흐름이에요.`);
}

/** Why an action was chosen for the finding. It gives the size of a change, which the evidence leaves to the reader. */
export function reasonFrom(finding: Finding): string {
  if ('subject' in finding)
    return `메모에 적어 주신 ${SUBJECT_LABELS[finding.subject]} 이야기를 보고 골랐어요.`;
  const { measure, kind, value, against = 0, weekday = 0 } = finding.signal;
  const subject = withParticle(measureName(measure), '이/가');
  const gap = points(Math.abs(value - against));
  switch (kind) {
    case 'drop':
      return `${subject} 평소보다 ${gap} 낮아져서 고른 활동이에요.`;
    case 'rise':
      return `${subject} ${gap} 오른 좋은 흐름을 이어 가려고 골랐어요.`;
    case 'low':
    case 'long_low':
      return `${subject} ${points(value)}에 머물러 있어서 고른 활동이에요.`;
    case 'swings':
      return `${subject} 날에 따라 ${against - value}점까지 차이가 나서 고른 활동이에요.`;
    case 'follows_sleep':
      return `잠을 설친 날 기분이 ${gap}쯤 낮아서 고른 활동이에요.`;
    case 'weekday':
      return `${formatWeekday(weekday)} 기분이 ${gap}쯤 낮아서 고른 활동이에요.`;
  }
}

function gist({ measure, kind, weekday = 0 }: Signal): string {
  const subject = withParticle(measureName(measure), '이/가');
  const clauses: Record<SignalKind, string> = {
    drop: `${subject} 평소보다 낮은`,
    rise: `${subject} 평소보다 좋은`,
    low: `${subject} 낮은`,
    long_low: `${subject} 오래 가라앉아 있는`,
    swings: `${subject} 크게 오르내리는`,
    follows_sleep: '잠을 설친 날 기분도 가라앉는',
    weekday: `${formatWeekday(weekday)}에 기분이 가라앉는`,
  };
  return clauses[kind];
}

/** For the summary, which must not pass off an old pattern as this week's news. */
export function headline(finding: Finding): string {
  if ('subject' in finding)
    return `메모에 적어 주신 ${SUBJECT_LABELS[finding.subject]} 이야기를 이번 주 활동에 담았어요.`;
  const clause = gist(finding.signal);
  return finding.weeks > 1 ? `${clause} 흐름은 계속 이어지고 있어요.` : `${clause} 점이 눈에 띄어요.`;
}

export const alsoSeen = (signal: Signal): string => `${gist(signal)} 점도 함께 살폈어요.`;

/** A plain low adds nothing beside a drop or a longer low of the same measure. */
export function worthSaying(findings: Finding[]): Finding[] {
  const keys = findings.map(({ key }) => key);
  return findings.filter((finding) => {
    if (!('signal' in finding) || finding.signal.kind !== 'low') return true;
    return !['drop', 'long_low'].some((kind) => keys.includes(`${finding.signal.measure}:${kind}`));
  });
}
