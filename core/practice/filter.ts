import { z } from 'zod';
import { practiceFilterSchema, type PracticeFilter } from '../records/attempt';
import type { IndexEntry } from '../records/content';
import type { PoolOwner } from './pool';
import { scopeSchema, withinScope, type Scope } from './scope';

export const sourceSchema = practiceFilterSchema.shape.source;
export type Source = z.infer<typeof sourceSchema>;

export const poolFilterSchema = z.object({
  scope: scopeSchema,
  source: sourceSchema,
});
export type PoolFilter = z.infer<typeof poolFilterSchema>;

export type SourceCounts = Record<Source, number>;
/** By subject, and then by topic. */
export type TopicCounts = ReadonlyMap<
  string,
  ReadonlyMap<string, SourceCounts>
>;

type Past = Pick<PoolOwner, 'stats' | 'favorites'>;

const NONE: SourceCounts = { all: 0, wrong_blank: 0, favorites: 0 };

const SOURCES: Record<Source, (questionId: string, past: Past) => boolean> = {
  all: () => true,
  wrong_blank: (id, { stats }) =>
    (stats.get(id)?.lastResult ?? 'correct') !== 'correct',
  favorites: (id, { favorites }) => favorites.has(id),
};

/** The filter in the form that an attempt keeps. */
export function recordedFilter({ scope, source }: PoolFilter): PracticeFilter {
  return {
    subjectIds: scope.map(({ subjectId }) => subjectId),
    topicIds: scope.flatMap(({ topics }) => (topics === 'all' ? [] : topics)),
    source,
  };
}

export function wholeSource(source: Source): PracticeFilter {
  return recordedFilter({ scope: [], source });
}

export function matchesFilter(
  filter: PoolFilter,
  past: Past,
): (entry: IndexEntry) => boolean {
  const isWithin = withinScope(filter.scope);
  const isFromSource = SOURCES[filter.source];
  return entry => isWithin(entry) && isFromSource(entry.id, past);
}

/** The one pass over the pool. A change of filter then only adds up topics. */
export function countByTopic(
  pool: readonly IndexEntry[],
  past: Past,
): TopicCounts {
  const byTopic = new Map<string, Map<string, SourceCounts>>();
  for (const { id, subjectId, topicId } of pool) {
    let topics = byTopic.get(subjectId);
    if (!topics)
      byTopic.set(subjectId, (topics = new Map<string, SourceCounts>()));
    let counts = topics.get(topicId);
    if (!counts) topics.set(topicId, (counts = { ...NONE }));
    counts.all++;
    if (SOURCES.wrong_blank(id, past)) counts.wrong_blank++;
    if (SOURCES.favorites(id, past)) counts.favorites++;
  }
  return byTopic;
}

export function countBySource(
  byTopic: TopicCounts,
  scope: Scope,
): SourceCounts {
  const isWithin = withinScope(scope);
  const total: SourceCounts = { ...NONE };
  for (const [subjectId, topics] of byTopic) {
    for (const [topicId, counts] of topics) {
      if (!isWithin({ subjectId, topicId })) continue;
      total.all += counts.all;
      total.wrong_blank += counts.wrong_blank;
      total.favorites += counts.favorites;
    }
  }
  return total;
}

/** `scope`: other subjects have matches. A source: it is empty in all of them. */
export type Shortage = 'offline' | 'sealed' | 'scope' | Source;

interface Supply {
  byTopic: TopicCounts;
  /** Left out of the pool while the phone is offline. */
  notOnDevice: readonly IndexEntry[];
  /** Left out of the pool while their simulation is running. */
  sealed: readonly IndexEntry[];
}

/** Why a filter matches nothing in the pool. */
export function shortageOf(
  filter: PoolFilter,
  { byTopic, notOnDevice, sealed }: Supply,
  past: Past,
): Shortage {
  const matches = matchesFilter(filter, past);
  if (notOnDevice.some(matches)) return 'offline';

  const isWithin = withinScope(filter.scope);
  // Any sealed question that was sat counts: asking for a miss would reveal its result.
  const wasSat = (entry: IndexEntry): boolean =>
    isWithin(entry) && past.stats.has(entry.id);
  if (sealed.some(filter.source === 'wrong_blank' ? wasSat : matches))
    return 'sealed';

  const elsewhere = countBySource(byTopic, [])[filter.source];
  return elsewhere > 0 ? 'scope' : filter.source;
}
