import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { READABLE_WIDTH_STYLE } from '../../../component/theme/tokens';
import type { Material } from '../../../types/material';
import { formatCount } from '../../../utils/text/text';
import type { MaterialSelection } from './MaterialRow';
import { SearchResults } from './SearchResults';
import { SearchToolbar } from './SearchToolbar';
import { useMaterialSearch, type MaterialSearch } from './useMaterialSearch';

interface MaterialListProps extends MaterialSelection {
  mode: 'browse' | 'pick';
  /** The header scrolls with the rows. */
  renderHeader(search: MaterialSearch): ReactNode;
  onAddMaterial?(): void;
}

/** The searchable list of the Materials tab and of the picker. */
export function MaterialList({ renderHeader, ...listProps }: MaterialListProps): ReactElement {
  const search = useMaterialSearch();
  const { typedText, text, changeText, ...resultProps } = search;
  const { category, sortOrder, hasText, results } = search;
  const listRef = useRef<FlashListRef<Material>>(null);
  useAnnouncement(hasText ? `${formatCount(results.length, 'material')} found` : null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category, sortOrder]);

  return (
    <View style={styles.container}>
      <SearchToolbar
        text={typedText}
        category={category}
        onChangeText={changeText}
        onChangeCategory={search.changeCategory}
      />
      <SearchResults
        {...listProps}
        {...resultProps}
        listRef={listRef}
        header={renderHeader(search)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...READABLE_WIDTH_STYLE, flex: 1 },
});
