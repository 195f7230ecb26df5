import { CODE_RESEND_WAIT_SEC } from '../records/account';
import { Refusal } from '../refusal';

export const CODE_LIFETIME_MIN = 15;
const MAX_WRONG_TRIES = 5;

export type CodePurpose = 'confirm_email' | 'reset_password';

/** The latest code mailed to an account for one purpose. Using it removes it. */
export interface SentCode {
  sentAt: number;
  wrongTries: number;
}

export function isCodeAlive(code: SentCode, now: number): boolean {
  return (
    code.wrongTries < MAX_WRONG_TRIES &&
    now - code.sentAt < CODE_LIFETIME_MIN * 60_000
  );
}

/** Seconds until another code may be sent for the same purpose. */
export function resendWaitSec(last: SentCode | undefined, now: number): number {
  if (!last) return 0;
  const waitedSec = (now - last.sentAt) / 1000;
  return Math.max(0, Math.ceil(CODE_RESEND_WAIT_SEC - waitedSec));
}

export function wrongCode(): Refusal {
  return new Refusal('wrong_code', 'The code is wrong or no longer valid');
}
