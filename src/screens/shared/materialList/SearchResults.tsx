import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { AppList } from '../../../component/layout/AppList';
import { SPACING } from '../../../component/theme/tokens';
import type { Material } from '../../../types/material';
import { EmptyMaterialList } from './EmptyMaterialList';
import { MaterialRow, type MaterialSelection } from './MaterialRow';
import { SortBar } from './SortBar';
import type { MaterialSearch } from './useMaterialSearch';

interface SearchResultsProps
  extends MaterialSelection, Omit<MaterialSearch, 'typedText' | 'text' | 'changeText'> {
  listRef: Ref<FlashListRef<Material>>;
  mode: 'browse' | 'pick';
  header: ReactNode;
  onAddMaterial?(): void;
}

/** It takes no search text, so a keystroke that changes no result does not re-render the list. */
export const SearchResults = memo(function SearchResults({
  results,
  category,
  sortOrder,
  hasText,
  cycleSortOrder,
  changeCategory,
  clearSearch,
  listRef,
  mode,
  header,
  selectedMaterialId,
  getUnavailableReason,
  onSelect,
  onAddMaterial,
}: SearchResultsProps): ReactElement {
  const { isShort, hasLargeText } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // In landscape the keyboard leaves space for about one row, which the best match needs.
  const hasSortBar = results.length > 0 && !(isShort && isKeyboardVisible);
  const renderRow = useCallback<ListRenderItem<Material>>(
    ({ item }) => (
      <MaterialRow
        material={item}
        mode={mode}
        isSelected={item.id === selectedMaterialId}
        unavailableReason={getUnavailableReason?.(item) ?? null}
        hasLargeText={hasLargeText}
        onSelect={onSelect}
      />
    ),
    [mode, selectedMaterialId, getUnavailableReason, hasLargeText, onSelect],
  );

  return (
    <AppList
      ref={listRef}
      data={results}
      renderItem={renderRow}
      keyExtractor={material => material.id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {header}
          {hasSortBar && <SortBar sortOrder={sortOrder} onCycle={cycleSortOrder} />}
        </>
      }
      ListEmptyComponent={
        <EmptyMaterialList
          category={category}
          hasText={hasText}
          onClearCategory={() => changeCategory(null)}
          onClearSearch={clearSearch}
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
