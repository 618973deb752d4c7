import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../component/controls/IconButton';
import type { Variable } from '../../../types/formula';
import { fillFromMaterial } from '../../../utils/formulas/form/formValues';
import { getSpectrumUnavailableReason } from '../../../utils/materials/materialGroups';
import { capitalizeFirstLetter } from '../../../utils/text';
import { MaterialPickerSheet } from '../../materials/MaterialPickerSheet';
import { useCalculator } from '../CalculatorProvider';

export function FillFromMaterialButton({ variable }: { variable: Variable }): ReactElement {
  const { form, updateForm } = useCalculator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="diamond-stone"
        label={`Fill from material: ${variable.name}`}
        color="accentText"
        testID={`calculator-fill-${variable.id}`}
        onPress={() => setIsOpen(true)}
      />
      <MaterialPickerSheet
        isVisible={isOpen}
        title={capitalizeFirstLetter(variable.name)}
        selectedMaterialId={form.media[variable.id]?.materialId}
        getUnavailableReason={
          variable.wavelengthNm === undefined ? undefined : getSpectrumUnavailableReason
        }
        onPick={medium => updateForm(current => fillFromMaterial(current, variable, medium))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
