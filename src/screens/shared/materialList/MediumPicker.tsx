import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MediumButton } from '../../../component/controls/MediumButton';
import { PillButton } from '../../../component/controls/PillButton';
import { useAppSelector } from '../../../store/hooks';
import { selectCustomMaterials } from '../../../store/records/customMaterialsSlice';
import type { Medium } from '../../../types/material';
import {
  createMaterialMedium,
  getMediumName,
  hasMaterialDispersion,
  isInfrared,
} from '../../../utils/materials/media';
import { formatIndex } from '../../../utils/text/formatting';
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
  /** Shown under the button. */
  children?: ReactNode;
}

/** Returns the current values of `medium`'s material if it has been edited, and otherwise null. */
function useUpdatedMedium(medium: Medium): Medium | null {
  const material = useAppSelector(state =>
    selectCustomMaterials(state).find(({ id }) => id === medium.materialId),
  );
  return material === undefined || hasMaterialDispersion(medium, material)
    ? null
    : createMaterialMedium(material);
}

function formatUpdateLabel(medium: Medium, { refractiveIndex }: Medium): string {
  return refractiveIndex === medium.refractiveIndex
    ? 'Update dispersion'
    : `Update to ${formatIndex(refractiveIndex)}`;
}

/**
 * A button that shows `medium`, and the list of materials that it opens. After an edit of the
 * material, `medium` keeps its values until the user updates it.
 */
export function MediumPicker({
  label,
  sheetTitle,
  medium,
  mediumName = getMediumName(medium),
  actionLabel,
  testID,
  children,
  ...pickOptions
}: MediumPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const updatedMedium = useUpdatedMedium(medium);
  const roleLabel = isInfrared(medium) ? `${label} (infrared)` : label;
  return (
    <View>
      <MediumButton
        label={updatedMedium === null ? roleLabel : `${label} (changed)`}
        mediumName={mediumName}
        category={medium.category}
        actionLabel={actionLabel}
        testID={testID}
        onPress={() => setIsOpen(true)}
      />
      {children}
      {updatedMedium !== null && (
        <PillButton
          label={formatUpdateLabel(medium, updatedMedium)}
          onPress={() => pickOptions.onPick(updatedMedium)}
        />
      )}
      <MaterialPickerSheet
        isVisible={isOpen}
        title={sheetTitle}
        selectedMaterialId={updatedMedium === null ? medium.materialId : null}
        onClose={() => setIsOpen(false)}
        {...pickOptions}
      />
    </View>
  );
}
