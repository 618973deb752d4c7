import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { READABLE_WIDTH_STYLE, SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { formatCount } from '../../utils/text';
import { CategoryFilter } from './CategoryFilter';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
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
  const { isShort } = useWindowLayout();
  const listRef = useRef<FlashListRef<Material>>(null);
  useAnnouncement(hasText ? `${formatCount(results.length, 'material')} found` : null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category, sortOrder]);

  return (
    <View style={styles.container}>
      <View style={isShort ? styles.toolbarRow : styles.toolbarColumn}>
        <View style={isShort ? styles.sideSearch : styles.topSearch}>
          <SearchField text={text} onChangeText={search.changeText} />
        </View>
        <View style={isShort && styles.sideFilter}>
          <CategoryFilter selectedCategory={category} onChange={search.changeCategory} />
        </View>
      </View>
      <SearchResults
        results={results}
        category={category}
        sortOrder={sortOrder}
        hasText={hasText}
        listRef={listRef}
        renderRow={renderRow}
        header={header}
        onCycleSortOrder={search.cycleSortOrder}
        onClearSearch={search.clearSearch}
        onAddMaterial={onAddMaterial}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...READABLE_WIDTH_STYLE, flex: 1 },
  toolbarColumn: { gap: SPACING.xs },
  toolbarRow: { flexDirection: 'row' },
  topSearch: { paddingHorizontal: SPACING.md },
  sideSearch: { width: '44%', paddingLeft: SPACING.md },
  sideFilter: { flex: 1 },
});
