import { z } from 'zod';
import {
  attemptSchema,
  attemptUploadSchema,
  questionStatSchema,
} from '../../core/records/attempt';
import { removalSchema } from '../../core/records/fields';
import { inUsersTurn } from '../accounts/caller';
import type { Routes } from '../context';
import { DONE, doneSchema, sendJson } from '../http/json';
import { answers } from '../http/openApi';
import { loadAnswerHistory } from '../stats/answerHistory';
import { questionStatsJson } from '../stats/questionStatsJson';
import { listAttemptChanges } from '../work/attemptChanges';
import { deleteAttempt } from '../work/attemptHistory';
import { saveAttempt } from '../work/saveAttempt';
import { changesQuerySchema, recordParamsSchema } from './params';

const MAX_ATTEMPT_BYTES = 512 * 1024;

/** What phones ask all through an exam. Each checks its sign-in within its own statement. */
export const sittingRoutes: Routes = async (app, context) => {
  app.put(
    '/attempts',
    {
      bodyLimit: MAX_ATTEMPT_BYTES,
      compress: false,
      schema: {
        summary: 'Stores an attempt, or merges it with the stored copy',
        body: z.compile(attemptUploadSchema, { strict: true }),
        response: answers(attemptSchema),
      },
    },
    ({ sessionId, body }) => saveAttempt(context, { sessionId, upload: body }),
  );

  app.get(
    '/attempts',
    {
      schema: {
        summary: 'Attempts in revision order, or what changed after a revision',
        querystring: changesQuerySchema.extend({
          limit: z.coerce.number().int().positive().optional(),
        }),
        response: answers(z.array(z.union([attemptSchema, removalSchema]))),
      },
    },
    ({ sessionId, query }) => listAttemptChanges(context, sessionId, query),
  );
};

export const attemptRoutes: Routes = async (app, context) => {
  const { db, catalogs } = context;

  app.delete(
    '/attempts/:id',
    {
      schema: {
        summary: 'Deletes an attempt for good, uploaded yet or not',
        params: recordParamsSchema,
        response: answers(doneSchema),
      },
    },
    request =>
      inUsersTurn(db, request, async (trx, { uid }) => {
        await deleteAttempt(trx, uid, request.params.id);
        return DONE;
      }),
  );

  app.get(
    '/question-stats',
    {
      schema: {
        summary: 'Each question’s record over the finished attempts',
        response: answers(z.array(questionStatSchema)),
      },
    },
    async ({ caller: { uid, contentRevision } }, reply) => {
      const { questions, simulations } =
        await catalogs.atLeast(contentRevision);
      const history = await loadAnswerHistory(db, uid, simulations);
      sendJson(reply, questionStatsJson(history, questions));
      return reply;
    },
  );
};
