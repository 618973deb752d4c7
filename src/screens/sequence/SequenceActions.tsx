import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../component/controls/ActionRow';
import { IconButton } from '../../component/controls/IconButton';
import { Divider } from '../../component/layout/Divider';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { Sheet } from '../../component/overlays/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectAnswerMode } from '../../store/inputs/simulationsSlice';
import { sequenceDeleted, sequenceSaved } from '../../store/records/sequencesSlice';
import type { Sequence } from '../../types/records';
import { hideSequenceAnswers } from '../../utils/records/sequences';
import { isolateText } from '../../utils/text/text';
import { NameSheet } from '../shared/setupSaving/NameSheet';
import { ShareButton } from '../shared/sharing/ShareButton';
import { useDeletion } from '../shared/storage/useDeletion';
import { useAppNavigation } from '../shared/useAppNavigation';

/** The header buttons of a sequence and the sheets that they lead to. */
export function SequenceActions({ sequence }: { sequence: Sequence }): ReactElement {
  const navigation = useAppNavigation();
  const answerMode = useAppSelector(selectAnswerMode);
  const { deleteRecord, error, clearError } = useDeletion();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
    clearError();
  }

  async function deleteSequence(): Promise<void> {
    if (await deleteRecord(sequenceDeleted(sequence.id), 'Sequence deleted')) {
      closeSheet();
      navigation.goBack();
    }
  }

  return (
    <>
      {sequence.steps.length > 0 && (
        <ShareButton
          name={sequence.name}
          records={{ sequences: [hideSequenceAnswers(sequence, answerMode)] }}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label="Sequence options"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isVisible={openSheet === 'menu'} title={sequence.name} onClose={closeSheet}>
        <View>
          <ActionRow icon="pencil-outline" label="Rename" onPress={() => setOpenSheet('rename')} />
          <Divider />
          <ActionRow
            icon="trash-can-outline"
            label="Delete"
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </View>
      </Sheet>
      <NameSheet
        isVisible={openSheet === 'rename'}
        title="Rename sequence"
        initialName={sequence.name}
        successMessage="Sequence renamed"
        createSaveAction={name => sequenceSaved({ ...sequence, name })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete this sequence?"
        message={`“${isolateText(sequence.name)}” and its steps will be removed from this device. Your saved set-ups stay. This cannot be undone.`}
        confirmLabel="Delete"
        error={error}
        onConfirm={deleteSequence}
        onCancel={closeSheet}
      />
    </>
  );
}
