const contents = new Map<string, Map<string, string>>();

/** Android 11's SQLite takes 999 variables, and the library binds one for each key. */
function open(name: string, keyCount = 0) {
  if (keyCount > 999) {
    throw new Error('too many SQL variables');
  }
  const rows = contents.get(name) ?? new Map<string, string>();
  contents.set(name, rows);
  return rows;
}

/** AsyncStorage's native module, with the tightest limits of either platform. */
export const databases = {
  contents,
  reset: () => contents.clear(),
  module: {
    async getValues(name: string, keys: string[]) {
      const rows = open(name, keys.length);
      return keys.map(key => ({ key, value: rows.get(key) ?? null }));
    },
    async setValues(name: string, entries: { key: string; value: string }[]) {
      const rows = open(name, entries.length);
      if (entries.some(({ value }) => Buffer.byteLength(value) > 2 ** 21)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      entries.forEach(({ key, value }) => rows.set(key, value));
      return entries;
    },
    async removeValues(name: string, keys: string[]) {
      const rows = open(name, keys.length);
      keys.forEach(key => rows.delete(key));
    },
    getKeys: async (name: string) => [...open(name).keys()],
    clearStorage: async (name: string) => open(name).clear(),
  },
};
