import { z } from 'zod';
import {
  goalDetailsSchema,
  goalSchema,
  goalUploadSchema,
} from '../../core/records/goal';
import { inUsersTurn } from '../accounts/caller';
import type { Routes } from '../context';
import { DONE, doneSchema } from '../http/json';
import { answers } from '../http/openApi';
import { deleteGoal, listGoals, patchGoal, putGoal } from '../work/goals';
import { recordParamsSchema } from './params';

export const goalRoutes: Routes = async (app, { db }) => {
  app.get(
    '/goals',
    {
      schema: {
        summary: 'Goals, oldest first',
        response: answers(z.array(goalSchema)),
      },
    },
    ({ caller }) => listGoals(db, caller),
  );

  app.post(
    '/goals',
    {
      schema: {
        summary: 'Creates a goal, or replaces the one with its id',
        body: goalUploadSchema,
        response: answers(goalSchema),
      },
    },
    request =>
      inUsersTurn(db, request, (trx, caller) =>
        putGoal(trx, caller, request.body),
      ),
  );

  app.patch(
    '/goals/:id',
    {
      schema: {
        summary: 'Changes some of a goal’s details',
        params: recordParamsSchema,
        body: goalDetailsSchema.partial(),
        response: answers(goalSchema),
      },
    },
    request =>
      inUsersTurn(db, request, (trx, caller) =>
        patchGoal(trx, caller, request.params.id, request.body),
      ),
  );

  app.delete(
    '/goals/:id',
    {
      schema: {
        summary: 'Deletes a goal for good, uploaded yet or not',
        params: recordParamsSchema,
        response: answers(doneSchema),
      },
    },
    request =>
      inUsersTurn(db, request, async (trx, caller) => {
        await deleteGoal(trx, caller, request.params.id);
        return DONE;
      }),
  );
};
