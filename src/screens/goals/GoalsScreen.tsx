import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentAverage } from '../../../core/analysis/history';
import { lowestTargetFirst, nextGoal } from '../../../core/goals';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { AverageNote, GoalGap } from '../../components/GoalGap';
import { NotReady } from '../../components/NotReady';
import { Page } from '../../components/Page';
import { PageList } from '../../components/PageList';
import { SkeletonCard } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { allLoaded } from '../../hooks/queries/loadState';
import { useHistory } from '../../hooks/queries/useAttempts';
import { useGoals } from '../../hooks/queries/useGoals';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { SignedInScreenProps } from '../../navigation/routes';

export function GoalsScreen({
  navigation,
}: SignedInScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'goals' });
  const { goals, ...goalsState } = useGoals();
  const { history, ...historyState } = useHistory();
  const { status, refresh } = allLoaded(goalsState, historyState);
  const pull = usePullToRefresh(refresh);
  const average = useMemo(() => currentAverage(history), [history]);
  const next = nextGoal(goals, average);
  const topBar = <TopBar title={t('title')} onBack={navigation.goBack} />;
  const edit = (goalId?: string): void =>
    navigation.navigate('GoalEditor', { goalId });

  if (status !== 'ready' || goals.length === 0) {
    return (
      <Page topBar={topBar} {...pull}>
        {status !== 'ready' && (
          <NotReady status={status} refresh={refresh}>
            <SkeletonCard />
            <SkeletonCard />
          </NotReady>
        )}
        {status === 'ready' && (
          <EmptyState
            illustration="goal"
            title={t('empty.title')}
            text={t('empty.text')}
            action={{ label: t('set'), onPress: () => edit() }}
          />
        )}
      </Page>
    );
  }

  return (
    <Page
      scroll={false}
      topBar={topBar}
      footer={<Button icon={Plus} label={t('add')} onPress={() => edit()} />}
    >
      <PageList
        {...pull}
        data={lowestTargetFirst(goals)}
        keyExtractor={goal => goal.id}
        renderItem={({ item: goal }) => {
          const Frame = goal === next ? HeroCard : Card;
          return (
            <Frame onPress={() => edit(goal.id)}>
              <GoalGap chevron goal={goal} average={average} />
            </Frame>
          );
        }}
        ListFooterComponent={<AverageNote tone="text" />}
      />
    </Page>
  );
}
