import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Answer, Attempt } from '../../../core/records/attempt';
import { isKeyShown } from '../../../core/sitting/answerSheet';
import { useAccount } from '../../hooks/useAccount';
import { useSittingQuestions } from '../../hooks/useSittingQuestions';
import { space } from '../../theme';
import { hapticTick } from '../../utils/hapticTick';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { QuestionView } from '../QuestionView';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../Skeleton';
import { QuestionHeading } from './QuestionHeading';

/** The question that a running attempt is on, with all that can be done to it. */
export function OpenQuestion({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const { sittings } = useAccount();
  const { id, position, questionIds } = attempt;
  const { questionOf, status, refresh } = useSittingQuestions(questionIds);
  const questionId = questionIds[position] ?? '';
  const question = questionOf(questionId);
  const answer = attempt.answers[position] ?? null;

  const act = useMemo(
    () => ({
      answer(option: Answer): void {
        sittings.answer(id, position, option);
        void hapticTick();
      },
      strike: (option: number): void =>
        sittings.toggleStrike(id, position, option),
      mark: (): void => sittings.toggleMark(id, position),
    }),
    [sittings, id, position],
  );

  return (
    <>
      <QuestionHeading
        questionId={questionId}
        number={position + 1}
        total={questionIds.length}
        marked={attempt.marked[position] ?? false}
        onMark={act.mark}
      />
      {question ? (
        <QuestionView
          question={question}
          answer={answer}
          struck={attempt.struck[position]}
          revealed={isKeyShown(attempt, position)}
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
        <Button
          label={t('sitting.clear')}
          variant="text"
          icon={Eraser}
          disabled={answer === null}
          onPress={() => act.answer(null)}
          style={styles.clear}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: space.md },
});
