import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { ErrorText } from '../../../component/text/ErrorText';
import { SPACING } from '../../../component/theme/tokens';
import type { MaterialCategory } from '../../../types/material';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../utils/materials/searchMaterials';
import { CategoryFilter } from './CategoryFilter';
import { SearchField } from '../../../component/controls/SearchField';

interface SearchToolbarProps {
  text: string;
  category: MaterialCategory | null;
  onChangeText(text: string): void;
  onChangeCategory(category: MaterialCategory | null): void;
}

export const SearchToolbar = memo(function SearchToolbar({
  text,
  category,
  onChangeText,
  onChangeCategory,
}: SearchToolbarProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={isShort ? styles.row : styles.column}>
      <View style={isShort ? styles.sideSearch : styles.topSearch}>
        <SearchField
          label="Search materials"
          placeholder="Search by name or index"
          testID="materials-search"
          text={text}
          onChangeText={onChangeText}
        />
        {text.length > MAX_SEARCH_TEXT_LENGTH && (
          <ErrorText message={`Use ${MAX_SEARCH_TEXT_LENGTH} characters or fewer`} />
        )}
      </View>
      <View style={isShort && styles.sideFilter}>
        <CategoryFilter selectedCategory={category} onChange={onChangeCategory} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  topSearch: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  sideSearch: { width: '44%', paddingLeft: SPACING.md },
  sideFilter: { flex: 1, marginLeft: SPACING.sm },
});
