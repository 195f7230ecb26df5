import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasUnseenAnswer } from '../../core/access/erasure';
import { historyOf, type History } from '../../core/analysis/history';
import { inBatches } from '../../core/inBatches';
import {
  attemptSchema,
  isFinished,
  type Attempt,
} from '../../core/records/attempt';
import type { Outbox } from '../services/outbox';
import type { Shelf } from '../services/shelf';

/** Small enough that reading a long history never delays a tap. */
const ATTEMPTS_PER_READ = 10;

export interface AttemptsState {
  /** Kept apart from the history, so that an answer leaves the history untouched. */
  running: readonly Attempt[];
  history: History;
  historyLoaded: boolean;
  /** The server revision that the history is complete up to; null before the first fetch. */
  cursor: number | null;
}

export type AttemptChange = [id: string, attempt: Attempt | null];

/** This phone's copy of the account's attempts. */
export interface AttemptsStore {
  store: StoreApi<AttemptsState>;
  /** A deletion was called off for another phone's answers, and the user has yet to take note. */
  spared: StoreApi<boolean>;
  loadHistory(): Promise<void>;
  find(id: string): Attempt | undefined;
  /** Stores changes without sending them. */
  apply(changes: AttemptChange[]): void;
  setCursor(cursor: number | null): void;
  /** Stores an attempt and sends it. A practice is sent only once it is finished. */
  put(attempt: Attempt): void;
  /** Deletes an attempt, unless it has gained answers since it was shown. Tells whether it did. */
  remove(shown: Attempt): boolean;
}

export async function openAttempts(
  shelf: Shelf,
  outbox: Outbox,
): Promise<AttemptsStore> {
  const savedRunning = await shelf.readAll('running', attemptSchema);
  const store = createStore<AttemptsState>(() => ({
    running: [...savedRunning.values()],
    history: [],
    historyLoaded: false,
    cursor: null,
  }));
  const spared = createStore<boolean>(() => false);
  let loading: Promise<void> | undefined;

  async function readHistory(): Promise<void> {
    const ids = await shelf.listIds('attempt');
    const finished = new Map<string, Attempt>();
    for (const batch of inBatches(ids, ATTEMPTS_PER_READ)) {
      const read = await shelf.read('attempt', batch, attemptSchema);
      read.forEach((attempt, id) => finished.set(id, attempt));
    }
    const damaged = [
      ...ids
        .filter(id => !finished.has(id))
        .map(id => ({ kind: 'attempt', id })),
      ...(await shelf.listIds('running'))
        .filter(id => !savedRunning.has(id))
        .map(id => ({ kind: 'running', id })),
    ];
    for (const { kind, id } of damaged) {
      // Without a cursor the next fetch starts over, and brings the record back.
      shelf.write(kind, id, null);
      setCursor(null);
    }
    const cursor = await shelf.readOne('cursor', 'attempts', z.int());
    store
      .getState()
      .history.forEach(attempt => finished.set(attempt.id, attempt));
    store.setState({
      history: historyOf(finished.values()),
      historyLoaded: true,
      cursor: cursor ?? null,
    });
  }

  function setCursor(cursor: number | null): void {
    shelf.write('cursor', 'attempts', cursor);
    store.setState({ cursor });
  }

  function find(id: string): Attempt | undefined {
    const { running, history } = store.getState();
    const hasId = (attempt: Attempt): boolean => attempt.id === id;
    return running.find(hasId) ?? history.find(hasId);
  }

  function apply(changes: AttemptChange[]): void {
    if (changes.length === 0) return;
    const { history, running: runningBefore } = store.getState();
    const running = new Map(
      runningBefore.map(attempt => [attempt.id, attempt]),
    );
    const ended = new Map<string, Attempt | null>();
    for (const [id, attempt] of changes) {
      if (attempt && !isFinished(attempt)) {
        running.set(id, attempt);
        shelf.write('running', id, attempt);
      } else {
        if (running.delete(id)) shelf.write('running', id, null);
        ended.set(id, attempt);
        shelf.write('attempt', id, attempt);
      }
    }
    store.setState({
      running: [...running.values()],
      history:
        ended.size === 0
          ? history
          : historyOf([
              ...history.filter(attempt => !ended.has(attempt.id)),
              ...[...ended.values()].filter(attempt => attempt !== null),
            ]),
    });
  }

  return {
    store,
    spared,
    loadHistory: () =>
      (loading ??= readHistory().catch((error: unknown) => {
        loading = undefined;
        throw error;
      })),
    find,
    apply,
    setCursor,
    put(attempt) {
      apply([[attempt.id, attempt]]);
      if (attempt.kind === 'simulation' || isFinished(attempt)) {
        outbox.enqueue({ kind: 'attempt', id: attempt.id, removal: false });
      }
    },
    remove(shown) {
      const { id } = shown;
      if (hasUnseenAnswer(find(id) ?? shown, shown)) {
        spared.setState(true);
        return false;
      }
      apply([[id, null]]);
      outbox.enqueue({ kind: 'attempt', id, removal: true, shown });
      return true;
    },
  };
}
