import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import {
  createStatsReplay,
  type StatsReplay,
} from '../../core/analysis/statsReplay';
import type { UserProfile } from '../../core/records/account';
import { favoriteSchema, type Favorite } from '../../core/records/favorite';
import { goalSchema, type Goal } from '../../core/records/goal';
import type { Api } from '../services/api/Api';
import { asCache } from '../services/asCache';
import type { DeviceServices } from '../services/deviceServices';
import { createImageCache, type ImageCache } from '../services/imageCache';
import { openOutbox, type Outbox } from '../services/outbox';
import { openQueryCache, type QueryCache } from '../services/queryCache';
import { openShelf } from '../services/shelf';
import { openAttempts, type AttemptsStore } from './attempts';
import { openChoices, type Choices } from './choices';
import { createFoldedPages, type FoldedPages } from './foldedPages';
import { createPapers, type PapersStore } from './papers';
import type { PresenceState } from './presence';
import { openProfile, type ProfileStore } from './profile';
import { createQuestionIndex, type QuestionIndexStore } from './questionIndex';
import { createQuestionTexts, type QuestionTexts } from './questionTexts';
import { startSittings, type Sittings } from './sittings';
import { openStopwatch, type Stopwatch } from './stopwatch';
import { createSync, type Sync } from './sync';
import {
  openSyncedCollection,
  type SyncedCollection,
} from './syncedCollection';

/** Everything that one signed-in account has on this phone. */
export interface Account {
  api: Api;
  queries: QueryCache;
  outbox: Outbox;
  sync: Sync;
  /** Whether the latest write to each of the account's two storages failed. */
  saveFailed: StoreApi<{ records: boolean; content: boolean }>;
  profile: ProfileStore;
  attempts: AttemptsStore;
  sittings: Sittings;
  stopwatch: Stopwatch;
  statsReplay: StatsReplay;
  favorites: SyncedCollection<Favorite>;
  goals: SyncedCollection<Goal>;
  choices: Choices;
  index: QuestionIndexStore;
  texts: QuestionTexts;
  foldedPages: FoldedPages;
  papers: PapersStore;
  images: ImageCache;
  /** Stops all work. What is unsent stays for the account's next sign-in. */
  close(): Promise<void>;
  /** Removes every trace of a closed account from this phone. */
  wipe(): Promise<void>;
}

/** Reads only what a resumed exam needs. `sync.start()` reads the rest. */
export async function openAccount(
  services: DeviceServices,
  presence: StoreApi<PresenceState>,
  api: Api,
  signedInAs: UserProfile,
): Promise<Account> {
  const { clock } = services;
  const { uid } = signedInAs;
  const saveFailed = createStore(() => ({ records: false, content: false }));
  // Apart, so that an answer never queues behind a download.
  const recordStorage = services.openStorage(`records-${uid}`);
  const contentStorage = services.openStorage(`content-${uid}`);
  const records = openShelf(recordStorage, clock, saved =>
    saveFailed.setState({ records: !saved }),
  );
  const content = openShelf(contentStorage, clock, saved =>
    saveFailed.setState({ content: !saved }),
  );
  const cache = asCache(content);

  const outbox = await openOutbox(records, clock);
  const [queries, profile, attempts, stopwatch, choices, favorites, goals] =
    await Promise.all([
      openQueryCache(api, cache),
      openProfile(signedInAs, { api, shelf: records, outbox }),
      openAttempts(records, outbox),
      openStopwatch(records, clock),
      openChoices(records),
      openSyncedCollection<Favorite>(records, outbox, {
        kind: 'favorite',
        schema: favoriteSchema,
        idOf: favorite => favorite.questionId,
        list: () => api.listFavorites(),
        put: favorite => api.putFavorite(favorite),
        remove: questionId => api.deleteFavorite(questionId),
      }),
      openSyncedCollection<Goal>(records, outbox, {
        kind: 'goal',
        schema: goalSchema,
        idOf: goal => goal.id,
        list: () => api.listGoals(),
        put: goal => api.putGoal(goal),
        remove: id => api.deleteGoal(id),
      }),
    ]);

  const index = createQuestionIndex(cache);
  const texts = createQuestionTexts(api, content, index);
  const images = createImageCache(
    services.openFolder(`images-${uid}`),
    imagesStillToSit,
  );
  const papers = createPapers({
    api,
    clock,
    shelf: cache,
    texts,
    images,
    profile,
    isOnline: () => presence.getState().online,
  });
  const runningQuestionIds = (): string[] =>
    attempts.store.getState().running.flatMap(attempt => attempt.questionIds);

  function imagesStillToSit(): string[] {
    const { history } = attempts.store.getState();
    const { peek } = texts.store.getState();
    return [...papers.store.getState().papers.values()]
      .filter(
        ({ simulation, savedAt }) =>
          !history.some(
            sat =>
              sat.simulationId === simulation.id &&
              Date.parse(sat.startedAt) >= savedAt,
          ),
      )
      .flatMap(paper => paper.imageUrls)
      .concat(runningQuestionIds().flatMap(id => peek(id)?.images ?? []));
  }

  // An exam that has run out is scored at once, and needs every key.
  if (!(await texts.findAllOnDevice(runningQuestionIds()))) await index.load();
  const sittings = startSittings({
    services,
    presence,
    profile: profile.store,
    attempts,
    stopwatch,
    keys: texts.keys,
  });
  const stores = {
    api,
    outbox,
    profile,
    attempts,
    favorites,
    goals,
    choices,
    index,
    texts,
    papers,
    images,
  };
  const sync = createSync({ ...stores, clock, presence });

  return {
    ...stores,
    queries,
    sync,
    saveFailed,
    sittings,
    stopwatch,
    statsReplay: createStatsReplay(),
    foldedPages: createFoldedPages(cache, index),
    async close() {
      sittings.stop();
      sync.stop();
      await Promise.all([
        queries.client.cancelQueries(),
        records.close(),
        content.close(),
      ]);
    },
    async wipe() {
      await Promise.all([
        recordStorage.clear(),
        contentStorage.clear(),
        images.clear(),
      ]);
    },
  };
}
