import { useStore } from 'zustand';
import type { UserProfile } from '../../../core/records/account';
import { useAccount } from '../useAccount';

export function useProfile(): UserProfile {
  return useStore(useAccount().profile.store);
}
