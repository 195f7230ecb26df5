import type { CodePurpose, SentCode } from '../../core/access/codes';
import type { Erasure } from '../../core/access/erasure';
import type { Exposure } from '../../core/access/questions';
import type { PasswordGate } from '../../core/paperPassword';
import type { Language } from '../../core/records/account';
import type { Attempt } from '../../core/records/attempt';
import type {
  AuthoredSimulation,
  Question,
  Subject,
} from '../../core/records/content';
import type { Favorite } from '../../core/records/favorite';
import type { Removal } from '../../core/records/fields';
import type { Goal } from '../../core/records/goal';

export interface Account extends Erasure {
  uid: string;
  email: string;
  password: string;
  language: Language;
  createdAt: string;
  emailConfirmedAt: number | null;
  codes: Map<CodePurpose, SentCode & { code: string }>;
  gates: Map<string, PasswordGate>;
  unlockedIds: string[];
  attemptRevision: number;
  attempts: Map<string, { attempt: Attempt; receivedAt: number }>;
  attemptRemovals: Map<string, Removal>;
  favorites: Map<string, Favorite>;
  goals: Map<string, Goal>;
  deletedGoalIds: string[];
}

export interface Session {
  id: number;
  email: string;
  refreshToken: string;
  previousRefreshToken: string | null;
}

export interface SentMail {
  to: string;
  purpose: CodePurpose;
  code: string;
  language: Language;
}

/** What the database holds on the real server. Accounts go by address. */
export interface State {
  lastSerial: number;
  contentRevision: number;
  subjects: Map<string, Subject>;
  questions: Map<string, Question & Exposure>;
  simulations: Map<string, AuthoredSimulation>;
  enrolments: Map<string, { endedAt: number | null }>;
  accounts: Map<string, Account>;
  sessions: Session[];
  /** The refresh tokens of deleted accounts. */
  orphanedTokens: string[];
  accessTokens: Map<string, { sessionId: number; expiresAt: number }>;
  wrongLogins: Map<string, { tries: number; resetsAt: number }>;
}

/** What the handling of one call works with. */
export interface Context {
  state: State;
  now: number;
  sendMail(mail: SentMail): void;
}

export interface UserContext extends Context {
  account: Account;
}

export function emptyState(): State {
  return {
    lastSerial: 0,
    contentRevision: 0,
    subjects: new Map(),
    questions: new Map(),
    simulations: new Map(),
    enrolments: new Map(),
    accounts: new Map(),
    sessions: [],
    orphanedTokens: [],
    accessTokens: new Map(),
    wrongLogins: new Map(),
  };
}

export function stateToJson(state: State): string {
  return JSON.stringify(state, (_, value) =>
    value instanceof Map ? { $map: [...value] } : value,
  );
}

export function stateFromJson(json: string): State {
  const saved = JSON.parse(json, (_, value) =>
    value?.$map ? new Map(value.$map) : value,
  );
  return { ...emptyState(), ...saved };
}
