import { foldQuestion, type FoldedText } from '../../core/search/matching';
import type { Cancel } from '../services/deviceServices';
import type { FoldedPages, FoldedQuestion } from './foldedPages';
import type { QuestionTexts } from './questionTexts';

/** Storage fetches the next while one is being parsed. */
const PAGES_AT_ONCE = 3;

/** The folded texts, in memory for one visit to Search. */
export interface FoldedReader {
  peek(id: string): FoldedText | undefined;
  isOnDevice(id: string): boolean;
  /** Reads pages until it has these, and takes what they lack from the questions' own records. */
  load(ids: readonly string[]): Promise<void>;
  readAhead(): Cancel;
}

export function createFoldedReader(
  pages: FoldedPages,
  texts: Pick<QuestionTexts, 'store' | 'loadFromDevice'>,
): FoldedReader {
  const held = new Map<string, FoldedQuestion>();
  let listing: Promise<string[]> | undefined;
  let reading: Promise<void> | undefined;

  const isOnDevice = (id: string): boolean =>
    texts.store.getState().isOnDevice(id);

  function peek(id: string): FoldedText | undefined {
    const folded = held.get(id);
    // A text that changes while Search is open stays in memory.
    const question = texts.store.getState().peek(id);
    if (!question || question.revision === folded?.revision) return folded;
    held.set(id, {
      id,
      revision: question.revision,
      ...foldQuestion(question),
    });
    return held.get(id);
  }

  async function readPages(batch: string[]): Promise<void> {
    await Promise.all(
      batch.map(async page =>
        (await pages.read(page)).forEach(text => held.set(text.id, text)),
      ),
    );
    reading = undefined;
  }

  async function readWhile(isNeeded: () => boolean): Promise<void> {
    const unread = await (listing ??= pages.list());
    while ((reading || unread.length > 0) && isNeeded())
      await (reading ??= readPages(unread.splice(-PAGES_AT_ONCE)));
  }

  return {
    peek,
    isOnDevice,
    async load(ids) {
      const isLacking = (id: string): boolean =>
        !held.has(id) && isOnDevice(id);
      await readWhile(() => ids.some(isLacking));
      await texts.loadFromDevice(ids.filter(isLacking));
    },
    readAhead() {
      let stopped = false;
      void readWhile(() => !stopped);
      return () => {
        stopped = true;
      };
    },
  };
}
