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
  const hasPickers = trailingChoices.length > 0;
  const noteText = note !== undefined && (
    <AppText variant="footnote" color="textMuted" style={styles.note}>
      {note}.
    </AppText>
  );

  return (
    <View key={setting.formulaId} style={styles.form}>
      {leadingChoices.map(renderChoice)}
      <UnknownSelector />
      <FieldGrid />
      {hasPickers && noteText}
      <View style={styles.footer}>
        <View style={styles.footerStart}>
          {hasPickers ? trailingChoices.map(renderChoice) : noteText}
        </View>
        <ClearButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  note: { flexShrink: 1, paddingHorizontal: SPACING.xs },
  // The touch targets of the pills are taller than the pills.
  footer: { flexDirection: 'row', alignItems: 'flex-start', marginVertical: -SPACING.xs },
  footerStart: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
});
