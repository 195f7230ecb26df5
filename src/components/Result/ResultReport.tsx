import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../core/records/attempt';
import { allLoaded } from '../../hooks/queries/loadState';
import { useBreakdown } from '../../hooks/queries/useBreakdown';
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
  const navigation = useNavigation<SignedInNavigation>();
  return (
    <>
      <ScoreCard attempt={attempt} />
      {attempt.state === 'expired_submitted' && (
        <TimeRanOut attempt={attempt} onDeleted={() => navigation.goBack()} />
      )}
      <AfterModals>
        <Analysis attempt={attempt} />
      </AfterModals>
    </>
  );
}

function Analysis({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { breakdown, index, ...keys } = useBreakdown(attempt);
  const load = allLoaded(keys, useSubjects());
  const attemptId = attempt.id;
  const openReview = useCallback(
    (subjectId: string) =>
      navigation.navigate('AttemptReview', { attemptId, subjectId }),
    [navigation, attemptId],
  );

  if (!breakdown || load.status !== 'ready') return <NotReady {...load} />;
  return (
    <>
      <SectionTitle title={t('result.weakest.title')} />
      <WeakestSubjects kind={attempt.kind} breakdown={breakdown} />
      <Deferred>
        <ExamTechnique attempt={attempt} index={index} />
        <SubjectScores breakdown={breakdown} onOpen={openReview} />
      </Deferred>
    </>
  );
}
