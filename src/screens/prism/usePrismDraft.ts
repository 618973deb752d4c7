import { useDraft, type Draft } from '../../component/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { prismChanged, selectPrismInputs } from '../../store/inputs/prismSlice';
import type { PrismInputs } from '../../types/simulation';

export interface PrismDraftProps {
  draft: Draft<PrismInputs>;
}

export function usePrismDraft(): Draft<PrismInputs> {
  const dispatch = useAppDispatch();
  const inputs = useAppSelector(selectPrismInputs);
  return useDraft(inputs, changes => dispatch(prismChanged(changes)));
}
