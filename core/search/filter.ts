import { z } from 'zod';
import type { History } from '../analysis/history';
import type { QuestionStats } from '../analysis/questionStats';
import { byMoment } from '../byMoment';
import { outcomeSchema } from '../records/attempt';
import type { QuestionIndex } from '../records/content';
import type { Favorite } from '../records/favorite';
import { contentIdSchema } from '../records/fields';
import { daySchema, withinDays, type DayRange } from './days';

export const MAX_QUERY_LENGTH = 200;

export const searchFilterSchema = z.object({
  text: z.string().max(MAX_QUERY_LENGTH),
  subjectId: contentIdSchema.nullable(),
  /** Of that subject. */
  topicId: contentIdSchema.nullable(),
  /** The last result. */
  result: outcomeSchema.nullable(),
  favorite: z.boolean(),
  from: daySchema.nullable(),
  to: daySchema.nullable(),
});
export type SearchFilter = z.infer<typeof searchFilterSchema>;

/** The part of a filter that needs no question's text. */
export type Facets = Omit<SearchFilter, 'text'>;

export const NO_FILTER: SearchFilter = {
  text: '',
  subjectId: null,
  topicId: null,
  result: null,
  favorite: false,
  from: null,
  to: null,
};

const FILTER_FIELDS = searchFilterSchema.keyof().options;

export function isSameFilter(a: SearchFilter, b: SearchFilter): boolean {
  return FILTER_FIELDS.every(field =>
    field === 'text' ? a.text.trim() === b.text.trim() : a[field] === b[field],
  );
}

type Favorites = ReadonlyMap<string, Pick<Favorite, 'addedAt'>>;

export interface SearchSources {
  history: History;
  stats: QuestionStats;
  favorites: Favorites;
  index: QuestionIndex;
  sealed: ReadonlySet<string>;
}

/** The questions sat or starred, latest first. */
export function searchableIds(
  stats: QuestionStats,
  favorites: Favorites,
): string[] {
  const onlyStarred = [...favorites]
    .filter(([questionId]) => !stats.has(questionId))
    .map(([questionId, { addedAt }]) => ({ questionId, lastAt: addedAt }));
  return byMoment(
    [...stats.values(), ...onlyStarred],
    ({ lastAt }) => lastAt,
  ).flatMap(({ items }) => items.map(({ questionId }) => questionId));
}

function satWithin(history: History, days: DayRange): Set<string> {
  const isWithin = withinDays(days);
  const ids = new Set<string>();
  for (const attempt of history) {
    if (isWithin(attempt.submittedAt))
      attempt.questionIds.forEach(id => ids.add(id));
  }
  return ids;
}

export function filterByFacets(
  ids: readonly string[],
  { subjectId, topicId, result, favorite, ...days }: Facets,
  { history, stats, favorites, index, sealed }: SearchSources,
): string[] {
  const satThen = days.from || days.to ? satWithin(history, days) : null;
  return ids.filter(
    id =>
      (!favorite || favorites.has(id)) &&
      (!satThen || satThen.has(id)) &&
      (!subjectId || index.get(id)?.subjectId === subjectId) &&
      (!topicId || index.get(id)?.topicId === topicId) &&
      (!result || (stats.get(id)?.lastResult === result && !sealed.has(id))),
  );
}
