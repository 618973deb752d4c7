import { useState, type ReactElement } from 'react';
import { PillButton } from '../../../component/controls/PillButton';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Sheet } from '../../../component/overlays/Sheet';
import { getFormula } from '../../../utils/formulas/formulas';
import { useCalculatorControls } from '../CalculatorProvider';
import { FormulaSearch } from './FormulaSearch';

export function FormulaPicker(): ReactElement {
  const { setting } = useCalculatorControls();
  const { isNarrow } = useWindowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { name: selectedName, shortName = selectedName } = getFormula(setting.formulaId);
  return (
    <>
      <PillButton
        label={isNarrow ? shortName : selectedName}
        spokenLabel={`Formula: ${selectedName}`}
        variant="neutral"
        trailingIcon="chevron-down"
        testID="calculator-formula-picker"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Formulas" isFullHeight onClose={() => setIsOpen(false)}>
        <FormulaSearch onSelect={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
