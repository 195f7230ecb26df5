import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  CONTROL_HEIGHT,
  paletteStyles,
  radius,
  scaled,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { InlineMessage } from '../InlineMessage';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
  /** Says that the value was accepted, and turns the edge green. */
  success?: string;
}

interface FieldFrameProps extends FieldTexts {
  focused?: boolean;
  children: ReactNode;
}

/** The label, the grey box and the line of help that every field has. */
export function FieldFrame({
  label,
  hint,
  error,
  success,
  focused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const outcome = error || success;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!success && styles.accepted,
          !!error && styles.refused,
        ]}
      >
        {children}
      </View>
      {!!outcome && (
        <InlineMessage text={outcome} tone={error ? 'wrong' : 'correct'} />
      )}
      {!outcome && !!hint && (
        <AppText variant="caption" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  field: { gap: scaled(6) },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    paddingRight: space.xs,
    borderRadius: radius.xs,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderBottomWidth: 2,
    borderColor: palette.edge,
    backgroundColor: palette.field,
  },
  focused: {
    borderColor: palette.main,
    boxShadow: `0 0 0 1px ${palette.main}`,
  },
  accepted: { borderColor: palette.correct },
  refused: { borderColor: palette.wrong },
}));
