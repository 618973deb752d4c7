import { useDraft, type Draft } from '../../../component/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { boundaryChanged, selectBoundaryInputs } from '../../../store/inputs/boundarySlice';
import type { BoundaryInputs } from '../../../types/simulation';

export interface BoundaryDraftProps {
  draft: Draft<BoundaryInputs>;
}

export function useBoundaryDraft(): Draft<BoundaryInputs> {
  const dispatch = useAppDispatch();
  const inputs = useAppSelector(selectBoundaryInputs);
  return useDraft(inputs, changes => dispatch(boundaryChanged(changes)));
}
