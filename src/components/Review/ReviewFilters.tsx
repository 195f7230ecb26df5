import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  filterReview,
  type ReviewedQuestion,
  type ReviewFilter,
} from '../../../core/review/reviewedQuestions';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { ToggleChip } from '../Chip';
import { ChoiceChip } from '../ChoiceChip';
import { WrapRow } from '../WrapRow';

interface ReviewFiltersProps {
  questions: readonly ReviewedQuestion[];
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({
  questions,
  filter,
  onChange,
}: ReviewFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { subjectName } = useSubjects();
  const subjects = [...new Set(questions.map(question => question.subjectId))]
    .map(subjectId => ({ value: subjectId, label: subjectName(subjectId) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <WrapRow>
      <ChoiceChip
        title={t('review.subject')}
        options={[
          { value: null, label: t('review.allSubjects') },
          ...subjects,
        ].map(option => ({
          ...option,
          figure: filterReview(questions, {
            ...filter,
            subjectId: option.value,
          }).length,
        }))}
        value={filter.subjectId}
        onChange={subjectId => onChange({ ...filter, subjectId })}
      />
      <ToggleChip
        label={t('review.missedOnly')}
        selected={filter.missedOnly}
        onPress={() => onChange({ ...filter, missedOnly: !filter.missedOnly })}
      />
    </WrapRow>
  );
}
