import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { READABLE_WIDTH_STYLE } from '../../../component/theme/tokens';
import type { Material } from '../../../types/material';
import { formatCount } from '../../../utils/text/text';
import { SearchResults } from './SearchResults';
import { SearchToolbar } from './SearchToolbar';
import type { MaterialSearch } from './useMaterialSearch';

interface MaterialListProps {
  search: MaterialSearch;
  /** Memoize it: every row re-renders when its identity changes. */
  renderRow: ListRenderItem<Material>;
  /** Shown above the rows, and scrolls with them. */
  header?: ReactNode;
  onAddMaterial?(): void;
}

/** The searchable list of the Materials tab and of the picker. */
export function MaterialList({
  search,
  renderRow,
  header,
  onAddMaterial,
}: MaterialListProps): ReactElement {
  const { text, category, sortOrder, hasText, results } = search;
  const listRef = useRef<FlashListRef<Material>>(null);
  useAnnouncement(hasText ? `${formatCount(results.length, 'material')} found` : null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category, sortOrder]);

  return (
    <View style={styles.container}>
      <SearchToolbar
        text={search.typedText}
        category={category}
        onChangeText={search.changeText}
        onChangeCategory={search.changeCategory}
      />
      <SearchResults
        results={results}
        category={category}
        sortOrder={sortOrder}
        hasText={hasText}
        listRef={listRef}
        renderRow={renderRow}
        header={header}
        onCycleSortOrder={search.cycleSortOrder}
        onChangeCategory={search.changeCategory}
        onClearSearch={search.clearSearch}
        onAddMaterial={onAddMaterial}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...READABLE_WIDTH_STYLE, flex: 1 },
});
