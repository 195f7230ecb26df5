import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paletteStyles, readableColumn, space, usePalette } from '../../theme';
import { FootFade } from '../FootFade';
import { CoveredHeightContext } from './contentPadding';
import { PageBannerContext } from './PageBannerContext';
import { PageScroll, type ScrollOptions } from './PageScroll';

const GRADIENT_STOPS = [0, 0.3, 1] as const;
/** White by the time it meets a tab's footer, which then shows no edge. */
const SHORT_GRADIENT_STOPS = [0, 0.3, 0.75] as const;

interface PageProps extends ScrollOptions {
  topBar?: ReactNode;
  /** Pinned at the foot, above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Without the yellow gradient, as behind a question. */
  plain?: boolean;
  /** Off when the content is a PageList, or scrolls in some other way. */
  scroll?: boolean;
  /** For a page with a field in its content. Without it, a page opens sooner. */
  avoidKeyboard?: boolean;
  children: ReactNode;
}

export function Page({
  topBar,
  footer,
  plain,
  scroll = true,
  avoidKeyboard = false,
  children,
  ...scrollOptions
}: PageProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const banner = useContext(PageBannerContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const covered = tabBarHeight ?? insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const measureFooter = (event: LayoutChangeEvent): void =>
    setFooterHeight(event.nativeEvent.layout.height);
  const foot = !!footer && (
    <View style={[!isTab && styles.footer, { paddingBottom: covered }]}>
      {isTab && <FootFade above />}
      <View
        onLayout={avoidKeyboard ? measureFooter : undefined}
        style={styles.footerContent}
      >
        {footer}
      </View>
    </View>
  );
  return (
    <View
      role="main"
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {!plain && (
        <LinearGradient
          colors={palette.pageGradient}
          locations={isTab && footer ? SHORT_GRADIENT_STOPS : GRADIENT_STOPS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {topBar}
      <View style={styles.banner}>{banner}</View>
      <CoveredHeightContext value={footer ? 0 : covered}>
        {scroll ? (
          <PageScroll
            avoidKeyboard={avoidKeyboard}
            footerHeight={footer ? footerHeight : 0}
            {...scrollOptions}
          >
            {children}
          </PageScroll>
        ) : (
          <View style={[styles.fixed, scrollOptions.contentStyle]}>
            {children}
          </View>
        )}
      </CoveredHeightContext>
      {foot && avoidKeyboard ? (
        <KeyboardStickyView offset={{ opened: covered }}>
          {foot}
        </KeyboardStickyView>
      ) : (
        foot
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  banner: { ...readableColumn, paddingHorizontal: space.md },
  fixed: { ...readableColumn, flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.page,
  },
  footerContent: {
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
  },
}));
