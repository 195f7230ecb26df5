import { MAX_IDS_PER_REQUEST } from '../../../core/records/content';

/** Leaves room for the server's address within the 4 KB that any proxy takes. */
const MAX_LIST_LENGTH = 3_800;

/** Each id once, in comma-separated lists that are ready for a URL and fit in one. */
export function idListsOf(ids: readonly string[]): string[] {
  const lists: string[][] = [];
  let length = 0;
  for (const id of new Set(ids)) {
    const encoded = encodeURIComponent(id);
    const list = lists[lists.length - 1];
    length += encoded.length + 1;
    if (
      list &&
      list.length < MAX_IDS_PER_REQUEST &&
      length <= MAX_LIST_LENGTH
    ) {
      list.push(encoded);
    } else {
      lists.push([encoded]);
      length = encoded.length;
    }
  }
  return lists.map(list => list.join(','));
}
