import { sql } from 'kysely';
import type { CodePurpose } from '../../core/access/codes';
import { Refusal } from '../../core/refusal';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { keyedHash } from './secrets';

type Limited = 'password' | CodePurpose;

/** Each code allows five guesses, so the number of codes bounds the guessing. */
const CODES_SENT = { tries: 20, windowMin: 24 * 60 };
const LIMITS: Record<Limited, { tries: number; windowMin: number }> = {
  password: { tries: 10, windowMin: 15 },
  confirm_email: CODES_SENT,
  reset_password: CODES_SENT,
};

export function tooManyTries(waitSec: number): Refusal {
  return new Refusal('too_many_tries', `Try again in ${waitSec} s`, waitSec);
}

/**
 * Counts a try before it is judged, so that parallel ones cannot slip past.
 * Gives the seconds to wait, or 0 if the try may go ahead.
 */
export async function countTry(
  { settings, now }: Context,
  db: Queries,
  limited: Limited,
  email: string,
): Promise<number> {
  const { tries, windowMin } = LIMITS[limited];
  const time = now();
  const lapsed = sql`try_counts.resets_at <= ${new Date(time)}`;
  const count = await db
    .insertInto('try_counts')
    .values({
      key: keyedHash(settings, 'tries', limited, email),
      tries: 1,
      resets_at: new Date(time + windowMin * 60_000),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        tries: sql`case when ${lapsed} then 1 else try_counts.tries + 1 end`,
        resets_at: sql`case when ${lapsed} then excluded.resets_at else try_counts.resets_at end`,
      }),
    )
    .returning(['tries', 'resets_at'])
    .executeTakeFirstOrThrow();
  return count.tries > tries
    ? Math.ceil((count.resets_at.getTime() - time) / 1000)
    : 0;
}

export async function forgetPasswordTries(
  { settings }: Context,
  db: Queries,
  email: string,
): Promise<void> {
  await db
    .deleteFrom('try_counts')
    .where('key', '=', keyedHash(settings, 'tries', 'password', email))
    .execute();
}
