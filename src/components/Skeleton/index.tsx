import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { paletteStyles, radius, space } from '../../theme';
import { Card } from '../Card';

const BREATHING: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Wraps the shapes that stand for loading content, and names them once. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, !isStill && BREATHING]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  round,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.block, round && styles.round, { width, height }]} />
  );
}

/** Cards shaped like a ListRow with an icon. */
export function SkeletonRows({
  count = 4,
}: {
  count?: number;
}): ReactElement[] {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} style={styles.row}>
      <SkeletonBlock round width={44} height={44} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="85%" height={10} />
      </View>
    </Card>
  ));
}

/** A card with a title over one block, such as a chart or a question. */
export function SkeletonCard({
  height = 96,
}: {
  height?: number;
}): ReactElement {
  return (
    <Card>
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={height} />
    </Card>
  );
}

const useStyles = paletteStyles(palette => ({
  group: { gap: space.gap },
  block: { borderRadius: radius.sm, backgroundColor: palette.divider },
  round: { borderRadius: radius.pill },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: space.sm },
}));
