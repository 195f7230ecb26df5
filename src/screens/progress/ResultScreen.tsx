import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptGone } from '../../components/AttemptGone';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { NotReady } from '../../components/NotReady';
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
    return load.status === 'ready' ? <AttemptGone /> : <NotReady {...load} />;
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
