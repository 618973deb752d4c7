import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { READABLE_WIDTH_STYLE, SPACING } from '../../component/theme/tokens';
import type { Material } from '../../types/material';
import { formatCount } from '../../utils/text';
import { CategoryFilter } from './CategoryFilter';
import { EmptyMaterialList } from './EmptyMaterialList';
import { SearchField } from './SearchField';
import { SortBar } from './SortBar';
import type { MaterialSearch } from './useMaterialSearch';

/** FlashList otherwise follows the first visible row to its position among the new results. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** A keystroke also redraws the rows beyond the screen, so their number is kept small. */
const DRAW_DISTANCE = 100;

function getMaterialId(material: Material): string {
  return material.id;
}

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
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const listRef = useRef<FlashListRef<Material>>(null);
  useAnnouncement(hasText ? `${formatCount(results.length, 'material')} found` : null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category, sortOrder]);

  // In landscape the keyboard leaves room for about one row, which the best match needs.
  const hasSortBar = results.length > 0 && !(isShort && isKeyboardVisible);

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
      <FlashList
        ref={listRef}
        data={results}
        renderItem={renderRow}
        keyExtractor={getMaterialId}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            {header}
            {hasSortBar && <SortBar sortOrder={sortOrder} onCycle={search.cycleSortOrder} />}
          </>
        }
        ListEmptyComponent={<EmptyMaterialList search={search} onAddMaterial={onAddMaterial} />}
        contentContainerStyle={styles.listContent}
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
  listContent: { paddingBottom: SPACING.lg },
});
