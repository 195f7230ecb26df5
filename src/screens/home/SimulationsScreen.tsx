import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolledOnlySheet } from '../../components/EnrolledOnlySheet';
import { LeadCards } from '../../components/Home/LeadCards';
import { NoSimulations } from '../../components/Home/NoSimulations';
import { Shortcuts } from '../../components/Home/Shortcuts';
import { SimulationRow } from '../../components/Home/SimulationRow';
import { IconButton } from '../../components/IconButton';
import { Mark } from '../../components/Mark';
import { Page } from '../../components/Page';
import { PageList } from '../../components/PageList';
import { ResumeCard } from '../../components/ResumeCard';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import { StatusStrip } from '../../components/StatusStrip';
import { TopBar } from '../../components/TopBar';
import { allLoaded, useLoadState } from '../../hooks/queries/loadState';
import { useHistory, useRunningIds } from '../../hooks/queries/useAttempts';
import { useGoals } from '../../hooks/queries/useGoals';
import { usePull } from '../../hooks/queries/usePull';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  useSimulationList,
  type ListedSimulation,
} from '../../hooks/useSimulationList';
import type { SignedInNavigation } from '../../navigation/routes';

const resumeCard = (id: string): ReactElement => (
  <ResumeCard key={id} attemptId={id} />
);

export function SimulationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const simulations = useSimulationList();
  const { history, ...historyState } = useHistory();
  const { goals, ...goalsState } = useGoals();
  const results = allLoaded(historyState, goalsState);
  const enrolment = useLoadState(usePull('profile'), true);
  const { refresh } = allLoaded(simulations, results, enrolment);
  const examIds = useRunningIds('simulation');
  const practiceIds = useRunningIds('practice');
  const [lockExplained, setLockExplained] = useState(false);
  const list = useRef<FlashListRef<ListedSimulation>>(null);
  const examRunning = examIds.length > 0;

  // An exam begun far down the list would leave its Resume out of sight.
  useFocusEffect(
    useCallback(() => {
      if (examRunning)
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [examRunning]),
  );

  const open = useCallback(
    ({ simulation: { id, locked }, runningId }: ListedSimulation): void => {
      if (runningId) navigation.navigate('Sitting', { attemptId: runningId });
      else if (locked) setLockExplained(true);
      else navigation.navigate('SimulationStart', { simulationId: id });
    },
    [navigation],
  );

  return (
    <Page
      scroll={false}
      topBar={
        <TopBar
          variant="large"
          title={t('common.appName')}
          leading={<Mark />}
          actions={
            <IconButton
              icon={Search}
              label={t('home.search')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }
    >
      <PageList
        ref={list}
        {...usePullToRefresh(refresh)}
        data={simulations.list}
        keyExtractor={({ simulation }) => simulation.id}
        renderItem={({ item }) => <SimulationRow listed={item} onOpen={open} />}
        ListHeaderComponent={
          <>
            {examIds.map(resumeCard)}
            {results.status === 'loading' && (
              <Skeleton>
                <SkeletonCard height={128} />
              </Skeleton>
            )}
            {results.status === 'failed' && simulations.status !== 'failed' && (
              <StatusStrip
                icon={TriangleAlert}
                tone="caution"
                text={t('home.resultsFailed')}
                action={{ label: t('common.retry'), onPress: refresh }}
              />
            )}
            {results.status === 'ready' && (
              <LeadCards
                history={history}
                goals={goals}
                examRunning={examRunning}
              />
            )}
            {practiceIds.map(resumeCard)}
            <Shortcuts />
            <SectionTitle title={t('simulations.title')} />
          </>
        }
        ListEmptyComponent={
          <NoSimulations status={simulations.status} refresh={refresh} />
        }
      />
      <EnrolledOnlySheet
        visible={lockExplained}
        onClose={() => setLockExplained(false)}
      />
    </Page>
  );
}
