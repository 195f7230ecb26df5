import { memo, type ReactElement } from 'react';
import { countBySource } from '../../../core/practice/filter';
import { usePracticeFilter } from '../../hooks/usePracticeFilter';
import { ScopeCard } from './ScopeCard';
import type { ScopeProps } from './ScopeSheet';
import { SourceTiles } from './SourceTiles';

/** Reads the filter by itself, so that a change does not redraw the page. */
export const FilterCards = memo(function FilterCards({
  subjects,
  byTopic,
}: Pick<ScopeProps, 'subjects' | 'byTopic'>): ReactElement {
  const [filter, changeFilter] = usePracticeFilter(subjects);
  return (
    <>
      <ScopeCard
        subjects={subjects}
        byTopic={byTopic}
        filter={filter}
        onChange={scope => changeFilter({ scope })}
      />
      <SourceTiles
        counts={countBySource(byTopic, filter.scope)}
        value={filter.source}
        onChange={source => changeFilter({ source })}
      />
    </>
  );
});
