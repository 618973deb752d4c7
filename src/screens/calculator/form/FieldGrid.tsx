import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout, type WindowLayout } from '../../../component/hooks/useWindowLayout';
import { SPACING } from '../../../component/theme/tokens';
import type { FormValues } from '../../../types/calculator';
import { hasFieldText } from '../../../utils/formulas/form/readForm';
import { getFormula } from '../../../utils/formulas/formulas';
import { getKnownVariables, getOutputs, getVariables } from '../../../utils/formulas/quantities';
import { useCalculatorControls, useCalculatorValues } from '../CalculatorProvider';
import { ResultField } from './ResultField';
import { VariableField } from './VariableField';

/** The number of characters that a field of half width shows. */
const HALF_WIDTH_TEXT_LENGTH = { compact: 5, regular: 7 };

/** A clipped number reads as a different number, so a long one puts the fields in one column. */
function needsFullWidth(
  form: FormValues,
  { hasLargeText, isNarrow, isShort }: WindowLayout,
): boolean {
  const maxLength = HALF_WIDTH_TEXT_LENGTH[isNarrow || isShort ? 'compact' : 'regular'];
  return (
    hasLargeText ||
    getFormula(form.formulaId).hasLongValues ||
    getKnownVariables(form).some(({ id }) => (form.texts[id] ?? '').length > maxLength)
  );
}

export function FieldGrid(): ReactElement {
  const { form, errors } = useCalculatorValues();
  const { setting } = useCalculatorControls();
  // With stable variables, a keystroke re-renders only its own `VariableField`.
  const variables = useMemo(() => getVariables(setting), [setting]);
  const unknown = getVariables(form).find(({ id }) => id === form.solveFor);
  const outputs = getOutputs(form).filter(
    ({ requiredVariableId: id }) => id === undefined || hasFieldText(form, id),
  );
  const cellStyle = needsFullWidth(form, useWindowLayout()) ? styles.fullCell : styles.halfCell;

  return (
    <View style={styles.grid}>
      {variables.map(variable =>
        variable.id === unknown?.id ? (
          <ResultField key={variable.id} quantity={unknown} style={cellStyle} />
        ) : (
          <VariableField
            key={variable.id}
            variable={variable}
            text={form.texts[variable.id]}
            medium={form.media[variable.id]}
            error={errors?.[variable.id]}
            style={cellStyle}
          />
        ),
      )}
      {outputs.map(output => (
        <ResultField key={output.id} quantity={output} style={cellStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  fullCell: { width: '100%' },
});
