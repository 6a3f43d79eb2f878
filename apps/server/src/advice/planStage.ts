import { isInfant, type SchoolStage } from '@sherbet/core/age';
import type { Axis, Scores } from '@sherbet/core/axes';
import { readProfile } from '@sherbet/core/profile';
import policy from './content/school-policy.json';
import phrases from './content/stages.json';
import type { PickVariant } from './variety';

export interface StagePlan {
  study: string;
  career: string;
  /** Null for a child without scores. */
  fitted: {
    scores: Scores;
    strengths: { axis: Axis; study: string; career: string }[];
    quiet: { axis: Axis; study: string }[];
  } | null;
  isInfant: boolean;
}

export function planStage(
  stage: SchoolStage,
  age: number,
  scores: Scores | null,
  pick: PickVariant,
): StagePlan {
  const general = phrases[isInfant(age) ? 'infant' : stage];
  const { axes } = phrases[stage];
  const reading = scores && readProfile(scores);
  return {
    isInfant: isInfant(age),
    study: pick(general.study),
    career: pick(general.career),
    fitted: reading && {
      scores,
      strengths: reading.strengths.map((axis) => ({
        axis,
        study: pick(axes[axis].study),
        career: pick(axes[axis].career),
      })),
      quiet: reading.growthPoints
        .slice(0, 1)
        .map((axis) => ({ axis, study: pick(axes[axis].studyWhenQuiet) })),
    },
  };
}

export function policyNoteFor(stage: SchoolStage, age: number): string | null {
  const [year, month] = policy.asOf.split('-').map(Number);
  return isInfant(age) ? null : `${policy.facts[stage]} (${year}년 ${month}월 기준)`;
}
