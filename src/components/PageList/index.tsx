import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useContentPadding } from '../Page/contentPadding';

/** How far past the screen rows are drawn: the library's figure for phones. */
const DRAW_DISTANCE = 250;

interface PageListProps<Item> extends Omit<
  FlashListProps<Item>,
  'contentContainerStyle'
> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list of cards inside `<Page scroll={false}>`, spaced as a page is. */
export function PageList<Item>(listProps: PageListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      // Or a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={useContentPadding()}
      {...listProps}
    />
  );
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  header: { gap: space.gap, paddingBottom: space.gap },
  footer: { gap: space.gap, paddingTop: space.gap },
  gap: { height: space.gap },
});
