import { z } from 'zod';

export const recordParamsSchema = z.object({ id: z.guid() });

/** `since` is the highest revision that the phone has seen. */
export const changesQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().optional(),
});
