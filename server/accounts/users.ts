import type { Selectable, Transaction } from 'kysely';
import type { Credentials } from '../../core/records/account';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { isRightPassword } from './passwords';
import { countTry, forgetPasswordTries, tooManyTries } from './tryLimits';

export type User = Selectable<Tables['users']>;

export function lockedUser(
  trx: Transaction<Tables>,
  email: string,
): Promise<User | undefined> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** An unknown address is limited, and takes its time, just as a known one does. */
export async function userWithCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<User | undefined> {
  const { db } = context;
  const waitSec = await countTry(context, db, 'password', email);
  if (waitSec > 0) throw tooManyTries(waitSec);

  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isRightPassword(user?.password_hash, password))) return undefined;
  await forgetPasswordTries(context, db, email);
  return user;
}
