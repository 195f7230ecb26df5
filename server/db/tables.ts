import type { Generated } from 'kysely';
import type { CodePurpose } from '../../core/access/codes';
import type { Language } from '../../core/records/account';
import type { Attempt } from '../../core/records/attempt';

export interface Tables {
  /** One row. */
  content_state: { revision: number };
  /** `position` keeps subjects and topics in the order first published. */
  subjects: { id: string; name: string; position: Generated<number> };
  topics: {
    subject_id: string;
    id: string;
    name: string;
    position: Generated<number>;
  };
  /** Never deleted: a question is withdrawn with `published = false`. */
  questions: {
    id: string;
    /** The code that a sheet later gave a question first published without one. */
    sheet_code: string | null;
    subject_id: string;
    topic_id: string;
    stem: string;
    options: string[];
    /** Each option's position in the sheet, if the staff tool shuffled them. */
    option_order: number[] | null;
    correct_index: number;
    commentary: string;
    /** Each is an absolute URL, or the hash of a row of `images`. */
    images: string[];
    free: boolean;
    published: boolean;
    first_in_bank_at: Date | null;
    ever_in_free_bank: boolean;
    /** The content revision that last changed it. */
    revision: number;
  };
  simulations: {
    id: string;
    title: string;
    question_ids: string[];
    duration_min: number;
    password_hash: string;
    instructions: string;
    free: boolean;
    published_at: Date;
  };
  images: { hash: string; content_type: string; bytes: Buffer };
  enrolments: { address_hash: Buffer; ended_at: Date | null };

  users: {
    uid: Generated<string>;
    email: string;
    password_hash: string;
    language: Language;
    created_at: Date;
    email_confirmed_at: Date | null;
    data_epoch: Generated<number>;
    data_erased_at: Date | null;
    /** The last revision given to this user's attempts. Its row lock keeps them in commit order. */
    attempt_revision: Generated<number>;
  };
  sessions: {
    id: Generated<string>;
    uid: string;
    token_hash: string;
    previous_token_hash: string | null;
    expires_at: Date;
  };
  codes: {
    uid: string;
    purpose: CodePurpose;
    code_hash: string;
    sent_at: Date;
    wrong_tries: number;
  };
  /** The refresh tokens of deleted accounts. */
  orphaned_tokens: { token_hash: string; expires_at: Date };
  /** `key` is a keyed hash of an address, registered or not. */
  try_counts: { key: string; tries: number; resets_at: Date };

  paper_gates: {
    uid: string;
    simulation_id: string;
    failures: number;
    wait_started_at: Date | null;
  };
  paper_unlocks: { uid: string; simulation_id: string; unlocked_at: Date };
  attempts: {
    uid: string;
    id: string;
    simulation_id: string | null;
    /** A practice's own list. A simulation's is its paper's, fixed since the first unlock. */
    question_ids: string[] | null;
    state: Attempt['state'];
    score: number;
    revision: number;
    received_at: Date;
    /** The rest of the attempt, in MessagePack: under half the size of JSON. */
    sheet: Uint8Array;
  };
  deleted_attempts: { uid: string; id: string; revision: number };
  favorites: { uid: string; question_id: string; added_at: Date };
  goals: {
    uid: string;
    id: string;
    specialization: string;
    city: string;
    location: string;
    target_score: number;
    created_at: Date;
  };
  deleted_goals: { uid: string; id: string };
}
