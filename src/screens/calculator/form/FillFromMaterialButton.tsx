import { memo, useState, type ReactElement } from 'react';
import { IconButton } from '../../../component/controls/IconButton';
import type { Variable } from '../../../types/formula';
import { fillFromMaterial } from '../../../utils/formulas/form/formValues';
import { getSpectrumUnavailableReason } from '../../../utils/materials/materialGroups';
import { capitalizeFirstLetter } from '../../../utils/text/text';
import { MaterialPickerSheet } from '../../shared/materialList/MaterialPickerSheet';
import { useCalculatorControls } from '../CalculatorProvider';

interface FillFromMaterialButtonProps {
  variable: Variable;
  selectedMaterialId?: string | null;
}

export const FillFromMaterialButton = memo(function FillFromMaterialButton({
  variable,
  selectedMaterialId,
}: FillFromMaterialButtonProps): ReactElement {
  const { updateForm } = useCalculatorControls();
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
        selectedMaterialId={selectedMaterialId}
        getUnavailableReason={
          variable.wavelengthNm === undefined ? undefined : getSpectrumUnavailableReason
        }
        onPick={medium => updateForm(current => fillFromMaterial(current, variable, medium))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});
