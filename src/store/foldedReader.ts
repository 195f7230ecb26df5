import { foldQuestion, type FoldedText } from '../../core/search/matching';
import type { Cancel } from '../services/deviceServices';
import type { FoldedPages, FoldedQuestion } from './foldedPages';
import type { QuestionTexts } from './questionTexts';

/** The folded texts, in memory for one visit to Search. */
export interface FoldedReader {
  peek(id: string): FoldedText | undefined;
  isOnDevice(id: string): boolean;
  /** Reads pages until it has this one. If none does, its record is read, with those of the next. */
  load(id: string, nextIds: readonly string[]): Promise<void>;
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
  const isLacking = (id: string): boolean =>
    !held.has(id) && !texts.store.getState().peek(id) && isOnDevice(id);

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
    // The latest questions are in the last pages or, on a new phone, in the first.
    while ((reading || unread.length > 0) && isNeeded())
      await (reading ??= readPages([
        ...unread.splice(-1),
        ...unread.splice(0, 1),
      ]));
  }

  return {
    peek,
    isOnDevice,
    async load(id, nextIds) {
      await readWhile(() => isLacking(id));
      if (isLacking(id))
        await texts.loadFromDevice([id, ...nextIds].filter(isLacking));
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
