import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

/** For what a screen drawn ahead can do without until it is opened. */
export function OnceShown({ children }: { children: ReactNode }): ReactNode {
  const [wasShown, setShown] = useState(false);
  useFocusEffect(useCallback(() => setShown(true), []));
  return wasShown ? children : null;
}
