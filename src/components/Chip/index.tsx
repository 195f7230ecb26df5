import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteStyles, radius, scaled, space, tints } from '../../theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  tone?: 'card' | 'soft' | 'main';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

interface SelectableChipProps extends Omit<ChipProps, 'tone' | 'trailingIcon'> {
  selected: boolean;
}

export function Chip({
  label,
  tone = 'card',
  icon,
  trailingIcon,
  ...tappableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const labelTone = tints[tone].tone;
  return (
    <Tappable style={styles.target} {...tappableProps}>
      <View style={[styles.chip, styles[tone]]}>
        {icon && <Icon icon={icon} size={16} tone={labelTone} />}
        <AppText variant="label" tone={labelTone} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={16} tone={labelTone} />
        )}
      </View>
    </Tappable>
  );
}

export function ToggleChip({
  selected,
  icon,
  ...chipProps
}: SelectableChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      aria-checked={selected}
      tone={selected ? 'main' : 'card'}
      icon={selected ? Check : icon}
      {...chipProps}
    />
  );
}

/** Opens a sheet of choices. It is `selected` while it narrows a list. */
export function DropdownChip({
  selected,
  ...chipProps
}: SelectableChipProps): ReactElement {
  return (
    <Chip
      tone={selected ? 'main' : 'card'}
      trailingIcon={ChevronDown}
      {...chipProps}
    />
  );
}

export function RemovableChip({ label, onPress }: Action): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      aria-label={t('common.remove', { name: label })}
      tone="soft"
      trailingIcon={X}
      onPress={onPress}
    />
  );
}

const useStyles = paletteStyles(palette => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: scaled(6),
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  card: { backgroundColor: palette.card, borderColor: palette.divider },
  soft: {
    backgroundColor: palette.accentSoft,
    borderColor: palette.accentSoft,
  },
  main: { backgroundColor: palette.main, borderColor: palette.main },
}));
