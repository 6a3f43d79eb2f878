import { z } from 'zod';
import { REPORT_SECTIONS } from '../guide';
import { generatedFields, idField, scoresSchema, typeKeySchema } from './fields';

/** The same id again returns the same report. */
export const reportInput = z.object({ id: idField.optional() }).nullish();

export const reportSchema = z.object({
  ...generatedFields,
  id: z.string(),
  childId: z.string(),
  observationSetId: z.string(),
  typeKey: typeKeySchema,
  scores: scoresSchema,
  observedAt: z.string(),
  sections: z.record(z.enum(REPORT_SECTIONS), z.string()).nullable(),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;
