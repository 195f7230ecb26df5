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
  // A changed key and the scores that it changes are fetched apart. Whichever
  // comes first fetches the other, or a Result would contradict its own score.
  const attemptSync = createAttemptSync(parts, () => follow('index'));
  const backfill = createTextBackfill(texts, parts.clock, () => [
    ...favorites.store.getState().keys(),
    ...attempts.store
      .getState()
      .history.flatMap(attempt => attempt.questionIds)
      .reverse(),
  ]);
  const following = new Set<SyncedResource>();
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

  const pull: Sync['pull'] = {
    profile: profile.pull,
    attempts: pullerOf(attemptSync),
    favorites: pullerOf(favorites),
    goals: pullerOf(goals),
    async index() {
      const { enrolled } = profile.store.getState();
      const { keyChanged } = await pullIndex(parts, enrolled);
      if (keyChanged) follow('attempts');
    },
  };

  /** A failure is left to the next refresh. */
  function follow(resource: SyncedResource): void {
    if (following.has(resource)) return;
    following.add(resource);
    void Promise.allSettled([pull[resource]()]).then(() =>
      following.delete(resource),
    );
  }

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
      texts.store.subscribe((now, before) => {
        if (now.damaged > before.damaged) backfill.request();
      }),
    ];
    outbox.start({
      attempt: senderOf(attemptSync),
      favorite: senderOf(favorites),
      goal: senderOf(goals),
      profile: profile.send,
    });
    // A history that cannot be read now is read by the next fetch or send.
    await Promise.allSettled([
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
    pull,
    stop() {
      stopWatching.forEach(cancel => cancel());
      outbox.stop();
      backfill.stop();
    },
  };
}
