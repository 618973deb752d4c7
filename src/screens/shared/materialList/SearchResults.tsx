import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { AppList } from '../../../component/layout/AppList';
import { SPACING } from '../../../component/theme/tokens';
import type { Material, MaterialCategory } from '../../../types/material';
import { EmptyMaterialList } from './EmptyMaterialList';
import { SortBar } from './SortBar';
import type { MaterialSearch } from './useMaterialSearch';

/** A keystroke also redraws the rows beyond the screen, so their number is kept small. */
const DRAW_DISTANCE = 100;

function getMaterialId(material: Material): string {
  return material.id;
}

interface SearchResultsProps extends Pick<
  MaterialSearch,
  'results' | 'category' | 'sortOrder' | 'hasText'
> {
  listRef: Ref<FlashListRef<Material>>;
  renderRow: ListRenderItem<Material>;
  header?: ReactNode;
  onCycleSortOrder(): void;
  onChangeCategory(category: MaterialCategory | null): void;
  onClearSearch(): void;
  onAddMaterial?(): void;
}

/** It takes no search text, so a keystroke that changes no result does not re-render the list. */
export const SearchResults = memo(function SearchResults({
  results,
  category,
  sortOrder,
  hasText,
  listRef,
  renderRow,
  header,
  onCycleSortOrder,
  onChangeCategory,
  onClearSearch,
  onAddMaterial,
}: SearchResultsProps): ReactElement {
  const { isShort } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // In landscape the keyboard leaves space for about one row, which the best match needs.
  const hasSortBar = results.length > 0 && !(isShort && isKeyboardVisible);
  return (
    <AppList
      ref={listRef}
      data={results}
      renderItem={renderRow}
      keyExtractor={getMaterialId}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {header}
          {hasSortBar && <SortBar sortOrder={sortOrder} onCycle={onCycleSortOrder} />}
        </>
      }
      ListEmptyComponent={
        <EmptyMaterialList
          category={category}
          hasText={hasText}
          onClearCategory={() => onChangeCategory(null)}
          onClearSearch={onClearSearch}
          onAddMaterial={onAddMaterial}
        />
      }
      ListEmptyComponentStyle={!isShort && styles.emptyList}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  emptyList: { paddingTop: SPACING.xl },
});
