import type { ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowList } from '../../component/layout/RowList';
import { Sheet } from '../../component/overlays/Sheet';
import { stepRemoved } from '../../store/records/sequencesSlice';
import type { SequenceStep } from '../../types/records';
import { getDefinition } from '../../utils/simulations/registry/simulations';
import { isolateText } from '../../utils/text/text';
import { DeleteSheet } from '../shared/storage/DeleteSheet';
import { useOpenSimulation } from '../shared/useOpenSimulation';
import { useRestoreSetup } from '../shared/useRestoreSetup';
import { StepEditSheet } from './StepEditSheet';

export type StepSheetName = 'menu' | 'edit' | 'remove';

interface StepSheetsProps {
  sequenceId: string;
  step: SequenceStep;
  openSheet: StepSheetName | null;
  onChangeSheet(sheetName: StepSheetName | null): void;
  onPresent(): void;
}

/** The menu of a step and the sheets that it leads to. */
export function StepSheets({
  sequenceId,
  step,
  openSheet,
  onChangeSheet,
  onPresent,
}: StepSheetsProps): ReactElement {
  const openSimulation = useOpenSimulation();
  const restoreSetup = useRestoreSetup();

  function closeSheet(): void {
    onChangeSheet(null);
  }

  function presentStep(): void {
    closeSheet();
    onPresent();
  }

  function loadStep(): void {
    closeSheet();
    openSimulation(restoreSetup(step.setup));
  }

  return (
    <>
      <Sheet isVisible={openSheet === 'menu'} title={step.name} onClose={closeSheet}>
        <RowList>
          <ActionRow
            icon="pencil-outline"
            label="Caption and answers"
            onPress={() => onChangeSheet('edit')}
          />
          <ActionRow icon="play-circle-outline" label="Present from here" onPress={presentStep} />
          <ActionRow
            icon="open-in-app"
            label={`Open in the ${getDefinition(step.setup.experimentId).screenName}`}
            onPress={loadStep}
          />
          <ActionRow
            icon="trash-can-outline"
            label="Remove"
            isDestructive
            onPress={() => onChangeSheet('remove')}
          />
        </RowList>
      </Sheet>
      <StepEditSheet
        isVisible={openSheet === 'edit'}
        sequenceId={sequenceId}
        step={step}
        onClose={closeSheet}
      />
      <DeleteSheet
        isVisible={openSheet === 'remove'}
        title="Remove this step?"
        message={`“${isolateText(step.name)}” will be removed from this sequence. Your saved set-ups stay.`}
        confirmLabel="Remove"
        action={stepRemoved({ id: sequenceId, stepId: step.id })}
        successMessage="Step removed"
        onClose={closeSheet}
      />
    </>
  );
}
