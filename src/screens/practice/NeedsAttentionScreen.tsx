import { useMemo, type ReactElement } from 'react';
import {
  isWithholding,
  needingAttention,
  outcomesByQuestion,
} from '../../../core/practice/lists';
import { OutcomeTrail } from '../../components/Practice/OutcomeTrail';
import { QuestionListPage } from '../../components/Practice/QuestionListPage';
import { QuestionRow } from '../../components/QuestionRow';
import {
  useHistory,
  useSealedQuestionIds,
} from '../../hooks/queries/useAttempts';
import { useQuestionIndex } from '../../hooks/queries/useQuestionIndex';
import { useQuestionStats } from '../../hooks/queries/useQuestionStats';
import { attentionReasonText } from '../../utils/attentionReasonText';

export function NeedsAttentionScreen(): ReactElement {
  const { stats, ...state } = useQuestionStats();
  const { history } = useHistory();
  const { index } = useQuestionIndex();
  const sealed = useSealedQuestionIds();
  const ids = useMemo(() => needingAttention(stats, sealed), [stats, sealed]);
  const outcomes = useMemo(
    () => outcomesByQuestion(history, index, ids),
    [history, index, ids],
  );

  return (
    <QuestionListPage
      name="attention"
      state={state}
      rows={ids}
      questionIds={ids}
      withholding={isWithholding(stats, sealed)}
      drawQuestion={(id, question) => {
        const stat = stats.get(id);
        return (
          <QuestionRow
            questionId={id}
            question={question}
            stat={stat}
            note={stat && attentionReasonText(stat)}
          >
            <OutcomeTrail outcomes={outcomes.get(id) ?? []} />
          </QuestionRow>
        );
      }}
    />
  );
}
