import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { paletteStyles, radius, scaled, space } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface RowProps<Checked> {
  label: string;
  detail?: string;
  /** A short figure at the end of the row, such as a count. */
  figure?: string | number;
  checked: Checked;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

interface ChoiceRowProps extends RowProps<boolean | 'mixed'> {
  role: 'checkbox' | 'radio';
  children: ReactNode;
}

function ChoiceRow({
  role,
  label,
  detail,
  figure,
  checked,
  onPress,
  style,
  children,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {children}
      <View style={styles.texts}>
        <AppText variant={checked ? 'bodyStrong' : 'body'}>{label}</AppText>
        {!!detail && (
          <AppText variant="caption" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {figure !== undefined && (
        <AppText variant="small" tone="quiet">
          {figure}
        </AppText>
      )}
    </Tappable>
  );
}

export function CheckRow(props: RowProps<boolean | 'mixed'>): ReactElement {
  const styles = useStyles();
  const { checked } = props;
  return (
    <ChoiceRow role="checkbox" {...props}>
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && (
          <Icon
            icon={checked === 'mixed' ? Minus : Check}
            size={16}
            tone="onMain"
          />
        )}
      </View>
    </ChoiceRow>
  );
}

export function RadioRow(props: RowProps<boolean>): ReactElement {
  const styles = useStyles();
  return (
    <ChoiceRow role="radio" {...props}>
      <View
        style={[styles.box, styles.round, props.checked && styles.dotted]}
      />
    </ChoiceRow>
  );
}

const useStyles = paletteStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
  },
  texts: { flex: 1 },
  box: {
    width: scaled(24),
    height: scaled(24),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.xs,
    borderColor: palette.edge,
  },
  ticked: { borderColor: palette.main, backgroundColor: palette.main },
  round: { borderRadius: radius.pill },
  dotted: { borderWidth: scaled(7), borderColor: palette.main },
}));
