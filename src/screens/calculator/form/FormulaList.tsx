import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Formula } from '../../../component/math/Formula';
import { AppText, TEXT_VARIANTS } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { formulaSelected } from '../../../store/inputs/calculatorSlice';
import type { FormulaDefinition } from '../../../types/formula';
import type { FormulaTopic } from '../../../utils/formulas/formulaTopics';
import { useCalculatorControls } from '../CalculatorProvider';
import { OptionRow } from './OptionRow';

interface FormulaListProps {
  topics: readonly FormulaTopic[];
  /** Shows each equation under its name, instead of the description. */
  isStacked?: boolean;
  /** A row's ID is `<testID>-<formula ID>`. */
  testID: string;
  /** Called after a formula is selected. */
  onSelect?(): void;
}

export function FormulaList({
  topics,
  isStacked,
  testID,
  onSelect,
}: FormulaListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { setting } = useCalculatorControls();
  const { isNarrow } = useWindowLayout();
  const equationSize = TEXT_VARIANTS[isStacked ? 'body' : 'footnote'].fontSize;

  function renderRow({ id, name, description, equation }: FormulaDefinition): ReactElement {
    return (
      <OptionRow
        key={id}
        label={name}
        description={isStacked ? undefined : description}
        isSelected={id === setting.formulaId}
        isStacked={isStacked}
        testID={`${testID}-${id}`}
        onPress={() => {
          dispatch(formulaSelected(id));
          onSelect?.();
        }}
      >
        {!isNarrow && <Formula notation={equation} size={equationSize} />}
      </OptionRow>
    );
  }

  return (
    <View role="radiogroup" aria-label="Formulas">
      {topics.map(({ title, formulas }) => (
        <View key={title}>
          <AppText variant="footnoteStrong" color="textMuted" role="heading" style={styles.title}>
            {title}
          </AppText>
          {formulas.map(renderRow)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
