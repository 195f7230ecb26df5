import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from '../services/shelf';

/** What screens remember for an account on this phone: last filters, saved searches. */
export interface Choices {
  store: StoreApi<Record<string, unknown>>;
  remember(name: string, value: unknown): void;
  clear(): void;
}

export async function openChoices(shelf: Shelf): Promise<Choices> {
  const saved = Object.fromEntries(await shelf.readAll('choice', z.unknown()));
  const store = createStore<Record<string, unknown>>(() => saved);

  function remember(name: string, value: unknown): void {
    store.setState({ [name]: value });
    shelf.write('choice', name, value);
  }

  return {
    store,
    remember,
    clear: () =>
      Object.keys(store.getState()).forEach(name => remember(name, null)),
  };
}
