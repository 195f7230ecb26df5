import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { ShowingContext } from '../hooks/useStoreOnShow';
import { createShowing } from '../store/showing';

/** Lets the screen that covered the tabs slide away. */
const SETTLE_MS = 400;
const BETWEEN_TABS_MS = 50;

interface TabSceneProps {
  /** In the tab bar. */
  place: number;
  children: ReactNode;
}

/** Back from a sitting, a hidden tab catches up before it is opened. */
export function TabScene({ place, children }: TabSceneProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useRuntime().services;
  const [showing] = useState(() => createShowing(true));

  useEffect(() => {
    const tabs = navigation.getParent();
    function catchUp(): void {
      if (tabs?.isFocused()) showing.catchUp();
    }
    return tabs?.addListener('focus', () =>
      clock.schedule(catchUp, SETTLE_MS + place * BETWEEN_TABS_MS),
    );
  }, [navigation, clock, showing, place]);

  return <ShowingContext value={showing}>{children}</ShowingContext>;
}
