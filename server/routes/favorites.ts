import { z } from 'zod';
import { admitFavorite } from '../../core/access/admission';
import {
  favoriteSchema,
  favoriteUploadSchema,
} from '../../core/records/favorite';
import { inUsersTurn } from '../accounts/caller';
import { loadHoldings } from '../content/holdings';
import type { Routes } from '../context';
import { DONE, doneSchema } from '../http/json';
import { answers } from '../http/openApi';

export const favoriteRoutes: Routes = async (app, { db, catalogs, now }) => {
  app.get(
    '/favorites',
    {
      schema: {
        summary: 'Starred questions, oldest first',
        response: answers(z.array(favoriteSchema)),
      },
    },
    async ({ caller: { uid, dataEpoch } }) => {
      const rows = await db
        .selectFrom('favorites')
        .select(['question_id', 'added_at'])
        .where('uid', '=', uid)
        .orderBy('added_at')
        .orderBy('question_id')
        .execute();
      return rows.map(row => ({
        uid,
        questionId: row.question_id,
        addedAt: row.added_at.toISOString(),
        dataEpoch,
      }));
    },
  );

  app.put(
    '/favorites',
    {
      schema: {
        summary: 'Stars a question',
        body: favoriteUploadSchema,
        response: answers(doneSchema),
      },
    },
    async request => {
      const catalog = await catalogs.atLeast(request.caller.contentRevision);
      return inUsersTurn(db, request, async (trx, account) => {
        const { questionId } = request.body;
        const holdings = await loadHoldings(trx, account, catalog, [
          questionId,
        ]);
        const { uid, addedAt } = admitFavorite(request.body, {
          ...catalog,
          account,
          holdings,
          now: now(),
        });
        await trx
          .insertInto('favorites')
          .values({ uid, question_id: questionId, added_at: new Date(addedAt) })
          .onConflict(conflict => conflict.doNothing())
          .execute();
        return DONE;
      });
    },
  );

  app.delete(
    '/favorites/:questionId',
    {
      schema: {
        summary: 'Removes a star',
        params: favoriteSchema.pick({ questionId: true }),
        response: answers(doneSchema),
      },
    },
    async ({ caller: { uid }, params: { questionId } }) => {
      await db
        .deleteFrom('favorites')
        .where(eb => eb.and({ uid, question_id: questionId }))
        .execute();
      return DONE;
    },
  );
};
