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

function renderAccessory(variable: Variable): ReactElement | undefined {
  if (variable.kind === 'index') {
    return <FillFromMaterialButton variable={variable} />;
  }
  // The degree sign is the field's suffix instead.
  return variable.unit === '°' ? undefined : (
    <AppText aria-hidden variant="footnote" color="textMuted" style={styles.inset}>
      {variable.unit}
    </AppText>
  );
}

function needsDegreeSign({ unit }: Variable, text = ''): boolean {
  return unit === '°' && text.trim() !== '' && !text.includes('°');
}

export function VariableField({ variable }: { variable: Variable }): ReactElement {
  const { form, errors, updateForm } = useCalculator();
  const { id, symbol, name, wavelengthNm } = variable;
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
        suffix={needsDegreeSign(variable, text) ? '°' : undefined}
        accessory={renderAccessory(variable)}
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
