import { replaceEqualDeep } from '@tanstack/react-query';
import { hasUnseenAnswer } from '../../core/access/erasure';
import { isFinished, type Attempt } from '../../core/records/attempt';
import type { Removal } from '../../core/records/fields';
import { withScore } from '../../core/sitting/answerSheet';
import { mergeAttempt } from '../../core/sitting/merge';
import type { Api } from '../services/api/Api';
import type { Outbox, Write } from '../services/outbox';
import type { AttemptChange, AttemptsStore } from './attempts';
import type { QuestionTexts } from './questionTexts';
import type { Synced } from './syncedCollection';

const PAGE_SIZE = 50;

interface AttemptSyncParts {
  api: Api;
  outbox: Outbox;
  attempts: AttemptsStore;
  texts: QuestionTexts;
}

/** Keeps this phone's attempts and the server's in step. */
export function createAttemptSync(
  { api, outbox, attempts, texts }: AttemptSyncParts,
  onUnexplainedScore: () => void,
): Synced {
  function joined(remote: Attempt, local: Attempt): Attempt {
    const merged = mergeAttempt(remote, local);
    const serverHasAll =
      merged.state === remote.state &&
      merged.answers.every((answer, i) => answer === remote.answers[i]);
    return serverHasAll ? merged : withScore(merged, texts.keys);
  }

  function changesFrom(remote: Attempt, changedHere: boolean): AttemptChange[] {
    const local = attempts.find(remote.id);
    if (!local) return [[remote.id, remote]];
    if (remote.revision <= local.revision) return [];
    if (
      isFinished(remote) &&
      withScore(remote, texts.keys).score !== remote.score
    )
      onUnexplainedScore();
    return [
      [
        remote.id,
        replaceEqualDeep(local, changedHere ? joined(remote, local) : remote),
      ],
    ];
  }

  function removalOf(id: string): AttemptChange {
    outbox.cancel('attempt', id);
    return [id, null];
  }

  /** An attempt deleted here comes back only for answers that the user had not seen. */
  function changesToDeleted(
    remote: Attempt,
    { shown }: Write,
  ): AttemptChange[] {
    if (!shown || !hasUnseenAnswer(remote, shown)) return [];
    outbox.cancel('attempt', remote.id);
    attempts.spared.setState(true);
    return [[remote.id, remote]];
  }

  async function fetchPage(since: number): Promise<(Attempt | Removal)[]> {
    const page = await api.listAttemptChanges(since, PAGE_SIZE);
    // A sitting from another phone may run out here at once, and is then scored here.
    await texts.load(
      page.flatMap(change =>
        'deleted' in change || isFinished(change) ? [] : change.questionIds,
      ),
    );
    return page;
  }

  async function pull(): Promise<void> {
    await attempts.loadHistory();
    const since = attempts.store.getState().cursor ?? 0;
    const { reply: page, changedHere } = await outbox.fetchAround(
      'attempt',
      () => fetchPage(since),
    );
    const changes = page.flatMap(change => {
      const isHere = attempts.find(change.id) !== undefined;
      if ('deleted' in change) return isHere ? [removalOf(change.id)] : [];
      const write = changedHere.get(change.id);
      return write?.removal && !isHere
        ? changesToDeleted(change, write)
        : changesFrom(change, write !== undefined);
    });
    attempts.apply(changes);
    attempts.setCursor(page.at(-1)?.revision ?? since);
    if (page.length === PAGE_SIZE) await pull();
  }

  async function sendRemoval(id: string): Promise<void> {
    // Another phone may have carried the attempt on, and this fetch then brings it back.
    await pull();
    if (!attempts.find(id)) await api.deleteAttempt(id);
  }

  return {
    pull,
    async send({ id, removal }) {
      if (removal) return sendRemoval(id);
      if (!attempts.find(id)) await attempts.loadHistory();
      const attempt = attempts.find(id);
      if (!attempt) return;
      const stored = await api.putAttempt(attempt);
      // It may have been deleted while the reply was on its way.
      if (attempts.find(id)) attempts.apply(changesFrom(stored, true));
    },
    forget: id => attempts.apply([removalOf(id)]),
    forgetBefore(dataEpoch) {
      const { running, history } = attempts.store.getState();
      const erased = [...running, ...history].filter(
        attempt => attempt.dataEpoch < dataEpoch,
      );
      attempts.apply(erased.map(({ id }) => removalOf(id)));
    },
  };
}
