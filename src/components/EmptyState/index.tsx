import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IllustrationName } from '../../assets/illustrations';
import { useRoomForPicture } from '../../hooks/useRoomForPicture';
import { scaled, space } from '../../theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { Illustration } from '../Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text?: string;
  action?: Action;
  /** Smaller, for use inside a card or a sheet. */
  compact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  text,
  action,
  compact,
}: EmptyStateProps): ReactElement {
  const fullWidth = compact ? 160 : undefined;
  const width = useRoomForPicture() ? fullWidth : 120;
  return (
    <View style={[styles.state, !compact && styles.roomy]}>
      <Illustration name={illustration} width={width} />
      <View style={styles.texts}>
        <AppText
          header
          variant={compact ? 'subheading' : 'heading'}
          align="center"
        >
          {title}
        </AppText>
        {!!text && (
          <AppText variant={compact ? 'small' : 'body'} align="center">
            {text}
          </AppText>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  roomy: { flexGrow: 1, padding: space.md },
  texts: { width: '100%', maxWidth: 400, gap: space.sm },
  action: {
    minWidth: scaled(200),
    maxWidth: '100%',
    paddingHorizontal: space.lg,
  },
});
