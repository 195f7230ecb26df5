import { createContext, use } from 'react';
import type { Account } from '../store/account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}
