import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { useSittingQuestions } from '../../hooks/useSittingQuestions';
import type { Showing } from '../../store/showing';
import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../Skeleton';
import { TopBar } from '../TopBar';
import { AnsweredBar } from './AnsweredBar';
import { PaperQuestion } from './PaperQuestion';
import { QuestionDeck } from './QuestionDeck';
import { QuestionPager } from './QuestionPager';
import { SittingPage } from './SittingPage';
import { SittingTimer } from './SittingTimer';

interface QuestionPageProps {
  attempt: SittingTerms;
  summary: Showing;
  onLeave: () => void;
}

export const QuestionPage = memo(function QuestionPage({
  attempt,
  summary,
  onLeave,
}: QuestionPageProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const { id, questionIds } = attempt;
  const isLast = !!useSitting(
    id,
    ({ position }) => position === questionIds.length - 1,
  );
  const { questionOf, status, refresh } = useSittingQuestions(questionIds);
  const toSummary = { onPressIn: summary.catchUp, onPress: summary.show };

  const missing =
    status === 'loading' ? (
      <Skeleton>
        <SkeletonBlock height={96} />
        <SkeletonRows />
      </Skeleton>
    ) : (
      <ErrorState text={t('missingQuestion')} onRetry={refresh} />
    );

  function questionAt(position: number): ReactElement {
    const question = questionOf(questionIds[position] ?? '');
    return (
      <PaperQuestion
        attempt={attempt}
        position={position}
        question={question}
        fallback={!question && missing}
      />
    );
  }

  return (
    <SittingPage
      topBar={
        <TopBar
          variant="band"
          leading={
            <IconButton
              icon={X}
              label={t(`${attempt.kind}.leave`)}
              onPress={() => onLeave()}
            />
          }
          centre={<SittingTimer attempt={attempt} />}
          actions={
            <IconButton
              icon={LayoutGrid}
              label={t('summary.title')}
              // The footer then has the same button, and a screen reader needs only one.
              aria-hidden={isLast}
              tabIndex={isLast ? -1 : 0}
              {...toSummary}
            />
          }
        >
          <AnsweredBar onBand attemptId={id} />
        </TopBar>
      }
      footer={
        <QuestionPager
          attempt={attempt}
          isLast={isLast}
          toSummary={toSummary}
        />
      }
    >
      <QuestionDeck attempt={attempt} questionAt={questionAt} />
    </SittingPage>
  );
});
