import type { Attempt } from '../../core/records/attempt';
import type { Removal } from '../../core/records/fields';
import { signedOut } from '../accounts/caller';
import type { Context } from '../context';
import { attemptFromRow, type AttemptRow } from '../db/attemptRows';
import { preparedStatement } from '../db/database';

type ChangeRow = AttemptRow | { id: string; revision: number; sheet: null };

/** A sign-in with no changes gets one row of nulls. The driver reads JSON far quicker than arrays. */
const selectChanges = preparedStatement<
  [sessionId: string, since: number, withRemovals: boolean, limit?: number],
  { content_revision: number } & (ChangeRow | { id: null })
>(
  'attempt changes',
  `select (select revision from content_state) as content_revision,
     page.uid, page.id, revision, simulation_id, to_json(question_ids) as question_ids, state, score, sheet
   from sessions left join lateral (
     select uid, id, revision, simulation_id, question_ids, state, score, sheet
     from attempts where uid = sessions.uid and revision > $2::bigint
     union all
     select uid, id, revision, null, null, null, null, null
     from deleted_attempts where uid = sessions.uid and revision > $2::bigint and $3
     order by revision limit $4
   ) page on true
   where sessions.id = $1 order by page.revision`,
);

/** One statement, so that attempts and removals come from the same instant. Without `since`, attempts only. */
export async function listAttemptChanges(
  { db, catalogs }: Context,
  sessionId: string,
  { since, limit }: { since?: number; limit?: number },
): Promise<(Attempt | Removal)[]> {
  const rows = await selectChanges(
    db,
    sessionId,
    since ?? 0,
    since !== undefined,
    limit,
  );
  if (!rows[0]) throw signedOut();
  const { simulations } = await catalogs.atLeast(rows[0].content_revision);
  return rows
    .filter(row => row.id !== null)
    .map(row =>
      row.sheet === null
        ? { id: row.id, deleted: true, revision: row.revision }
        : attemptFromRow(row, simulations),
    );
}
