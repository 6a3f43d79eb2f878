import { type Measure, MEASURE_LABELS } from '@sherbet/core/checkIns';
import { formatMonthDay, formatWeekday } from '@sherbet/core/dayText';
import { withParticle } from '@sherbet/core/particles';
import type { Signal } from '@sherbet/core/signals/signal';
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
      return `${subject} 2주 동안 평균 ${points(value)}으로 낮게 이어지고 있어요.`;
    case 'swings':
      return `${subject} ${value}점에서 ${against}점 사이를 날마다 크게 오르내렸어요.`;
    case 'follows_sleep':
      return `잘 잔 날은 기분이 평균 ${points(against)}, 덜 잘 잔 날은 ${points(value)}으로 잠과 기분이 함께 움직였어요.`;
    case 'weekday':
      return `${formatWeekday(weekday)}의 기분이 평균 ${points(value)}으로 다른 요일(${points(against)})보다 낮았어요.`;
  }
}

export function wordFinding(finding: Finding): string {
  if ('subject' in finding) {
    const dates = finding.dates.slice(0, 2).reverse().map(formatMonthDay).join(', ');
    return `${dates} 메모에 ${SUBJECT_LABELS[finding.subject]} 이야기가 있었어요.`;
  }
  const isLasting = finding.weeks > 1 && finding.signal.kind !== 'long_low';
  return sentences(evidence(finding.signal), isLasting && `${finding.weeks}주째 보이는 흐름이에요.`);
}

/** The finding in a few words, as a noun phrase. */
export function nameFinding(finding: Finding): string {
  if ('subject' in finding) return `메모에 적어 주신 ${SUBJECT_LABELS[finding.subject]} 이야기`;
  const { measure, kind, value, against, weekday = 0 } = finding.signal;
  const name = measureName(measure);
  switch (kind) {
    case 'drop':
      return `${points(value)}으로 내려간 ${name}`;
    case 'rise':
      return `${points(value)}으로 좋아진 ${name}`;
    case 'low':
    case 'long_low':
      return `${points(value)}에 머문 ${name}`;
    case 'swings':
      return `${value}~${against}점을 오르내린 ${name}`;
    case 'follows_sleep':
      return `잠을 설친 날 ${points(value)}으로 내려가는 기분`;
    case 'weekday':
      return `${formatWeekday(weekday)}에 ${points(value)}으로 내려가는 기분`;
  }
}

/** A plain low adds nothing beside a drop or a longer low of the same measure. */
export function worthSaying(findings: Finding[]): Finding[] {
  const keys = findings.map(({ key }) => key);
  return findings.filter((finding) => {
    if (!('signal' in finding) || finding.signal.kind !== 'low') return true;
    return !['drop', 'long_low'].some((kind) => keys.includes(`${finding.signal.measure}:${kind}`));
  });
}
