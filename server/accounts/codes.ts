import { randomInt } from 'node:crypto';
import type { Transaction } from 'kysely';
import {
  isCodeAlive,
  resendWaitSec,
  type CodePurpose,
  type SentCode,
} from '../../core/access/codes';
import { CODE_LENGTH } from '../../core/records/account';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { codeMail } from '../mail/codeMail';
import type { Mail } from '../mail/Mailer';
import { isSameHash, keyedHash } from './secrets';
import { countTry } from './tryLimits';
import { lockedUser, type User } from './users';

async function lastCode(
  trx: Transaction<Tables>,
  uid: string,
  purpose: CodePurpose,
): Promise<(SentCode & { hash: string }) | undefined> {
  const row = await trx
    .selectFrom('codes')
    .selectAll()
    .where(eb => eb.and({ uid, purpose }))
    .executeTakeFirst();
  return (
    row && {
      hash: row.code_hash,
      sentAt: row.sent_at.getTime(),
      wrongTries: row.wrong_tries,
    }
  );
}

/** Replaces the user's code. Post the mail once the transaction has committed. */
export async function storeNewCode(
  { settings, now }: Context,
  trx: Transaction<Tables>,
  user: User,
  purpose: CodePurpose,
): Promise<Mail> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: keyedHash(settings, purpose, user.uid, code),
    sent_at: new Date(now()),
    wrong_tries: 0,
  };
  await trx
    .insertInto('codes')
    .values({ uid: user.uid, purpose, ...fresh })
    .onConflict(conflict =>
      conflict.columns(['uid', 'purpose']).doUpdateSet(fresh),
    )
    .execute();
  return codeMail(user, purpose, code);
}

/** Mails a code if the address has an account. Gives the seconds to wait if it is too soon, or else 0. */
export async function sendCode(
  context: Context,
  email: string,
  purpose: CodePurpose,
): Promise<number> {
  const { waitSec, mail } = await context.db
    .transaction()
    .execute(async (trx): Promise<{ waitSec: number; mail?: Mail }> => {
      const user = await lockedUser(trx, email);
      if (!user) return { waitSec: 0 };
      const waitSec =
        resendWaitSec(await lastCode(trx, user.uid, purpose), context.now()) ||
        (await countTry(context, trx, purpose, email));
      return waitSec > 0
        ? { waitSec }
        : { waitSec, mail: await storeNewCode(context, trx, user, purpose) };
    });
  if (mail) context.postMail(mail);
  return waitSec;
}

/**
 * Uses a code up, which confirms its address, and gives its user. A wrong one
 * is counted, so the transaction must commit either way.
 */
export async function redeemCode(
  { settings, now }: Context,
  trx: Transaction<Tables>,
  { email, code }: { email: string; code: string },
  purpose: CodePurpose,
): Promise<User | undefined> {
  const user = await lockedUser(trx, email);
  const sent = user && (await lastCode(trx, user.uid, purpose));
  if (!sent || !isCodeAlive(sent, now())) return undefined;

  const { uid } = user;
  if (!isSameHash(sent.hash, keyedHash(settings, purpose, uid, code))) {
    await trx
      .updateTable('codes')
      .set({ wrong_tries: sent.wrongTries + 1 })
      .where(eb => eb.and({ uid, purpose }))
      .execute();
    return undefined;
  }
  await trx
    .deleteFrom('codes')
    .where(eb => eb.and({ uid, purpose }))
    .execute();
  await trx
    .updateTable('users')
    .set({ email_confirmed_at: user.email_confirmed_at ?? new Date(now()) })
    .where('uid', '=', uid)
    .execute();
  return user;
}
