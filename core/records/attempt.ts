import { z } from 'zod';
import {
  durationMinSchema,
  MAX_PAPER_QUESTIONS,
  optionIndexSchema,
} from './content';
import {
  contentIdSchema,
  dataEpochSchema,
  revisionSchema,
  timestampSchema,
} from './fields';

export const MAX_PRACTICE_QUESTIONS = 140;
export const MAX_SUPERSEDED_PER_QUESTION = 15;

const wholeNumber = z.int32().nonnegative();
const answerSchema = optionIndexSchema.nullable();
export type Answer = z.infer<typeof answerSchema>;

function perQuestion<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).max(MAX_PAPER_QUESTIONS);
}

export const practiceFilterSchema = z.object({
  subjectIds: z.array(contentIdSchema).max(200),
  topicIds: z.array(contentIdSchema).max(2_000),
  source: z.enum(['all', 'wrong_blank', 'favorites']),
});
export type PracticeFilter = z.infer<typeof practiceFilterSchema>;

export const feedbackSchema = z.enum(['immediate', 'end']);
export type Feedback = z.infer<typeof feedbackSchema>;

/** One giving or clearing of an answer, `at` milliseconds into the attempt. */
const answerChangeSchema = z.object({
  position: wholeNumber,
  at: z.int().nonnegative(),
  answer: answerSchema,
});
export type AnswerChange = z.infer<typeof answerChangeSchema>;

export const attemptSchema = z.object({
  id: z.guid(),
  uid: z.string(),
  kind: z.enum(['simulation', 'practice']),
  simulationId: contentIdSchema.nullable(),
  questionIds: perQuestion(contentIdSchema).min(1),
  answers: perQuestion(answerSchema),
  marked: perQuestion(z.boolean()),
  startedAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
  elapsedSec: z.int32(),
  state: z.enum(['in_progress', 'submitted', 'expired_submitted']),
  score: z.number(),
  filter: practiceFilterSchema.nullable(),

  /** Milliseconds from `startedAt` to each answer's last change. */
  changedAt: perQuestion(answerChangeSchema.shape.at.nullable()),
  /** Answers that were later changed: what stood when another phone submitted. */
  superseded: z
    .array(answerChangeSchema)
    .max(MAX_PAPER_QUESTIONS * MAX_SUPERSEDED_PER_QUESTION),
  /** Time on each question; 0 if it was never shown. Null when not recorded. */
  spentMs: perQuestion(z.int().nonnegative()).nullable(),
  /** The options struck out on each question, one bit an option. */
  struck: perQuestion(z.int().min(0).max(31)),
  /** The question that the attempt reopens on. */
  position: wholeNumber,
  /** The paper's duration; null for a practice. */
  durationMin: durationMinSchema.nullable(),
  feedback: feedbackSchema,
  dataEpoch: dataEpochSchema,
  revision: revisionSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;
export type FinishedAttempt = Attempt & { submittedAt: string };

const PER_QUESTION_FIELDS = [
  'answers',
  'marked',
  'changedAt',
  'spentMs',
  'struck',
] as const;

/** What `PUT /attempts` takes: the server's own fields and the extras may be left out. */
export const attemptUploadSchema = attemptSchema
  .extend({
    // A clock that was set back stamps an answer before the start.
    changedAt: perQuestion(z.number().max(Number.MAX_SAFE_INTEGER).nullable()),
  })
  .partial({
    uid: true,
    score: true,
    changedAt: true,
    superseded: true,
    spentMs: true,
    struck: true,
    position: true,
    durationMin: true,
    feedback: true,
    dataEpoch: true,
    revision: true,
  })
  .superRefine((upload, context) => {
    const refuse = (field: keyof Attempt, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const count = upload.questionIds.length;

    for (const field of PER_QUESTION_FIELDS) {
      if ((upload[field]?.length ?? count) !== count) {
        refuse(field, 'Needs one entry for each question');
      }
    }
    if (new Set(upload.questionIds).size !== count) {
      refuse('questionIds', 'A question appears twice');
    }
    if (upload.kind === 'practice' && count > MAX_PRACTICE_QUESTIONS) {
      refuse(
        'questionIds',
        `A practice holds at most ${MAX_PRACTICE_QUESTIONS} questions`,
      );
    }
    if ((upload.kind === 'simulation') !== (upload.simulationId !== null)) {
      refuse('simulationId', 'A simulation has one, and a practice has none');
    }
    if (upload.kind === 'practice' && upload.state === 'expired_submitted') {
      refuse('state', 'A practice has no time limit');
    }
    if (upload.state === 'submitted' && upload.submittedAt === null) {
      refuse('submittedAt', 'A submitted attempt says when it ended');
    }
    if ((upload.position ?? 0) >= count) {
      refuse('position', 'Points past the last question');
    }
    if (upload.superseded?.some(change => change.position >= count)) {
      refuse('superseded', 'Points past the last question');
    }
  });
export type AttemptUpload = z.infer<typeof attemptUploadSchema>;

export const outcomeSchema = z.enum(['correct', 'wrong', 'blank']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const questionStatSchema = z.object({
  uid: z.string(),
  questionId: contentIdSchema,
  seen: wholeNumber,
  correct: wholeNumber,
  wrong: wholeNumber,
  blank: wholeNumber,
  lastResult: outcomeSchema,
  lastAt: timestampSchema,
  needsAttention: z.boolean(),
});
export type QuestionStat = z.infer<typeof questionStatSchema>;

export function isFinished(attempt: Attempt): attempt is FinishedAttempt {
  return attempt.state !== 'in_progress';
}
