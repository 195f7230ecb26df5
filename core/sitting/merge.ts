import {
  isFinished,
  type AnswerChange,
  type Attempt,
  type AttemptUpload,
} from '../records/attempt';
import { changesOf, latestStamp, replayChanges } from './answerLog';
import { blankAttempt } from './answerSheet';
import { durationMsOf, simulationEnding } from './timing';

/** Whether an upload is a copy of the stored attempt, and not another sitting under its id. */
export function isSameSitting(stored: Attempt, upload: AttemptUpload): boolean {
  if (stored.simulationId !== upload.simulationId) return false;
  // A practice finished early has dropped some of its questions.
  return stored.kind === 'practice'
    ? isFinished(stored) ||
        upload.questionIds.every(id => stored.questionIds.includes(id))
    : stored.questionIds.length === upload.questionIds.length &&
        stored.questionIds.every((id, i) => id === upload.questionIds[i]);
}

/** The record that a first upload makes. `decided` holds what no client may set. */
export function attemptFromUpload(
  upload: AttemptUpload,
  decided: Pick<Attempt, 'uid' | 'durationMin' | 'dataEpoch'>,
): Attempt {
  const blank = blankAttempt({
    ...decided,
    id: upload.id,
    simulationId: upload.simulationId,
    questionIds: upload.questionIds,
    startedAt: new Date(upload.startedAt).toISOString(),
    filter: upload.filter,
    feedback: upload.kind === 'practice' ? (upload.feedback ?? 'end') : 'end',
  });
  return mergeAttempt(blank, upload);
}

/** Joins two copies of one sitting. The caller scores the result. */
export function mergeAttempt(stored: Attempt, upload: AttemptUpload): Attempt {
  if (isFinished(stored) && (stored.kind === 'practice' || !upload.changedAt)) {
    return stored;
  }
  return stored.kind === 'practice'
    ? replacePractice(stored, upload)
    : mergeSimulation(stored, upload);
}

function mergeSimulation(stored: Attempt, upload: AttemptUpload): Attempt {
  const uploaded = changesIn(upload, stored);
  const durationMs = durationMsOf(stored);
  // A copy never ends before its own answers, whatever its clock did.
  const uploadEndMs = Math.max(
    endMsOf(upload, durationMs),
    0,
    ...uploaded.map(change => change.at),
  );
  const endMs = Math.min(endMsOf(stored, durationMs), uploadEndMs);
  const running = endMs === Infinity;
  return {
    ...(isFinished(stored) ? stored : withExtras(stored, upload)),
    ...replayChanges(
      changesOf(stored).concat(uploaded),
      stored.questionIds.length,
      running ? Infinity : Math.min(endMs, durationMs),
    ),
    ...(running ? undefined : simulationEnding(stored, endMs)),
  };
}

/** A practice lives on one phone, so its latest upload is the whole truth. */
function replacePractice(stored: Attempt, upload: AttemptUpload): Attempt {
  const { questionIds, state, submittedAt } = upload;
  const blank = blankAttempt({ ...stored, questionIds });
  return {
    ...withExtras(blank, upload),
    ...replayChanges(changesIn(upload, blank), questionIds.length),
    state,
    submittedAt:
      state === 'in_progress' || submittedAt === null
        ? null
        : new Date(
            Math.max(Date.parse(submittedAt), Date.parse(stored.startedAt)),
          ).toISOString(),
  };
}

function withExtras(stored: Attempt, upload: AttemptUpload): Attempt {
  return {
    ...stored,
    marked: upload.marked,
    struck: upload.struck ?? stored.struck,
    position: upload.position ?? stored.position,
    spentMs: upload.spentMs ?? null,
    elapsedSec: Math.min(
      Math.max(stored.elapsedSec, upload.elapsedSec),
      durationMsOf(stored) / 1000,
    ),
  };
}

function endMsOf(copy: AttemptUpload, durationMs: number): number {
  if (copy.state === 'in_progress') return Infinity;
  return copy.state === 'expired_submitted' || copy.submittedAt === null
    ? durationMs
    : Date.parse(copy.submittedAt) - Date.parse(copy.startedAt);
}

function changesIn(upload: AttemptUpload, stored: Attempt): AnswerChange[] {
  const { answers, changedAt, superseded = [] } = upload;
  if (!changedAt) {
    // Stamped as the newest, its answers replace the stored ones on every phone.
    const at = Math.min(latestStamp(stored) + 1, durationMsOf(stored));
    return answers.flatMap((answer, position) =>
      answer === stored.answers[position] ? [] : [{ position, at, answer }],
    );
  }
  const stamps = changedAt.map((at, position) => {
    if (at !== null) return Math.max(0, Math.floor(at));
    // A lone answer without a stamp is the oldest, and too late for an ended attempt.
    return isFinished(stored) || answers[position] === null ? null : 0;
  });
  return changesOf({ answers, changedAt: stamps, superseded });
}
