import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answer } from '../../../core/records/attempt';
import type { Question } from '../../../core/records/content';
import { useIsSealed } from '../../hooks/queries/useAttempts';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Commentary, SealedNote } from './Commentary';
import { AnswerOptions, ReviewedOptions } from './Options';
import { QuestionImages } from './QuestionImages';

interface QuestionViewProps {
  question: Question;
  answer: Answer;
  /** Without it, the question is being reviewed. Keep both handlers stable. */
  onAnswer?: (option: number) => void;
  onStrike?: (option: number) => void;
  /** The options struck out, one bit each. */
  struck?: number;
  /** Shows the key and the commentary, unless the question is in a running simulation. */
  revealed?: boolean;
}

export const QuestionView = memo(function QuestionView({
  question,
  answer,
  onAnswer,
  onStrike,
  struck = 0,
  revealed = !onAnswer,
}: QuestionViewProps): ReactElement {
  const sealed = useIsSealed(revealed ? question.id : null);
  const keyShown = revealed && !sealed;
  const options = { question, answer, keyShown };
  return (
    <View style={styles.question}>
      <Stem question={question} />
      {onAnswer ? (
        <AnswerOptions
          {...options}
          struck={struck}
          final={revealed}
          onAnswer={onAnswer}
          onStrike={onStrike}
        />
      ) : (
        // Beside that attempt's score, even the earlier answer could tell the key.
        <ReviewedOptions {...options} answer={sealed ? null : answer} />
      )}
      {sealed && <SealedNote />}
      {keyShown && question.commentary.trim() !== '' && (
        <Commentary text={question.commentary} />
      )}
    </View>
  );
});

const Stem = memo(function Stem({
  question,
}: {
  question: Question;
}): ReactElement {
  return (
    <>
      <AppText variant="reading">{question.stem}</AppText>
      {question.images.length > 0 && (
        <QuestionImages key={question.id} urls={question.images} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  question: { gap: space.gap },
});
