import { z } from 'zod';
import { SCHOOL_STAGES } from '../age';
import { AXES } from '../axes';
import { MEASURES } from '../checkIns';
import { ACTION_MARKS, GUIDE_SECTIONS } from '../guide';
import { SIGNAL_KINDS } from '../signals/signal';
import { generatedFields, stampField } from './fields';

const sectionField = z.enum(GUIDE_SECTIONS);
const markField = z.enum(ACTION_MARKS, '어땠는지 다시 골라 주세요.').nullable();

export const markInput = z.object({ mark: markField, editedAt: stampField.optional() });
export type MarkInput = z.infer<typeof markInput>;

const actionSchema = z.object({
  id: z.string(),
  title: z.string(),
  minutes: z.int(),
  approach: z.string(),
  /** What the choice rests on. */
  basis: z.enum(['strength', 'grow', 'signal', 'note', 'age']),
  axis: z.enum(AXES).nullable(),
  seen: z.string(),
  text: z.string(),
  why: z.string(),
  say: z.string(),
  mark: markField,
});
export type GuideAction = z.infer<typeof actionSchema>;

export const weeklyGuideSchema = z.object({
  ...generatedFields,
  id: z.string(),
  childId: z.string(),
  weekStart: z.string(),
  summary: z.string().nullable(),
  /** Each section as running text; `actions` holds the same in parts. */
  sections: z.record(sectionField, z.string()).nullable(),
  actions: z.record(sectionField, actionSchema).nullable(),
  mainSection: sectionField.nullable(),
  signals: z.array(
    z.object({
      measure: z.enum(MEASURES),
      kind: z.enum(SIGNAL_KINDS),
      value: z.number(),
      days: z.int(),
      against: z.number().optional(),
      weekday: z.int().optional(),
    }),
  ),
  /** A suggestion to talk to a professional. No writer rewords it. */
  care: z.string().nullable(),
  checkInCount: z.int(),
  checkIns: z.array(z.object({ date: z.string(), mood: z.int(), energy: z.int(), sleep: z.int() })),
  /** Check-ins have changed since it was made. */
  canRefresh: z.boolean(),
});
export type WeeklyGuide = z.infer<typeof weeklyGuideSchema>;

export const PAST_GUIDES_PER_PAGE = 26;
export const pastGuideSchema = z.object({ weekStart: z.string(), title: z.string(), checkInCount: z.int() });
export type PastGuide = z.infer<typeof pastGuideSchema>;

export const stageGuideSchema = z.object({
  ...generatedFields,
  childId: z.string(),
  schoolStage: z.enum(SCHOOL_STAGES),
  content: z.object({ studyStrategy: z.string(), careerDirection: z.string() }).nullable(),
  /** A dated fact about schooling. No writer rewords it. */
  policyNote: z.string().nullable(),
  generatedAt: z.string().nullable(),
});
export type StageGuide = z.infer<typeof stageGuideSchema>;
