import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed under one. */
export function Tappable({
  style,
  role = 'button',
  ...pressableProps
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
