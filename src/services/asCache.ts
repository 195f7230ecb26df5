import type { Shelf } from './shelf';

/** For what can be had again: storage that cannot be read holds nothing, and stops nothing. */
export function asCache(shelf: Shelf): Shelf {
  return {
    ...shelf,
    listIds: kind => shelf.listIds(kind).catch(() => []),
    read: (...query) => shelf.read(...query).catch(() => new Map()),
    readOne: (...query) => shelf.readOne(...query).catch(() => undefined),
    readAll: (...query) => shelf.readAll(...query).catch(() => new Map()),
  };
}
