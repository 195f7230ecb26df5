import type {
  FileFolder,
  KeyValueStorage,
  StoredFile,
} from '../../src/services/deviceServices';

/** AsyncStorage with Android's limits. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly writtenKeys: string[] = [];
  full = false;
  unreadable = false;

  private limited<Key>(keys: Key[]) {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys;
  }

  private get readable() {
    if (this.unreadable) throw new Error('disk I/O error');
    return this.values;
  }

  getAllKeys = async () => [...this.readable.keys()];
  getMany = async (keys: string[]) =>
    Object.fromEntries(
      this.limited(keys).map(key => [key, this.readable.get(key) ?? null]),
    );
  removeMany = async (keys: string[]) =>
    this.limited(keys).forEach(key => this.values.delete(key));
  clear = async () => this.values.clear();
  setMany = async (entries: Record<string, string>) => {
    if (this.full) throw new Error('database or disk is full');
    if (Object.values(entries).some(value => value.length > 2_000_000)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    for (const [key, value] of this.limited(Object.entries(entries))) {
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  };
}

export class FakeFolder implements FileFolder {
  readonly files = new Map<string, StoredFile>();
  readonly downloaded: string[] = [];
  readonly failingUrls = new Set<string>();
  fileBytes = 1000;
  /** What the app last opened it as. */
  name?: string;

  list = async () => [...this.files.values()];
  uriOf = async (name: string) => `file:///images/${name}`;
  remove = async (name: string) => void this.files.delete(name);
  download = async (url: string, name: string) => {
    if (this.failingUrls.has(url)) throw new Error('The download failed');
    const file = {
      name,
      bytes: this.fileBytes,
      savedAt: this.downloaded.push(url),
    };
    this.files.set(name, file);
    return file;
  };
}
