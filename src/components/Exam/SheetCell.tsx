import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { brand, paletteStyles, scaled, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

export type CellState = 'answered' | 'blank' | 'marked';

const NUMBER_TONES: Record<CellState, Tone> = {
  answered: 'onMain',
  blank: 'text',
  marked: 'onAccent',
};
const CORNER: number = scaled(10);
const RING_OFFSET = 5;

interface SheetCellProps {
  position: number;
  words: Record<CellState | 'question' | 'current', string>;
  size: number;
  answered: boolean;
  marked: boolean;
  current: boolean;
  onOpen: (position: number) => void;
}

export const SheetCell = memo(function SheetCell({
  position,
  words,
  size,
  answered,
  marked,
  current,
  onOpen,
}: SheetCellProps): ReactElement {
  const styles = useStyles();
  const fills = useCellFills();
  const state = marked ? 'marked' : answered ? 'answered' : 'blank';
  const facts = [
    `${words.question} ${position + 1}`,
    answered ? words.answered : words.blank,
    marked && words.marked,
    current && words.current,
  ];
  return (
    <Tappable
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={() => onOpen(position)}
      style={[styles.cell, fills[state], { width: size, height: size }]}
    >
      <AppText variant="label" tone={NUMBER_TONES[state]}>
        {position + 1}
      </AppText>
      {marked && (
        <View aria-hidden style={styles.flag}>
          <Flag size={10} color={brand.black} fill={brand.black} />
        </View>
      )}
      {marked && answered && <View style={styles.answerMark} />}
      {current && (
        <View
          style={[styles.ring, state === 'answered' && styles.edgelessRing]}
        />
      )}
    </Tappable>
  );
});

export const useCellFills = paletteStyles(palette => ({
  answered: { backgroundColor: palette.main },
  blank: { borderWidth: 1, borderColor: palette.edge },
  marked: {
    backgroundColor: palette.accent,
    borderWidth: 1,
    borderColor: palette.onAccent,
  },
}));

const useStyles = paletteStyles(palette => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
  },
  flag: { position: 'absolute', top: 3, right: 3 },
  answerMark: {
    position: 'absolute',
    bottom: 5,
    width: 14,
    height: 3,
    borderRadius: 2,
    backgroundColor: palette.onAccent,
  },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: CORNER + RING_OFFSET - 1,
    borderColor: palette.main,
  },
  edgelessRing: { inset: 1 - RING_OFFSET },
}));
