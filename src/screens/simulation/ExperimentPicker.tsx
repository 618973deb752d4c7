import { useState, type ReactElement } from 'react';
import { PillButton } from '../../component/controls/PillButton';
import { Sheet } from '../../component/overlays/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectExperimentId } from '../../store/inputs/simulationsSlice';
import { getDefinition } from '../../utils/simulations/registry/simulations';
import { ExperimentGrid } from './ExperimentGrid';

/** The name of the Lab's experiment, and the sheet of experiments that it opens. */
export function ExperimentPicker(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getDefinition(useAppSelector(selectExperimentId));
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
        <ExperimentGrid onSelect={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
