import { sql, type Transaction } from 'kysely';
import type { Attempt } from '../../core/records/attempt';
import type { Removal } from '../../core/records/fields';
import {
  attemptFromRow,
  type AttemptRow,
  type Papers,
} from '../db/attemptRows';
import type { Queries } from '../db/database';
import type { Tables } from '../db/tables';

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

/** One statement, so that attempts and removals come from the same instant. Without `since`, attempts only. */
export async function listAttemptChanges(
  db: Queries,
  uid: string,
  papers: Papers,
  { since, limit }: { since?: number; limit?: number },
): Promise<(Attempt | Removal)[]> {
  const { rows } = await sql<
    AttemptRow | { id: string; revision: number; sheet: null }
  >`
    select page.*, simulation_id, question_ids, state, score, sheet
    from (
      select uid, id, revision from attempts
      where uid = ${uid} and revision > ${since ?? 0}::bigint
      union all
      select uid, id, revision from deleted_attempts
      where uid = ${uid} and revision > ${since ?? 0}::bigint and ${since !== undefined}
      order by revision limit ${limit ?? null}
    ) page
    left join attempts using (uid, id)
    order by page.revision
  `.execute(db);
  return rows.map(row =>
    row.sheet === null
      ? { id: row.id, deleted: true, revision: row.revision }
      : attemptFromRow(row, papers),
  );
}

export async function isAttemptDeleted(
  db: Queries,
  uid: string,
  id: string,
): Promise<boolean> {
  const marker = await db
    .selectFrom('deleted_attempts')
    .select('id')
    .where(eb => eb.and({ uid, id }))
    .executeTakeFirst();
  return marker !== undefined;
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
