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
import { PageBannerContext } from '../Page/PageBannerContext';

interface SittingPageProps {
  topBar: ReactNode;
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A page whose banner floats at its foot, so that a flaky network moves nothing under a finger. */
export function SittingPage({
  topBar,
  footer,
  scrollRef,
  children,
}: SittingPageProps): ReactElement {
  const styles = useStyles();
  const banner = useContext(PageBannerContext);
  // It never shrinks, which would shift a page that is scrolled to its end.
  const [bannerRoom, setBannerRoom] = useState(0);
  return (
    <PageBannerContext value={null}>
      <Page
        plain
        scroll={false}
        avoidKeyboard={false}
        topBar={topBar}
        footer={footer}
      >
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.md + bannerRoom },
          ]}
        >
          {children}
        </ScrollView>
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
  content: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    backgroundColor: palette.page,
  },
}));
