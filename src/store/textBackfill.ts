import { createStore, type StoreApi } from 'zustand/vanilla';
import { inBatches } from '../../core/inBatches';
import { MAX_IDS_PER_REQUEST } from '../../core/records/content';
import { backoffMs } from '../services/backoff';
import type { Cancel, Clock } from '../services/deviceServices';
import type { QuestionTexts } from './questionTexts';

/** Lets the screen that caused the change draw first. */
const SETTLE_MS = 500;

/** Fetches in the background the text of questions sat or starred on another phone. */
export interface TextBackfill {
  store: StoreApi<{ missing: number }>;
  request(): void;
  stop(): void;
}

export function createTextBackfill(
  texts: QuestionTexts,
  clock: Clock,
  wantedIds: () => Iterable<string>,
): TextBackfill {
  const store = createStore(() => ({ missing: 0 }));
  // The server leaves out what the user may no longer see; once is enough to ask.
  const asked = new Set<string>();
  let cancelWait: Cancel | undefined;
  let lastRun = Promise.resolve();
  let failures = 0;
  let stopped = false;

  async function run(): Promise<void> {
    await texts.list();
    const { isOnDevice } = texts.store.getState();
    const missing = [...new Set(wantedIds())].filter(
      id => !isOnDevice(id) && !asked.has(id),
    );
    store.setState({ missing: missing.length });
    for (const batch of inBatches(missing, MAX_IDS_PER_REQUEST)) {
      if (stopped) return;
      await texts.download(batch);
      batch.forEach(id => asked.add(id));
      store.setState(state => ({ missing: state.missing - batch.length }));
    }
    failures = 0;
  }

  function runAfter(delayMs: number): void {
    cancelWait?.();
    if (stopped) return;
    cancelWait = clock.schedule(() => {
      lastRun = lastRun.then(run).catch(() => runAfter(backoffMs(++failures)));
    }, delayMs);
  }

  return {
    store,
    request: () => runAfter(SETTLE_MS),
    stop() {
      stopped = true;
      cancelWait?.();
    },
  };
}
