import { useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LeaveGuard } from '../../components/Exam/LeaveGuard';
import { QuestionPage } from '../../components/Exam/QuestionPage';
import { SpokenPlace } from '../../components/Exam/SpokenPlace';
import { SummaryPage } from '../../components/Exam/SummaryPage';
import { Layer } from '../../components/Layer';
import { TapShield } from '../../components/TapShield';
import { useAttention } from '../../hooks/useAttention';
import { sittingTerms, useSitting } from '../../hooks/useSitting';
import { useStayAwake } from '../../hooks/useStayAwake';
import { ShowingContext } from '../../hooks/useStoreOnShow';
import { useSummaryShowing } from '../../hooks/useSummaryShowing';
import type { SignedInScreenProps } from '../../navigation/routes';

/** The questions and their Summary. Both stay drawn, as a grid of 140 is too slow to draw at a tap. */
export function SittingScreen({
  route,
  navigation,
}: SignedInScreenProps<'Sitting'>): ReactElement | null {
  const { attemptId } = route.params;
  const attempt = useSitting(attemptId, sittingTerms);
  const summary = useSummaryShowing();
  const onSummary = useStore(summary.store, ({ shown }) => shown);
  const isQuestionDrawn = useDeferredValue(true, false);
  useAttention({ attemptId, onQuestion: !useDeferredValue(onSummary) });
  useStayAwake();

  if (!attempt) return null;
  return (
    <>
      <Layer shown={!onSummary}>
        <QuestionPage
          attempt={attempt}
          summary={summary}
          onLeave={navigation.goBack}
        />
      </Layer>
      <TapShield held={onSummary} />
      <Layer shown={onSummary}>
        <ShowingContext value={summary}>
          {(onSummary || isQuestionDrawn) && (
            <SummaryPage attempt={attempt} onClose={summary.hide} />
          )}
        </ShowingContext>
      </Layer>
      <SpokenPlace attempt={attempt} onSummary={onSummary} />
      <LeaveGuard attempt={attempt} summary={summary} />
    </>
  );
}
