import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSequence, sequenceSaved } from '../../store/records/sequencesSlice';
import type { Setup } from '../../types/records';
import { appendStep } from '../../utils/records/sequences';
import { useDependencies } from '../shared/DependenciesContext';
import { NameSheet } from '../shared/setupSaving/NameSheet';
import type { SaveAction } from '../shared/storage/useFormSave';
import { useAppNavigation } from '../shared/useAppNavigation';

interface NewSequenceSheetProps {
  isVisible: boolean;
  firstSetup?: Setup;
  onClose(): void;
}

/** Asks for a name, then creates the sequence and opens it. */
export function NewSequenceSheet({
  isVisible,
  firstSetup,
  onClose,
}: NewSequenceSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { generateId, getCurrentDate } = useDependencies();
  // The ID belongs to the form, so that a double tap or a retry saves one record.
  const [sequenceId, setSequenceId] = useState(generateId);
  const isCreated = useAppSelector(state => selectSequence(state, sequenceId) !== undefined);

  function createSaveAction(name: string): SaveAction {
    const steps = firstSetup === undefined ? [] : appendStep([], firstSetup);
    return sequenceSaved({
      id: sequenceId,
      createdAt: getCurrentDate().toISOString(),
      name,
      steps,
    });
  }

  // A form that closed before it was submitted reopens with its text.
  function handleDismiss(): void {
    if (isCreated) {
      setSequenceId(generateId());
    }
  }

  return (
    <NameSheet
      key={sequenceId}
      isVisible={isVisible}
      title="New sequence"
      initialName=""
      successMessage="Sequence saved"
      createSaveAction={createSaveAction}
      onSaved={() => navigation.navigate('Sequence', { sequenceId })}
      onClose={onClose}
      onDismiss={handleDismiss}
    />
  );
}
