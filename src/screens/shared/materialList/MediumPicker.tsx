import { useState, type ReactElement } from 'react';
import { MediumButton } from '../../../component/controls/MediumButton';
import type { Medium } from '../../../types/material';
import { getMediumName, isInfrared } from '../../../utils/materials/media';
import { MaterialPickerSheet, type MaterialPickerSheetProps } from './MaterialPickerSheet';

type PickOptions = Pick<
  MaterialPickerSheetProps,
  'allowsEnteredIndex' | 'getUnavailableReason' | 'onPick'
>;

interface MediumPickerProps extends PickOptions {
  /** The medium's role, such as "Top". */
  label: string;
  sheetTitle: string;
  medium: Medium;
  /** Replaces the name of `medium`. */
  mediumName?: string;
  actionLabel?: string;
  testID?: string;
}

/** A button that shows `medium`, and the list of materials that it opens. */
export function MediumPicker({
  label,
  sheetTitle,
  medium,
  mediumName = getMediumName(medium),
  actionLabel,
  testID,
  ...pickOptions
}: MediumPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MediumButton
        label={isInfrared(medium) ? `${label} (infrared)` : label}
        mediumName={mediumName}
        category={medium.category}
        actionLabel={actionLabel}
        testID={testID}
        onPress={() => setIsOpen(true)}
      />
      <MaterialPickerSheet
        isVisible={isOpen}
        title={sheetTitle}
        selectedMaterialId={medium.materialId}
        onClose={() => setIsOpen(false)}
        {...pickOptions}
      />
    </>
  );
}
