import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { WrapRow } from '../WrapRow';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({
  title,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <WrapRow justify="space-between" style={styles.row}>
      <AppText header variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.xs },
  title: { flexShrink: 1 },
  // The touch target reaches into the gaps, so that all titles sit alike.
  action: { marginVertical: -space.sm },
});
