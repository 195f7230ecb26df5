import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';

const DOUBLE_TAP_MS = 250;

/** Outlasts the page above it by a moment, so that a double tap there chooses no answer below. */
export function TapShield({ covered }: { covered: boolean }): ReactNode {
  const { clock } = useRuntime().services;
  const [isUp, setUp] = useState(covered);
  if (covered && !isUp) setUp(true);
  useEffect(
    () =>
      covered ? undefined : clock.schedule(() => setUp(false), DOUBLE_TAP_MS),
    [clock, covered],
  );
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
