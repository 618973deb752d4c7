import { useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { Button } from '../../../component/controls/Button';
import { PillButton } from '../../../component/controls/PillButton';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Sheet } from '../../../component/overlays/Sheet';
import { AppText } from '../../../component/text/AppText';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectUnsavedIds } from '../../../store/persistence/storageStatusSlice';
import { selectSetups, setupSaved } from '../../../store/records/setupsSlice';
import type { RootState } from '../../../store/rootReducer';
import type { RecordIdentity, Setup, SetupState } from '../../../types/records';
import type { Simulation } from '../../../types/simulation';
import { MAX_SETUP_COUNT } from '../../../utils/records/recordLimits';
import { createSetupState } from '../../../utils/records/setupState';
import type { SaveAction } from '../storage/useFormSave';
import { useAppNavigation } from '../useAppNavigation';
import { NameSheet } from './NameSheet';

/** The record of a failed attempt is still in memory, and a repeat must not duplicate it. */
function findUnsavedSetup(state: RootState, content: SetupState): Setup | undefined {
  const unsavedIds = selectUnsavedIds(state, 'setups');
  return selectSetups(state).find(
    setup => unsavedIds.includes(setup.id) && isEqual(setup, { ...setup, ...content }),
  );
}

export function SaveSetupButton({ simulation }: { simulation: Simulation }): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowLayout();
  const isFull = useAppSelector(state => selectSetups(state).length >= MAX_SETUP_COUNT);
  // Undefined until the first press, so that the form libraries do not load at launch.
  const [openSheet, setOpenSheet] = useState<'name' | 'limit' | null>();

  function createSaveAction(name: string, identity: RecordIdentity): SaveAction {
    const content = { ...createSetupState(simulation), name };
    return setupSaved(findUnsavedSetup(store.getState(), content) ?? { ...identity, ...content });
  }

  function openSavedSetups(): void {
    setOpenSheet(null);
    navigation.navigate('SavedSetups');
  }

  return (
    <>
      <PillButton
        label={isNarrow ? 'Save' : 'Save set-up'}
        spokenLabel="Save set-up"
        onPress={() => setOpenSheet(isFull ? 'limit' : 'name')}
      />
      {openSheet !== undefined && (
        <NameSheet
          isVisible={openSheet === 'name'}
          title="Save set-up"
          successMessage="Set-up saved"
          createSaveAction={createSaveAction}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <Sheet
        isVisible={openSheet === 'limit'}
        title="Your list is full"
        footer={<Button label="Open saved set-ups" onPress={openSavedSetups} />}
        onClose={() => setOpenSheet(null)}
      >
        <AppText color="textMuted">
          You can keep up to {MAX_SETUP_COUNT} set-ups. Delete one to save another.
        </AppText>
      </Sheet>
    </>
  );
}
