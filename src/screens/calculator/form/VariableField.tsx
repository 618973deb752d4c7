import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DECIMAL_INPUT_PROPS } from '../../../component/controls/AppTextInput';
import { TextField } from '../../../component/controls/TextField';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Variable } from '../../../types/formula';
import type { Medium } from '../../../types/material';
import { speakVariable } from '../../../utils/formulas/spokenText';
import { setFieldText } from '../../../utils/formulas/form/formValues';
import { getMediumLabel } from '../../../utils/materials/media';
import { parseDecimal } from '../../../utils/text/parseDecimal';
import { useCalculatorControls } from '../CalculatorProvider';
import { FillFromMaterialButton } from './FillFromMaterialButton';
import { QuantityLabel } from './QuantityLabel';

function renderAccessory(variable: Variable, medium?: Medium): ReactElement | undefined {
  if (variable.kind === 'index') {
    return <FillFromMaterialButton variable={variable} selectedMaterialId={medium?.materialId} />;
  }
  // The degree sign is the field's suffix instead.
  return variable.unit === '°' ? undefined : (
    <AppText aria-hidden variant="footnote" color="textMuted" style={styles.inset}>
      {variable.unit}
    </AppText>
  );
}

function needsDegreeSign({ unit }: Variable, text = ''): boolean {
  // Text that already ends with a degree sign does not parse with a second one.
  return unit === '°' && parseDecimal(`${text}°`) !== null;
}

interface VariableFieldProps {
  variable: Variable;
  /** Undefined while the field is untouched. */
  text?: string;
  /** The material that the field was filled from. */
  medium?: Medium;
  error?: string;
  style: ViewStyle;
}

export const VariableField = memo(function VariableField({
  variable,
  text,
  medium,
  error,
  style,
}: VariableFieldProps): ReactElement {
  const { updateForm } = useCalculatorControls();
  const { id, symbol, name, wavelengthNm } = variable;

  function changeText(changedText: string): void {
    updateForm(current => setFieldText(current, id, changedText));
  }

  function markTouched(): void {
    if (text === undefined) {
      changeText('');
    }
  }

  return (
    <View style={style}>
      <TextField
        {...DECIMAL_INPUT_PROPS}
        label={speakVariable(variable)}
        labelContent={<QuantityLabel symbol={symbol} name={name} />}
        suffix={needsDegreeSign(variable, text) ? '°' : undefined}
        accessory={renderAccessory(variable, medium)}
        value={text ?? ''}
        error={error}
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
    </View>
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.md },
  material: { marginTop: SPACING.xs },
});
