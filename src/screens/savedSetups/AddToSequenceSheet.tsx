import type { ReactElement } from 'react';
import type { ActionRowProps } from '../../component/controls/ActionRow';
import { MenuSheet } from '../../component/overlays/MenuSheet';
import type { VisibilityProps } from '../../component/overlays/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectSequences, stepsAdded } from '../../store/records/sequencesSlice';
import type { Sequence, Setup } from '../../types/records';
import { MAX_SEQUENCE_COUNT, MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import { isolateText } from '../../utils/text/text';
import { useStoreChange } from '../shared/useStoreChange';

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
  const sequences = useAppSelector(selectSequences);

  function addStep({ id, name, steps }: Sequence): void {
    storeChange(
      stepsAdded({ id, setups: [setup] }),
      `Added to “${isolateText(name)}” as step ${steps.length + 1}`,
    );
  }

  const items = sequences.map((sequence): ActionRowProps => ({
    icon: 'playlist-play',
    label: sequence.name,
    description: `${sequence.steps.length} of ${MAX_STEP_COUNT} steps`,
    disabled: sequence.steps.length >= MAX_STEP_COUNT,
    onPress: () => addStep(sequence),
  }));
  if (sequences.length < MAX_SEQUENCE_COUNT) {
    items.unshift({ icon: 'plus', label: 'New sequence', onPress: onCreate });
  }

  return (
    <MenuSheet isVisible={isVisible} title="Add to a sequence" items={items} onClose={onClose} />
  );
}
