import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { FinishedAttempt } from '../../core/records/attempt';
import type { Simulation } from '../../core/records/content';
import type { LoadState } from './queries/loadState';
import { useHistory } from './queries/useAttempts';
import { useSimulations } from './queries/useSimulations';
import { useAccount } from './useAccount';
import { useStoreOnShow } from './useStoreOnShow';

export interface ListedSimulation {
  simulation: Simulation;
  latest: FinishedAttempt | undefined;
  runningId: string | undefined;
}

/** The published simulations, each with what the user has made of it. */
export function useSimulationList(): LoadState & { list: ListedSimulation[] } {
  const { store } = useAccount().attempts;
  const { simulations, ...state } = useSimulations();
  const { history } = useHistory();
  const runningIds = useStoreOnShow(
    store,
    useShallow(
      ({ running }) =>
        new Map(running.map(({ simulationId, id }) => [simulationId, id])),
    ),
  );
  const list = useMemo(() => {
    const latest = new Map(history.map(sat => [sat.simulationId, sat]));
    return simulations.map(simulation => ({
      simulation,
      latest: latest.get(simulation.id),
      runningId: runningIds.get(simulation.id),
    }));
  }, [simulations, history, runningIds]);
  return { list, ...state };
}

/** Whether the paper and every one of its images are on the device. */
export function useAvailableOffline(simulationId: string): boolean {
  const { papers, images } = useAccount();
  const paper = useStoreOnShow(papers.store, state =>
    state.papers.get(simulationId),
  );
  return useStoreOnShow(
    images.files,
    () => paper?.imageUrls.every(images.has) ?? false,
  );
}
