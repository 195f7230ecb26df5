import { z } from 'zod';
import {
  contentIdSchema,
  revisionSchema,
  textSchema,
  timestampSchema,
} from './fields';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E'] as const;
export const MAX_IMAGES = 3;
export const MAX_PAPER_QUESTIONS = 300;
export const MAX_DURATION_MIN = 24 * 60;
export const MAX_IDS_PER_REQUEST = MAX_PAPER_QUESTIONS;

export const optionIndexSchema = z.literal([0, 1, 2, 3, 4] as number[]);
export const durationMinSchema = z.int().min(1).max(MAX_DURATION_MIN);
export const passwordHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

const topicSchema = z.object({
  id: contentIdSchema,
  name: textSchema(200).min(1),
});
export type Topic = z.infer<typeof topicSchema>;

export const subjectSchema = topicSchema.extend({
  topics: z.array(topicSchema),
});
export type Subject = z.infer<typeof subjectSchema>;

/** A question as staff publish it. */
export const authoredQuestionSchema = z.object({
  id: contentIdSchema,
  subjectId: contentIdSchema,
  topicId: contentIdSchema,
  stem: textSchema(10_000).min(1),
  options: z.array(textSchema(2_000).min(1)).length(OPTION_LETTERS.length),
  correctIndex: optionIndexSchema,
  commentary: textSchema(20_000),
  images: z.array(textSchema(2_000).min(1)).max(MAX_IMAGES),
  free: z.boolean(),
  published: z.boolean(),
});
export type AuthoredQuestion = z.infer<typeof authoredQuestionSchema>;

export const questionSchema = authoredQuestionSchema.extend({
  revision: revisionSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** All that scoring, analysis and the practice builder need of a question. */
export const indexEntrySchema = questionSchema.pick({
  id: true,
  subjectId: true,
  topicId: true,
  correctIndex: true,
  free: true,
  published: true,
  revision: true,
});
export type IndexEntry = z.infer<typeof indexEntrySchema>;
export type QuestionIndex = ReadonlyMap<string, IndexEntry>;

/** Leaves behind whatever else a fuller record holds, such as a question's text. */
export function indexEntryOf(question: IndexEntry): IndexEntry {
  const { id, subjectId, topicId, correctIndex, free, published, revision } =
    question;
  return { id, subjectId, topicId, correctIndex, free, published, revision };
}

/** A simulation as staff publish it. It never leaves the server in this form. */
export const authoredSimulationSchema = z.object({
  id: contentIdSchema,
  title: textSchema(200).min(1),
  questionIds: z.array(contentIdSchema).min(1).max(MAX_PAPER_QUESTIONS),
  durationMin: durationMinSchema,
  passwordHash: passwordHashSchema,
  instructions: textSchema(10_000),
  free: z.boolean(),
  publishedAt: timestampSchema,
});
export type AuthoredSimulation = z.infer<typeof authoredSimulationSchema>;

/** A simulation as a user sees it. A locked one has no question ids. */
export const simulationSchema = authoredSimulationSchema
  .omit({ passwordHash: true })
  .extend({
    questionIds: z.array(contentIdSchema),
    questionCount: z.int(),
    locked: z.boolean(),
  });
export type Simulation = z.infer<typeof simulationSchema>;

export const paperSchema = z.object({
  simulation: simulationSchema,
  questions: z.array(questionSchema),
});
export type Paper = z.infer<typeof paperSchema>;
