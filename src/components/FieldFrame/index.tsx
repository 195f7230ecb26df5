import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  CONTROL_HEIGHT,
  paletteStyles,
  radius,
  scaled,
  space,
  usePalette,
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
  const palette = usePalette();
  const outcome = error || success;
  const outcomeTone = error ? 'wrong' : 'correct';
  const restingEdge = focused ? palette.main : palette.edge;
  const edge = outcome ? palette[outcomeTone] : restingEdge;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          { borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {children}
      </View>
      {!!outcome && <InlineMessage text={outcome} tone={outcomeTone} />}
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
}));
