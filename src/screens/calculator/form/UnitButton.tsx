import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { Touchable } from '../../../component/controls/Touchable';
import { Sheet } from '../../../component/overlays/Sheet';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Variable } from '../../../types/formula';
import { setFieldText } from '../../../utils/formulas/form/formValues';
import { speakUnit } from '../../../utils/text/speech';
import { listOtherUnits } from '../../../utils/text/units';
import { useCalculatorControls } from '../CalculatorProvider';

/** Appends another unit to the field's number, because the decimal pad has no letters. */
export const UnitButton = memo(function UnitButton({
  variable: { id, name, unit },
}: {
  variable: Variable;
}): ReactElement {
  const { updateForm } = useCalculatorControls();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedUnit, setSelectedUnit] = useState<string>();

  function selectUnit(otherUnit: string): void {
    setSelectedUnit(otherUnit);
    setIsOpen(false);
  }

  // A text with a unit unmounts this button, so the edit waits until the sheet has closed.
  function appendSelectedUnit(): void {
    if (selectedUnit !== undefined) {
      updateForm(form => setFieldText(form, id, `${form.texts[id]} ${selectedUnit}`));
    }
  }

  return (
    <>
      <Touchable
        aria-label={`Change unit: ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="footnoteStrong" color="accentText">
          {unit}
        </AppText>
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title="Unit of this value"
        onClose={() => setIsOpen(false)}
        onDismiss={appendSelectedUnit}
      >
        <View style={styles.units}>
          {listOtherUnits(unit).map(otherUnit => (
            <PillButton
              key={otherUnit}
              variant="neutral"
              label={otherUnit}
              accessibilityHint={speakUnit(otherUnit)}
              onPress={() => selectUnit(otherUnit)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: SPACING.md },
  units: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
