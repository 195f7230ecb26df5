import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wholeSource } from '../../../core/practice/filter';
import { lastStarredFirst } from '../../../core/practice/lists';
import { QuestionListPage } from '../../components/Practice/QuestionListPage';
import { QuestionRow } from '../../components/QuestionRow';
import { allLoaded } from '../../hooks/queries/loadState';
import { useFavorites } from '../../hooks/queries/useFavorites';
import { useQuestionStats } from '../../hooks/queries/useQuestionStats';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const { favorites, ...favoritesState } = useFavorites();
  const { stats, ...statsState } = useQuestionStats();
  const starredIds = useMemo(() => [...favorites.keys()], [favorites]);

  // A row outlasts its star, and keeps its place, so that a slip can be undone.
  const [listed, setListed] = useState(favorites);
  if (starredIds.some(id => !listed.has(id)))
    setListed(new Map([...favorites, ...listed]));
  const rows = useMemo(() => lastStarredFirst(listed.values()), [listed]);

  return (
    <QuestionListPage
      name="favorites"
      state={allLoaded(favoritesState, statsState)}
      rows={rows}
      questionIds={starredIds}
      filter={wholeSource('favorites')}
      drawQuestion={(id, question) => (
        <QuestionRow
          questionId={id}
          question={question}
          stat={stats.get(id)}
          note={favorites.has(id) ? undefined : t('practice.favorites.removed')}
        />
      )}
    />
  );
}
