import { inBatches } from '../../../core/inBatches';
import { figure } from '../wording';

/** Hears what long work is doing. */
export type Progress = (status: string) => void;

export function* inReportedBatches<Item>(
  items: readonly Item[],
  size: number,
  task: string,
  progress: Progress | undefined,
): Generator<Item[]> {
  for (const [turn, batch] of inBatches(items, size).entries()) {
    progress?.(`${task}: ${figure(turn * size)} of ${figure(items.length)}`);
    yield batch;
  }
}
