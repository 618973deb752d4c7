import type { ReactElement } from 'react';
import { Thumbnail } from '../../../component/canvas/Thumbnail';
import { PillButton } from '../../../component/controls/PillButton';
import { EmptyState } from '../../../component/layout/EmptyState';
import { useAppSelector } from '../../../store/hooks';
import { selectIsCollectionUnloaded } from '../../../store/persistence/storageStatusSlice';
import type { MaterialCategory } from '../../../types/material';
import { boundarySimulation } from '../../../utils/simulations/boundary/boundarySimulation';
import { createIndexMedium } from '../../../utils/materials/media';

interface EmptyMaterialListProps {
  category: MaterialCategory | null;
  hasText: boolean;
  onClearCategory(): void;
  /** Clears the text and the category. */
  onClearSearch(): void;
  /** Absent where the editor cannot be opened. */
  onAddMaterial?(): void;
}

export function EmptyMaterialList({
  category,
  hasText,
  onClearCategory,
  onClearSearch,
  onAddMaterial,
}: EmptyMaterialListProps): ReactElement {
  const isUnloaded = useAppSelector(state => selectIsCollectionUnloaded(state, 'customMaterials'));
  const simulation = boundarySimulation.createSimulation({
    values: { incidenceDeg: 55 },
    media: { bottom: { ...createIndexMedium(1.5), category } },
  });
  const drawing = <Thumbnail width={132} height={88} simulation={simulation} />;

  if (hasText && category !== null) {
    return (
      <>
        <EmptyState
          drawing={drawing}
          message={`No material matches in ${category}`}
          actionLabel="Search all categories"
          onAction={onClearCategory}
        />
        <PillButton variant="link" label="Clear search" onPress={onClearSearch} />
      </>
    );
  }
  if (hasText) {
    return (
      <EmptyState
        drawing={drawing}
        message="No material matches"
        actionLabel="Clear search"
        onAction={onClearSearch}
      />
    );
  }
  // Custom is the only category that can be empty.
  return isUnloaded || onAddMaterial === undefined ? (
    <EmptyState
      drawing={drawing}
      message={
        isUnloaded
          ? 'Not loaded. Your custom materials have not been deleted.'
          : 'No custom materials yet. Add your own in the Materials tab.'
      }
      actionLabel="Show all materials"
      onAction={onClearSearch}
    />
  ) : (
    <EmptyState
      drawing={drawing}
      message="No custom materials yet. Add your own to use in the Lab, Prism and Calculator."
      actionLabel="Add your first material"
      onAction={onAddMaterial}
    />
  );
}
