import { inBatches } from '../../core/inBatches';
import { foldQuestion } from '../../core/search/matching';
import type { Cancel, Clock } from '../services/deviceServices';
import type { Account } from './account';
import { fillsPage, type FoldedQuestion } from './foldedPages';
import { inTurns, type Turn } from './inTurns';

/** Few enough that a tap never waits for them. */
const QUESTIONS_PER_SLICE = 25;

/** Lets the screen draw first, and a download finish. */
const SETTLE_MS = 1_000;

type FoldingParts = Pick<Account, 'texts' | 'foldedPages'>;

/** Puts in Search's pages the texts that they lack, a slice at a time. */
export interface TextFolding {
  /** Works, and watches for new texts, until it is cancelled. */
  start(): Cancel;
}

async function foldLacking(
  { texts, foldedPages }: FoldingParts,
  turn: Turn,
): Promise<void> {
  const lacking = new Set(await texts.list());
  const sparsePages = new Map<string, string[]>();
  for (const page of await foldedPages.list()) {
    await turn();
    const { ids, sparse } = await foldedPages.inspect(page);
    ids.forEach(id => lacking.delete(id));
    if (sparse) sparsePages.set(page, ids);
  }
  if (lacking.size === 0) return;

  for (const [page, ids] of sparsePages) {
    ids.forEach(id => lacking.add(id));
    await foldedPages.remove(page);
  }
  const page: FoldedQuestion[] = [];
  for (const batch of inBatches([...lacking], QUESTIONS_PER_SLICE)) {
    await turn();
    for (const question of await texts.read(batch)) {
      const { id, revision } = question;
      page.push({ id, revision, ...foldQuestion(question) });
      if (fillsPage(page)) await foldedPages.add(page.splice(0));
    }
  }
  if (page.length > 0) await foldedPages.add(page);
}

export function createTextFolding(
  parts: FoldingParts,
  clock: Clock,
): TextFolding {
  const { store } = parts.texts;
  // `isOnDevice` is a new function whenever more text has come to the device.
  let foldedLibrary: unknown;

  const run = (): Cancel =>
    inTurns(clock, async turn => {
      const library = store.getState().isOnDevice;
      if (library === foldedLibrary) return;
      await turn(SETTLE_MS);
      // Search reads the same storage, and shows its failure.
      await foldLacking(parts, turn).catch(() => {});
      foldedLibrary = library;
    });

  return {
    start() {
      let stopRun = run();
      const stopWatching = store.subscribe((now, before) => {
        if (now.isOnDevice === before.isOnDevice) return;
        stopRun();
        stopRun = run();
      });
      return () => {
        stopWatching();
        stopRun();
      };
    },
  };
}
