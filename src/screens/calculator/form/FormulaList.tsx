import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Formula } from '../../../component/math/Formula';
import { TEXT_VARIANTS } from '../../../component/text/AppText';
import { FORMULAS } from '../../../utils/formulas/formulas';
import { useCalculatorControls } from '../CalculatorProvider';
import { OptionRow } from './OptionRow';

interface FormulaListProps {
  /** Shows each equation under its name, instead of the description. */
  isStacked?: boolean;
  /** A row's ID is `<testID>-<formula ID>`. */
  testID: string;
  /** Called after a formula is selected. */
  onSelect?(): void;
}

export function FormulaList({ isStacked, testID, onSelect }: FormulaListProps): ReactElement {
  const { setting, selectFormula } = useCalculatorControls();
  const { isNarrow } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label="Formulas">
      {Object.values(FORMULAS).map(({ id, name, description, equation }) => (
        <OptionRow
          key={id}
          label={name}
          description={isStacked ? undefined : description}
          isSelected={id === setting.formulaId}
          isStacked={isStacked}
          testID={`${testID}-${id}`}
          onPress={() => {
            selectFormula(id);
            onSelect?.();
          }}
        >
          {!isNarrow && <Formula notation={equation} size={TEXT_VARIANTS.body.fontSize} />}
        </OptionRow>
      ))}
    </View>
  );
}
