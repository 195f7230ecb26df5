import { useMemo, type ReactElement } from 'react';
import { wholeSource } from '../../../core/practice/filter';
import { isWithholding, mistakesByDay } from '../../../core/practice/lists';
import { DayCard } from '../../components/Practice/DayCard';
import {
  QuestionListPage,
  type ListedRow,
} from '../../components/Practice/QuestionListPage';
import { QuestionRow } from '../../components/QuestionRow';
import { useSealedQuestionIds } from '../../hooks/queries/useAttempts';
import { useQuestionStats } from '../../hooks/queries/useQuestionStats';
import { useToday } from '../../hooks/useToday';
import { useToggledSet } from '../../hooks/useToggledSet';

export function MistakesScreen(): ReactElement {
  const { stats, ...state } = useQuestionStats();
  const sealed = useSealedQuestionIds();
  const today = useToday();
  const [toggledDays, toggleDay] = useToggledSet();
  const days = useMemo(() => mistakesByDay(stats, sealed), [stats, sealed]);
  const questionIds = useMemo(
    () => days.flatMap(day => day.questionIds),
    [days],
  );
  const rows = useMemo(
    () =>
      days.flatMap((mistakes): ListedRow[] => {
        // Only a lone day starts open: a long one would push the others out of sight.
        const isOpen = toggledDays.has(mistakes.day) !== (days.length === 1);
        return [
          <DayCard
            key={mistakes.day}
            mistakes={mistakes}
            today={today}
            isOpen={isOpen}
            onToggle={toggleDay}
          />,
          ...(isOpen ? mistakes.questionIds : []),
        ];
      }),
    [days, today, toggledDays, toggleDay],
  );

  return (
    <QuestionListPage
      name="mistakes"
      state={state}
      rows={rows}
      questionIds={questionIds}
      filter={wholeSource('wrong_blank')}
      withholding={isWithholding(stats, sealed)}
      drawQuestion={(id, question) => (
        <QuestionRow questionId={id} question={question} stat={stats.get(id)} />
      )}
    />
  );
}
