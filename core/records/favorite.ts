import { z } from 'zod';
import { contentIdSchema, dataEpochSchema, timestampSchema } from './fields';

export const favoriteSchema = z.object({
  uid: z.string(),
  questionId: contentIdSchema,
  addedAt: timestampSchema,
  dataEpoch: dataEpochSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const favoriteUploadSchema = favoriteSchema.partial({
  uid: true,
  dataEpoch: true,
});
export type FavoriteUpload = z.infer<typeof favoriteUploadSchema>;
