import type { ReactElement } from 'react';
import { Sheet, type VisibilityProps } from '../../component/overlays/Sheet';
import { stepsAdded } from '../../store/records/sequencesSlice';
import type { Sequence, Setup } from '../../types/records';
import { MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import { isolateText } from '../../utils/text/text';
import { useStoreChange } from '../shared/useStoreChange';
import { SequenceList } from './SequenceList';
import { SequenceRow } from './SequenceRow';

interface AddToSequenceSheetProps extends VisibilityProps {
  setup: Setup;
  onCreate(): void;
}

export function AddToSequenceSheet({
  isVisible,
  setup,
  onCreate,
  onClose,
}: AddToSequenceSheetProps): ReactElement {
  const storeChange = useStoreChange();

  function addStep({ id, name, steps }: Sequence): void {
    onClose();
    storeChange(
      stepsAdded({ id, setups: [setup] }),
      `Added to “${isolateText(name)}” as step ${steps.length + 1}`,
    );
  }

  return (
    <Sheet isVisible={isVisible} title="Add to a sequence" isFullHeight onClose={onClose}>
      <SequenceList
        renderRow={({ item }) => (
          <SequenceRow
            sequence={item}
            disabled={item.steps.length >= MAX_STEP_COUNT}
            onPress={() => addStep(item)}
          />
        )}
        onCreate={onCreate}
      />
    </Sheet>
  );
}
