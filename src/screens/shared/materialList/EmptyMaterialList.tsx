import type { ReactElement } from 'react';
import { Thumbnail } from '../../../component/canvas/Thumbnail';
import { PillButton } from '../../../component/controls/PillButton';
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
  const drawing = <CategoryDrawing category={category} />;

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
