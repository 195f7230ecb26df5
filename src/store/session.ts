import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SignIn, Tokens } from '../../core/records/account';
import type { TokenKeeper } from '../services/api/Api';
import type { DeviceServices } from '../services/deviceServices';
import { forgetSignIn, readSignIn, saveSignIn } from '../services/savedSignIn';
import { openAccount, type Account } from './account';
import type { Preferences } from './preferences';
import type { Presence } from './presence';

export interface SessionState {
  account: Account | null;
  /** The address whose sign-in the server has just ended. */
  expiredEmail: string | null;
}

/** Who is signed in. */
export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the saved sign-in, with no need of a network. */
  restore(): Promise<void>;
  /** Takes the reply to a login or a registration. */
  begin(signIn: SignIn): Promise<void>;
  signOut(): Promise<void>;
  eraseAccount(password: string): Promise<void>;
}

interface OpenSignIn {
  account: Account;
  tokens: TokenKeeper;
}

export function createSession(
  services: DeviceServices,
  presence: Presence,
  preferences: Preferences,
): Session {
  const { secureStorage } = services;
  const store = createStore<SessionState>(() => ({
    account: null,
    expiredEmail: null,
  }));
  let current: OpenSignIn | undefined;
  let lastClosed: Account | undefined;
  let closing: Promise<unknown> = Promise.resolve();

  function keeperFor({ profile, ...issued }: SignIn): TokenKeeper {
    let latest: Tokens = issued;
    const keeper: TokenKeeper = {
      current: () => latest,
      async replace(tokens) {
        latest = tokens;
        if (current?.tokens !== keeper) return;
        await saveSignIn(secureStorage, { ...tokens, profile });
      },
      expire(cause) {
        if (current?.tokens !== keeper) return;
        void (cause === 'account_deleted'
          ? wipe(current.account)
          : close(profile.email));
      },
    };
    return keeper;
  }

  async function open(signIn: SignIn): Promise<void> {
    const tokens = keeperFor(signIn);
    const api = services.connectApi({
      tokens,
      onReachability: presence.reportReachability,
    });
    const account = await openAccount(
      services,
      presence.store,
      api,
      signIn.profile,
    );
    const followLanguage = (): void =>
      preferences.choose({
        language: account.profile.store.getState().language,
      });
    followLanguage();
    account.profile.store.subscribe(() => {
      if (current?.account === account) followLanguage();
    });
    current = { account, tokens };
    store.setState({ account, expiredEmail: null });
  }

  async function leave(
    expiredEmail: string | null,
    ...tidying: (Promise<void> | undefined)[]
  ): Promise<void> {
    closing = Promise.allSettled([closing, ...tidying]);
    current = undefined;
    store.setState({ account: null, expiredEmail });
    await closing;
  }

  function close(expiredEmail: string | null): Promise<void> {
    lastClosed = current?.account;
    return leave(
      expiredEmail,
      lastClosed?.close(),
      forgetSignIn(secureStorage),
    );
  }

  function wipe(account: Account): Promise<void> {
    if (lastClosed === account) lastClosed = undefined;
    const wiping = account.close().then(account.wipe);
    if (current?.account !== account) return wiping;
    // The sign-in goes last: if the wipe is cut short, the next launch hears of the deletion again.
    return leave(
      null,
      wiping.then(() => forgetSignIn(secureStorage)),
    );
  }

  return {
    store,
    async restore() {
      const signIn = await readSignIn(secureStorage);
      if (signIn) await open(signIn);
    },
    async begin(signIn) {
      await (current ? close(null) : closing);
      // Saves what a full disk refused at sign-out.
      await lastClosed?.close();
      await saveSignIn(secureStorage, signIn);
      lastClosed = undefined;
      await open(signIn);
    },
    async signOut() {
      // Signing out works offline too: the token is gone from the phone, and lapses.
      current?.account.api
        .logout(current.tokens.current().refreshToken)
        .catch(() => {});
      await close(null);
    },
    async eraseAccount(password) {
      if (!current) return;
      const { account } = current;
      await account.api.eraseAccount(password);
      await wipe(account);
    },
  };
}
