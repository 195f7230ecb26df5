import {
  memo,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Answer } from '../../../core/records/attempt';
import type { Question } from '../../../core/records/content';
import { isKeyShown } from '../../../core/sitting/answerSheet';
import { useAccount } from '../../hooks/useAccount';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { hapticTick } from '../../utils/hapticTick';
import { QuestionView } from '../QuestionView';
import { ClearButton } from './ClearButton';
import { QuestionHeading } from './QuestionHeading';
import { SittingScroll } from './SittingScroll';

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
  const { attempts, sittings } = useAccount();
  const { id } = attempt;
  const drawnAt = useRef(position);
  useLayoutEffect(() => {
    drawnAt.current = position;
  }, [position]);

  // They outlast a change of question, which then leaves the buttons alone.
  const acts = useMemo<Acts>(() => {
    // Android's hardware keyboard can still reach a hidden question.
    function ifOpen(act: (position: number) => void): void {
      if (attempts.find(id)?.position === drawnAt.current) act(drawnAt.current);
    }
    return {
      onAnswer: answer =>
        ifOpen(here => {
          sittings.answer(id, here, answer);
          void hapticTick();
        }),
      onStrike: option =>
        ifOpen(here => sittings.toggleStrike(id, here, option)),
      onMark: () => ifOpen(here => sittings.toggleMark(id, here)),
    };
  }, [attempts, sittings, id]);

  const line = { attempt, position };
  return (
    <SittingScroll position={position}>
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
