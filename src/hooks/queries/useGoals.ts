import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Goal, GoalDetails } from '../../../core/records/goal';
import { useAccount } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { useLoadState, type LoadState } from './loadState';
import { usePull } from './usePull';

interface Goals extends LoadState {
  goals: Goal[];
  /** Edits the goal with that id, or creates one. */
  saveGoal(details: GoalDetails, goalId?: string): void;
  removeGoal(goalId: string): void;
}

export function useGoals(): Goals {
  const { goals, profile } = useAccount();
  const { clock, newId } = useRuntime().services;
  const byId = useStore(goals.store);
  const known = useStore(goals.known);
  const query = usePull('goals');
  return {
    goals: useMemo(() => [...byId.values()], [byId]),
    saveGoal(details, id = newId()) {
      const { uid, dataEpoch } = profile.store.getState();
      const createdAt =
        byId.get(id)?.createdAt ?? new Date(clock.now()).toISOString();
      goals.put({ ...details, id, uid, createdAt, dataEpoch });
    },
    removeGoal: goals.remove,
    ...useLoadState(query, byId.size > 0 || known),
  };
}
