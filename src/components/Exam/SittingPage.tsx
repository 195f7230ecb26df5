import {
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { paletteStyles, space } from '../../theme';
import { Page } from '../Page';
import {
  CoveredHeightContext,
  useContentPadding,
} from '../Page/contentPadding';
import { PageBannerContext } from '../Page/PageBannerContext';

interface SittingPageProps {
  topBar: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A page whose banner floats at its foot, so that a flaky network moves nothing under a finger. */
export function SittingPage({
  topBar,
  footer,
  children,
}: SittingPageProps): ReactElement {
  const styles = useStyles();
  const banner = useContext(PageBannerContext);
  // It never shrinks, which would shift a page that is scrolled to its end.
  const [bannerRoom, setBannerRoom] = useState(0);
  return (
    <PageBannerContext value={null}>
      <Page plain scroll={false} topBar={topBar} footer={footer}>
        <CoveredHeightContext value={bannerRoom}>
          {children}
        </CoveredHeightContext>
        <View
          onLayout={({ nativeEvent }) =>
            setBannerRoom(Math.max(bannerRoom, nativeEvent.layout.height))
          }
          style={styles.banner}
        >
          {banner}
        </View>
      </Page>
    </PageBannerContext>
  );
}

interface SittingScrollProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The content of a SittingPage, which scrolls clear of its banner. */
export function SittingScroll({
  ref,
  children,
}: SittingScrollProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = paletteStyles(palette => ({
  content: { flexGrow: 1, gap: space.xs },
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    backgroundColor: palette.page,
  },
}));
