import {
  use,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { LayerShownContext } from '../Layer';
import { useContentPadding } from '../Page/contentPadding';

const TOP = { y: 0, animated: false };

interface SittingScrollProps {
  /** Of the question that it holds. */
  position?: number;
  children: ReactNode;
}

/** The content of a SittingPage. It scrolls clear of the banner, and always opens at its top. */
export function SittingScroll({
  position,
  children,
}: SittingScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useLayoutEffect(() => void scroll.current?.scrollTo(TOP), [position]);
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
      <RewindOnceHidden scroll={scroll} />
    </ScrollView>
  );
}

/** A component of its own, so that a turn of the page redraws nothing else. */
function RewindOnceHidden({
  scroll,
}: {
  scroll: RefObject<ScrollView | null>;
}): null {
  const isShown = useDeferredValue(use(LayerShownContext));
  useLayoutEffect(() => {
    if (!isShown) scroll.current?.scrollTo(TOP);
  }, [scroll, isShown]);
  return null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xs },
});
