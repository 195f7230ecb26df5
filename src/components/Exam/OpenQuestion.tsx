import Eraser from 'lucide-react-native/icons/eraser';
import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import type { Answer, Attempt } from '../../../core/records/attempt';
import { isKeyShown } from '../../../core/sitting/answerSheet';
import { useAccount } from '../../hooks/useAccount';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { useSittingQuestions } from '../../hooks/useSittingQuestions';
import { space } from '../../theme';
import { hapticTick } from '../../utils/hapticTick';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { QuestionView } from '../QuestionView';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../Skeleton';
import { QuestionHeading } from './QuestionHeading';

interface OpenQuestionProps {
  attempt: SittingTerms;
  /** Sent back to its top at each new question. */
  scrollRef: RefObject<ScrollView | null>;
}

interface SheetLine {
  position: number;
  answer: Answer;
  marked: boolean;
  struck: number;
  revealed: boolean;
}

function openLine(attempt: Attempt): SheetLine {
  const { position } = attempt;
  return {
    position,
    answer: attempt.answers[position] ?? null,
    marked: attempt.marked[position] ?? false,
    struck: attempt.struck[position] ?? 0,
    revealed: isKeyShown(attempt, position),
  };
}

/** The question that a running attempt is on, with all that can be done to it. */
export function OpenQuestion({
  attempt,
  scrollRef,
}: OpenQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { sittings, attempts } = useAccount();
  const { id, questionIds } = attempt;
  const line = useSitting(id, openLine);
  const position = line?.position ?? 0;
  const { questionOf, status, refresh } = useSittingQuestions(questionIds);
  const questionId = questionIds[position] ?? '';
  const question = questionOf(questionId);
  // Clear follows a moment after the options.
  const isBlank = useDeferredValue(line?.answer === null);

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, position]);

  // The same for every question, so that Next leaves the buttons alone.
  const act = useMemo(() => {
    const here = (): number => attempts.find(id)?.position ?? 0;
    return {
      answer(option: Answer): void {
        sittings.answer(id, here(), option);
        void hapticTick();
      },
      mark: (): void => sittings.toggleMark(id, here()),
      strike: (option: number): void =>
        sittings.toggleStrike(id, here(), option),
    };
  }, [sittings, attempts, id]);

  if (!line) return null;
  const { answer, marked, struck, revealed } = line;
  return (
    <>
      <QuestionHeading
        questionId={questionId}
        number={position + 1}
        total={questionIds.length}
        marked={marked}
        onMark={act.mark}
      />
      {question ? (
        <QuestionView
          question={question}
          answer={answer}
          struck={struck}
          revealed={revealed}
          onAnswer={act.answer}
          onStrike={act.strike}
        />
      ) : status === 'loading' ? (
        <Skeleton>
          <SkeletonBlock height={96} />
          <SkeletonRows />
        </Skeleton>
      ) : (
        <ErrorState text={t('sitting.missingQuestion')} onRetry={refresh} />
      )}
      {attempt.feedback === 'end' && (
        <ClearButton disabled={isBlank} onAnswer={act.answer} />
      )}
    </>
  );
}

interface ClearButtonProps {
  disabled: boolean;
  onAnswer: (answer: null) => void;
}

const ClearButton = memo(function ClearButton({
  disabled,
  onAnswer,
}: ClearButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('sitting.clear')}
      variant="text"
      icon={Eraser}
      disabled={disabled}
      onPress={() => onAnswer(null)}
      style={styles.clear}
    />
  );
});

const styles = StyleSheet.create({
  clear: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: space.md },
});
