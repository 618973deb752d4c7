import { useRef, useState, type ReactElement } from 'react';
import { PillButton } from '../../../component/controls/PillButton';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { useAppStore } from '../../../store/hooks';
import { selectSetups, setupSaved } from '../../../store/records/setupsSlice';
import type { Simulation } from '../../../types/simulation';
import { MAX_SETUP_COUNT } from '../../../utils/records/recordLimits';
import { useDependencies } from '../DependenciesContext';
import { NameSheet } from './NameSheet';
import { SetupLimitSheet } from './SetupLimitSheet';
import { useCreateSetup } from './useCreateSetup';

export function SaveSetupButton({ simulation }: { simulation: Simulation }): ReactElement {
  const store = useAppStore();
  const { generateId } = useDependencies();
  const { isNarrow } = useWindowLayout();
  const createSetup = useCreateSetup(simulation);
  const [openSheet, setOpenSheet] = useState<'name' | 'limit' | null>(null);
  // The ID belongs to the form, so that a double tap or a retry saves one record.
  const [setupId, setSetupId] = useState<string | null>(null);
  const submittedIdRef = useRef<string | null>(null);

  function startSaving(): void {
    // A form that closed before it was submitted reopens with its text.
    if (setupId === null || setupId === submittedIdRef.current) {
      setSetupId(generateId());
    }
    setOpenSheet(selectSetups(store.getState()).length < MAX_SETUP_COUNT ? 'name' : 'limit');
  }

  return (
    <>
      <PillButton
        label={isNarrow ? 'Save' : 'Save set-up'}
        spokenLabel="Save set-up"
        onPress={startSaving}
      />
      {setupId !== null && (
        <>
          <NameSheet
            key={setupId}
            isVisible={openSheet === 'name'}
            title="Save set-up"
            initialName=""
            successMessage="Set-up saved"
            createSaveAction={name => {
              submittedIdRef.current = setupId;
              return setupSaved(createSetup(setupId, name));
            }}
            onClose={() => setOpenSheet(null)}
          />
          <SetupLimitSheet isVisible={openSheet === 'limit'} onClose={() => setOpenSheet(null)} />
        </>
      )}
    </>
  );
}
