import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  indexEntryOf,
  indexEntrySchema,
  type IndexEntry,
  type QuestionIndex,
} from '../../core/records/content';
import type { Shelf } from '../services/shelf';

/** About 80 KB a page: a change rewrites one page, and no value nears Android's 2 MB. */
const ENTRIES_PER_PAGE = 500;

const cursorSchema = z.object({ revision: z.int(), enrolled: z.boolean() });
/** How far the index is complete, and for which kind of user. */
export type IndexCursor = z.infer<typeof cursorSchema>;

export interface QuestionIndexState {
  entries: QuestionIndex;
  loaded: boolean;
  cursor: IndexCursor | null;
}

export interface QuestionIndexStore {
  store: StoreApi<QuestionIndexState>;
  load(): Promise<void>;
  /** Adds or updates entries. Nothing is ever removed: past attempts still need their keys. */
  absorb(entries: readonly IndexEntry[], cursor?: IndexCursor): Promise<void>;
}

export function createQuestionIndex(shelf: Shelf): QuestionIndexStore {
  const store = createStore<QuestionIndexState>(() => ({
    entries: new Map(),
    loaded: false,
    cursor: null,
  }));
  const pages: string[][] = [];
  const pageOf = new Map<string, number>();
  let loading: Promise<void> | undefined;

  async function readPages(): Promise<void> {
    const entries = new Map<string, IndexEntry>();
    const pageSchema = z.array(indexEntrySchema);
    for (const pageId of await shelf.listIds('index')) {
      const page = await shelf.readOne('index', pageId, pageSchema);
      if (!page) {
        // Without a cursor the next fetch starts over, and brings the page back.
        shelf.write('index', pageId, null);
        shelf.write('cursor', 'index', null);
        continue;
      }
      pages[Number(pageId)] = page.map(entry => entry.id);
      for (const entry of page) {
        entries.set(entry.id, entry);
        pageOf.set(entry.id, Number(pageId));
      }
    }
    // A cursor means nothing without its pages.
    const cursor =
      entries.size > 0
        ? await shelf.readOne('cursor', 'index', cursorSchema)
        : null;
    store.setState({ entries, loaded: true, cursor: cursor ?? null });
  }

  function place(id: string): number {
    const known = pageOf.get(id);
    if (known !== undefined) return known;
    const last = pages.at(-1);
    if (last && last.length < ENTRIES_PER_PAGE) last.push(id);
    else pages.push([id]);
    pageOf.set(id, pages.length - 1);
    return pages.length - 1;
  }

  function isNews(entry: IndexEntry): boolean {
    const known = store.getState().entries.get(entry.id);
    if (!known || entry.revision > known.revision) return true;
    return (
      entry.revision === known.revision && entry.published !== known.published
    );
  }

  function save(news: IndexEntry[]): void {
    const entries = new Map(store.getState().entries);
    for (const entry of news) entries.set(entry.id, indexEntryOf(entry));
    for (const page of new Set(news.map(entry => place(entry.id)))) {
      shelf.write(
        'index',
        String(page),
        pages[page]?.map(id => entries.get(id)),
      );
    }
    store.setState({ entries });
  }

  const load = (): Promise<void> => (loading ??= readPages());

  return {
    store,
    load,
    async absorb(incoming, cursor) {
      await load();
      const news = incoming.filter(isNews);
      if (news.length > 0) save(news);
      if (cursor) {
        shelf.write('cursor', 'index', cursor);
        store.setState({ cursor });
      }
    },
  };
}
