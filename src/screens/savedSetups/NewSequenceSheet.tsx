import type { ReactElement } from 'react';
import type { VisibilityProps } from '../../component/overlays/Sheet';
import { sequenceSaved } from '../../store/records/sequencesSlice';
import type { Setup } from '../../types/records';
import { appendStep } from '../../utils/records/sequences';
import { NameSheet } from '../shared/setupSaving/NameSheet';
import { useAppNavigation } from '../shared/useAppNavigation';

interface NewSequenceSheetProps extends VisibilityProps {
  firstSetup?: Setup;
}

/** Asks for a name, then creates the sequence and opens it. */
export function NewSequenceSheet({
  firstSetup,
  ...sheetProps
}: NewSequenceSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const steps = firstSetup === undefined ? [] : appendStep([], firstSetup);
  return (
    <NameSheet
      {...sheetProps}
      title="New sequence"
      successMessage="Sequence saved"
      createSaveAction={(name, identity) => sequenceSaved({ ...identity, name, steps })}
      onSaved={sequenceId => navigation.navigate('Sequence', { sequenceId })}
    />
  );
}
