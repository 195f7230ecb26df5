import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { UserProfile } from '../../../core/records/account';
import { useAccount } from '../useAccount';
import { useLoadState, type LoadState } from './loadState';
import { usePull } from './usePull';

export function useProfile(): UserProfile {
  return useStore(useAccount().profile.store);
}

/** Also refreshes each time its screen is shown, since staff can enrol at any moment. */
export function useProfileRefresh(): LoadState['refresh'] {
  const query = usePull('profile');
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return useLoadState(query, true).refresh;
}
