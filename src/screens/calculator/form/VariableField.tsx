import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DECIMAL_INPUT_PROPS } from '../../../component/controls/AppTextInput';
import { TextField } from '../../../component/controls/TextField';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Variable } from '../../../types/formula';
import { speakVariable } from '../../../utils/formulas/spokenText';
import { setFieldText } from '../../../utils/formulas/form/formValues';
import { getMediumLabel } from '../../../utils/media';
import { useCalculator } from '../CalculatorProvider';
import { FillFromMaterialButton } from './FillFromMaterialButton';
import { QuantityLabel } from './QuantityLabel';

function UnitLabel({ unit }: { unit: string }): ReactElement {
  return (
    <AppText aria-hidden variant="footnote" color="textMuted" style={styles.inset}>
      {unit === '°' ? 'deg' : unit}
    </AppText>
  );
}

export function VariableField({ variable }: { variable: Variable }): ReactElement {
  const { form, errors, updateForm } = useCalculator();
  const { id, symbol, name, unit, kind, wavelengthNm } = variable;
  const text = form.texts[id];
  const medium = form.media[id];

  function changeText(changedText: string): void {
    updateForm(current => setFieldText(current, id, changedText));
  }

  function markTouched(): void {
    if (text === undefined) {
      changeText('');
    }
  }

  return (
    <>
      <TextField
        {...DECIMAL_INPUT_PROPS}
        label={speakVariable(variable)}
        labelContent={<QuantityLabel symbol={symbol} name={name} />}
        accessory={
          kind === 'index' ? (
            <FillFromMaterialButton variable={variable} />
          ) : (
            <UnitLabel unit={unit} />
          )
        }
        value={text ?? ''}
        error={errors?.[id]}
        testID={`calculator-input-${id}`}
        onChangeText={changeText}
        onBlur={markTouched}
      />
      {medium !== undefined && (
        <AppText variant="caption" color="textMuted" style={[styles.inset, styles.material]}>
          {getMediumLabel(medium)}
          {wavelengthNm !== undefined && ` at ${wavelengthNm} nm`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.md },
  material: { marginTop: SPACING.xs },
});
