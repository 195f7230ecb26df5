interface Item {
  key: string;
  value: string;
  accessControl: string;
  /** Set it to make reading the item fail. */
  errorCode?: string;
}

const items = new Map<string, Item>();

/** react-native-sensitive-info's hybrid object. */
export const keychain = {
  items,
  reset: () => items.clear(),
  module: {
    async setItem(item: Item) {
      items.set(item.key, item);
      return { metadata: {} };
    },
    async getItem({ key }: Item) {
      const item = items.get(key);
      if (item?.errorCode) {
        throw new Error(`[${item.errorCode}] The item cannot be read.`);
      }
      if (item && item.accessControl !== 'none') {
        throw new Error('[E_AUTH_CANCELED] Nobody answered the prompt.');
      }
      return item ?? null;
    },
    deleteItem: async ({ key }: Item) => items.delete(key),
  },
};
