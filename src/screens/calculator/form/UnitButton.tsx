import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { Sheet } from '../../../component/overlays/Sheet';
import { SPACING } from '../../../component/theme/tokens';
import type { Variable } from '../../../types/formula';
import { setFieldText } from '../../../utils/formulas/form/formValues';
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
      <PillButton
        variant="link"
        label={unit}
        spokenLabel={`Change unit: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="This value is in" onClose={() => setIsOpen(false)} onDismiss={appendSelectedUnit}>
        <View style={styles.units}>
          {listOtherUnits(unit).map(otherUnit => (
            <PillButton key={otherUnit} variant="neutral" label={otherUnit} onPress={() => selectUnit(otherUnit)} />
          ))}
        </View>
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
