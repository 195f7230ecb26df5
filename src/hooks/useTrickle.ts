import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

/** More than a list draws before it is scrolled. */
const TRICKLED_ROWS = 12;

/** A list draws all its first rows in one go, so one drawn ahead is given a row each frame. */
export function useTrickle<Row>(rows: readonly Row[]): readonly Row[] {
  const navigation = useNavigation();
  const [count, setCount] = useState(() =>
    navigation.isFocused() ? TRICKLED_ROWS : 1,
  );
  useEffect(() => {
    if (count >= TRICKLED_ROWS) return;
    const frame = requestAnimationFrame(() =>
      setCount(
        navigation.isFocused() || count >= rows.length
          ? TRICKLED_ROWS
          : count + 1,
      ),
    );
    return () => cancelAnimationFrame(frame);
  }, [navigation, count, rows.length]);
  return useMemo(
    () => (count < TRICKLED_ROWS ? rows.slice(0, count) : rows),
    [rows, count],
  );
}
