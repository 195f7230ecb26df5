export interface Moment<Item> {
  at: number;
  items: Item[];
}

/** Latest first. An attempt's questions share one moment, so only the moments are sorted. */
export function byMoment<Item>(
  items: readonly Item[],
  timestampOf: (item: Item) => string,
): Moment<Item>[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const timestamp = timestampOf(item);
    const group = groups.get(timestamp);
    if (group) group.push(item);
    else groups.set(timestamp, [item]);
  }
  return [...groups]
    .map(([timestamp, group]) => ({ at: Date.parse(timestamp), items: group }))
    .sort((a, b) => b.at - a.at);
}
