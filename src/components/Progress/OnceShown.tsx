import type { ReactNode } from 'react';
import { useWasShown } from '../../hooks/useWasShown';

/** For what a screen drawn ahead can do without until it is opened. */
export function OnceShown({ children }: { children: ReactNode }): ReactNode {
  return useWasShown() && children;
}
