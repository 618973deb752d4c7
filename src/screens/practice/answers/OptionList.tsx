import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { SPACING } from '../../../component/theme/tokens';
import type { ConceptOption } from '../../../types/practice';
import { expandUnits } from '../../../utils/text/speech';
import { OptionCard } from './OptionCard';

interface OptionListProps {
  options: readonly ConceptOption[];
  selectedIndex: number | undefined;
  /** Whether the selected option has been checked and is wrong. */
  isRejected: boolean;
  onSelect(index: number): void;
}

export function OptionList({
  options,
  selectedIndex,
  isRejected,
  onSelect,
}: OptionListProps): ReactElement {
  const selectedState = isRejected ? 'rejected' : 'selected';
  return (
    <View role="radiogroup" aria-label="Your answer" style={styles.list}>
      {options.map(({ text }, index) => (
        <Touchable
          key={text}
          role="radio"
          aria-label={expandUnits(isRejected && index === selectedIndex ? `Wrong: ${text}` : text)}
          aria-checked={index === selectedIndex}
          testID={`practice-option-${index}`}
          onPress={() => onSelect(index)}
        >
          <OptionCard text={text} state={index === selectedIndex ? selectedState : 'unselected'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
