import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SearchField } from '../../../component/controls/SearchField';
import { EmptyState } from '../../../component/layout/EmptyState';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';
import { searchFormulas } from '../../../utils/formulas/searchFormulas';
import { FormulaList } from './FormulaList';

/** The content of the formula picker's sheet. */
export function FormulaSearch({ onSelect }: { onSelect(): void }): ReactElement {
  const [query, setQuery] = useState('');
  const topics = searchFormulas(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search formulas"
          placeholder="Search: fish, dioptre, sound…"
          testID="calculator-search"
          text={query}
          onChangeText={setQuery}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      >
        {topics.length > 0 ? (
          <FormulaList topics={topics} testID="calculator-formula" onSelect={onSelect} />
        ) : (
          <EmptyState
            drawing={<Icon name="function-variant" color="textMuted" size={48} />}
            message="No formula matches. Try one word from your question."
            actionLabel="Clear search"
            onAction={() => setQuery('')}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
});
