import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  sourceSchema,
  type Source,
  type SourceCounts,
} from '../../../core/practice/filter';
import { Tile, TileRow } from '../Tile';

const ICONS: Record<Source, LucideIcon> = {
  all: Layers,
  wrong_blank: RotateCcw,
  favorites: Star,
};

interface SourceTilesProps {
  counts: SourceCounts;
  value: Source;
  onChange: (source: Source) => void;
}

export function SourceTiles({
  counts,
  value,
  onChange,
}: SourceTilesProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.source' });
  return (
    <TileRow role="radiogroup" aria-label={t('label')}>
      {sourceSchema.options.map(source => (
        <Tile
          key={source}
          icon={ICONS[source]}
          label={t(source)}
          figure={counts[source]}
          selected={source === value}
          onPress={() => onChange(source)}
        />
      ))}
    </TileRow>
  );
}
