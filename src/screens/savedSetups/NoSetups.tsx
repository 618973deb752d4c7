import type { ReactElement } from 'react';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { EmptyState } from '../../component/layout/EmptyState';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { createBoundaryInputs } from '../../utils/boundary/boundaryInputs';
import { useOpenTab } from '../navigation/useAppNavigation';

export function NoSetups(): ReactElement {
  const openTab = useOpenTab();
  const inputs = createBoundaryInputs(getBuiltInMedium('air'), getBuiltInMedium('water'), 55);
  return (
    <EmptyState
      drawing={<Thumbnail width={176} height={120} simulation={{ kind: 'boundary', inputs }} />}
      message="No saved set-ups yet. Use Save in the Lab or Prism."
      actionLabel="Open the Lab"
      onAction={() => openTab('Lab')}
    />
  );
}
