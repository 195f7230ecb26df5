import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface WrapRowProps extends ViewProps {
  justify?: ViewStyle['justifyContent'];
}

/** A row of chips, badges or figures that goes on to a new line when it is full. */
export function WrapRow({
  justify,
  style,
  ...viewProps
}: WrapRowProps): ReactElement {
  return (
    <View
      style={[styles.row, { justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
