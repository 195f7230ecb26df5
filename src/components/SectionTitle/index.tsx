import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText header variant="subheading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.xs } });
