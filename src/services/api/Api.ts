import type {
  Credentials,
  Language,
  PasswordReset,
  Registration,
  SignIn,
  Tokens,
  UserProfile,
} from '../../../core/records/account';
import type {
  Attempt,
  AttemptUpload,
  QuestionStat,
} from '../../../core/records/attempt';
import type {
  IndexEntry,
  Paper,
  Question,
  Simulation,
  Subject,
} from '../../../core/records/content';
import type { Favorite, FavoriteUpload } from '../../../core/records/favorite';
import type { Removal } from '../../../core/records/fields';
import type { Goal, GoalDetails, GoalUpload } from '../../../core/records/goal';
import type { RefusalCode } from '../../../core/refusal';

/** Everything the app asks of the server. A call that fails rejects with a `Refusal`. */
export interface Api {
  checkHealth(): Promise<void>;

  register(registration: Registration): Promise<SignIn>;
  login(credentials: Credentials): Promise<SignIn>;
  logout(refreshToken: string): Promise<void>;
  confirmEmail(code: string): Promise<UserProfile>;
  resendEmailCode(): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(reset: PasswordReset): Promise<void>;

  listSubjects(): Promise<Subject[]>;
  /** Newest first. */
  listSimulations(): Promise<Simulation[]>;
  /** Those of `ids` that the user may see. */
  getQuestions(ids: readonly string[]): Promise<Question[]>;
  /** What changed after a revision; from 0, the whole index and no removals. */
  listIndexChanges(since: number): Promise<(IndexEntry | Removal)[]>;
  checkPassword(simulationId: string, passwordHash: string): Promise<boolean>;
  getPaper(simulationId: string): Promise<Paper>;

  putAttempt(attempt: AttemptUpload): Promise<Attempt>;
  /** Up to `limit` of the changes after a revision, in revision order; removals too, even from 0. */
  listAttemptChanges(
    since: number,
    limit: number,
  ): Promise<(Attempt | Removal)[]>;
  deleteAttempt(id: string): Promise<void>;
  listQuestionStats(): Promise<QuestionStat[]>;

  listFavorites(): Promise<Favorite[]>;
  putFavorite(favorite: FavoriteUpload): Promise<void>;
  deleteFavorite(questionId: string): Promise<void>;

  listGoals(): Promise<Goal[]>;
  /** Creates the goal, or replaces the one with its id. */
  putGoal(goal: GoalUpload): Promise<Goal>;
  patchGoal(id: string, details: Partial<GoalDetails>): Promise<Goal>;
  deleteGoal(id: string): Promise<void>;

  getProfile(): Promise<UserProfile>;
  setLanguage(language: Language): Promise<UserProfile>;
  /** Answers with the profile, whose `dataEpoch` has risen. */
  eraseData(): Promise<UserProfile>;
  eraseAccount(password: string): Promise<void>;
}

/** One sign-in's tokens. An `Api` is bound to it for life, so it never acts for another account. */
export interface TokenKeeper {
  current(): Tokens;
  /** Stores a refreshed pair. */
  replace(tokens: Tokens): Promise<void>;
  /** The server refused the refresh token. */
  expire(cause: RefusalCode): void;
}

/** Who answered a request: our server, a gateway that says it is down, or nobody. A Wi-Fi portal is nobody. */
export type Reached = 'server' | 'gateway' | 'nobody';

export interface ApiBinding {
  /** Null for the calls made before sign-in. */
  tokens: TokenKeeper | null;
  /** Told after every request. */
  onReachability(reached: Reached): void;
}

export type ConnectApi = (binding: ApiBinding) => Api;
