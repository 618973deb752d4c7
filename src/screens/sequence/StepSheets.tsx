import type { ReactElement } from 'react';
import type { ActionRowProps } from '../../component/controls/ActionRow';
import { MenuSheet } from '../../component/overlays/MenuSheet';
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

/** The menu, the editor and the removal confirmation of a step. */
export function StepSheets({
  sequenceId,
  step,
  openSheet,
  onChangeSheet,
  onPresent,
}: StepSheetsProps): ReactElement {
  const openSimulation = useOpenSimulation();
  const restoreSetup = useRestoreSetup();

  const menuItems: ActionRowProps[] = [
    { icon: 'play-circle-outline', label: 'Present from here', onPress: onPresent },
    {
      icon: 'open-in-app',
      label: `Open in the ${getDefinition(step.setup.experimentId).screenName}`,
      onPress: () => openSimulation(restoreSetup(step.setup)),
    },
    {
      icon: 'trash-can-outline',
      label: 'Remove',
      isDestructive: true,
      onPress: () => onChangeSheet('remove'),
    },
  ];

  function closeSheet(): void {
    onChangeSheet(null);
  }

  return (
    <>
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={step.name}
        items={menuItems}
        onClose={closeSheet}
      />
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
