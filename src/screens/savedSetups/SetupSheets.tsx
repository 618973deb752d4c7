import type { ReactElement } from 'react';
import type { ActionRowProps } from '../../component/controls/ActionRow';
import { Button } from '../../component/controls/Button';
import { MenuSheet } from '../../component/overlays/MenuSheet';
import { useAppSelector } from '../../store/hooks';
import { selectSequences } from '../../store/records/sequencesSlice';
import { setupDeleted, setupSaved } from '../../store/records/setupsSlice';
import type { Setup } from '../../types/records';
import { hideSetupAnswers } from '../../utils/records/setupState';
import { isolateText } from '../../utils/text/text';
import { NameSheet } from '../shared/setupSaving/NameSheet';
import { ShareSheet } from '../shared/sharing/ShareSheet';
import { DeleteSheet } from '../shared/storage/DeleteSheet';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useRestoreSetup } from '../shared/useRestoreSetup';
import { AddToSequenceSheet } from './AddToSequenceSheet';
import { NewSequenceSheet } from './NewSequenceSheet';

export type SetupSheetName =
  'menu' | 'share' | 'addToSequence' | 'newSequence' | 'rename' | 'delete';

interface SetupSheetsProps {
  setup: Setup;
  openSheet: SetupSheetName | null;
  onChangeSheet(sheetName: SetupSheetName | null): void;
}

/** The menu of a saved set-up and the sheets that it leads to. */
export function SetupSheets({ setup, openSheet, onChangeSheet }: SetupSheetsProps): ReactElement {
  const navigation = useAppNavigation();
  const restoreSetup = useRestoreSetup();
  const hasSequences = useAppSelector(state => selectSequences(state).length > 0);
  const simulation = restoreSetup(setup);
  // Answers that are hidden now are hidden in the link too, however the set-up was saved.
  const sharedSetup = hideSetupAnswers(setup, simulation.inputs.values.answerMode);

  const menuItems: ActionRowProps[] = [
    {
      icon: 'export-variant',
      label: 'Share',
      testID: 'setup-share',
      onPress: () => onChangeSheet('share'),
    },
    {
      icon: 'playlist-plus',
      label: 'Add to a sequence',
      onPress: () => onChangeSheet(hasSequences ? 'addToSequence' : 'newSequence'),
    },
    { icon: 'pencil-outline', label: 'Rename', onPress: () => onChangeSheet('rename') },
    {
      icon: 'trash-can-outline',
      label: 'Delete',
      isDestructive: true,
      onPress: () => onChangeSheet('delete'),
    },
  ];

  function closeSheet(): void {
    onChangeSheet(null);
  }

  function openPaperView(): void {
    closeSheet();
    navigation.navigate('PaperView', { simulation });
  }

  return (
    <>
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={setup.name}
        items={menuItems}
        onClose={closeSheet}
      />
      <ShareSheet
        isVisible={openSheet === 'share'}
        name={setup.name}
        records={{ setups: [sharedSetup] }}
        onClose={closeSheet}
      >
        <Button label="Paper view" variant="secondary" onPress={openPaperView} />
      </ShareSheet>
      <AddToSequenceSheet
        isVisible={openSheet === 'addToSequence'}
        setup={setup}
        onCreate={() => onChangeSheet('newSequence')}
        onClose={closeSheet}
      />
      <NewSequenceSheet
        isVisible={openSheet === 'newSequence'}
        firstSetup={setup}
        onClose={closeSheet}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        title="Rename set-up"
        initialName={setup.name}
        successMessage="Set-up renamed"
        createSaveAction={name => setupSaved({ ...setup, name })}
        onClose={closeSheet}
      />
      <DeleteSheet
        isVisible={openSheet === 'delete'}
        title="Delete this set-up?"
        message={`“${isolateText(setup.name)}” will be removed from this device. This cannot be undone.`}
        action={setupDeleted(setup.id)}
        successMessage="Set-up deleted"
        onClose={closeSheet}
      />
    </>
  );
}
