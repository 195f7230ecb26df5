/** A UUID is the same in any letter case, and stays as it was first sent. */
export function firstSpelling(id: string, knownIds: string[]): string {
  return knownIds.find(known => known.toLowerCase() === id.toLowerCase()) ?? id;
}
