import { sql, type Transaction } from 'kysely';
import type { Tables } from '../db/tables';
import { knownRecord } from './knownRecord';

/** Reserves the user's next revisions, and gives the first. */
export async function takeRevisions(
  trx: Transaction<Tables>,
  uid: string,
  count: number,
): Promise<number> {
  const { attempt_revision: last } = await trx
    .updateTable('users')
    .set(eb => ({ attempt_revision: eb('attempt_revision', '+', count) }))
    .where('uid', '=', uid)
    .returning('attempt_revision')
    .executeTakeFirstOrThrow();
  return last - count + 1;
}

/** The markers tell other phones, and refuse whatever those still have queued. */
export async function markAttemptsDeleted(
  trx: Transaction<Tables>,
  uid: string,
  ids: readonly string[],
): Promise<void> {
  const first = await takeRevisions(trx, uid, ids.length);
  await sql`
    insert into deleted_attempts (uid, id, revision)
    select ${uid}, id, ${first} + nth - 1
    from unnest(${ids}::text[]) with ordinality as gone (id, nth)
  `.execute(trx);
}

export async function deleteAttempt(
  trx: Transaction<Tables>,
  uid: string,
  sentId: string,
): Promise<void> {
  const known = await knownRecord(trx, 'attempts', uid, sentId);
  if (known?.isDeleted) return;
  const id = known?.id ?? sentId;
  await trx
    .deleteFrom('attempts')
    .where(eb => eb.and({ uid, id }))
    .execute();
  await markAttemptsDeleted(trx, uid, [id]);
}
