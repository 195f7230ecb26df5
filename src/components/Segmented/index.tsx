import type { ReactElement } from 'react';
import { View } from 'react-native';
import { paletteStyles, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

interface SegmentedProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Without the grey track, for use straight on the page. */
  bare?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  bare,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  // Near-equal shares, with some slack for a longer label before the row wraps.
  const minWidth = `${85 / options.length}%` as const;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !bare && styles.track]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, chosen && styles.chosen]}
          >
            <AppText
              variant="label"
              tone={chosen ? 'onMain' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.sm },
  track: { backgroundColor: palette.field },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: palette.main },
}));
