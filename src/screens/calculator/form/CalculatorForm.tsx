import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { formCleared } from '../../../store/inputs/calculatorSlice';
import type { Choice } from '../../../types/formula';
import { hasTypedText } from '../../../utils/formulas/form/formValues';
import { getFormula } from '../../../utils/formulas/formulas';
import { getModel } from '../../../utils/formulas/quantities';
import { useCalculatorControls, useDeferredCalculatorValues } from '../CalculatorProvider';
import { ChoicePicker } from './ChoicePicker';
import { FieldGrid } from './FieldGrid';
import { UnknownSelector } from './UnknownSelector';

function ClearButton(): ReactElement {
  const { form, errors } = useDeferredCalculatorValues();
  const dispatch = useAppDispatch();
  return (
    <PillButton
      label="Clear"
      spokenLabel="Clear the form"
      variant="link"
      disabled={!hasTypedText(form) && errors === undefined}
      onPress={() => dispatch(formCleared())}
    />
  );
}

function renderChoice(choice: Choice): ReactElement {
  return <ChoicePicker key={choice.id} choice={choice} />;
}

export function CalculatorForm(): ReactElement {
  const { setting } = useCalculatorControls();
  const { choices = [] } = getFormula(setting.formulaId);
  const { note } = getModel(setting);
  const leadingChoices = choices.filter(choice => choice.isAlwaysShown);
  const trailingChoices = choices.filter(choice => !choice.isAlwaysShown);
  // The note shares the row of Clear unless pickers do.
  const noteStyle = trailingChoices.length === 0 ? styles.inlineNote : styles.fullNote;

  return (
    <View key={setting.formulaId} style={styles.form}>
      {leadingChoices.map(renderChoice)}
      <UnknownSelector />
      <FieldGrid />
      <View style={styles.footer}>
        {note !== undefined && (
          <AppText variant="footnote" color="textMuted" style={noteStyle}>
            {note}
          </AppText>
        )}
        {trailingChoices.map(renderChoice)}
        <View style={styles.clear}>
          <ClearButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    // The touch targets of the pills are taller than the pills.
    marginVertical: -SPACING.xs,
  },
  inlineNote: { flex: 1, padding: SPACING.xs },
  fullNote: { width: '100%', padding: SPACING.xs },
  clear: { marginLeft: 'auto' },
});
