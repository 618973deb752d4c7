import type { ReactElement } from 'react';
import { Thumbnail } from '../../../component/canvas/Thumbnail';
import { EmptyState } from '../../../component/layout/EmptyState';
import type { MaterialCategory } from '../../../types/material';
import { createBoundaryInputs } from '../../../utils/simulations/boundary/boundaryInputs';
import { createIndexMedium } from '../../../utils/materials/media';
import { AIR_INDEX } from '../../../utils/optics/snell';

function CategoryDrawing({ category }: { category: MaterialCategory | null }): ReactElement {
  const bottomMedium = { ...createIndexMedium(1.5), category };
  const inputs = createBoundaryInputs(createIndexMedium(AIR_INDEX), bottomMedium, 55);
  return <Thumbnail width={132} height={88} simulation={{ kind: 'boundary', inputs }} />;
}

interface EmptyMaterialListProps {
  category: MaterialCategory | null;
  hasText: boolean;
  onClearSearch(): void;
  /** Absent where the editor cannot be opened. */
  onAddMaterial?(): void;
}

export function EmptyMaterialList({
  category,
  hasText,
  onClearSearch,
  onAddMaterial,
}: EmptyMaterialListProps): ReactElement {
  const drawing = <CategoryDrawing category={category} />;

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
  return onAddMaterial === undefined ? (
    <EmptyState
      drawing={drawing}
      message="No custom materials yet. Add your own in the Materials tab."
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
