import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { SegmentedControl } from '../../../component/controls/SegmentedControl';
import { Sheet } from '../../../component/overlays/Sheet';
import { useAppDispatch } from '../../../store/hooks';
import { choicesRemembered } from '../../../store/inputs/calculatorSlice';
import type { Choice } from '../../../types/formula';
import { getSelectedOption } from '../../../utils/formulas/choices';
import { changeChoice } from '../../../utils/formulas/form/changeSetting';
import { useCalculatorControls } from '../CalculatorProvider';
import { OptionRow } from './OptionRow';

export function ChoicePicker({ choice }: { choice: Choice }): ReactElement {
  const { setting, updateForm } = useCalculatorControls();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = getSelectedOption(choice, setting.choices);

  function selectOption(optionId: string): void {
    updateForm(current => changeChoice(current, choice.id, optionId));
    if (choice.isRemembered) {
      dispatch(choicesRemembered({ [choice.id]: optionId }));
    }
    setIsOpen(false);
  }

  if (choice.isAlwaysShown) {
    return (
      <SegmentedControl
        label={choice.title}
        options={choice.options.map(({ id, label }) => ({
          value: id,
          label,
          testID: `calculator-option-${id}`,
        }))}
        value={selectedOption.id}
        onChange={selectOption}
      />
    );
  }

  return (
    <>
      <PillButton
        label={selectedOption.summary}
        accessibilityHint={choice.title}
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
              testID={`calculator-option-${id}`}
              onPress={() => selectOption(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
