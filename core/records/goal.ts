import { z } from 'zod';
import { FULL_PAPER_QUESTIONS } from '../examFormat';
import { dataEpochSchema, textSchema, timestampSchema } from './fields';

export const MAX_GOAL_TEXT_LENGTH = 200;

/** What the user chooses about a goal. */
export const goalDetailsSchema = z.object({
  specialization: textSchema(MAX_GOAL_TEXT_LENGTH).trim().min(1),
  city: textSchema(MAX_GOAL_TEXT_LENGTH).trim(),
  location: textSchema(MAX_GOAL_TEXT_LENGTH).trim(),
  targetScore: z.number().positive().max(FULL_PAPER_QUESTIONS),
});
export type GoalDetails = z.infer<typeof goalDetailsSchema>;

export const goalSchema = goalDetailsSchema.extend({
  id: z.guid(),
  uid: z.string(),
  createdAt: timestampSchema,
  dataEpoch: dataEpochSchema,
});
export type Goal = z.infer<typeof goalSchema>;

export const goalUploadSchema = goalSchema.partial({
  uid: true,
  dataEpoch: true,
});
export type GoalUpload = z.infer<typeof goalUploadSchema>;
