import { Refusal } from '../refusal';

/** How many times, and when last, an account used "Delete my data". */
export interface Erasure {
  dataEpoch: number;
  dataErasedAt: number | null;
}

export function recordDeleted(): Refusal {
  return new Refusal('deleted', 'This record has been deleted');
}

/** Turns down what predates "Delete my data". An upload with no `dataEpoch` is judged by its date. */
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
