import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Turns true for good once this screen has been on show while `ready`. */
export function useWasShown(ready: boolean = true): boolean {
  const [wasShown, setShown] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (ready) startTransition(() => setShown(true));
    }, [ready]),
  );
  return wasShown;
}
