import { wrongCode } from '../../core/access/codes';
import {
  DEFAULT_LANGUAGE,
  type Credentials,
  type PasswordReset,
  type Registration,
} from '../../core/records/account';
import { Refusal } from '../../core/refusal';
import type { Context } from '../context';
import { redeemCode, storeNewCode } from './codes';
import { hashPassword } from './passwords';
import { openSession, type Session } from './sessions';
import { forgetPasswordTries } from './tryLimits';
import { lockedUser, userWithCredentials } from './users';

export async function register(
  context: Context,
  { email, password, language = DEFAULT_LANGUAGE }: Registration,
): Promise<Session> {
  const { db, now } = context;
  const passwordHash = await hashPassword(password);
  const { mail, session } = await db.transaction().execute(async trx => {
    const user = await trx
      .insertInto('users')
      .values({
        email,
        password_hash: passwordHash,
        language,
        created_at: new Date(now()),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Refusal('email_taken', 'This address has an account');
    return {
      mail: await storeNewCode(context, trx, user, 'confirm_email'),
      session: await openSession(trx, user.uid, now()),
    };
  });
  context.postMail(mail);
  return session;
}

export async function logIn(
  context: Context,
  credentials: Credentials,
): Promise<Session> {
  const wrong = new Refusal('wrong_credentials', 'Wrong e-mail or password');
  const checked = await userWithCredentials(context, credentials);
  if (!checked) throw wrong;
  return context.db.transaction().execute(async trx => {
    // A reset may have landed while the password was being checked.
    const user = await lockedUser(trx, checked.email);
    if (user?.password_hash !== checked.password_hash) throw wrong;
    return openSession(trx, user.uid, context.now());
  });
}

export async function resetPassword(
  context: Context,
  reset: PasswordReset,
): Promise<void> {
  const passwordHash = await hashPassword(reset.password);
  const redeemed = await context.db.transaction().execute(async trx => {
    const user = await redeemCode(context, trx, reset, 'reset_password');
    if (!user) return false;
    await trx
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('uid', '=', user.uid)
      .execute();
    await trx.deleteFrom('sessions').where('uid', '=', user.uid).execute();
    await forgetPasswordTries(context, trx, user.email);
    return true;
  });
  if (!redeemed) throw wrongCode();
}
