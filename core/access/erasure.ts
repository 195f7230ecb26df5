import { Refusal } from '../refusal';

/** How many times, and when last, an account used "Delete my data". */
export interface Erasure {
  dataEpoch: number;
  dataErasedAt: number | null;
}

export function recordDeleted(): Refusal {
  return new Refusal('deleted', 'This record has been deleted');
}

/** The counter decides; the record's own date only in a write without one. */
export function refuseIfErased(
  account: Erasure,
  dataEpoch: number | undefined,
  recordDate: string,
): void {
  const erased =
    dataEpoch === undefined
      ? Date.parse(recordDate) < (account.dataErasedAt ?? -Infinity)
      : dataEpoch < account.dataEpoch;
  if (erased) throw recordDeleted();
}
