import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IllustrationName } from '../../assets/illustrations';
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
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  text,
  action,
  compact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.state, !compact && styles.roomy]}>
      <Illustration name={illustration} width={compact ? 160 : undefined} />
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
      {children}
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
