import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { NotReady } from '../../components/Progress/NotReady';
import { ResultReport } from '../../components/Result/ResultReport';
import { TopBar } from '../../components/TopBar';
import { useHistory } from '../../hooks/queries/useAttempts';
import type { SignedInScreenProps } from '../../navigation/routes';

export function ResultScreen({
  navigation,
  route,
}: SignedInScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'result' });
  const { attemptId } = route.params;
  const { history, ...load } = useHistory();
  const attempt = history.find(({ id }) => id === attemptId);

  function content(): ReactElement {
    if (attempt) return <ResultReport attempt={attempt} />;
    if (load.status !== 'ready') return <NotReady {...load} />;
    return (
      <EmptyState
        illustration="clipboard"
        title={t('gone.title')}
        text={t('gone.text')}
        action={{ label: t('gone.action'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Page
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
      footer={
        attempt && (
          <Button
            label={t('review')}
            onPress={() => navigation.navigate('AttemptReview', { attemptId })}
          />
        )
      }
    >
      {content()}
    </Page>
  );
}
