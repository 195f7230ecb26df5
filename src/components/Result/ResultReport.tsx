import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { breakdownOf, coversAttempt } from '../../../core/analysis/breakdown';
import type { Attempt } from '../../../core/records/attempt';
import { allLoaded } from '../../hooks/queries/loadState';
import { useQuestionIndex } from '../../hooks/queries/useQuestionIndex';
import { useSubjects } from '../../hooks/queries/useSubjects';
import type { SignedInNavigation } from '../../navigation/routes';
import { whenNoModalShows } from '../../store/modals';
import { Deferred } from '../Deferred';
import { NotReady } from '../NotReady';
import { SectionTitle } from '../SectionTitle';
import { ExamTechnique } from './ExamTechnique';
import { ScoreCard } from './ScoreCard';
import { SubjectScores } from './SubjectScores';
import { TimeRanOut } from './TimeRanOut';
import { WeakestSubjects } from './WeakestSubjects';

/** Drawn any sooner, its content would hold up the confirmation that is sliding away. */
function AfterModals({ children }: { children: ReactNode }): ReactNode {
  const [isClear, setClear] = useState(false);
  useEffect(() => {
    void whenNoModalShows().then(() => setClear(true));
  }, []);
  return isClear && <Deferred>{children}</Deferred>;
}

/** The score needs only the attempt, so it shows before anything else is read. */
export function ResultReport({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { index, ...keys } = useQuestionIndex();
  const load = allLoaded(keys, useSubjects());
  const breakdown = breakdownOf(attempt, index);
  const hasAllKeys = coversAttempt(breakdown, attempt);
  const openReview = (subjectId: string): void =>
    navigation.navigate('AttemptReview', { attemptId: attempt.id, subjectId });

  return (
    <>
      <ScoreCard
        attempt={attempt}
        tally={hasAllKeys ? breakdown.tally : undefined}
      />
      {attempt.state === 'expired_submitted' && (
        <TimeRanOut attempt={attempt} onDeleted={() => navigation.goBack()} />
      )}
      {hasAllKeys && load.status === 'ready' ? (
        <AfterModals>
          <SectionTitle title={t('result.weakest.title')} />
          <WeakestSubjects kind={attempt.kind} breakdown={breakdown} />
          <Deferred>
            <ExamTechnique attempt={attempt} index={index} />
            <SubjectScores breakdown={breakdown} onOpen={openReview} />
          </Deferred>
        </AfterModals>
      ) : (
        <NotReady {...load} />
      )}
    </>
  );
}
