import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  CONTROL_HEIGHT,
  paletteStyles,
  radius,
  space,
  TOUCH_TARGET,
  usePalette,
  type Tone,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

type ButtonVariant = 'main' | 'outline' | 'accent' | 'danger' | 'text';

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  main: 'onMain',
  outline: 'text',
  accent: 'onAccent',
  danger: 'onMain',
  text: 'text',
};

/** What a button says and does, for components that draw their own. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** Recolours the label of a text or outline button. */
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'main',
  tone = LABEL_TONES[variant],
  icon,
  trailingIcon,
  compact = variant === 'text',
  busy,
  disabled,
  style,
  ...tappableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const labelTone: Tone = disabled ? 'quiet' : tone;
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...tappableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[labelTone]} />}
      {icon && !busy && <Icon icon={icon} size={18} tone={labelTone} />}
      <AppText
        variant={compact ? 'label' : 'button'}
        tone={labelTone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={18} tone={labelTone} />}
    </Tappable>
  );
}

const useStyles = paletteStyles(palette => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.main },
  outline: { borderWidth: 1, borderColor: palette.main },
  accent: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.wrong },
  text: { paddingHorizontal: 0 },
  disabled: { backgroundColor: palette.field, borderColor: palette.field },
}));
