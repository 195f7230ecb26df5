import type { Shelf } from './shelf';

/** For data that can be fetched again: a failed read counts as an empty one. */
export function asCache(shelf: Shelf): Shelf {
  return {
    ...shelf,
    listIds: kind => shelf.listIds(kind).catch(() => []),
    read: (...query) => shelf.read(...query).catch(() => new Map()),
    readOne: (...query) => shelf.readOne(...query).catch(() => undefined),
    readAll: (...query) => shelf.readAll(...query).catch(() => new Map()),
  };
}
