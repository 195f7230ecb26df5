import { sql, type Transaction } from 'kysely';
import type { Caller } from '../accounts/caller';
import type { Tables } from '../db/tables';
import { markAttemptsDeleted } from './attemptHistory';

/** "Delete my data". The user's row is locked. */
export async function eraseData(
  trx: Transaction<Tables>,
  { uid, dataEpoch }: Caller,
  now: number,
): Promise<void> {
  const attempts = await trx
    .deleteFrom('attempts')
    .where('uid', '=', uid)
    .returning('id')
    .execute();
  await markAttemptsDeleted(
    trx,
    uid,
    attempts.map(({ id }) => id),
  );
  await sql`
    with gone as (delete from goals where uid = ${uid} returning uid, id)
    insert into deleted_goals (uid, id) table gone
  `.execute(trx);
  await trx.deleteFrom('favorites').where('uid', '=', uid).execute();
  await trx
    .updateTable('users')
    .set({ data_epoch: dataEpoch + 1, data_erased_at: new Date(now) })
    .where('uid', '=', uid)
    .execute();
}
