import { z } from 'zod';

/** Ids that staff give. They travel in paths and in comma-separated lists. */
export const contentIdSchema = z
  .string()
  .max(200)
  .regex(/^\w[\w.:-]*$/, 'An id holds only letters, digits and _ . : -');

export const timestampSchema = z.iso.datetime({ offset: true });

/** Rises with every change on the server; a phone asks for what came after. */
export const revisionSchema = z.int().nonnegative();

/** How many times the account has used "Delete my data". */
export const dataEpochSchema = z.int32().nonnegative();

/** Stands in a list of changes for a record that is gone. */
export const removalSchema = z.object({
  id: z.string(),
  deleted: z.literal(true),
  revision: revisionSchema,
});
export type Removal = z.infer<typeof removalSchema>;

/** Any text that PostgreSQL can store, which rules out only NUL. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Text cannot hold a NUL character');
}
