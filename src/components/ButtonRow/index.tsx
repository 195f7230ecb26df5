import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Two buttons side by side, which stack once their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.half}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
