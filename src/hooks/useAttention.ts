import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Attention } from '../store/stopwatch';
import { useAccount } from './useAccount';

/** Counts the time for which this screen is on show towards its attempt. */
export function useAttention({ attemptId, onQuestion }: Attention): void {
  const { sittings } = useAccount();
  useFocusEffect(
    useCallback(
      () => sittings.attend({ attemptId, onQuestion }),
      [sittings, attemptId, onQuestion],
    ),
  );
}
