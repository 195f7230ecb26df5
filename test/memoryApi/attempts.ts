import {
  admitAttempt,
  continueAttempt,
  type RunningSimulation,
} from '../../core/access/admission';
import { recordDeleted } from '../../core/access/erasure';
import { historyOf } from '../../core/analysis/history';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import {
  attemptSchema,
  attemptUploadSchema,
  isFinished,
  type Attempt,
  type AttemptUpload,
  type QuestionStat,
} from '../../core/records/attempt';
import type { Removal } from '../../core/records/fields';
import { checked } from './checked';
import { firstSpelling } from './firstSpelling';
import { admissionIn, attemptsOf } from './standing';
import type { Account, UserContext } from './state';

function runningSimulations(account: Account): RunningSimulation[] {
  return [...account.attempts.values()]
    .filter(
      ({ attempt }) => attempt.kind === 'simulation' && !isFinished(attempt),
    )
    .map(({ attempt, receivedAt }) => ({ ...attempt, receivedAt }));
}

function knownId({ attempts, attemptRemovals }: Account, id: string): string {
  return firstSpelling(id, [...attempts.keys(), ...attemptRemovals.keys()]);
}

export function storeRevised(
  account: Account,
  changed: Attempt,
  receivedAt: number,
): Attempt {
  const attempt = { ...changed, revision: ++account.attemptRevision };
  account.attempts.set(attempt.id, { attempt, receivedAt });
  return attempt;
}

export function put(context: UserContext, sent: AttemptUpload): Attempt {
  const { state, account, now } = context;
  const upload = checked(attemptUploadSchema, sent);
  upload.id = knownId(account, upload.id);
  if (account.attemptRemovals.has(upload.id)) throw recordDeleted();

  const stored = account.attempts.get(upload.id);
  if (!stored) {
    const running = runningSimulations(account);
    const admitted = admitAttempt(upload, admissionIn(context), running);
    return storeRevised(account, admitted, now);
  }
  const merged = continueAttempt(stored.attempt, upload, state.questions);
  return JSON.stringify(merged) === JSON.stringify(stored.attempt)
    ? stored.attempt
    : storeRevised(account, merged, stored.receivedAt);
}

export function changes(
  { account }: UserContext,
  since: number,
  limit: number,
): (Attempt | Removal)[] {
  return [...attemptsOf(account), ...account.attemptRemovals.values()]
    .filter(({ revision }) => revision > since)
    .sort((a, b) => a.revision - b.revision)
    .slice(0, limit);
}

/** Marks an unknown id too: its upload may still be on the way. */
export function remove({ account }: UserContext, sentId: string): void {
  const id = knownId(account, checked(attemptSchema.shape.id, sentId));
  if (account.attemptRemovals.has(id)) return;
  account.attempts.delete(id);
  account.attemptRemovals.set(id, {
    id,
    deleted: true,
    revision: ++account.attemptRevision,
  });
}

export function stats({ state, account }: UserContext): QuestionStat[] {
  const history = historyOf(attemptsOf(account));
  return [...replayQuestionStats(history, state.questions).values()];
}
