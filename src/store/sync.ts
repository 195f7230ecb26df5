import type { StoreApi } from 'zustand/vanilla';
import { isRefusal } from '../../core/refusal';
import type { Cancel, Clock } from '../services/deviceServices';
import type { Write } from '../services/outbox';
import type { Account } from './account';
import { createAttemptSync } from './attemptSync';
import { pullIndex } from './indexSync';
import type { PresenceState } from './presence';
import type { Synced } from './syncedCollection';
import { createTextBackfill, type TextBackfill } from './textBackfill';

export type SyncedResource =
  'profile' | 'attempts' | 'favorites' | 'goals' | 'index';

/** Connects an account's stores to the server, in both directions. */
export interface Sync {
  backfill: TextBackfill;
  /** Reads the rest of the device's storage, and starts sending. */
  start(): Promise<void>;
  pull: Record<SyncedResource, () => Promise<void>>;
  stop(): void;
}

type SyncParts = Pick<
  Account,
  | 'api'
  | 'outbox'
  | 'profile'
  | 'attempts'
  | 'favorites'
  | 'goals'
  | 'choices'
  | 'index'
  | 'texts'
  | 'papers'
  | 'images'
> & { clock: Clock; presence: StoreApi<PresenceState> };

export function createSync(parts: SyncParts): Sync {
  const { outbox, profile, attempts, favorites, goals, texts, presence } =
    parts;
  const attemptSync = createAttemptSync(parts);
  const backfill = createTextBackfill(texts, parts.clock, () => [
    ...favorites.store.getState().keys(),
    ...attempts.store
      .getState()
      .history.flatMap(attempt => attempt.questionIds)
      .reverse(),
  ]);
  let stopWatching: Cancel[] = [];
  let started: Promise<void> | undefined;

  function dropErased(): void {
    const { dataEpoch } = profile.store.getState();
    [attemptSync, favorites, goals].forEach(records =>
      records.forgetBefore(dataEpoch),
    );
  }

  const senderOf =
    (records: Synced) =>
    async (write: Write): Promise<void> => {
      try {
        await records.send(write);
      } catch (error) {
        if (!isRefusal(error, 'deleted')) throw error;
        // It may have been "Delete my data", which new records must know of.
        await profile.pull();
        records.forget(write.id);
      }
    };

  // A reply that left the server before a "Delete my data" can arrive after it.
  const pullerOf = (records: Synced) => (): Promise<void> =>
    records.pull().then(dropErased);

  async function start(): Promise<void> {
    stopWatching = [
      presence.subscribe((now, before) => {
        if (
          (now.online && !before.online) ||
          (now.foreground && !before.foreground)
        ) {
          outbox.wake();
          backfill.request();
        }
      }),
      profile.store.subscribe((now, before) => {
        if (now.dataEpoch === before.dataEpoch) return;
        dropErased();
        parts.choices.clear();
      }),
      attempts.store.subscribe((now, before) => {
        if (now.history !== before.history) backfill.request();
      }),
      favorites.store.subscribe(backfill.request),
    ];
    outbox.start({
      attempt: senderOf(attemptSync),
      favorite: senderOf(favorites),
      goal: senderOf(goals),
      profile: profile.send,
    });
    await Promise.all([
      attempts.loadHistory(),
      parts.index.load(),
      texts.list(),
      parts.papers.load(),
      parts.images.open(),
    ]);
    dropErased();
  }

  return {
    backfill,
    start: () => (started ??= start()),
    pull: {
      profile: profile.pull,
      attempts: pullerOf(attemptSync),
      favorites: pullerOf(favorites),
      goals: pullerOf(goals),
      index: () => pullIndex(parts, profile.store.getState().enrolled),
    },
    stop() {
      stopWatching.forEach(cancel => cancel());
      outbox.stop();
      backfill.stop();
    },
  };
}
