import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useDraftValues } from '../../../component/hooks/useDraft';
import type { ExperimentResult } from '../../../types/experiment';
import type { ExperimentDraftProps } from './useExperimentDraft';

const ResultContext = createContext<ExperimentResult | null>(null);

interface ExperimentResultProviderProps extends ExperimentDraftProps {
  children: ReactNode;
}

/** Traces once for each move of a drag. Only the callers of `useExperimentResult` re-render. */
export function ExperimentResultProvider({
  draft,
  children,
}: ExperimentResultProviderProps): ReactElement {
  const result = draft.experiment.traceInputs(useDraftValues(draft));
  return <ResultContext value={result}>{children}</ResultContext>;
}

export function useExperimentResult(): ExperimentResult {
  const result = useContext(ResultContext);
  if (result === null) {
    throw new Error('useExperimentResult requires an ExperimentResultProvider ancestor');
  }
  return result;
}
