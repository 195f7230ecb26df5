import { figure } from '../wording';

/** Hears what long work is doing. */
export type Progress = (status: string) => void;

export function* inBatches<Item>(
  items: readonly Item[],
  size: number,
  task: string,
  progress: Progress | undefined,
): Generator<Item[]> {
  for (let done = 0; done < items.length; done += size) {
    progress?.(`${task}: ${figure(done)} of ${figure(items.length)}`);
    yield items.slice(done, done + size);
  }
}
