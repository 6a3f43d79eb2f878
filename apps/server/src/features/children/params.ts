import { z } from 'zod';

/** The session check has already found this child among the parent's own. */
export const childParams = z.object({ childId: z.string() });
