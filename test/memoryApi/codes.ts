import {
  isCodeAlive,
  resendWaitSec,
  wrongCode,
  type CodePurpose,
} from '../../core/access/codes';
import {
  CODE_LENGTH,
  codeSchema,
  emailSchema,
  passwordResetSchema,
  type PasswordReset,
  type UserProfile,
} from '../../core/records/account';
import { Refusal } from '../../core/refusal';
import { checked } from './checked';
import { closeAll } from './sessions';
import { profileIn } from './standing';
import type { Context, UserContext } from './state';

export function mailCode(
  { account, now, sendMail }: UserContext,
  purpose: CodePurpose,
): void {
  const code = Math.random().toFixed(CODE_LENGTH).slice(-CODE_LENGTH);
  account.codes.set(purpose, { code, sentAt: now, wrongTries: 0 });
  sendMail({ to: account.email, purpose, code, language: account.language });
}

/** Either kind of code proves that the address is the user's. */
function redeem(
  { account, now }: UserContext,
  purpose: CodePurpose,
  code: string,
): void {
  const sent = account.codes.get(purpose);
  if (!sent || !isCodeAlive(sent, now)) throw wrongCode();
  if (sent.code !== code) {
    sent.wrongTries++;
    throw wrongCode();
  }
  account.codes.delete(purpose);
  account.emailConfirmedAt ??= now;
}

export function confirmEmail(context: UserContext, typed: string): UserProfile {
  redeem(context, 'confirm_email', checked(codeSchema, typed));
  return profileIn(context);
}

export function resendEmailCode(context: UserContext): void {
  const { account, now } = context;
  if (account.emailConfirmedAt !== null) return;
  const waitSec = resendWaitSec(account.codes.get('confirm_email'), now);
  if (waitSec > 0) {
    throw new Refusal('too_many_tries', 'A code has just been sent', waitSec);
  }
  mailCode(context, 'confirm_email');
}

export function requestReset(context: Context, email: string): void {
  const account = context.state.accounts.get(checked(emailSchema, email));
  const last = account?.codes.get('reset_password');
  if (account && resendWaitSec(last, context.now) === 0) {
    mailCode({ ...context, account }, 'reset_password');
  }
}

export function confirmReset(context: Context, reset: PasswordReset): void {
  const { email, code, password } = checked(passwordResetSchema, reset);
  const account = context.state.accounts.get(email);
  if (!account) throw wrongCode();
  redeem({ ...context, account }, 'reset_password', code);
  account.password = password;
  context.state.wrongLogins.delete(email);
  closeAll(context, email);
}
