import { useState, type ReactElement } from 'react';
import type { ActionRowProps } from '../../component/controls/ActionRow';
import { IconButton } from '../../component/controls/IconButton';
import { MenuSheet } from '../../component/overlays/MenuSheet';
import { sequenceDeleted, sequenceSaved } from '../../store/records/sequencesSlice';
import type { Sequence } from '../../types/records';
import { isolateText } from '../../utils/text/text';
import { NameSheet } from '../shared/setupSaving/NameSheet';
import { ShareSequenceButton } from '../shared/sharing/ShareSequenceButton';
import { DeleteSheet } from '../shared/storage/DeleteSheet';
import { useAppNavigation } from '../shared/useAppNavigation';

/** The header buttons of a sequence and the sheets that they lead to. */
export function SequenceActions({ sequence }: { sequence: Sequence }): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);

  const menuItems: ActionRowProps[] = [
    { icon: 'pencil-outline', label: 'Rename', onPress: () => setOpenSheet('rename') },
    {
      icon: 'trash-can-outline',
      label: 'Delete',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ShareSequenceButton sequence={sequence} />
      <IconButton
        icon="dots-vertical"
        label="Sequence options"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={sequence.name}
        items={menuItems}
        onClose={closeSheet}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        title="Rename sequence"
        initialName={sequence.name}
        successMessage="Sequence renamed"
        createSaveAction={name => sequenceSaved({ ...sequence, name })}
        onClose={closeSheet}
      />
      <DeleteSheet
        isVisible={openSheet === 'delete'}
        title="Delete this sequence?"
        message={`“${isolateText(sequence.name)}” and its steps will be removed from this device. Your saved set-ups stay. This cannot be undone.`}
        action={sequenceDeleted(sequence.id)}
        successMessage="Sequence deleted"
        onDeleted={navigation.goBack}
        onClose={closeSheet}
      />
    </>
  );
}
