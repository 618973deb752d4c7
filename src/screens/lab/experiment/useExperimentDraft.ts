import { useDraft, type Draft } from '../../../component/hooks/useDraft';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { experimentChanged, selectExperimentInputs } from '../../../store/inputs/experimentsSlice';
import type { Experiment } from '../../../types/experiment';
import type { Medium } from '../../../types/material';
import type { ExperimentInputs, TracedExperimentId } from '../../../types/simulation';
import { EXPERIMENTS } from '../../../utils/simulations/registry/experiments';

export interface ExperimentDraft extends Draft<ExperimentInputs> {
  experiment: Experiment;
  previewValue(key: string, value: number): void;
  commitValue(key: string, value: number): void;
  commitMedium(key: string, medium: Medium): void;
}

export interface ExperimentDraftProps {
  draft: ExperimentDraft;
}

export function useExperimentDraft(experimentId: TracedExperimentId): ExperimentDraft {
  const dispatch = useAppDispatch();
  const inputs = useAppSelector(state => selectExperimentInputs(state, experimentId));
  const draft = useDraft(inputs, changes =>
    dispatch(experimentChanged({ experimentId, inputs: { ...inputs, ...changes } })),
  );
  const { values, media } = inputs;
  return {
    ...draft,
    experiment: EXPERIMENTS[experimentId],
    previewValue: (key, value) => draft.previewChanges({ values: { ...values, [key]: value } }),
    commitValue: (key, value) => draft.commitChanges({ values: { ...values, [key]: value } }),
    commitMedium: (key, medium) => draft.commitChanges({ media: { ...media, [key]: medium } }),
  };
}
