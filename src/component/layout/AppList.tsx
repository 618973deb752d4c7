import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/**
 * FlashList otherwise scrolls to keep its first visible row in position after a search, an insertion
 * above that row or a change of the header's height.
 */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A `FlashList` that keeps its scroll offset, and whose rows take a tap with the keyboard open. */
export function AppList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
