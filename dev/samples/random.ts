import { sha256Hex } from '../../core/sha256Hex';

/** A number from 0 up to 1 that is always the same for the same words. */
export function chance(...words: (string | number)[]): number {
  return parseInt(sha256Hex(words.join()).slice(0, 8), 16) / 2 ** 32;
}

/** A UUID that is always the same for the same words. */
export function steadyId(...words: (string | number)[]): string {
  return sha256Hex(words.join()).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}

export function sortedBy<Item>(
  items: readonly Item[],
  rankOf: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
