import {
  credentialsSchema,
  DEFAULT_LANGUAGE,
  languageSchema,
  registrationSchema,
  typedPasswordSchema,
  type Credentials,
  type Language,
  type Registration,
  type SignIn,
  type UserProfile,
} from '../../core/records/account';
import { Refusal } from '../../core/refusal';
import * as attempts from './attempts';
import { checked } from './checked';
import { mailCode } from './codes';
import * as goals from './goals';
import * as sessions from './sessions';
import { profileIn } from './standing';
import type { Account, Context, UserContext } from './state';

const MAX_WRONG_LOGINS = 10;
const LOGIN_WINDOW_MS = 15 * 60_000;

function signIn(context: UserContext): SignIn {
  return { ...sessions.open(context), profile: profileIn(context) };
}

/** The account that these credentials open, if any. Wrong ones are counted by address. */
function tryCredentials(
  { state, now }: Context,
  { email, password }: Credentials,
): Account | null {
  const counted = state.wrongLogins.get(email);
  const { tries, resetsAt } =
    counted && now < counted.resetsAt
      ? counted
      : { tries: 0, resetsAt: now + LOGIN_WINDOW_MS };
  if (tries >= MAX_WRONG_LOGINS) {
    const waitSec = Math.ceil((resetsAt - now) / 1000);
    throw new Refusal('too_many_tries', 'Too many wrong passwords', waitSec);
  }
  const account = state.accounts.get(email);
  if (account?.password !== password) {
    state.wrongLogins.set(email, { tries: tries + 1, resetsAt });
    return null;
  }
  state.wrongLogins.delete(email);
  return account;
}

export function register(context: Context, registration: Registration): SignIn {
  const { state, now } = context;
  const { email, password, language } = checked(
    registrationSchema,
    registration,
  );
  if (state.accounts.has(email)) {
    throw new Refusal('email_taken', 'This address has an account already');
  }
  const account: Account = {
    uid: `user-${++state.lastSerial}`,
    email,
    password,
    language: language ?? DEFAULT_LANGUAGE,
    createdAt: new Date(now).toISOString(),
    emailConfirmedAt: null,
    dataEpoch: 0,
    dataErasedAt: null,
    codes: new Map(),
    gates: new Map(),
    unlockedIds: [],
    attemptRevision: 0,
    attempts: new Map(),
    attemptRemovals: new Map(),
    favorites: new Map(),
    goals: new Map(),
    deletedGoalIds: [],
  };
  state.accounts.set(email, account);
  mailCode({ ...context, account }, 'confirm_email');
  return signIn({ ...context, account });
}

export function login(context: Context, credentials: Credentials): SignIn {
  const account = tryCredentials(
    context,
    checked(credentialsSchema, credentials),
  );
  if (!account) {
    throw new Refusal('wrong_credentials', 'Wrong e-mail address or password');
  }
  return signIn({ ...context, account });
}

export function setLanguage(
  context: UserContext,
  language: Language,
): UserProfile {
  context.account.language = checked(languageSchema, language);
  return profileIn(context);
}

export function eraseData(context: UserContext): UserProfile {
  const { account, now } = context;
  for (const id of account.attempts.keys()) attempts.remove(context, id);
  for (const id of account.goals.keys()) goals.remove(context, id);
  account.favorites.clear();
  account.dataEpoch++;
  account.dataErasedAt = now;
  return profileIn(context);
}

export function erase(context: UserContext, typed: string): void {
  const { email, emailConfirmedAt } = context.account;
  const password = checked(typedPasswordSchema, typed);
  if (!tryCredentials(context, { email, password })) {
    throw new Refusal('wrong_password', 'Wrong password');
  }
  sessions.orphanAll(context, email);
  context.state.accounts.delete(email);
  if (emailConfirmedAt !== null) context.state.enrolments.delete(email);
}
