import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Simulation } from '../../core/records/content';
import type { SignedInNavigation } from '../navigation/routes';
import type { Account } from '../store/account';
import { createExamStart, type ExamStart } from '../store/examStart';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** The enrolment has ended since the list was fetched. */
function showAsLocked({ queries }: Account, simulationId: string): void {
  queries.client.setQueryData<Simulation[]>(
    queries.simulations.queryKey,
    list =>
      list?.map(each =>
        each.id === simulationId ? { ...each, locked: true } : each,
      ),
  );
  void queries.refetchAll();
}

/** Runs a simulation's countdown while mounted, and opens the exam when it starts. */
export function useExamStart(simulationId: string): ExamStart {
  const navigation = useNavigation<SignedInNavigation>();
  const account = useAccount();
  const { services, presence } = useRuntime();
  const [start] = useState(() =>
    createExamStart(simulationId, {
      ...account,
      clock: services.clock,
      presence: presence.store,
    }),
  );

  useEffect(() => start.run(), [start]);
  useEffect(
    () =>
      start.store.subscribe(({ step }, before) => {
        if (step === before.step) return;
        if (step.name === 'questions') Keyboard.dismiss();
        if (step.name === 'notEntitled') showAsLocked(account, simulationId);
        if (step.name === 'started')
          navigation.replace('Sitting', { attemptId: step.attemptId });
      }),
    [start, account, simulationId, navigation],
  );
  return start;
}
