import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_LARGE_FONT_SCALE,
  paletteStyles,
  readableColumn,
  scaled,
  space,
  TOUCH_TARGET,
} from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface TopBarProps {
  /** `large` heads a tab, and `band` a sitting. */
  variant?: 'centred' | 'large' | 'band';
  title?: string;
  /** In place of the title, such as a timer. */
  centre?: ReactNode;
  onBack?: () => void;
  /** Before the title, such as a close button or the mark. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Pinned under the title, such as a progress bar or a search field. */
  children?: ReactNode;
}

export function TopBar({
  variant = 'centred',
  title,
  centre,
  onBack,
  leading,
  actions,
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // Equal sides centre the title, but a long one must stop short of the actions.
  const [actionsWidth, setActionsWidth] = useState(TOUCH_TARGET);
  const isLarge = variant === 'large';
  const start = onBack ? (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => onBack()}
    />
  ) : (
    leading
  );
  return (
    // The band reaches up behind the status bar.
    <View
      style={
        variant === 'band' && [
          styles.band,
          { marginTop: -top, paddingTop: top },
        ]
      }
    >
      <View style={[styles.row, isLarge && styles.largeRow]}>
        {isLarge ? start : <View style={styles.side}>{start}</View>}
        {centre ??
          (!!title && (
            <AppText
              header
              variant={isLarge ? 'title' : 'subheading'}
              align={isLarge ? 'left' : 'center'}
              maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
              style={isLarge ? styles.largeTitle : styles.title}
            >
              {title}
            </AppText>
          ))}
        <View
          style={
            !isLarge && [styles.side, styles.end, { minWidth: actionsWidth }]
          }
        >
          <View
            onLayout={event =>
              setActionsWidth(
                Math.max(event.nativeEvent.layout.width, TOUCH_TARGET),
              )
            }
            style={styles.actions}
          >
            {actions}
          </View>
        </View>
      </View>
      {!!children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  band: { backgroundColor: palette.band },
  row: {
    ...readableColumn,
    minHeight: scaled(60),
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: scaled(6),
    paddingVertical: space.xs,
  },
  largeRow: { gap: scaled(10), paddingLeft: space.md },
  actions: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', minWidth: TOUCH_TARGET },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginHorizontal: space.xs },
  largeTitle: { flex: 1 },
  below: {
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.gap,
  },
}));
