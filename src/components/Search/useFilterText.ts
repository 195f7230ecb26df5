import { useTranslation } from 'react-i18next';
import type { SearchFilter } from '../../../core/search/filter';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { dayRangeText } from './dayRangeText';

/** Sums a filter up in one line. */
export function useFilterText(): (filter: SearchFilter) => string {
  const { t } = useTranslation();
  const { subjectName, topicName } = useSubjects();
  return ({ text, subjectId, topicId, result, favorite, ...days }) =>
    [
      text.trim() && `“${text.trim()}”`,
      subjectId && subjectName(subjectId),
      subjectId && topicId && topicName(subjectId, topicId),
      result && t(`common.tally.${result}`),
      dayRangeText(days),
      favorite && t('search.favorite'),
    ]
      .filter(Boolean)
      .join(' · ');
}
