import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { BuilderTopBar } from '../../components/Practice/BuilderTopBar';
import { CountCard } from '../../components/Practice/CountCard';
import { FeedbackCard } from '../../components/Practice/FeedbackCard';
import { FilterCards } from '../../components/Practice/FilterCards';
import { OpenPractices } from '../../components/Practice/OpenPractices';
import { StartBar } from '../../components/Practice/StartBar';
import { NotReady } from '../../components/NotReady';
import { SkeletonCard } from '../../components/Skeleton';
import { allLoaded } from '../../hooks/queries/loadState';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { usePracticeChoices } from '../../hooks/usePracticeChoices';
import { usePracticeOffer } from '../../hooks/usePracticeOffer';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsOnline } from '../../hooks/useRuntime';

export function PracticeBuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const syllabus = useSubjects();
  const { feedback, setFeedback, count } = usePracticeChoices();
  const offer = usePracticeOffer();
  const state = allLoaded(syllabus, offer);
  const isReady = state.status === 'ready';

  return (
    <Page
      avoidKeyboard
      {...usePullToRefresh(state.refresh)}
      topBar={<BuilderTopBar />}
      footer={
        isReady && (
          <StartBar
            subjects={syllabus.subjects}
            offer={offer}
            requested={count.value}
            feedback={feedback}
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
          <FilterCards subjects={syllabus.subjects} byTopic={offer.byTopic} />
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
