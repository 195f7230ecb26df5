import { randomBytes } from 'node:crypto';
import { sql, type Transaction } from 'kysely';
import { accountDeleted } from '../../core/access/erasure';
import type { Refusal } from '../../core/refusal';
import { sha256Hex } from '../../core/sha256Hex';
import type { Context } from '../context';
import { preparedStatement, type Queries } from '../db/database';
import type { Tables } from '../db/tables';
import { lockUser, signedOut } from './caller';
import { keyedHash } from './secrets';

const IDLE_LIFETIME_MS = 2 * 365 * 24 * 3_600_000;

export interface Session {
  id: string;
  refreshToken: string;
}

export async function openSession(
  db: Queries,
  uid: string,
  now: number,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  const { id } = await db
    .insertInto('sessions')
    .values({
      uid,
      token_hash: sha256Hex(refreshToken),
      expires_at: new Date(now + IDLE_LIFETIME_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, refreshToken };
}

/** Ends the sign-ins of an account that is being deleted. Their tokens' hashes stay, so that its phones can be told. */
export async function orphanSessions(
  trx: Transaction<Tables>,
  uid: string,
  now: number,
): Promise<void> {
  await lockUser(trx, uid);
  await sql`
    with ended as (delete from sessions where uid = ${uid} returning token_hash, previous_token_hash)
    insert into orphaned_tokens (token_hash, expires_at)
    select hash, ${new Date(now + IDLE_LIFETIME_MS)}
    from ended, unnest(array[token_hash, previous_token_hash]) hash where hash is not null
  `.execute(trx);
}

/** A token that is merely unknown proves no deletion: the database may be a restored one. */
async function refusalOfToken(db: Queries, hash: string): Promise<Refusal> {
  const orphan = await db
    .selectFrom('orphaned_tokens')
    .select('token_hash')
    .where('token_hash', '=', hash)
    .executeTakeFirst();
  return orphan ? accountDeleted() : signedOut();
}

const rotateToken = preparedStatement<
  [hash: string, successorHash: string, now: Date, expiresAt: Date],
  { id: string }
>(
  'rotate token',
  `update sessions set token_hash = $2, previous_token_hash = $1, expires_at = $4
   where (token_hash = $1 or previous_token_hash = $1) and expires_at > $3
   returning id`,
);

/**
 * A token stays good until its successor is used, and always has the same
 * successor. So neither a lost reply nor a request that arrives after its own
 * retry leaves the phone with a dead token.
 */
export async function rotateSession(
  { db, settings, now }: Context,
  refreshToken: string,
): Promise<Session> {
  const hash = sha256Hex(refreshToken);
  const successor = keyedHash(settings, 'refresh', refreshToken);
  const [session] = await rotateToken(
    db,
    hash,
    sha256Hex(successor),
    new Date(now()),
    new Date(now() + IDLE_LIFETIME_MS),
  );
  if (!session) throw await refusalOfToken(db, hash);
  return { id: session.id, refreshToken: successor };
}

export async function closeSession(
  db: Queries,
  refreshToken: string,
): Promise<void> {
  const hash = sha256Hex(refreshToken);
  await db
    .deleteFrom('sessions')
    .where(eb => eb.or({ token_hash: hash, previous_token_hash: hash }))
    .execute();
}
