import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Answer } from '../../../core/records/attempt';
import type { Question } from '../../../core/records/content';
import { isStruck } from '../../../core/sitting/answerSheet';
import { space } from '../../theme';
import { Button } from '../Button';
import { OptionRow, type OptionState } from './OptionRow';

interface OptionsProps {
  question: Question;
  answer: Answer;
  keyShown: boolean;
}

interface AnswerOptionsProps extends OptionsProps {
  struck: number;
  final: boolean;
  onAnswer: (option: number) => void;
  onStrike?: (option: number) => void;
}

function stateOf(
  option: number,
  { question, answer, keyShown }: OptionsProps,
  struck = 0,
): OptionState {
  if (keyShown && option === question.correctIndex) {
    return option === answer ? 'correct' : 'key';
  }
  if (option === answer) return keyShown ? 'wrong' : 'chosen';
  return isStruck(struck, option) ? 'struck' : 'open';
}

export function AnswerOptions(props: AnswerOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { question, struck, final, onAnswer, onStrike } = props;
  return (
    <View
      role="radiogroup"
      aria-label={t('question.options')}
      style={styles.list}
    >
      {question.options.map((text, option) => (
        <OptionRow
          key={option}
          option={option}
          text={text}
          state={stateOf(option, props, struck)}
          final={final}
          onAnswer={onAnswer}
          onStrike={onStrike}
        />
      ))}
    </View>
  );
}

/** The answer given and the right one, with the others a tap away. */
export function ReviewedOptions(props: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const { question, keyShown } = props;
  // By id, because a list reuses this view for other questions.
  const [unfoldedId, setUnfoldedId] = useState<string | null>(null);
  const unfolded = unfoldedId === question.id || !keyShown;
  return (
    <View style={styles.list}>
      {question.options.map((text, option) => {
        const state = stateOf(option, props);
        return (
          (unfolded || state !== 'open') && (
            <OptionRow
              key={option}
              option={option}
              text={text}
              state={state}
              final
            />
          )
        );
      })}
      {keyShown && (
        <Button
          variant="text"
          tone="quiet"
          label={t(unfolded ? 'question.showFewer' : 'question.showAll')}
          trailingIcon={unfolded ? ChevronUp : ChevronDown}
          aria-expanded={unfolded}
          onPress={() => setUnfoldedId(unfolded ? null : question.id)}
          style={styles.unfold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  unfold: { marginTop: -space.xs, marginBottom: -space.sm },
});
