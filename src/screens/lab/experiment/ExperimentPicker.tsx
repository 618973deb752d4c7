import { useState, type ReactElement } from 'react';
import { PillButton } from '../../../component/controls/PillButton';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Sheet } from '../../../component/overlays/Sheet';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveExperimentId } from '../../../store/inputs/experimentsSlice';
import { getExperimentEntry } from '../../../utils/simulations/registry/experimentCatalog';
import { ExperimentGrid } from './ExperimentGrid';

/** The name of the Lab's experiment, and the sheet of experiments that it opens. */
export function ExperimentPicker(): ReactElement {
  const { isWide, hasLargeText } = useWindowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getExperimentEntry(useAppSelector(selectActiveExperimentId));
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
        <ExperimentGrid
          columnCount={isWide && !hasLargeText ? 4 : 2}
          onSelect={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
