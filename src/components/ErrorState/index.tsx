import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  text?: string;
  offline?: boolean;
  compact?: boolean;
}

export function ErrorState({
  onRetry,
  title,
  text,
  offline,
  compact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={offline ? 'offline' : 'error'}
      title={title ?? t('common.error.title')}
      text={text ?? t('common.error.text')}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
      compact={compact}
    />
  );
}
