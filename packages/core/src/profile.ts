import { AXES, type Axis, AXIS_LABELS, type Scores } from './axes';
import { rankAxes } from './scoring';

/** About one standard error of an axis score. */
const NOISE_POINTS = 10;
/** Smaller changes and gaps often appear by chance, so they are never put into words. */
export const TRUSTED_GAP = 30;

export const mayBeStrength = (score: number): boolean => score >= 40;
/** Below this most answers were 가끔 or less, so the axis is not said to show often. */
export const showsOften = (score: number): boolean => score >= 65;
export const mayBeGrowthPoint = (score: number): boolean => score <= 75;

/** What can honestly be said of six rough scores. */
export interface ProfileReading {
  leading: [Axis, Axis];
  /** Quietest first. */
  quietest: [Axis, Axis];
  strengths: Axis[];
  growthPoints: Axis[];
  closeCalls: Axis[];
  isEven: boolean;
}

export function readProfile(scores: Scores): ProfileReading {
  const ranked = rankAxes(scores);
  const [first, second, , , fifth, sixth] = ranked;
  const isEven = scores[first] - scores[sixth] <= NOISE_POINTS;
  const closeCalls = isEven
    ? []
    : ranked.slice(2).filter((axis) => scores[second] - scores[axis] <= NOISE_POINTS);
  const strengths = [first, second].filter((axis) => mayBeStrength(scores[axis]));
  // An axis that is level with a strength is not singled out as a weak spot.
  const isLevelWithStrength = (axis: Axis): boolean =>
    strengths.some((strength) => scores[strength] - scores[axis] <= NOISE_POINTS);
  const growthPoints = [sixth, fifth].filter(
    (axis) => !isEven && mayBeGrowthPoint(scores[axis]) && !isLevelWithStrength(axis),
  );
  return { leading: [first, second], quietest: [sixth, fifth], strengths, growthPoints, closeCalls, isEven };
}

export interface AxisGap {
  axis: Axis;
  /** Positive where `to` is higher. */
  points: number;
}

/** Between two checks or two people, widest first. */
export const trustedGaps = (from: Scores, to: Scores): AxisGap[] =>
  AXES.map((axis) => ({ axis, points: to[axis] - from[axis] }))
    .filter(({ points }) => Math.abs(points) >= TRUSTED_GAP)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));

const listAxes = (axes: readonly Axis[]): string => axes.map((axis) => AXIS_LABELS[axis]).join(', ');

/** The caveat that goes with a type, or null when the two leaders stand clear. */
export function typeCaveat(scores: Scores): string | null {
  const { isEven, closeCalls, leading } = readProfile(scores);
  if (isEven) {
    return '여섯 가지가 고르게 나왔어요. 뚜렷한 차이가 없어서, 점수가 같을 때는 정해 둔 순서에 따라 유형을 골랐어요.';
  }
  if (closeCalls.length === 0) return null;
  return `${listAxes(closeCalls)} 점수도 ${AXIS_LABELS[leading[1]]} 점수와 ${NOISE_POINTS}점 안쪽으로 가까워요. 다시 해 보면 유형이 달라질 수 있어요.`;
}
