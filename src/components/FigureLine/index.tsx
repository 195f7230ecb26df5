import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { scaled, space } from '../../theme';
import { AppText } from '../AppText';
import { WrapRow } from '../WrapRow';

/** Room for "Otorinolaringoiatria", so that large text breaks no word. */
const NARROWEST_TITLE: number = scaled(150);

interface FigureLineProps {
  title: string;
  /** The figure, with any icon. */
  children: ReactNode;
}

/** A name with its figure on the right, or under it when there is no room. */
export function FigureLine({ title, children }: FigureLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <WrapRow justify="flex-end" style={styles.line}>
      <AppText
        style={[styles.title, { flexBasis: NARROWEST_TITLE * fontScale }]}
      >
        {title}
      </AppText>
      <View style={styles.figure}>{children}</View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.xs, rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  figure: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
});
