import {
  AndroidHaptics,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android `selectionAsync` runs the motor for 50 ms, in place of the system's own touch feedback. */
export function hapticTick(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : selectionAsync();
}
