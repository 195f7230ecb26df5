import { useMemo } from 'react';
import type { History } from '../../core/analysis/history';
import {
  historyFilterSchema,
  narrowHistory,
  periodStart,
  WHOLE_HISTORY,
  type HistoryFilter,
} from '../../core/analysis/historyFilter';
import {
  subjectRecordsOf,
  type SubjectRecord,
} from '../../core/analysis/subjectRecords';
import type { QuestionIndex } from '../../core/records/content';
import { allLoaded, type LoadState } from './queries/loadState';
import { useHistory } from './queries/useAttempts';
import { useQuestionIndex } from './queries/useQuestionIndex';
import { useSubjects } from './queries/useSubjects';
import { useChoice } from './useChoice';
import { useRuntime } from './useRuntime';

export interface Progress {
  wholeHistory: History;
  /** What the filter lets through. */
  history: History;
  index: QuestionIndex;
  subjects: SubjectRecord[];
}

/** Progress and a subject's page share it, so that they show the same figures. */
export function useHistoryFilter(): [
  HistoryFilter,
  (filter: HistoryFilter) => void,
] {
  return useChoice('historyFilter', historyFilterSchema, WHOLE_HISTORY);
}

export function useProgress(): LoadState & { progress: Progress } {
  const attempts = useHistory();
  const questions = useQuestionIndex();
  const syllabus = useSubjects();
  const [{ kind, period }] = useHistoryFilter();
  const since = periodStart(period, useRuntime().services.clock.now());
  const { history: wholeHistory } = attempts;
  const { index } = questions;

  const progress = useMemo(() => {
    const history = narrowHistory(wholeHistory, kind, since);
    const subjects = subjectRecordsOf(history, index);
    return { wholeHistory, history, index, subjects };
  }, [wholeHistory, index, kind, since]);

  return {
    progress,
    ...(wholeHistory.length === 0
      ? allLoaded(attempts)
      : allLoaded(attempts, questions, syllabus)),
  };
}
