import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Attempt } from '../../../core/records/attempt';
import { readableColumn, scaled, space, TOUCH_TARGET } from '../../theme';
import { SheetCell } from './SheetCell';

const GAP: number = scaled(6);
/** Three digits and their margins, at the usual text size. */
const NUMBER_WIDTH = 34;
/** Few enough that drawing them holds up no tap. */
const CELLS_PER_STEP = 14;

interface SheetGridProps {
  attempt: Pick<Attempt, 'answers' | 'marked' | 'position'>;
  onOpen: (position: number) => void;
}

export function SheetGrid({ attempt, onOpen }: SheetGridProps): ReactElement {
  const { t } = useTranslation();
  // Looked up once, and not for each of 140 cells.
  const words = t('sitting.summary.cell', { returnObjects: true });

  const window = useWindowDimensions();
  // Worked out and not measured, so that the grid is drawn once.
  const width = Math.min(window.width, readableColumn.maxWidth) - 2 * space.md;
  const smallest = Math.max(TOUCH_TARGET, NUMBER_WIDTH * window.fontScale);
  const columns = Math.floor((width + GAP) / (smallest + GAP));
  const pitch = Math.floor((width + GAP) / columns);

  const total = attempt.answers.length;
  const [drawn, setDrawn] = useState(CELLS_PER_STEP);
  useEffect(() => {
    if (drawn < total) startTransition(() => setDrawn(drawn + CELLS_PER_STEP));
  }, [drawn, total]);

  return (
    <View
      // A spare point, or rounding to pixels could wrap each row's last cell.
      style={[styles.grid, { width: columns * pitch - GAP + 1 }]}
    >
      {attempt.answers.slice(0, drawn).map((answer, position) => {
        const answered = answer !== null;
        const marked = attempt.marked[position] ?? false;
        const current = position === attempt.position;
        const facts = [
          `${words.question} ${position + 1}`,
          answered ? words.answered : words.blank,
          marked && words.marked,
          current && words.current,
        ];
        return (
          <SheetCell
            key={position}
            position={position}
            label={facts.filter(Boolean).join(', ')}
            size={pitch - GAP}
            answered={answered}
            marked={marked}
            current={current}
            onOpen={onOpen}
          />
        );
      })}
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
