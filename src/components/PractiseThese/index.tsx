import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { drawAtRandom } from '../../../core/practice/draw';
import {
  MAX_PRACTICE_QUESTIONS,
  type PracticeFilter,
} from '../../../core/records/attempt';
import { useSealedQuestionIds } from '../../hooks/queries/useAttempts';
import { useStartPractice } from '../../hooks/useStartPractice';
import { Button } from '../Button';

interface PractiseTheseProps {
  questionIds: readonly string[];
  filter?: PracticeFilter;
}

/** Starts a practice on the questions of a list. */
export function PractiseThese({
  questionIds,
  filter,
}: PractiseTheseProps): ReactElement {
  const { t } = useTranslation();
  const { startPractice, starting } = useStartPractice();
  const sealed = useSealedQuestionIds();
  const open = questionIds.filter(id => !sealed.has(id));
  const count = Math.min(open.length, MAX_PRACTICE_QUESTIONS);
  return (
    <Button
      icon={Play}
      label={t('review.practise', { count })}
      busy={starting}
      disabled={count === 0}
      onPress={() =>
        startPractice({
          questionIds: drawAtRandom(open, count, Math.random),
          filter: filter ?? null,
          feedback: 'immediate',
        })
      }
    />
  );
}
