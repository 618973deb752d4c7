import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Sheet, type VisibilityProps } from '../../../component/overlays/Sheet';
import type { Material, Medium } from '../../../types/material';
import { createIndexMedium, createMaterialMedium } from '../../../utils/materials/media';
import { CommonMaterials } from './CommonMaterials';
import { IndexEntry } from './IndexEntry';
import { IndexShortcut } from './IndexShortcut';
import { MaterialList } from './MaterialList';
import type { MaterialSelection } from './MaterialRow';
import type { MaterialSearch } from './useMaterialSearch';

export interface MaterialPickerSheetProps
  extends VisibilityProps, Omit<MaterialSelection, 'onSelect'> {
  title: string;
  /** Offers "Enter an index". */
  allowsEnteredIndex?: boolean;
  /** `onClose` is called after it. */
  onPick(medium: Medium): void;
}

export function MaterialPickerSheet({
  isVisible,
  title,
  allowsEnteredIndex = false,
  onPick,
  onClose,
  ...selection
}: MaterialPickerSheetProps): ReactElement {
  const [isEnteringIndex, setIsEnteringIndex] = useState(false);
  const pickMaterial = useLatestCallback((material: Material) =>
    pickMedium(createMaterialMedium(material)),
  );

  function pickMedium(medium: Medium): void {
    onPick(medium);
    onClose();
  }

  function pickIndex(refractiveIndex: number): void {
    pickMedium(createIndexMedium(refractiveIndex));
  }

  function renderShortcuts(search: MaterialSearch): ReactElement {
    return (
      <>
        {!search.hasText && search.category === null && (
          <CommonMaterials {...selection} onSelect={pickMaterial} />
        )}
        {allowsEnteredIndex && (
          <IndexShortcut
            search={search}
            onOpenEntry={() => setIsEnteringIndex(true)}
            onSelect={pickIndex}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isFullHeight={!isEnteringIndex}
      onClose={onClose}
      onDismiss={() => setIsEnteringIndex(false)}
    >
      {isEnteringIndex ? (
        <IndexEntry onSubmit={pickIndex} onCancel={() => setIsEnteringIndex(false)} />
      ) : (
        <MaterialList
          {...selection}
          mode="pick"
          renderHeader={renderShortcuts}
          onSelect={pickMaterial}
        />
      )}
    </Sheet>
  );
}
