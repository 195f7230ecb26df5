import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { paletteStyles, space } from '../../theme';
import { Page } from '../Page';
import { CoveredHeightContext } from '../Page/contentPadding';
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

const useStyles = paletteStyles(palette => ({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    backgroundColor: palette.page,
  },
}));
