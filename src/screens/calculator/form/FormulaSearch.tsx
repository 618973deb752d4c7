import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SearchField } from '../../../component/controls/SearchField';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { EmptyState } from '../../../component/layout/EmptyState';
import { Formula } from '../../../component/math/Formula';
import { AppText, TEXT_VARIANTS } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { formulaSelected } from '../../../store/inputs/calculatorSlice';
import type { FormulaDefinition } from '../../../types/formula';
import { searchFormulas } from '../../../utils/formulas/searchFormulas';
import { useCalculatorControls } from '../CalculatorProvider';
import { OptionRow } from './OptionRow';

/** The other topics mount after the sheet's first frame. */
const INITIAL_TOPIC_COUNT = 2;

/** The content of the formula picker's sheet. */
export function FormulaSearch({ onSelect }: { onSelect(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { setting } = useCalculatorControls();
  const { isNarrow } = useWindowLayout();
  const [query, setQuery] = useState('');
  const topics = searchFormulas(query).slice(0, useDeferredValue(Infinity, INITIAL_TOPIC_COUNT));

  function renderRow({ id, name, description, equation }: FormulaDefinition): ReactElement {
    return (
      <OptionRow
        key={id}
        label={name}
        description={description}
        isSelected={id === setting.formulaId}
        testID={`calculator-formula-${id}`}
        onPress={() => {
          dispatch(formulaSelected(id));
          onSelect();
        }}
      >
        {!isNarrow && <Formula notation={equation} size={TEXT_VARIANTS.footnote.fontSize} />}
      </OptionRow>
    );
  }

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
          <View role="radiogroup" aria-label="Formulas">
            {topics.map(({ title, formulas }) => (
              <View key={title}>
                <AppText
                  variant="footnoteStrong"
                  color="textMuted"
                  role="heading"
                  style={styles.title}
                >
                  {title}
                </AppText>
                {formulas.map(renderRow)}
              </View>
            ))}
          </View>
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
  title: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
});
