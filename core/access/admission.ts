import {
  isFinished,
  type Attempt,
  type AttemptUpload,
} from '../records/attempt';
import type { AuthoredSimulation } from '../records/content';
import type { Favorite, FavoriteUpload } from '../records/favorite';
import { Refusal } from '../refusal';
import type { Keys } from '../scoring';
import { withScore } from '../sitting/answerSheet';
import {
  attemptFromUpload,
  isSameSitting,
  mergeAttempt,
} from '../sitting/merge';
import { durationMsOf } from '../sitting/timing';
import { refuseIfErased, type Erasure } from './erasure';
import {
  heldQuestionIds,
  wasEverInBank,
  type CatalogEntry,
  type Holdings,
} from './questions';
import { notEntitled, paperLocked, requireOpenSimulation } from './simulations';
import { isEnrolledThrough, type Standing } from './standing';

/** All that decides whether a user's new record is taken. */
export interface Admission {
  account: Standing & Erasure & { uid: string };
  holdings: Holdings;
  questions: ReadonlyMap<string, CatalogEntry>;
  simulations: ReadonlyMap<string, AuthoredSimulation>;
  now: number;
}

/** A stored simulation in progress, and when its first upload came. */
export type RunningSimulation = Pick<Attempt, 'startedAt' | 'durationMin'> & {
  receivedAt: number;
};

/** The record that an attempt's first upload makes, but for its revision. */
export function admitAttempt(
  upload: AttemptUpload,
  admission: Admission,
  running: readonly RunningSimulation[],
): Attempt {
  const { account, now } = admission;
  refuseIfErased(account, upload.dataEpoch, upload.startedAt);

  const startedAt = Date.parse(upload.startedAt);
  // However fast the phone's clock is, the work began no later than this.
  const begunAt = Math.min(startedAt, now - upload.elapsedSec * 1000);
  let durationMin: number | null = null;
  if (upload.simulationId === null) {
    requireMet(upload.questionIds, begunAt, admission);
  } else {
    const paper = requireUnlocked(upload.simulationId, begunAt, admission);
    if (paper.questionIds.join() !== upload.questionIds.join()) {
      throw new Refusal(
        'invalid_request',
        'questionIds: not the questions of this paper',
      );
    }
    if (
      upload.state === 'in_progress' &&
      running.some(other => hasTimeLeft(other, Math.max(now, startedAt)))
    ) {
      throw new Refusal('already_running', 'Another simulation is running');
    }
    durationMin = paper.durationMin;
  }
  const { uid, dataEpoch } = account;
  return scoredIfFinished(
    attemptFromUpload(upload, { uid, dataEpoch, durationMin }),
    admission.questions,
  );
}

/** A later upload asks for no entitlement: work that was begun is always taken. */
export function continueAttempt(
  stored: Attempt,
  upload: AttemptUpload,
  keys: Keys,
): Attempt {
  if (!isSameSitting(stored, upload)) {
    throw new Refusal('conflict', 'This id belongs to another sitting');
  }
  return scoredIfFinished(mergeAttempt(stored, upload), keys);
}

export function admitFavorite(
  { questionId, addedAt, dataEpoch }: FavoriteUpload,
  admission: Admission,
): Favorite {
  const { account, now } = admission;
  refuseIfErased(account, dataEpoch, addedAt);
  requireMet([questionId], Math.min(Date.parse(addedAt), now), admission);
  return {
    uid: account.uid,
    questionId,
    addedAt: new Date(addedAt).toISOString(),
    dataEpoch: account.dataEpoch,
  };
}

function scoredIfFinished(attempt: Attempt, keys: Keys): Attempt {
  return isFinished(attempt) ? withScore(attempt, keys) : attempt;
}

/** Time is up once the phone's clock or the server's says so, so a wrong one blocks nothing. */
function hasTimeLeft(running: RunningSimulation, time: number): boolean {
  const begunAt = Math.min(Date.parse(running.startedAt), running.receivedAt);
  return time < begunAt + durationMsOf(running);
}

/** A practice or a star opens its questions' text, so each must have been open to the user before. */
function requireMet(
  questionIds: readonly string[],
  begunAt: number,
  { account, holdings, questions }: Admission,
): void {
  const held = heldQuestionIds(holdings);
  const asStudent = isEnrolledThrough(account, begunAt);
  for (const id of questionIds) {
    const question = questions.get(id);
    const inBank =
      question &&
      (asStudent ? wasEverInBank(question, account) : question.everInFreeBank);
    // An unknown id gets the same answer as a hidden one.
    if (!inBank && !held.has(id)) {
      throw new Refusal('not_entitled', `Question ${id} is not open to you`);
    }
  }
}

function requireUnlocked(
  simulationId: string,
  begunAt: number,
  { account, holdings, simulations, now }: Admission,
): AuthoredSimulation {
  const paper = holdings.unlockedPapers.find(({ id }) => id === simulationId);
  if (!paper) {
    requireOpenSimulation(simulations.get(simulationId), account.enrolled, now);
    throw paperLocked();
  }
  if (!paper.free && begunAt > (account.enrolmentEndedAt ?? Infinity)) {
    throw notEntitled();
  }
  return paper;
}
