import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';

/**
 * FlashList otherwise scrolls to keep its first visible row in position after a search, an insertion
 * above that row or a change of the header's height.
 */
const NO_SCROLL_ANCHORING = { disabled: true };

/** FlashList renders a window of rows and twice this distance, on opening and after each search. */
const DRAW_DISTANCE = 80;

/** A `FlashList` with the width and padding of a `ScrollPage`. */
export function AppList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      style={READABLE_WIDTH_STYLE}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
});
