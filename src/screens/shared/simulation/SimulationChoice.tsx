import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../component/controls/SegmentedControl';
import { useDraftSelector } from '../../../component/hooks/useDraft';
import { SPACING } from '../../../component/theme/tokens';
import type { ChoiceControl } from '../../../types/simulationControls';
import type { SimulationDraftProps } from './useSimulationDraft';

/** Reads the draft, because dragging a handle can also change a choice. */
export function SimulationChoice({
  draft,
  control: { key, label, options },
}: SimulationDraftProps & { control: ChoiceControl }): ReactElement {
  const selectedValue = useDraftSelector(draft, result => result.inputs.values[key]);
  return (
    <View style={styles.choice}>
      <SegmentedControl
        label={label}
        options={options}
        value={options.find(option => option.value === selectedValue)?.value ?? ''}
        onChange={value => draft.commitChanges({ values: { [key]: value } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { marginVertical: SPACING.xs },
});
