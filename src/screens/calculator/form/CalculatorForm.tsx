import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { AppText } from '../../../component/text/AppText';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import { createEmptyForm, hasTypedText } from '../../../utils/formulas/form/formValues';
import { FORMULAS } from '../../../utils/formulas/formulas';
import { useCalculatorControls, useCalculatorValues } from '../CalculatorProvider';
import { ChoicePicker } from './ChoicePicker';
import { FieldGrid } from './FieldGrid';
import { UnknownSelector } from './UnknownSelector';

const MemoizedPillButton = memo(PillButton);

function ClearButton(): ReactElement {
  const { form, errors } = useCalculatorValues();
  const { updateForm } = useCalculatorControls();
  const clearForm = useCallback(() => updateForm(createEmptyForm), [updateForm]);
  return (
    <MemoizedPillButton
      label="Clear"
      spokenLabel="Clear the form"
      variant="link"
      disabled={!hasTypedText(form) && errors === undefined}
      onPress={clearForm}
    />
  );
}

export function CalculatorForm(): ReactElement {
  const { formulaId } = useCalculatorControls().setting;
  const { choices, note } = FORMULAS[formulaId];
  return (
    <View key={formulaId} style={styles.form}>
      <UnknownSelector />
      <FieldGrid />
      <View style={styles.actions}>
        <View style={styles.choices}>
          {choices?.map(choice => (
            <ChoicePicker key={choice.id} choice={choice} />
          ))}
          {note !== undefined && (
            <AppText
              variant="footnote"
              color="textMuted"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.note}
            >
              {note}
            </AppText>
          )}
        </View>
        <ClearButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  // The touch targets of the pills are taller than the pills.
  actions: { flexDirection: 'row', alignItems: 'flex-start', marginVertical: -SPACING.xs },
  note: { paddingLeft: SPACING.xs },
  choices: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
});
