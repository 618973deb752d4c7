import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../component/controls/Button';
import { Sheet, type VisibilityProps } from '../../component/overlays/Sheet';
import { ErrorText } from '../../component/text/ErrorText';
import { useAppSelector } from '../../store/hooks';
import { stepsAdded } from '../../store/records/sequencesSlice';
import { selectSetups } from '../../store/records/setupsSlice';
import type { Sequence, Setup } from '../../types/records';
import { MAX_STEP_COUNT } from '../../utils/records/recordLimits';
import { formatCount } from '../../utils/text/text';
import { NoSetups } from '../shared/setupList/NoSetups';
import { SetupList } from '../shared/setupList/SetupList';
import { useStoreChange } from '../shared/useStoreChange';
import { SetupOption } from './SetupOption';

interface AddStepsSheetProps extends VisibilityProps {
  sequence: Sequence;
}

/** Appends set-ups to `sequence` in the order in which they are selected. */
export function AddStepsSheet({ isVisible, sequence, onClose }: AddStepsSheetProps): ReactElement {
  const storeChange = useStoreChange();
  const hasSetups = useAppSelector(state => selectSetups(state).length > 0);
  const [selection, setSelection] = useState<Setup[]>([]);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const countText = formatCount(selection.length, 'step');

  const toggleSetup = useLatestCallback((setup: Setup) => {
    const nextSelection = selection.includes(setup)
      ? selection.filter(other => other !== setup)
      : [...selection, setup];
    const fitsLimit = sequence.steps.length + nextSelection.length <= MAX_STEP_COUNT;
    setIsOverLimit(!fitsLimit);
    if (fitsLimit) {
      setSelection(nextSelection);
    }
  });

  function getStepNumber(setup: Setup): number | null {
    return selection.includes(setup) ? sequence.steps.length + selection.indexOf(setup) + 1 : null;
  }

  function closeSheet(): void {
    setSelection([]);
    setIsOverLimit(false);
    onClose();
  }

  function addSteps(): void {
    closeSheet();
    storeChange(stepsAdded({ id: sequence.id, setups: selection }), `${countText} added`);
  }

  const footer = (
    <>
      {isOverLimit && <ErrorText message={`A sequence holds up to ${MAX_STEP_COUNT} steps`} />}
      <Button
        label={selection.length === 0 ? 'Tap set-ups in order' : `Add ${countText}`}
        disabled={selection.length === 0}
        onPress={addSteps}
      />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title="Add set-ups"
      isFullHeight
      footer={hasSetups ? footer : undefined}
      onClose={closeSheet}
    >
      {hasSetups ? (
        <SetupList
          renderRow={({ item }) => (
            <SetupOption setup={item} stepNumber={getStepNumber(item)} onToggle={toggleSetup} />
          )}
        />
      ) : (
        <NoSetups onLeave={closeSheet} />
      )}
    </Sheet>
  );
}
