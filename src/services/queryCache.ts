import { QueryClient } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import {
  simulationSchema,
  subjectSchema,
  type Simulation,
  type Subject,
} from '../../core/records/content';
import { isOutage } from '../../core/refusal';
import type { Api } from './api/Api';
import type { Shelf } from './shelf';

const FRESH_MS = 10 * 60_000;
const RETRIES = 2;
const OUTAGE_RECHECK_MS = 30_000;

interface KeptQuery<Data> {
  queryKey: [string];
  queryFn(): Promise<Data>;
}

/** One account's query cache, with the lists that outlive a restart. */
export interface QueryCache {
  client: QueryClient;
  /** Starts every fetch again, also those under way. */
  refetchAll(): Promise<void>;
  subjects: KeptQuery<Subject[]>;
  simulations: KeptQuery<Simulation[]>;
}

export async function openQueryCache(
  api: Api,
  shelf: Shelf,
): Promise<QueryCache> {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        gcTime: Infinity,
        networkMode: 'offlineFirst',
        retry: (failures, error) => failures < RETRIES && isOutage(error),
        // An outage that left the app online ends with no reconnection to tell of it.
        refetchInterval: ({ state }) =>
          isOutage(state.error) && OUTAGE_RECHECK_MS,
        // Staff or another phone may have changed anything in the meantime.
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });

  async function kept<Data>(
    name: string,
    schema: ZodType<Data>,
    fetch: () => Promise<Data>,
  ): Promise<KeptQuery<Data>> {
    client.setQueryData([name], await shelf.readOne('query', name, schema), {
      updatedAt: 0,
    });
    return {
      queryKey: [name],
      async queryFn() {
        const data = await fetch();
        shelf.write('query', name, data);
        return data;
      },
    };
  }

  const [subjects, simulations] = await Promise.all([
    kept('subjects', z.array(subjectSchema), () => api.listSubjects()),
    kept('simulations', z.array(simulationSchema), () => api.listSimulations()),
  ]);
  return {
    client,
    subjects,
    simulations,
    refetchAll: () =>
      client.cancelQueries().then(() => client.invalidateQueries()),
  };
}
