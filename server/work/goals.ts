import type { Selectable, Transaction } from 'kysely';
import { recordDeleted, refuseIfErased } from '../../core/access/erasure';
import type { Goal, GoalDetails, GoalUpload } from '../../core/records/goal';
import { Refusal } from '../../core/refusal';
import type { Caller } from '../accounts/caller';
import type { Queries } from '../db/database';
import type { Tables } from '../db/tables';
import { knownRecord } from './knownRecord';

type GoalRow = Selectable<Tables['goals']>;

function goalFromRow(row: GoalRow, { dataEpoch }: Caller): Goal {
  return {
    id: row.id,
    uid: row.uid,
    specialization: row.specialization,
    city: row.city,
    location: row.location,
    targetScore: row.target_score,
    createdAt: row.created_at.toISOString(),
    dataEpoch,
  };
}

export async function listGoals(db: Queries, caller: Caller): Promise<Goal[]> {
  const rows = await db
    .selectFrom('goals')
    .selectAll()
    .where('uid', '=', caller.uid)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map(row => goalFromRow(row, caller));
}

async function goalUnlessDeleted(
  trx: Transaction<Tables>,
  caller: Caller,
  id: string,
): Promise<Goal | undefined> {
  const known = await knownRecord(trx, 'goals', caller.uid, id);
  if (!known) return undefined;
  if (known.isDeleted) throw recordDeleted();
  const row = await trx
    .selectFrom('goals')
    .selectAll()
    .where(eb => eb.and({ uid: caller.uid, id: known.id }))
    .executeTakeFirstOrThrow();
  return goalFromRow(row, caller);
}

async function storeGoal(
  trx: Transaction<Tables>,
  caller: Caller,
  goal: GoalUpload,
): Promise<Goal> {
  const row: GoalRow = {
    uid: caller.uid,
    id: goal.id,
    specialization: goal.specialization,
    city: goal.city,
    location: goal.location,
    target_score: goal.targetScore,
    created_at: new Date(goal.createdAt),
  };
  await trx
    .insertInto('goals')
    .values(row)
    .onConflict(conflict => conflict.columns(['uid', 'id']).doUpdateSet(row))
    .execute();
  return goalFromRow(row, caller);
}

export async function putGoal(
  trx: Transaction<Tables>,
  caller: Caller,
  upload: GoalUpload,
): Promise<Goal> {
  const stored = await goalUnlessDeleted(trx, caller, upload.id);
  if (!stored) refuseIfErased(caller, upload.dataEpoch, upload.createdAt);
  return storeGoal(trx, caller, { ...upload, id: stored?.id ?? upload.id });
}

export async function patchGoal(
  trx: Transaction<Tables>,
  caller: Caller,
  id: string,
  details: Partial<GoalDetails>,
): Promise<Goal> {
  const goal = await goalUnlessDeleted(trx, caller, id);
  if (!goal) throw new Refusal('not_found', 'There is no such goal');
  return storeGoal(trx, caller, { ...goal, ...details });
}

export async function deleteGoal(
  trx: Transaction<Tables>,
  { uid }: Caller,
  sentId: string,
): Promise<void> {
  const id = (await knownRecord(trx, 'goals', uid, sentId))?.id ?? sentId;
  await trx
    .deleteFrom('goals')
    .where(eb => eb.and({ uid, id }))
    .execute();
  await trx
    .insertInto('deleted_goals')
    .values({ uid, id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
