import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  WHOLE_HISTORY,
  type HistoryFilter,
} from '../../../core/analysis/historyFilter';
import { useHistoryFilter } from '../../hooks/useProgress';
import { RemovableChip } from '../Chip';
import { WrapRow } from '../WrapRow';

interface FilterChipsProps {
  /** The parts of the filter that the screen does not show in some other way. */
  parts: readonly (keyof HistoryFilter)[];
}

export function FilterChips({ parts }: FilterChipsProps): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'progress.filter' });
  const [filter, setFilter] = useHistoryFilter();
  const narrowing = parts.filter(part => filter[part] !== WHOLE_HISTORY[part]);
  if (narrowing.length === 0) return null;
  return (
    <WrapRow>
      {narrowing.map(part => (
        <RemovableChip
          key={part}
          label={t(filter[part])}
          onPress={() => setFilter({ ...filter, [part]: WHOLE_HISTORY[part] })}
        />
      ))}
    </WrapRow>
  );
}
