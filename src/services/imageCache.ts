import { createStore, type StoreApi } from 'zustand/vanilla';
import { sha256Hex } from '../../core/sha256Hex';
import type { FileFolder, StoredFile } from './deviceServices';

export const IMAGE_CACHE_BYTES = 150 * 1024 * 1024;

type Files = ReadonlyMap<string, StoredFile>;

export interface ImageCache {
  files: StoreApi<Files>;
  open(): Promise<void>;
  has(url: string): boolean;
  /** The image's address on this device, after downloading it if need be. */
  fetch(url: string): Promise<string>;
  /** For a file that turned out not to be an image. */
  discard(url: string): Promise<void>;
  clear(): Promise<void>;
}

const fileNameOf = (url: string): string => sha256Hex(url).slice(0, 32);

/** `neededUrls` gives the images that eviction must spare. */
export function createImageCache(
  folder: FileFolder,
  neededUrls: () => string[],
): ImageCache {
  const files = createStore<Files>(() => new Map());
  const downloads = new Map<string, Promise<void>>();
  let opened: Promise<void> | undefined;

  function add(added: StoredFile[]): void {
    const next = new Map(files.getState());
    added.forEach(file => next.set(file.name, file));
    files.setState(next, true);
  }

  async function remove(name: string): Promise<void> {
    const next = new Map(files.getState());
    if (!next.delete(name)) return;
    files.setState(next, true);
    await folder.remove(name);
  }

  async function evictOldest(): Promise<void> {
    const stored = [...files.getState().values()];
    let bytes = stored.reduce((sum, file) => sum + file.bytes, 0);
    if (bytes <= IMAGE_CACHE_BYTES) return;
    const needed = new Set([
      ...neededUrls().map(fileNameOf),
      ...downloads.keys(),
    ]);
    for (const file of stored.sort((a, b) => a.savedAt - b.savedAt)) {
      if (bytes <= IMAGE_CACHE_BYTES || needed.has(file.name)) continue;
      bytes -= file.bytes;
      await remove(file.name);
    }
  }

  function download(url: string, name: string): Promise<void> {
    const running =
      downloads.get(name) ??
      folder
        .download(url, name)
        .then(file => add([file]))
        .then(evictOldest)
        .finally(() => downloads.delete(name));
    downloads.set(name, running);
    return running;
  }

  function open(): Promise<void> {
    // A folder that cannot be listed is an empty cache: its images are fetched again.
    return (opened ??= folder.list().then(add, () => {}));
  }

  return {
    files,
    open,
    has: url => files.getState().has(fileNameOf(url)),
    async fetch(url) {
      await open();
      const name = fileNameOf(url);
      if (!files.getState().has(name)) await download(url, name);
      return folder.uriOf(name);
    },
    discard: url => remove(fileNameOf(url)),
    async clear() {
      await open();
      await Promise.all([...files.getState().keys()].map(remove));
    },
  };
}
