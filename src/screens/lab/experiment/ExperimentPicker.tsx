import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { Sheet } from '../../../component/overlays/Sheet';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  experimentSelected,
  selectActiveExperimentId,
} from '../../../store/inputs/experimentsSlice';
import type { ExperimentId } from '../../../types/simulation';
import {
  EXPERIMENT_IDS,
  getExperimentEntry,
  MYSTERY_MATERIAL_ENTRY,
} from '../../../utils/experiments/experimentCatalog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ExperimentTile } from './ExperimentTile';

/** The name of the Lab's experiment, and the sheet of experiments that it opens. */
export function ExperimentPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeId = useAppSelector(selectActiveExperimentId);
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getExperimentEntry(activeId);

  function selectExperiment(experimentId: ExperimentId): void {
    setIsOpen(false);
    dispatch(experimentSelected(experimentId));
  }

  function openMysteryMaterial(): void {
    setIsOpen(false);
    navigation.navigate('MysteryMaterial');
  }

  return (
    <>
      <PillButton
        variant="neutral"
        label={name}
        spokenLabel={`Experiment: ${name}`}
        trailingIcon="chevron-down"
        testID="lab-experiment-picker"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Choose an experiment" onClose={() => setIsOpen(false)}>
        <View style={styles.grid}>
          {EXPERIMENT_IDS.map(experimentId => (
            <ExperimentTile
              key={experimentId}
              {...getExperimentEntry(experimentId)}
              isSelected={experimentId === activeId}
              testID={`lab-experiment-${experimentId}`}
              onPress={() => selectExperiment(experimentId)}
            />
          ))}
          <ExperimentTile
            {...MYSTERY_MATERIAL_ENTRY}
            isSelected={false}
            testID="lab-experiment-mystery"
            onPress={openMysteryMaterial}
          >
            <Icon name="help-circle-outline" color="accent" size={30} />
          </ExperimentTile>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
});
