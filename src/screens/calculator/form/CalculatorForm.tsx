import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { useWindowLayout, type WindowLayout } from '../../../component/hooks/useWindowLayout';
import { SPACING } from '../../../component/theme/tokens';
import {
  createEmptyForm,
  hasTypedText,
  type FormValues,
} from '../../../utils/formulas/form/formValues';
import { FORMULAS } from '../../../utils/formulas/formulas';
import { getKnownVariables, getOutputs, getVariables } from '../../../utils/formulas/solveFormula';
import { useCalculator } from '../CalculatorProvider';
import { ChoicePicker } from './ChoicePicker';
import { ResultField } from './ResultField';
import { UnknownSelector } from './UnknownSelector';
import { useSolutionAlerts } from './useSolutionAlerts';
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
    FORMULAS[form.formulaId].hasLongValues ||
    getKnownVariables(form).some(({ id }) => (form.texts[id] ?? '').length > maxLength)
  );
}

export function CalculatorForm(): ReactElement {
  const { form, errors, updateForm } = useCalculator();
  const cellStyle = needsFullWidth(form, useWindowLayout()) ? styles.fullCell : styles.halfCell;
  useSolutionAlerts();

  return (
    <View key={form.formulaId} style={styles.form}>
      <UnknownSelector />
      <View style={styles.fields}>
        {getVariables(form).map(variable => (
          <View key={variable.id} style={cellStyle}>
            {variable.id === form.solveFor ? (
              <ResultField quantity={variable} />
            ) : (
              <VariableField variable={variable} />
            )}
          </View>
        ))}
        {getOutputs(form).map(output => (
          <View key={output.id} style={cellStyle}>
            <ResultField quantity={output} />
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <View style={styles.choices}>
          {FORMULAS[form.formulaId].choices?.map(choice => (
            <ChoicePicker key={choice.id} choice={choice} />
          ))}
        </View>
        <PillButton
          label="Clear"
          spokenLabel="Clear the form"
          variant="link"
          disabled={!hasTypedText(form) && errors === undefined}
          onPress={() => updateForm(createEmptyForm)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  fullCell: { width: '100%' },
  // The touch targets of the pills are taller than the pills.
  actions: { flexDirection: 'row', alignItems: 'flex-start', marginVertical: -SPACING.xs },
  choices: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
