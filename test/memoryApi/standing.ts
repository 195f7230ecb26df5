import type { Admission } from '../../core/access/admission';
import type { Holdings } from '../../core/access/questions';
import { standingOf, type Standing } from '../../core/access/standing';
import type { UserProfile } from '../../core/records/account';
import type { Attempt } from '../../core/records/attempt';
import type { Account, UserContext } from './state';

export function attemptsOf(account: Account): Attempt[] {
  return [...account.attempts.values()].map(({ attempt }) => attempt);
}

export function standingIn({ state, account }: UserContext): Standing {
  return standingOf(
    state.enrolments.get(account.email),
    account.emailConfirmedAt,
  );
}

export function holdingsIn({ state, account }: UserContext): Holdings {
  return {
    attempts: attemptsOf(account),
    favoriteIds: [...account.favorites.keys()],
    unlockedPapers: account.unlockedIds.flatMap(
      id => state.simulations.get(id) ?? [],
    ),
  };
}

export function admissionIn(context: UserContext): Admission {
  const { state, account, now } = context;
  return {
    account: { ...account, ...standingIn(context) },
    holdings: holdingsIn(context),
    questions: state.questions,
    simulations: state.simulations,
    now,
  };
}

export function profileIn(context: UserContext): UserProfile {
  const { uid, email, language, createdAt, dataEpoch, emailConfirmedAt } =
    context.account;
  return {
    uid,
    email,
    language,
    createdAt,
    dataEpoch,
    emailConfirmed: emailConfirmedAt !== null,
    enrolled: standingIn(context).enrolled,
  };
}
