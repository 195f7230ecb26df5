import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinishedAttempt } from '../../../core/records/attempt';
import { DeleteAttemptSheet } from '../../components/DeleteAttemptSheet';
import { EmptyState } from '../../components/EmptyState';
import { NotReady } from '../../components/NotReady';
import { Page } from '../../components/Page';
import { PageList } from '../../components/PageList';
import { AttemptCard } from '../../components/Review/AttemptCard';
import {
  KindSwitch,
  type ListedKind,
} from '../../components/Review/KindSwitch';
import { ReviewShortcuts } from '../../components/Review/ReviewShortcuts';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useHistory } from '../../hooks/queries/useAttempts';
import { useAttemptTitle } from '../../hooks/useAttemptTitle';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTrickle } from '../../hooks/useTrickle';
import type { SignedInNavigation } from '../../navigation/routes';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { history, status, refresh } = useHistory();
  const titleOf = useAttemptTitle();
  const [kind, setKind] = useState<ListedKind>('all');
  // The attempt outlives the asking, so that the sheet keeps its words as it leaves.
  const [deletion, setDeletion] = useState<{
    attempt: FinishedAttempt;
    visible: boolean;
  }>();
  const askToDelete = useCallback(
    (attempt: FinishedAttempt) => setDeletion({ attempt, visible: true }),
    [],
  );
  const attempts = useMemo(
    () =>
      history
        .filter(attempt => kind === 'all' || attempt.kind === kind)
        .reverse(),
    [history, kind],
  );

  const whenEmpty =
    status !== 'ready' ? (
      <NotReady status={status} refresh={refresh}>
        <SkeletonRows />
      </NotReady>
    ) : (
      <EmptyState
        illustration="clipboard"
        title={t(`review.empty.${kind}.title`)}
        text={t(`review.empty.${kind}.text`)}
        action={{
          label: t(`review.empty.${kind}.action`),
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: kind === 'practice' ? 'Practice' : 'Simulations',
            }),
        }}
      />
    );

  return (
    <Page
      scroll={false}
      topBar={<TopBar variant="large" title={t('review.title')} />}
    >
      <PageList
        {...usePullToRefresh(refresh)}
        data={useTrickle(attempts)}
        keyExtractor={attempt => attempt.id}
        renderItem={({ item }) => (
          <AttemptCard
            attempt={item}
            title={titleOf(item)}
            onDelete={askToDelete}
          />
        )}
        ListHeaderComponent={
          <>
            <ReviewShortcuts />
            {history.length > 0 && (
              <KindSwitch value={kind} onChange={setKind} />
            )}
          </>
        }
        ListEmptyComponent={whenEmpty}
      />
      {deletion && (
        <DeleteAttemptSheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, visible: false })}
        />
      )}
    </Page>
  );
}
