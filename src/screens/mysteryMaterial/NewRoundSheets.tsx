import { useState, type ReactElement } from 'react';
import type { ActionRowProps } from '../../component/controls/ActionRow';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { MenuSheet } from '../../component/overlays/MenuSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { otherRoundResumed, selectMystery } from '../../store/inputs/mysterySlice';
import type { Medium } from '../../types/material';
import { hasUnansweredReadings } from '../../utils/practical/mystery/mysteryRound';
import { MaterialPickerSheet } from '../shared/materialList/MaterialPickerSheet';

interface NewRoundSheetsProps {
  isMenuOpen: boolean;
  pickRandomMedium(): Medium;
  onStart(medium: Medium): void;
  onCloseMenu(): void;
}

/** The steps that start a round: the menu, the teacher's picker and the confirmation. */
export function NewRoundSheets({
  isMenuOpen,
  pickRandomMedium,
  onStart,
  onCloseMenu,
}: NewRoundSheetsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { round, otherRounds } = useAppSelector(selectMystery);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingMedium, setPendingMedium] = useState<Medium | null>(null);
  const requestRound = hasUnansweredReadings(round) ? setPendingMedium : onStart;

  const menuItems: ActionRowProps[] = [
    {
      icon: 'dice-5-outline',
      label: 'Random material',
      description: 'The app hides a clear liquid or solid',
      onPress: () => requestRound(pickRandomMedium()),
    },
    {
      icon: 'school-outline',
      label: 'Choose a material',
      description: 'For teachers: pick any, then hand over',
      onPress: () => setIsPickerOpen(true),
    },
  ];
  if (otherRounds.length > 0) {
    menuItems.push({
      icon: 'history',
      label: 'Continue your other round',
      description: 'The readings of both are kept',
      onPress: () => dispatch(otherRoundResumed()),
    });
  }

  function startPendingRound(): void {
    if (pendingMedium !== null) {
      onStart(pendingMedium);
      setPendingMedium(null);
    }
  }

  return (
    <>
      <MenuSheet isVisible={isMenuOpen} title="New round" items={menuItems} onClose={onCloseMenu} />
      {/* No material is marked as selected, because that would reveal the hidden one. */}
      <MaterialPickerSheet
        isVisible={isPickerOpen}
        title="Material to hide"
        allowsEnteredIndex
        onPick={requestRound}
        onClose={() => setIsPickerOpen(false)}
      />
      <ConfirmSheet
        isVisible={pendingMedium !== null}
        title="Discard your readings?"
        message="This ends the round, and its table and graph are not kept."
        confirmLabel="Discard"
        cancelLabel="Keep them"
        onConfirm={startPendingRound}
        onCancel={() => setPendingMedium(null)}
      />
    </>
  );
}
