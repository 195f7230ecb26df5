import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, type Tint, type Tone } from '../../theme';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Tappable, type TappableProps } from '../Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** The name that a screen reader says. */
  label: string;
  /** Draws the icon on a disc, which then sets its size and tone. */
  disc?: Tint;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  disc,
  size = 24,
  tone,
  filled,
  style,
  ...tappableProps
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, tappableProps.disabled && styles.disabled, style]}
      {...tappableProps}
    >
      {disc ? (
        <IconDisc icon={icon} tone={disc} size={TOUCH_TARGET} />
      ) : (
        <Icon icon={icon} size={size} tone={tone} filled={filled} />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
