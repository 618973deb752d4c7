import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { Sheet } from '../../../component/overlays/Sheet';
import type { Choice } from '../../../types/formula';
import { getSelectedOption } from '../../../utils/formulas/choices';
import { useCalculatorControls } from '../CalculatorProvider';
import { OptionRow } from './OptionRow';

export function ChoicePicker({ choice }: { choice: Choice }): ReactElement {
  const { setting, updateForm } = useCalculatorControls();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = getSelectedOption(choice, setting.choices);

  function selectOption(optionId: string): void {
    updateForm(current => ({ ...current, choices: { ...current.choices, [choice.id]: optionId } }));
    setIsOpen(false);
  }

  return (
    <>
      <PillButton
        label={selectedOption.summary}
        variant="neutral"
        trailingIcon="chevron-down"
        testID={`calculator-choice-${choice.id}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={choice.title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={choice.title}>
          {choice.options.map(({ id, label }) => (
            <OptionRow
              key={id}
              label={label}
              isSelected={id === selectedOption.id}
              onPress={() => selectOption(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
