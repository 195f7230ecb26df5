import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Attempt } from '../../../core/records/attempt';
import { useDrawnInSteps } from '../../hooks/useDrawnInSteps';
import { readableColumn, scaled, space, TOUCH_TARGET } from '../../theme';
import { SheetCell } from './SheetCell';

const GAP: number = scaled(6);
/** Three digits and their margins, at the usual text size. */
const NUMBER_WIDTH = 34;
const CELLS_PER_STEP = 14;

interface SheetGridProps {
  attempt: Pick<Attempt, 'answers' | 'marked' | 'position'>;
  onOpen: (position: number) => void;
}

export function SheetGrid({ attempt, onOpen }: SheetGridProps): ReactElement {
  const { t } = useTranslation();
  // Looked up once, and not for each of 140 cells.
  const words = useMemo(
    () => t('sitting.summary.cell', { returnObjects: true }),
    [t],
  );

  const window = useWindowDimensions();
  // Worked out and not measured, so that the grid is drawn once.
  const width = Math.min(window.width, readableColumn.maxWidth) - 2 * space.md;
  const smallest = Math.max(TOUCH_TARGET, NUMBER_WIDTH * window.fontScale);
  const columns = Math.floor((width + GAP) / (smallest + GAP));
  const pitch = Math.floor((width + GAP) / columns);

  const drawn = useDrawnInSteps(attempt.answers, CELLS_PER_STEP);

  return (
    <View
      // A spare point, or rounding to pixels could wrap each row's last cell.
      style={[styles.grid, { width: columns * pitch - GAP + 1 }]}
    >
      {drawn.map((answer, position) => (
        <SheetCell
          key={position}
          position={position}
          words={words}
          size={pitch - GAP}
          answered={answer !== null}
          marked={attempt.marked[position] ?? false}
          current={position === attempt.position}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    marginTop: space.sm,
  },
});
