import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Sheet } from '../../../component/overlays/Sheet';
import type { Material, Medium } from '../../../types/material';
import { createIndexMedium, createMaterialMedium } from '../../../utils/materials/media';
import { CommonMaterials } from './CommonMaterials';
import { IndexEntry } from './IndexEntry';
import { IndexShortcut } from './IndexShortcut';
import { MaterialList } from './MaterialList';
import { MaterialRow } from './MaterialRow';
import { useMaterialSearch } from './useMaterialSearch';

interface MaterialPickerProps {
  selectedMaterialId?: string | null;
  /** Offers "Enter an index". */
  allowsEnteredIndex?: boolean;
  /** Returns why `material` cannot be picked here, or null when it can. */
  getUnavailableReason?(material: Material): string | null;
  onPick(medium: Medium): void;
}

function MaterialPicker({
  selectedMaterialId,
  allowsEnteredIndex = false,
  getUnavailableReason,
  onPick,
  onOpenIndexEntry,
}: MaterialPickerProps & { onOpenIndexEntry(): void }): ReactElement {
  const search = useMaterialSearch();
  const { hasLargeText } = useWindowLayout();
  const pickMaterial = useLatestCallback((material: Material) =>
    onPick(createMaterialMedium(material)),
  );
  const renderRow = useCallback<ListRenderItem<Material>>(
    ({ item }) => (
      <MaterialRow
        material={item}
        mode="pick"
        isSelected={item.id === selectedMaterialId}
        unavailableReason={getUnavailableReason?.(item) ?? null}
        hasLargeText={hasLargeText}
        onSelect={pickMaterial}
      />
    ),
    [selectedMaterialId, getUnavailableReason, hasLargeText, pickMaterial],
  );

  const shortcuts = (
    <>
      {!search.hasText && search.category === null && (
        <CommonMaterials
          selectedMaterialId={selectedMaterialId}
          getUnavailableReason={getUnavailableReason}
          onSelect={pickMaterial}
        />
      )}
      {allowsEnteredIndex && (
        <IndexShortcut
          search={search}
          onOpenEntry={onOpenIndexEntry}
          onSelect={refractiveIndex => onPick(createIndexMedium(refractiveIndex))}
        />
      )}
    </>
  );
  return <MaterialList search={search} renderRow={renderRow} header={shortcuts} />;
}

export interface MaterialPickerSheetProps extends MaterialPickerProps {
  isVisible: boolean;
  title: string;
  /** Also called after `onPick`. */
  onClose(): void;
}

export function MaterialPickerSheet({
  isVisible,
  title,
  onPick,
  onClose,
  ...pickerProps
}: MaterialPickerSheetProps): ReactElement {
  const [isEnteringIndex, setIsEnteringIndex] = useState(false);

  function handlePick(medium: Medium): void {
    onPick(medium);
    onClose();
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
        <IndexEntry
          onSubmit={refractiveIndex => handlePick(createIndexMedium(refractiveIndex))}
          onCancel={() => setIsEnteringIndex(false)}
        />
      ) : (
        <MaterialPicker
          {...pickerProps}
          onPick={handlePick}
          onOpenIndexEntry={() => setIsEnteringIndex(true)}
        />
      )}
    </Sheet>
  );
}
