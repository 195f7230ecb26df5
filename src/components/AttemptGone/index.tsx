import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInNavigation } from '../../navigation/routes';
import { EmptyState } from '../EmptyState';

/** In place of an attempt that was deleted while its screen was open. */
export function AttemptGone(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'review.gone' });
  const navigation = useNavigation<SignedInNavigation>();
  return (
    <EmptyState
      illustration="clipboard"
      title={t('title')}
      text={t('text')}
      action={{
        label: t('action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Review' }),
      }}
    />
  );
}
