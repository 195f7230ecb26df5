import { useQuery } from '@tanstack/react-query';
import type { Simulation } from '../../../core/records/content';
import { useAccount } from '../useAccount';
import { useLoadState, type LoadState } from './loadState';

const NONE: Simulation[] = [];

/** Newest first, locked ones too. */
export function useSimulations(): LoadState & { simulations: Simulation[] } {
  const query = useQuery(useAccount().queries.simulations);
  return {
    simulations: query.data ?? NONE,
    ...useLoadState(query, query.data !== undefined),
  };
}
