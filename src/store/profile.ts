import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  profileSchema,
  type Language,
  type UserProfile,
} from '../../core/records/account';
import { isRefusal } from '../../core/refusal';
import type { Api } from '../services/api/Api';
import type { Outbox } from '../services/outbox';
import type { Shelf } from '../services/shelf';

export interface ProfileStore {
  store: StoreApi<UserProfile>;
  setLanguage(language: Language): void;
  confirmEmail(code: string): Promise<void>;
  /** "Delete my data". The other stores follow the raised `dataEpoch`. */
  eraseData(): Promise<void>;
  send(): Promise<void>;
  pull(): Promise<void>;
}

export async function openProfile(
  atSignIn: UserProfile,
  { api, shelf, outbox }: { api: Api; shelf: Shelf; outbox: Outbox },
): Promise<ProfileStore> {
  const { uid } = atSignIn;
  const saved = await shelf.readOne('profile', uid, profileSchema);
  const store = createStore<UserProfile>(() => saved ?? atSignIn);

  function save(profile: UserProfile): void {
    store.setState(replaceEqualDeep(store.getState(), profile), true);
    shelf.write('profile', uid, profile);
  }

  async function takeFrom(call: () => Promise<UserProfile>): Promise<void> {
    const { reply, changedHere } = await outbox.fetchAround('profile', call);
    const local = store.getState();
    save({
      ...reply,
      language: changedHere.has(uid) ? local.language : reply.language,
      dataEpoch: Math.max(local.dataEpoch, reply.dataEpoch),
    });
  }

  const pull = (): Promise<void> => takeFrom(() => api.getProfile());

  return {
    store,
    setLanguage(language) {
      save({ ...store.getState(), language });
      outbox.enqueue({ kind: 'profile', id: uid, removal: false });
    },
    async confirmEmail(code) {
      try {
        await takeFrom(() => api.confirmEmail(code));
      } catch (error) {
        // Another phone, or a try whose reply was lost, may have used the code up.
        if (isRefusal(error, 'wrong_code')) await pull();
        if (!store.getState().emailConfirmed) throw error;
      }
    },
    eraseData: () => takeFrom(() => api.eraseData()),
    async send() {
      await api.setLanguage(store.getState().language);
    },
    pull,
  };
}
