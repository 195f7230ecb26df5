import { sql, type Transaction } from 'kysely';
import { isFinished, type Attempt } from '../../core/records/attempt';
import { withScore } from '../../core/sitting/answerSheet';
import { attemptsHolding } from './attemptScan';
import { preparedStatement } from './database';
import type { Tables } from './tables';

const KEYS_LOCK = 140_210;

/** A row is filtered before it is locked, so the keys come first, as they do in a regrade. */
const selectKeysAndUserLocked = preparedStatement<[uid: string], object>(
  'hold keys and lock user',
  `select from users
   where uid = $1 and pg_advisory_xact_lock_shared(${KEYS_LOCK}) is not null
   for no key update`,
);

/** Takes the user's turn, and keeps a regrade out until the transaction ends. */
export async function holdKeysAndLockUser(
  trx: Transaction<Tables>,
  uid: string,
): Promise<void> {
  await selectKeysAndUserLocked(trx, uid);
}

export interface Rescoring {
  /** Finished attempts that hold one of the questions. */
  rescored: number;
  /** Those of them whose score changed. */
  moved: number;
}

/**
 * Call it after writing the new keys. A submit in flight either commits first
 * and is rescored here, or waits and is scored with the new keys. A running
 * attempt has no score yet.
 */
export async function rescoreAttempts(
  trx: Transaction<Tables>,
  questionIds: readonly string[],
): Promise<Rescoring> {
  const rescoring: Rescoring = { rescored: 0, moved: 0 };
  if (questionIds.length === 0) return rescoring;

  await sql`select pg_advisory_xact_lock(${KEYS_LOCK})`.execute(trx);
  const questions = await trx
    .selectFrom('questions')
    .select(['id', 'correct_index as correctIndex'])
    .execute();
  const keys = new Map(questions.map(question => [question.id, question]));

  for await (const attempts of attemptsHolding(trx, questionIds)) {
    const before = attempts.filter(isFinished);
    const after = before.map(attempt => withScore(attempt, keys));
    await storeScores(trx, after);
    rescoring.rescored += after.length;
    rescoring.moved += after.filter(
      ({ score }, i) => score !== before[i]?.score,
    ).length;
  }
  return rescoring;
}

/** Each attempt takes a revision of its own, so that a page can end on any. */
async function storeScores(
  trx: Transaction<Tables>,
  attempts: readonly Attempt[],
): Promise<void> {
  await sql`
    with scored as (
      select *, row_number() over (partition by uid) as nth
      from unnest(
        ${attempts.map(({ uid }) => uid)}::uuid[],
        ${attempts.map(({ id }) => id)}::text[],
        ${attempts.map(({ score }) => score)}::float8[]
      ) as given (uid, id, score)
    ), raised as (
      update users set attempt_revision = attempt_revision + taken
      from (select uid, count(*) as taken from scored group by uid) counted
      where users.uid = counted.uid
      returning users.uid, attempt_revision - taken as previous
    )
    update attempts set score = scored.score, revision = previous + nth
    from scored join raised using (uid)
    where attempts.uid = scored.uid and attempts.id = scored.id
  `.execute(trx);
}
