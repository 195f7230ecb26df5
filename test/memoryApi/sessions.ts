import { accountDeleted } from '../../core/access/erasure';
import type { Tokens } from '../../core/records/account';
import { Refusal } from '../../core/refusal';
import type { Context, Session, State, UserContext } from './state';

const ACCESS_TOKEN_MS = 15 * 60_000;

const signedOut = () => new Refusal('signed_out', 'Sign in again');
const newToken = (state: State) => `token-${++state.lastSerial}`;

function tokensFor({ state, now }: Context, session: Session): Tokens {
  const accessToken = newToken(state);
  state.accessTokens.set(accessToken, {
    sessionId: session.id,
    expiresAt: now + ACCESS_TOKEN_MS,
  });
  return { accessToken, refreshToken: session.refreshToken };
}

function answersTo(session: Session, refreshToken: string): boolean {
  return [session.refreshToken, session.previousRefreshToken].includes(
    refreshToken,
  );
}

export function open(context: UserContext): Tokens {
  const { state, account } = context;
  const session: Session = {
    id: ++state.lastSerial,
    email: account.email,
    refreshToken: newToken(state),
    previousRefreshToken: null,
  };
  state.sessions.push(session);
  return tokensFor(context, session);
}

/** The previous token gets the same successor again, as its reply may have been lost. */
export function refresh(context: Context, refreshToken: string): Tokens {
  if (context.state.orphanedTokens.includes(refreshToken))
    throw accountDeleted();
  const session = context.state.sessions.find(each =>
    answersTo(each, refreshToken),
  );
  if (!session) throw signedOut();
  if (session.refreshToken === refreshToken) {
    session.previousRefreshToken = refreshToken;
    session.refreshToken = newToken(context.state);
  }
  return tokensFor(context, session);
}

export function close({ state }: Context, refreshToken: string): void {
  state.sessions = state.sessions.filter(
    each => !answersTo(each, refreshToken),
  );
}

export function closeAll({ state }: Context, email: string): void {
  state.sessions = state.sessions.filter(each => each.email !== email);
}

export function orphanAll(context: Context, email: string): void {
  const { sessions, orphanedTokens } = context.state;
  orphanedTokens.push(
    ...sessions
      .filter(each => each.email === email)
      .flatMap(each => [each.refreshToken, each.previousRefreshToken])
      .filter(token => token !== null),
  );
  closeAll(context, email);
}

export function authenticate(
  context: Context,
  accessToken: string,
): UserContext {
  const { state, now } = context;
  const grant = state.accessTokens.get(accessToken);
  if (!grant || now >= grant.expiresAt) throw signedOut();
  const session = state.sessions.find(({ id }) => id === grant.sessionId);
  const account = session && state.accounts.get(session.email);
  if (!account) throw signedOut();
  return { ...context, account };
}
