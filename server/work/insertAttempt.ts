import type { Transaction } from 'kysely';
import {
  admitAttempt,
  type RunningSimulation,
} from '../../core/access/admission';
import type { Attempt, AttemptUpload } from '../../core/records/attempt';
import type { Caller } from '../accounts/caller';
import type { Catalog } from '../content/catalog';
import { loadHoldings, loadUnlocks } from '../content/holdings';
import {
  ATTEMPT_COLUMNS,
  attemptFromRow,
  attemptToRow,
} from '../db/attemptRows';
import type { Tables } from '../db/tables';
import { takeRevisions } from './attemptHistory';

/** Stores an attempt's first upload. The user's row is locked. */
export async function insertAttempt(
  trx: Transaction<Tables>,
  caller: Caller,
  upload: AttemptUpload,
  catalog: Catalog,
  now: number,
): Promise<Attempt> {
  const isPractice = upload.kind === 'practice';
  const holdings = await (isPractice
    ? loadHoldings(trx, caller, catalog, upload.questionIds)
    : loadUnlocks(trx, caller, catalog));
  const attempt: Attempt = {
    ...admitAttempt(
      upload,
      { ...catalog, account: caller, holdings, now },
      isPractice ? [] : await runningSimulations(trx, caller, catalog),
    ),
    revision: await takeRevisions(trx, caller.uid, 1),
  };
  await trx
    .insertInto('attempts')
    .values({ ...attemptToRow(attempt), received_at: new Date(now) })
    .execute();
  return attempt;
}

async function runningSimulations(
  trx: Transaction<Tables>,
  { uid }: Caller,
  { simulations }: Catalog,
): Promise<RunningSimulation[]> {
  const rows = await trx
    .selectFrom('attempts')
    .select([...ATTEMPT_COLUMNS, 'received_at'])
    .where(eb => eb.and({ uid, state: 'in_progress' }))
    .where('question_ids', 'is', null)
    .execute();
  return rows.map(row => ({
    ...attemptFromRow(row, simulations),
    receivedAt: row.received_at.getTime(),
  }));
}
