import { z } from 'zod';
import { foldText } from '../foldText';
import { searchFilterSchema } from './filter';

export const MAX_FILTER_NAME_LENGTH = 40;

const savedFilterSchema = z.object({
  name: z.string().trim().min(1).max(MAX_FILTER_NAME_LENGTH),
  filter: searchFilterSchema,
});
export type SavedFilter = z.infer<typeof savedFilterSchema>;

export const savedFiltersSchema = z.array(savedFilterSchema);

/** A name in use is refused, so that saving never replaces another filter. */
export function newFilterNameSchema(
  saved: readonly SavedFilter[],
): z.ZodObject<{ name: z.ZodString }> {
  return z.object({
    name: savedFilterSchema.shape.name.refine(name =>
      saved.every(other => foldText(other.name) !== foldText(name)),
    ),
  });
}
