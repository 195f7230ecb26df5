import { isRefusal } from '../../core/refusal';
import type { Api, ApiBinding, Reached } from '../../src/services/api/Api';
import {
  createTokenRenewal,
  type RetrySignedIn,
} from '../../src/services/api/tokenRenewal';
import * as accounts from './accounts';
import * as attempts from './attempts';
import * as catalog from './catalog';
import * as codes from './codes';
import * as favorites from './favorites';
import * as goals from './goals';
import type { CallName, Network } from './Network';
import * as sessions from './sessions';
import { profileIn } from './standing';
import type { Context, UserContext } from './state';

/** Runs a handler on the backend, at the moment its request arrives. */
export type Serve = <Reply>(handle: (context: Context) => Reply) => Reply;

/** One sign-in's `Api` on a `MemoryBackend`. It renews tokens with the axios client's code. */
export class MemoryApi implements Api {
  checkHealth = this.anonymous('checkHealth', () => {});

  register = this.anonymous('register', accounts.register);
  login = this.anonymous('login', accounts.login);
  logout = this.anonymous('logout', sessions.close);
  confirmEmail = this.signedIn('confirmEmail', codes.confirmEmail);
  resendEmailCode = this.signedIn('resendEmailCode', codes.resendEmailCode);
  requestPasswordReset = this.anonymous(
    'requestPasswordReset',
    codes.requestReset,
  );
  confirmPasswordReset = this.anonymous(
    'confirmPasswordReset',
    codes.confirmReset,
  );

  listSubjects = this.signedIn('listSubjects', catalog.subjects);
  listSimulations = this.signedIn('listSimulations', catalog.simulations);
  getQuestions = this.signedIn('getQuestions', catalog.questions);
  listIndexChanges = this.signedIn('listIndexChanges', catalog.index);
  checkPassword = this.signedIn('checkPassword', catalog.checkPassword);
  getPaper = this.signedIn('getPaper', catalog.paper);

  putAttempt = this.signedIn('putAttempt', attempts.put);
  listAttemptChanges = this.signedIn('listAttemptChanges', attempts.changes);
  deleteAttempt = this.signedIn('deleteAttempt', attempts.remove);
  listQuestionStats = this.signedIn('listQuestionStats', attempts.stats);

  listFavorites = this.signedIn('listFavorites', favorites.list);
  putFavorite = this.signedIn('putFavorite', favorites.put);
  deleteFavorite = this.signedIn('deleteFavorite', favorites.remove);

  listGoals = this.signedIn('listGoals', goals.list);
  putGoal = this.signedIn('putGoal', goals.put);
  patchGoal = this.signedIn('patchGoal', goals.patch);
  deleteGoal = this.signedIn('deleteGoal', goals.remove);

  getProfile = this.signedIn('getProfile', profileIn);
  setLanguage = this.signedIn('setLanguage', accounts.setLanguage);
  eraseData = this.signedIn('eraseData', accounts.eraseData);
  eraseAccount = this.signedIn('eraseAccount', accounts.erase);

  private readonly serve: Serve;
  private readonly network: Network;
  private readonly binding: ApiBinding;
  private readonly retry: RetrySignedIn | null;

  constructor(serve: Serve, network: Network, binding: ApiBinding) {
    this.serve = serve;
    this.network = network;
    this.binding = binding;
    const refresh = this.anonymous('refresh', sessions.refresh);
    this.retry = binding.tokens && createTokenRenewal(binding.tokens, refresh);
  }

  private anonymous<Args extends unknown[], Reply>(
    name: CallName,
    handle: (context: Context, ...args: Args) => Reply,
  ) {
    return async (...given: Args): Promise<Reply> => {
      let reached: Reached = 'server';
      try {
        return await this.network.carry(name, given, args =>
          this.serve(context => handle(context, ...args)),
        );
      } catch (error) {
        if (isRefusal(error, 'unreachable')) reached = 'nobody';
        throw error;
      } finally {
        this.binding.onReachability(reached);
      }
    };
  }

  private signedIn<Args extends unknown[], Reply>(
    name: CallName,
    handle: (context: UserContext, ...args: Args) => Reply,
  ) {
    return async (...given: Args): Promise<Reply> => {
      const sendWith = (token: string) =>
        this.anonymous(name, (context, ...args: Args) =>
          handle(sessions.authenticate(context, token), ...args),
        )(...given);
      const token = this.binding.tokens?.current().accessToken ?? '';
      try {
        return await sendWith(token);
      } catch (error) {
        if (!this.retry || !isRefusal(error, 'signed_out')) throw error;
        return this.retry(token, sendWith);
      }
    };
  }
}
