import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { formCleared } from '../../../store/inputs/calculatorSlice';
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

export function CalculatorForm(): ReactElement {
  const { setting } = useCalculatorControls();
  const { choices = [] } = getFormula(setting.formulaId);
  const { note } = getModel(setting);

  function renderChoices(isAlwaysShown: boolean): ReactElement[] {
    return choices
      .filter(choice => Boolean(choice.isAlwaysShown) === isAlwaysShown)
      .map(choice => <ChoicePicker key={choice.id} choice={choice} />);
  }

  return (
    <View key={setting.formulaId} style={styles.form}>
      {renderChoices(true)}
      <UnknownSelector />
      <FieldGrid />
      {note !== undefined && (
        <AppText variant="footnote" color="textMuted" style={styles.note}>
          {note}
        </AppText>
      )}
      <View style={styles.actions}>
        <View style={styles.choices}>{renderChoices(false)}</View>
        <ClearButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  // The touch targets of the pills are taller than the pills.
  actions: { flexDirection: 'row', alignItems: 'flex-start', marginVertical: -SPACING.xs },
  note: { paddingHorizontal: SPACING.xs },
  choices: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
});
