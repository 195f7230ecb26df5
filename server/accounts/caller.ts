import type { Transaction } from 'kysely';
import type { Erasure } from '../../core/access/erasure';
import { standingOf, type Standing } from '../../core/access/standing';
import { Refusal } from '../../core/refusal';
import { preparedStatement, type Queries } from '../db/database';
import type { Tables } from '../db/tables';

/** Who is asking, read afresh for each request. */
export interface Caller extends Standing, Erasure {
  uid: string;
  contentRevision: number;
}

export interface CallerRow {
  uid: string;
  email_confirmed_at: Date | null;
  data_epoch: number;
  data_erased_at: Date | null;
  has_enrolment: boolean;
  ended_at: Date | null;
  content_revision: number;
}

export const CALLER_COLUMNS = `
  users.uid, email_confirmed_at, data_epoch, data_erased_at,
  enrolments.address_hash is not null as has_enrolment, ended_at,
  (select revision from content_state) as content_revision`;
export const CALLER_TABLES = `
  sessions join users on users.uid = sessions.uid
  left join enrolments on enrolments.address_hash = address_hash(users.email)`;

const selectCaller = preparedStatement<[sessionId: string], CallerRow>(
  'caller',
  `select ${CALLER_COLUMNS} from ${CALLER_TABLES} where sessions.id = $1`,
);

const selectUserLocked = preparedStatement<[uid: string], object>(
  'lock user',
  'select from users where uid = $1 for no key update',
);

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'Sign in again');
}

export function callerFromRow(row: CallerRow): Caller {
  return {
    uid: row.uid,
    dataEpoch: row.data_epoch,
    dataErasedAt: row.data_erased_at?.getTime() ?? null,
    contentRevision: row.content_revision,
    ...standingOf(
      row.has_enrolment
        ? { endedAt: row.ended_at?.getTime() ?? null }
        : undefined,
      row.email_confirmed_at?.getTime() ?? null,
    ),
  };
}

export async function readCaller(
  db: Queries,
  sessionId: string,
): Promise<Caller> {
  const [row] = await selectCaller(db, sessionId);
  if (!row) throw signedOut();
  return callerFromRow(row);
}

/** Makes one user's writes take turns. Read only afterwards, to see the previous turn's work. */
export async function lockUser(
  trx: Transaction<Tables>,
  uid: string,
): Promise<void> {
  await selectUserLocked(trx, uid);
}

export interface SignedIn {
  sessionId: string;
  caller: Caller;
}

/** Runs a write that no other write of this user, nor a deletion of their data, can interleave with. */
export function inUsersTurn<Result>(
  db: Queries,
  { sessionId, caller }: SignedIn,
  work: (trx: Transaction<Tables>, caller: Caller) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    await lockUser(trx, caller.uid);
    return work(trx, await readCaller(trx, sessionId));
  });
}
