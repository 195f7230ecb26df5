import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  filterReview,
  type ReviewFilter,
} from '../../../core/review/reviewedQuestions';
import { AttemptGone } from '../../components/AttemptGone';
import { EmptyState } from '../../components/EmptyState';
import { NotReady } from '../../components/NotReady';
import { Page } from '../../components/Page';
import { PageList } from '../../components/PageList';
import { PractiseThese } from '../../components/PractiseThese';
import { ReviewedCard } from '../../components/Review/ReviewedCard';
import { ReviewFilters } from '../../components/Review/ReviewFilters';
import { SkeletonCard } from '../../components/Skeleton';
import { StatusStrip } from '../../components/StatusStrip';
import { TopBar } from '../../components/TopBar';
import { useAttemptReview } from '../../hooks/queries/useAttemptReview';
import type { SignedInScreenProps } from '../../navigation/routes';

export function AttemptReviewScreen({
  navigation,
  route: { params },
}: SignedInScreenProps<'AttemptReview'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'review' });
  const { status, refresh, deleted, questions, questionOf } = useAttemptReview(
    params.attemptId,
  );
  const [filter, setFilter] = useState<ReviewFilter>({
    subjectId: params.subjectId ?? null,
    missedOnly: false,
  });
  const shown = useMemo(
    () => filterReview(questions, filter),
    [questions, filter],
  );
  const sealedLeftOut =
    filter.missedOnly &&
    filterReview(questions, { ...filter, missedOnly: false }).some(
      ({ outcome }) => outcome === 'sealed',
    );
  const practisable = shown.flatMap(({ questionId, outcome }) =>
    outcome === 'sealed' ? [] : questionId,
  );
  const readable = status === 'ready' && !deleted;

  return (
    <Page
      scroll={!readable}
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
      footer={
        readable &&
        practisable.length > 0 && (
          <PractiseThese
            questionIds={practisable}
            filter={{
              subjectIds: filter.subjectId ? [filter.subjectId] : [],
              topicIds: [],
              source: filter.missedOnly ? 'wrong_blank' : 'all',
            }}
          />
        )
      }
    >
      {status !== 'ready' && (
        <NotReady status={status} refresh={refresh}>
          <SkeletonCard height={280} />
          <SkeletonCard height={280} />
        </NotReady>
      )}
      {status === 'ready' && deleted && <AttemptGone />}
      {readable && (
        <PageList
          data={shown}
          keyExtractor={item => item.questionId}
          renderItem={({ item }) => (
            <ReviewedCard
              reviewed={item}
              question={questionOf(item.questionId)}
            />
          )}
          ListHeaderComponent={
            <>
              <ReviewFilters
                questions={questions}
                filter={filter}
                onChange={setFilter}
              />
              {sealedLeftOut && shown.length > 0 && (
                <StatusStrip icon={Lock} text={t('sealedLeftOut')} />
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              illustration={sealedLeftOut ? 'lock' : 'allClear'}
              title={t(sealedLeftOut ? 'afterSubmit' : 'noneMissed.title')}
              text={t(sealedLeftOut ? 'sealedLeftOut' : 'noneMissed.text')}
              action={{
                label: t('noneMissed.action'),
                onPress: () => setFilter({ ...filter, missedOnly: false }),
              }}
            />
          }
        />
      )}
    </Page>
  );
}
