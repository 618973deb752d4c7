import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { IconButton } from '../../../component/controls/IconButton';
import { NumberField } from '../../../component/controls/NumberField';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Variable } from '../../../types/formula';
import type { Medium } from '../../../types/material';
import { acceptsInfinity, INFINITY_SIGN } from '../../../utils/formulas/infinity';
import { speakVariable } from '../../../utils/formulas/spokenText';
import { setFieldText } from '../../../utils/formulas/form/formValues';
import { getMediumLabel } from '../../../utils/materials/media';
import { parseNumber } from '../../../utils/text/parseDecimal';
import { listOtherUnits } from '../../../utils/text/units';
import { useCalculatorControls } from '../CalculatorProvider';
import { FillFromMaterialButton } from './FillFromMaterialButton';
import { QuantityLabel } from './QuantityLabel';
import { UnitButton } from './UnitButton';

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
  const { id, symbol, name, unit, isOptional, wavelengthNm } = variable;

  function changeText(changedText: string): void {
    updateForm(current => setFieldText(current, id, changedText));
  }

  function markTouched(): void {
    if (text === undefined) {
      changeText('');
    }
  }

  function renderAccessory(): ReactElement | undefined {
    if (variable.kind === 'index') {
      return <FillFromMaterialButton variable={variable} selectedMaterialId={medium?.materialId} />;
    }
    const parsedNumber = parseNumber(text ?? '', unit);
    const hasTypedUnit = parsedNumber.kind === 'valid' && parsedNumber.typedUnit !== null;
    // The degree sign is the field's suffix instead.
    if (unit === '°' || unit === '' || text === INFINITY_SIGN || hasTypedUnit) {
      return undefined;
    }
    if (parsedNumber.kind === 'valid' && listOtherUnits(unit).length > 0) {
      return <UnitButton variable={variable} />;
    }
    return (
      <View style={styles.accessory}>
        {acceptsInfinity(variable) && !text && (
          <IconButton
            icon="infinity"
            label={`Set to infinity: ${name}`}
            color="accentText"
            onPress={() => changeText(INFINITY_SIGN)}
          />
        )}
        <AppText aria-hidden variant="footnote" color="textMuted">
          {unit}
        </AppText>
      </View>
    );
  }

  return (
    <View style={style}>
      <NumberField
        unit={unit}
        label={speakVariable(variable) + (isOptional ? ', optional' : '')}
        labelContent={
          <>
            <QuantityLabel symbol={symbol} name={name} />
            {/* A placeholder has the value's large font, which a narrow field clips. */}
            {isOptional && !text && (
              <AppText variant="footnote" color="textMuted" style={styles.optional}>
                Optional
              </AppText>
            )}
          </>
        }
        accessory={renderAccessory()}
        value={text ?? ''}
        error={error}
        testID={`calculator-input-${id}`}
        onChangeText={changeText}
        onBlur={markTouched}
      />
      {medium !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.material}>
          {getMediumLabel(medium)}
          {wavelengthNm !== undefined && ` at ${wavelengthNm} nm`}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  optional: { marginTop: 6 },
  material: { marginTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
