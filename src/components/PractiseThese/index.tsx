import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeFilter } from '../../../core/records/attempt';
import { useSealedQuestionIds } from '../../hooks/queries/useAttempts';
import { useStartPractice } from '../../hooks/useStartPractice';
import { listPractice, listPracticeSize } from '../../utils/listPractice';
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
  const count = listPracticeSize(open);
  return (
    <Button
      icon={Play}
      label={t('review.practise', { count })}
      busy={starting}
      disabled={count === 0}
      onPress={() => startPractice(listPractice(open, filter))}
    />
  );
}
