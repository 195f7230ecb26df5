import { z } from 'zod';
import { indexChanges, readableBy } from '../../core/access/questions';
import { isInBank } from '../../core/entitlement';
import {
  indexEntrySchema,
  MAX_IDS_PER_REQUEST,
  questionSchema,
  subjectSchema,
} from '../../core/records/content';
import { contentIdSchema, removalSchema } from '../../core/records/fields';
import { loadAttemptHoldings, loadHoldings } from '../content/holdings';
import { loadQuestions } from '../content/questionText';
import type { Routes } from '../context';
import { packJson, sendPacked } from '../http/json';
import { answers } from '../http/openApi';
import { changesQuerySchema } from './params';

const idListSchema = z
  .string()
  .transform(list => list.split(',').filter(id => id !== ''))
  .pipe(z.array(z.string()).max(MAX_IDS_PER_REQUEST))
  .pipe(z.array(contentIdSchema));

export const questionRoutes: Routes = async (app, context) => {
  const { db, catalogs } = context;

  app.get(
    '/subjects',
    {
      schema: {
        summary: 'Subjects with their topics',
        response: answers(z.array(subjectSchema)),
      },
    },
    async ({ caller }, reply) => {
      const { bodies, subjects } = await catalogs.atLeast(
        caller.contentRevision,
      );
      sendPacked(
        reply,
        await bodies.get('subjects', async () => packJson(subjects)),
      );
      return reply;
    },
  );

  app.get(
    '/questions',
    {
      schema: {
        summary: `Those of up to ${MAX_IDS_PER_REQUEST} comma-separated ids that the user may read`,
        querystring: z.object({ ids: idListSchema }),
        response: answers(z.array(questionSchema)),
      },
    },
    async ({ caller, query: { ids } }) => {
      const catalog = await catalogs.atLeast(caller.contentRevision);
      const isReadable = readableBy(
        caller.enrolled,
        await loadHoldings(db, caller, catalog, ids),
      );
      return loadQuestions(
        context,
        [...new Set(ids)].filter(id => {
          const question = catalog.questions.get(id);
          return question && isReadable(question);
        }),
      );
    },
  );

  app.get(
    '/questions/index',
    {
      schema: {
        summary:
          'The questions that the user may practise, without text, or what changed after a revision. Start again from 0 when enrolment changes',
        querystring: changesQuerySchema,
        response: answers(z.array(z.union([indexEntrySchema, removalSchema]))),
      },
    },
    async ({ caller, query: { since = 0 } }, reply) => {
      const catalog = await catalogs.atLeast(caller.contentRevision);
      const changed = catalog.changedAfter(since);
      // From 0 only finished attempts add to the bank, and an unlock does not.
      const load = since === 0 ? loadAttemptHoldings : loadHoldings;
      const holdings = await load(
        db,
        caller,
        catalog,
        changed.map(({ id }) => id),
      );
      const changes = indexChanges(changed, caller, holdings, since);
      const isWholeBank =
        since === 0 &&
        changes.every(
          change => 'free' in change && isInBank(change, caller.enrolled),
        );
      if (!isWholeBank) return changes;

      const body = await catalog.bodies.get(
        caller.enrolled ? 'whole bank' : 'free bank',
        async () => packJson(changes),
      );
      sendPacked(reply, body);
      return reply;
    },
  );
};
