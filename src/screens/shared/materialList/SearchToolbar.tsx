import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../../component/controls/FilterChips';
import { SearchField } from '../../../component/controls/SearchField';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { ErrorText } from '../../../component/text/ErrorText';
import { SPACING } from '../../../component/theme/tokens';
import type { MaterialCategory } from '../../../types/material';
import { MATERIAL_CATEGORIES } from '../../../utils/materials/materialGroups';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../utils/materials/searchMaterials';

const CategoryChips = memo(FilterChips<MaterialCategory>);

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
        <CategoryChips options={MATERIAL_CATEGORIES} value={category} onChange={onChangeCategory} />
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
