import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A little over Android's 300. */
const DOUBLE_TAP_MS = 320;

interface TapShieldProps {
  /** The shield stays up meanwhile, and for a moment after. */
  held: boolean;
  upAtFirst?: boolean;
}

/** Lies over what has just appeared under a finger, and takes the second half of a double tap. */
export function TapShield({ held, upAtFirst }: TapShieldProps): ReactNode {
  const [isUp, setUp] = useState(upAtFirst);
  if (held && !isUp) setUp(true);
  useEffect(() => {
    if (held || !isUp) return;
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [held, isUp]);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
