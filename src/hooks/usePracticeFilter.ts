import { useMemo } from 'react';
import { poolFilterSchema, type PoolFilter } from '../../core/practice/filter';
import { survivingScope } from '../../core/practice/scope';
import type { Subject } from '../../core/records/content';
import { useChoice } from './useChoice';

const FIRST_FILTER: PoolFilter = { scope: [], source: 'all' };

/** The builder's subjects and source, as they were left. */
export function usePracticeFilter(
  subjects: readonly Subject[],
): [PoolFilter, (change: Partial<PoolFilter>) => void] {
  const [remembered, remember] = useChoice(
    'practiceFilter',
    poolFilterSchema,
    FIRST_FILTER,
  );
  const filter = useMemo(
    () => ({
      ...remembered,
      scope: survivingScope(remembered.scope, subjects),
    }),
    [remembered, subjects],
  );
  return [filter, change => remember({ ...filter, ...change })];
}
