import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Page } from '../../components/Page';
import { ResumeCard } from '../../components/ResumeCard';
import { Countdown } from '../../components/Start/Countdown';
import { LockedSimulation } from '../../components/Start/LockedSimulation';
import { TopBar } from '../../components/TopBar';
import { useRunningIds } from '../../hooks/queries/useAttempts';
import { useSimulations } from '../../hooks/queries/useSimulations';
import type { SignedInScreenProps } from '../../navigation/routes';

export function SimulationStartScreen({
  route,
  navigation,
}: SignedInScreenProps<'SimulationStart'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'start' });
  const { simulations, refresh } = useSimulations();
  const simulation = simulations.find(
    ({ id }) => id === route.params.simulationId,
  );
  const [runningId] = useRunningIds('simulation');
  const isOnShow = useIsFocused();
  const topBar = (
    <TopBar title={simulation?.title} onBack={navigation.goBack} />
  );

  if (runningId) {
    return (
      <Page topBar={topBar}>
        <EmptyState
          illustration="clipboard"
          title={t('running.title')}
          text={t('running.text')}
        />
        <ResumeCard attemptId={runningId} />
      </Page>
    );
  }
  if (simulation && !simulation.locked && isOnShow) {
    return (
      <Countdown key={simulation.id} simulation={simulation} topBar={topBar} />
    );
  }
  return (
    <Page topBar={topBar}>
      {simulation?.locked && <LockedSimulation />}
      {!simulation && (
        <ErrorState
          title={t('withdrawn.title')}
          text={t('withdrawn.text')}
          onRetry={refresh}
        />
      )}
    </Page>
  );
}
