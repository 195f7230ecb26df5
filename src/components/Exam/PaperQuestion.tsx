import {
  memo,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ScrollView } from 'react-native';
import type { Answer } from '../../../core/records/attempt';
import type { Question } from '../../../core/records/content';
import { isKeyShown } from '../../../core/sitting/answerSheet';
import { useAccount } from '../../hooks/useAccount';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { hapticTick } from '../../utils/hapticTick';
import { QuestionView } from '../QuestionView';
import { ClearButton } from './ClearButton';
import { QuestionHeading } from './QuestionHeading';
import { SittingScroll } from './SittingPage';

interface Acts {
  onAnswer(answer: Answer): void;
  onStrike(option: number): void;
  onMark(): void;
}

interface PaperQuestionProps {
  attempt: SittingTerms;
  position: number;
  question: Question | undefined;
  /** Stands in for a question that is not on the device. */
  fallback: ReactNode;
}

/** One question of a running attempt. Each part reads the attempt itself, so a tap redraws only what it changes. */
export const PaperQuestion = memo(function PaperQuestion({
  attempt,
  position,
  question,
  fallback,
}: PaperQuestionProps): ReactElement {
  const { sittings } = useAccount();
  const { id } = attempt;
  const scroll = useRef<ScrollView>(null);
  const drawnAt = useRef(position);
  useLayoutEffect(() => {
    drawnAt.current = position;
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [position]);

  // They outlast a change of question, which then leaves the buttons alone.
  const acts = useMemo<Acts>(
    () => ({
      onAnswer(answer) {
        sittings.answer(id, drawnAt.current, answer);
        void hapticTick();
      },
      onStrike: option => sittings.toggleStrike(id, drawnAt.current, option),
      onMark: () => sittings.toggleMark(id, drawnAt.current),
    }),
    [sittings, id],
  );

  const line = { attempt, position };
  return (
    <SittingScroll ref={scroll}>
      <QuestionHeading {...line} onMark={acts.onMark} />
      {question ? (
        <Answerable {...line} question={question} acts={acts} />
      ) : (
        fallback
      )}
      {attempt.feedback === 'end' && (
        <ClearButton {...line} onAnswer={acts.onAnswer} />
      )}
    </SittingScroll>
  );
});

interface AnswerableProps {
  attempt: SittingTerms;
  position: number;
  question: Question;
  acts: Acts;
}

function Answerable({
  attempt,
  position,
  question,
  acts,
}: AnswerableProps): ReactNode {
  const line = useSitting(attempt.id, sitting => ({
    answer: sitting.answers[position] ?? null,
    struck: sitting.struck[position] ?? 0,
    revealed: isKeyShown(sitting, position),
  }));
  return (
    line && (
      <QuestionView
        {...line}
        question={question}
        onAnswer={acts.onAnswer}
        onStrike={acts.onStrike}
      />
    )
  );
}
