import type { ReactElement, ReactNode, Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { readableColumn, space, usePalette } from '../../theme';
import { useContentPadding } from './contentPadding';

/** Under the caret: the rest of the field, and its error. */
const FIELD_FOOT = 72;

export interface ScrollOptions {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

interface PageScrollProps extends ScrollOptions {
  avoidKeyboard: boolean;
  footerHeight: number;
  children: ReactNode;
}

export function PageScroll({
  scrollRef,
  onRefresh,
  refreshing = false,
  contentStyle,
  avoidKeyboard,
  footerHeight,
  children,
}: PageScrollProps): ReactElement {
  const palette = usePalette();
  const padding = useContentPadding();
  const scrolling: ScrollViewProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={palette.text}
      />
    ),
    contentContainerStyle: [styles.content, padding, contentStyle],
    children,
  };
  return avoidKeyboard ? (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + FIELD_FOOT}
      {...scrolling}
    />
  ) : (
    <ScrollView ref={scrollRef} {...scrolling} />
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, gap: space.gap },
});
