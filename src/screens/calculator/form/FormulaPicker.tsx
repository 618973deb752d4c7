import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Formula } from '../../../component/math/Formula';
import { Sheet } from '../../../component/overlays/Sheet';
import { TEXT_VARIANTS } from '../../../component/text/AppText';
import { FORMULAS } from '../../../utils/formulas/formulas';
import { useCalculatorControls } from '../CalculatorProvider';
import { OptionRow } from './OptionRow';

export function FormulaPicker(): ReactElement {
  const { setting, selectFormula } = useCalculatorControls();
  const { isNarrow } = useWindowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { name: selectedName, shortName = selectedName } = FORMULAS[setting.formulaId];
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
      <Sheet isVisible={isOpen} title="Formulas" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Formulas">
          {Object.values(FORMULAS).map(({ id, name, description, equation }) => (
            <OptionRow
              key={id}
              label={name}
              description={description}
              isSelected={id === setting.formulaId}
              testID={`calculator-formula-${id}`}
              onPress={() => {
                selectFormula(id);
                setIsOpen(false);
              }}
            >
              {!isNarrow && <Formula notation={equation} size={TEXT_VARIANTS.body.fontSize} />}
            </OptionRow>
          ))}
        </View>
      </Sheet>
    </>
  );
}
