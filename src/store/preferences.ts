import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_LANGUAGE, languageSchema } from '../../core/records/account';
import type { Shelf } from '../services/shelf';

const preferencesSchema = z.object({
  language: languageSchema,
  appearance: z.enum(['light', 'dark', 'system']),
});
export type PreferenceValues = z.infer<typeof preferencesSchema>;

/** What this phone remembers whoever is signed in. */
export interface Preferences {
  store: StoreApi<PreferenceValues>;
  load(): Promise<void>;
  choose(choice: Partial<PreferenceValues>): void;
}

export function createPreferences(shelf: Shelf): Preferences {
  const store = createStore<PreferenceValues>(() => ({
    language: DEFAULT_LANGUAGE,
    appearance: 'system',
  }));
  return {
    store,
    async load() {
      store.setState({
        ...(await shelf.readOne('device', 'preferences', preferencesSchema)),
      });
    },
    choose(choice) {
      store.setState(choice);
      shelf.write('device', 'preferences', store.getState());
    },
  };
}
