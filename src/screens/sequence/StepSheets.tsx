import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../component/controls/ActionRow';
import { Divider } from '../../component/layout/Divider';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { Sheet } from '../../component/overlays/Sheet';
import { stepRemoved } from '../../store/records/sequencesSlice';
import type { SequenceStep } from '../../types/records';
import { getDefinition } from '../../utils/simulations/registry/simulations';
import { isolateText } from '../../utils/text/text';
import { useDeletion } from '../shared/storage/useDeletion';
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
  const { deleteRecord, error, clearError } = useDeletion();

  function closeSheet(): void {
    onChangeSheet(null);
    clearError();
  }

  function presentStep(): void {
    closeSheet();
    onPresent();
  }

  function loadStep(): void {
    closeSheet();
    openSimulation(restoreSetup(step.setup));
  }

  async function removeStep(): Promise<void> {
    if (await deleteRecord(stepRemoved({ id: sequenceId, stepId: step.id }), 'Step removed')) {
      closeSheet();
    }
  }

  return (
    <>
      <Sheet isVisible={openSheet === 'menu'} title={step.name} onClose={closeSheet}>
        <View>
          <ActionRow
            icon="pencil-outline"
            label="Caption and answers"
            onPress={() => onChangeSheet('edit')}
          />
          <Divider />
          <ActionRow icon="play-circle-outline" label="Present from here" onPress={presentStep} />
          <Divider />
          <ActionRow
            icon="open-in-app"
            label={`Open in the ${getDefinition(step.setup.experimentId).screenName}`}
            onPress={loadStep}
          />
          <Divider />
          <ActionRow
            icon="trash-can-outline"
            label="Remove"
            isDestructive
            onPress={() => onChangeSheet('remove')}
          />
        </View>
      </Sheet>
      <StepEditSheet
        isVisible={openSheet === 'edit'}
        sequenceId={sequenceId}
        step={step}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'remove'}
        title="Remove this step?"
        message={`“${isolateText(step.name)}” will be removed from this sequence. Your saved set-ups stay.`}
        confirmLabel="Remove"
        error={error}
        onConfirm={removeStep}
        onCancel={closeSheet}
      />
    </>
  );
}
