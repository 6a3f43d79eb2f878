import { AXES, type Axis, type Scores } from '@sherbet/core/axes';
import { mayBeStrength, type ProfileReading, readProfile, showsOften } from '@sherbet/core/profile';
import phrases from './content/report.json';
import { type AnsweredStatement, type Observed, tellingStatements } from './observed';
import type { PickVariant } from './variety';

export interface AxisPoint {
  axis: Axis;
  /** The answer that shows it best. */
  evidence: AnsweredStatement | null;
}

export interface ReportPlan {
  scores: Scores;
  reading: ProfileReading;
  leading: (AxisPoint & { isStrength: boolean; personality: string; talent: string; field: string })[];
  strengths: (AxisPoint & { advice: string })[];
  growthPoints: (AxisPoint & { advice: string; goodSide: string })[];
  /** The highest axis that is neither leading nor a growth point. */
  middle: { axis: Axis; personality: string } | null;
  learning: string[];
}

export function planReport(observed: Observed, pick: PickVariant): ReportPlan {
  const { scores, form } = observed;
  const reading = readProfile(scores);
  const atAge = (axis: Axis): (typeof phrases)[Axis]['bands'][typeof form] => phrases[axis].bands[form];
  const point = (axis: Axis, end: 'highest' | 'lowest'): AxisPoint => {
    const telling = tellingStatements(observed, axis, end);
    const extreme = (end === 'highest' ? Math.max : Math.min)(...telling.map(({ answer }) => answer));
    const text = pick(telling.filter(({ answer }) => answer === extreme).map((statement) => statement.text));
    return {
      axis,
      evidence: telling.find((statement) => statement.text === text) ?? null,
    };
  };
  const toneOf = (axis: Axis): 'middle' | 'quiet' => (mayBeStrength(scores[axis]) ? 'middle' : 'quiet');
  const [middle] = AXES.filter((axis) => ![...reading.leading, ...reading.growthPoints].includes(axis))
    .filter((axis) => mayBeStrength(scores[axis]))
    .sort((a, b) => scores[b] - scores[a]);

  return {
    scores,
    reading,
    leading: reading.leading.map((axis) => {
      const isStrength = reading.strengths.includes(axis);
      // Half-way up the scale is a leaning only beside something lower.
      const isMarked = isStrength && !(reading.isEven && !showsOften(scores[axis]));
      return {
        ...point(axis, 'highest'),
        isStrength,
        personality: pick(phrases[axis].personality[isMarked ? 'strong' : toneOf(axis)]),
        talent: pick(atAge(axis).talents),
        field: pick(atAge(axis).fields),
      };
    }),
    strengths: reading.strengths.map((axis) => ({
      ...point(axis, 'highest'),
      advice: pick(atAge(axis).strengths),
    })),
    growthPoints: reading.growthPoints.map((axis) => ({
      ...point(axis, 'lowest'),
      advice: pick(atAge(axis).growth),
      goodSide: pick(phrases[axis].personality[scores[axis] < 50 ? 'quiet' : 'middle']),
    })),
    middle: middle
      ? {
          axis: middle,
          personality: pick(phrases[middle].personality[scores[middle] > 75 ? 'strong' : 'middle']),
        }
      : null,
    learning: [
      ...reading.leading.map((axis) =>
        pick(atAge(axis)[mayBeStrength(scores[axis]) ? 'learning' : 'learningWhenQuiet']),
      ),
      ...reading.growthPoints.slice(0, 1).map((axis) => pick(atAge(axis).learningWhenQuiet)),
    ],
  };
}
