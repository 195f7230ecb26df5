import type { ZodType } from 'zod';
import { inBatches } from '../../core/inBatches';
import type { Cancel, Clock, KeyValueStorage } from './deviceServices';

/** Starts every key. A release that changes a stored shape raises it and migrates. */
export const FORMAT_VERSION = 'v1';

const RETRY_MS = 3_000;
/** SQLite on Android 11 and older refuses more in one statement. */
const MAX_KEYS_PER_CALL = 999;

/** JSON records, stored one by one under `<format>/<kind>/<id>`. */
export interface Shelf {
  /** The ids that were stored when the shelf was first asked. */
  listIds(kind: string): Promise<string[]>;
  /** A missing or damaged record is left out. */
  read<Value>(
    kind: string,
    ids: readonly string[],
    schema: ZodType<Value>,
  ): Promise<Map<string, Value>>;
  readOne<Value>(
    kind: string,
    id: string,
    schema: ZodType<Value>,
  ): Promise<Value | undefined>;
  readAll<Value>(
    kind: string,
    schema: ZodType<Value>,
  ): Promise<Map<string, Value>>;
  /** Null removes. Writes made in one turn, up to 999, are one transaction. */
  write(kind: string, id: string, value: unknown): void;
  /** Saves what is left and takes no more. */
  close(): Promise<void>;
}

export function parseStored<Value>(
  text: string | null | undefined,
  schema: ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? 'null')).data;
  } catch {
    return undefined;
  }
}

export function openShelf(
  storage: KeyValueStorage,
  clock: Clock,
  onSave: (saved: boolean) => void = () => {},
): Shelf {
  const unsaved = new Map<string, unknown>();
  let storedKeys: Promise<string[]> | undefined;
  let saving: Promise<void> | undefined;
  let cancelRetry: Cancel | undefined;
  let closed = false;

  const keyOf = (kind: string, id: string): string =>
    `${FORMAT_VERSION}/${kind}/${id}`;

  async function saveBatch(): Promise<void> {
    const batch = [...unsaved].slice(0, MAX_KEYS_PER_CALL);
    // A removal is first written as null, which puts it in the same transaction.
    await storage.setMany(
      Object.fromEntries(
        batch.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
    const removed = batch.filter(([, value]) => value === null);
    if (removed.length > 0)
      await storage.removeMany(removed.map(([key]) => key));
    for (const [key, value] of batch) {
      if (unsaved.get(key) === value) unsaved.delete(key);
    }
  }

  async function saveAll(): Promise<void> {
    cancelRetry?.();
    try {
      while (unsaved.size > 0) await saveBatch();
      onSave(true);
    } catch {
      onSave(false);
      if (!closed) cancelRetry = clock.schedule(save, RETRY_MS);
    }
    saving = undefined;
  }

  function save(): Promise<void> {
    return (saving ??= Promise.resolve().then(saveAll));
  }

  const shelf: Shelf = {
    async listIds(kind) {
      const prefix = keyOf(kind, '');
      storedKeys ??= storage.getAllKeys();
      return (await storedKeys)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
    async read<Value>(
      kind: string,
      ids: readonly string[],
      schema: ZodType<Value>,
    ) {
      const records = new Map<string, Value>();
      for (const batch of inBatches(ids, MAX_KEYS_PER_CALL)) {
        // Storage may answer a read before it has finished an earlier write.
        const newer = new Map(unsaved);
        const stored = await storage.getMany(batch.map(id => keyOf(kind, id)));
        for (const id of batch) {
          const key = keyOf(kind, id);
          const value = newer.has(key)
            ? schema.safeParse(newer.get(key)).data
            : parseStored(stored[key], schema);
          if (value !== undefined && value !== null) records.set(id, value);
        }
      }
      return records;
    },
    readOne: async (kind, id, schema) =>
      (await shelf.read(kind, [id], schema)).get(id),
    readAll: async (kind, schema) =>
      shelf.read(kind, await shelf.listIds(kind), schema),
    write(kind, id, value) {
      if (closed) return;
      // Moved to the end, so that a cursor is never saved ahead of its records.
      unsaved.delete(keyOf(kind, id));
      unsaved.set(keyOf(kind, id), value);
      void save();
    },
    close() {
      closed = true;
      return save();
    },
  };
  return shelf;
}
