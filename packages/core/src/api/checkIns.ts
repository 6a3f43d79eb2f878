import { z } from 'zod';
import { MEASURE_LABELS } from '../checkIns';
import { TEXT_LIMITS } from '../text';
import { dayField, oneToFive, stampField, typedText } from './fields';

const noteField = typedText('메모', TEXT_LIMITS.note);

export const checkInRemoval = z.object({
  editedAt: stampField.optional(),
  /** The notes that the parent had on screen. When given, any other note of that day is kept. */
  seenNotes: z.array(noteField).max(50).optional(),
});
export type CheckInRemoval = z.infer<typeof checkInRemoval>;

export const checkInInput = checkInRemoval.extend({
  mood: oneToFive(MEASURE_LABELS.mood),
  energy: oneToFive(MEASURE_LABELS.energy),
  sleep: oneToFive(MEASURE_LABELS.sleep),
  note: noteField.nullish(),
});
export type CheckInInput = z.infer<typeof checkInInput>;

export const checkInQuery = z.object({
  before: dayField('날짜').optional(),
  limit: z.coerce.number().int().min(1).max(400).default(100),
});

export const checkInSchema = z.object({
  id: z.string(),
  childId: z.string(),
  date: z.string(),
  mood: z.int(),
  energy: z.int(),
  sleep: z.int(),
  note: z.string().nullable(),
  /** Notes that another phone wrote for the same day, which this entry's writer had not seen. */
  otherNotes: z.array(z.string()),
  safetyFlag: z.boolean(),
  editedAt: z.string(),
});
export type CheckIn = z.infer<typeof checkInSchema>;
