import { replaceEqualDeep } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Outbox, Write } from '../services/outbox';
import type { Shelf } from '../services/shelf';

/** A store whose records go through the outbox and can be deleted elsewhere. */
export interface Synced {
  send(write: Write): Promise<void>;
  pull(): Promise<void>;
  /** Drops this phone's copy, and any write waiting for it. */
  forget(id: string): void;
  /** Drops what was made before a "Delete my data". */
  forgetBefore(dataEpoch: number): void;
}

/** A small set of records that is fetched whole: favorites, goals. */
export interface SyncedCollection<Item> extends Synced {
  store: StoreApi<ReadonlyMap<string, Item>>;
  /** False only while this phone's first fetch of the set is awaited. */
  known: StoreApi<boolean>;
  put(item: Item): void;
  remove(id: string): void;
}

interface CollectionSource<Item> {
  kind: 'favorite' | 'goal';
  schema: ZodType<Item>;
  idOf(item: Item): string;
  list(): Promise<Item[]>;
  put(item: Item): Promise<unknown>;
  remove(id: string): Promise<void>;
}

export async function openSyncedCollection<Item extends { dataEpoch: number }>(
  shelf: Shelf,
  outbox: Outbox,
  source: CollectionSource<Item>,
): Promise<SyncedCollection<Item>> {
  const { kind, idOf } = source;
  const saved = await shelf.readAll(kind, source.schema);
  const store = createStore<ReadonlyMap<string, Item>>(() => saved);
  const fetched = await shelf.readOne('fetched', kind, z.boolean());
  const known = createStore<boolean>(() => fetched ?? false);

  function apply(changes: [id: string, item: Item | null][]): void {
    if (changes.length === 0) return;
    const items = new Map(store.getState());
    for (const [id, item] of changes) {
      if (item) items.set(id, item);
      else items.delete(id);
      shelf.write(kind, id, item);
    }
    store.setState(items, true);
  }

  function forgetAll(ids: string[]): void {
    ids.forEach(id => outbox.cancel(kind, id));
    apply(ids.map(id => [id, null]));
  }

  async function pull(): Promise<void> {
    const { reply, changedHere } = await outbox.fetchAround(kind, source.list);
    const local = store.getState();
    const remote = new Map(reply.map(item => [idOf(item), item]));
    const differs = (id: string): boolean =>
      replaceEqualDeep(local.get(id), remote.get(id)) !== local.get(id);
    apply(
      [...new Set([...local.keys(), ...remote.keys()])]
        .filter(id => !changedHere.has(id) && differs(id))
        .map(id => [id, remote.get(id) ?? null]),
    );
    shelf.write('fetched', kind, true);
  }

  return {
    store,
    known,
    put(item) {
      apply([[idOf(item), item]]);
      outbox.enqueue({ kind, id: idOf(item), removal: false });
    },
    remove(id) {
      apply([[id, null]]);
      outbox.enqueue({ kind, id, removal: true });
    },
    async send({ id, removal }) {
      const item = store.getState().get(id);
      if (removal) await source.remove(id);
      else if (item) await source.put(item);
    },
    pull: () => pull().finally(() => known.setState(true)),
    forget: id => forgetAll([id]),
    forgetBefore: dataEpoch =>
      forgetAll(
        [...store.getState().values()]
          .filter(item => item.dataEpoch < dataEpoch)
          .map(idOf),
      ),
  };
}
