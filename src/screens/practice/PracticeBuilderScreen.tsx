import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordedFilter } from '../../../core/practice/filter';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { BuilderTopBar } from '../../components/Practice/BuilderTopBar';
import { CountCard } from '../../components/Practice/CountCard';
import { FeedbackCard } from '../../components/Practice/FeedbackCard';
import { OpenPractices } from '../../components/Practice/OpenPractices';
import { ScopeCard } from '../../components/Practice/ScopeCard';
import { SourceTiles } from '../../components/Practice/SourceTiles';
import { StartBar } from '../../components/Practice/StartBar';
import { NotReady } from '../../components/NotReady';
import { SkeletonCard } from '../../components/Skeleton';
import { allLoaded } from '../../hooks/queries/loadState';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { usePracticeChoices } from '../../hooks/usePracticeChoices';
import { usePracticeOffer } from '../../hooks/usePracticeOffer';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsOnline } from '../../hooks/useRuntime';
import { useStartPractice } from '../../hooks/useStartPractice';

export function PracticeBuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const syllabus = useSubjects();
  const { filter, changeFilter, feedback, setFeedback, count } =
    usePracticeChoices(syllabus.subjects);
  const offer = usePracticeOffer(filter);
  const { startPractice, starting } = useStartPractice();
  const state = allLoaded(syllabus, offer);
  const isReady = state.status === 'ready';

  return (
    <Page
      {...usePullToRefresh(state.refresh)}
      topBar={<BuilderTopBar />}
      footer={
        isReady && (
          <StartBar
            available={offer.bySource[filter.source]}
            requested={count.value}
            shortage={offer.shortage}
            busy={starting}
            onStart={size =>
              startPractice({
                questionIds: offer.draw(size),
                filter: recordedFilter(filter),
                feedback,
              })
            }
          />
        )
      }
    >
      <OpenPractices />
      {isReady ? (
        <>
          {!isOnline && (
            <AppText variant="small">{t('practice.offline')}</AppText>
          )}
          <ScopeCard
            subjects={syllabus.subjects}
            byTopic={offer.byTopic}
            filter={filter}

            onChange={scope => changeFilter({ scope })}
          />
          <SourceTiles
            counts={offer.bySource}
            value={filter.source}
            onChange={source => changeFilter({ source })}
          />
          <CountCard count={count} />
          <FeedbackCard value={feedback} onChange={setFeedback} />
        </>
      ) : (
        <NotReady {...state}>
          <SkeletonCard height={14} />
          <SkeletonCard height={56} />
          <SkeletonCard height={14} />
          <SkeletonCard height={44} />
        </NotReady>
      )}
    </Page>
  );
}
