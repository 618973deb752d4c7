import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout, type WindowLayout } from '../../../component/hooks/useWindowLayout';
import { SPACING } from '../../../component/theme/tokens';
import type { FormValues } from '../../../types/calculator';
import { hasFieldText } from '../../../utils/formulas/form/readForm';
import { getFormula } from '../../../utils/formulas/formulas';
import {
  getKnownVariables,
  getOutputs,
  getResultQuantities,
  getVariables,
} from '../../../utils/formulas/quantities';
import { useCalculatorControls, useCalculatorValues } from '../CalculatorProvider';
import { OutputList, ResultField } from './ResultField';
import { VariableField } from './VariableField';

/** Returns the number of characters that a field of half width shows. */
function getHalfWidthTextLength({ isTablet, isNarrow, isShort }: WindowLayout): number {
  if (isTablet) {
    return 16;
  }
  return isNarrow || isShort ? 5 : 7;
}

/** A clipped number reads as a different number, so a long one puts the fields in one column. */
function needsFullWidth(form: FormValues, layout: WindowLayout): boolean {
  const maxLength = getHalfWidthTextLength(layout);
  return (
    layout.hasLargeText ||
    getFormula(form.formulaId).hasLongValues ||
    getKnownVariables(form).some(({ id }) => (form.texts[id] ?? '').length > maxLength)
  );
}

export function FieldGrid(): ReactElement {
  const { form, errors } = useCalculatorValues();
  const { setting } = useCalculatorControls();
  const [mainResult] = getResultQuantities(form);
  const outputs = getOutputs(form)
    .filter(({ id }) => id !== mainResult?.id)
    .filter(({ requiredVariableId: id }) => id === undefined || hasFieldText(form, id));
  const cellStyle = needsFullWidth(form, useWindowLayout()) ? styles.fullCell : styles.halfCell;
  const resultField = mainResult && (
    <ResultField key={mainResult.id} quantity={mainResult} style={cellStyle} />
  );

  return (
    <View style={styles.grid}>
      {getVariables(setting).map(variable =>
        variable.id === setting.solveFor ? (
          resultField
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
      {setting.solveFor === null && resultField}
      {outputs.length > 0 && <OutputList outputs={outputs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  fullCell: { width: '100%' },
});
