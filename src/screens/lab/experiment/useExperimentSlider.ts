import type { SliderProps } from '../../../component/controls/Slider';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { SliderControl } from '../../../types/experiment';
import { formatControlValue } from '../../../utils/simulations/definition/experimentControls';
import type { ExperimentDraft } from './useExperimentDraft';

export function useExperimentSlider(draft: ExperimentDraft, control: SliderControl): SliderProps {
  const { inputs, marks } = draft.experiment.traceInputs(useThrottledDraftValues(draft));
  const precision = useAppSelector(selectPrecision);
  const { key, label, range } = control;
  const value = inputs.values[key] ?? range.min;
  return {
    label,
    value,
    valueText: formatControlValue(control, value, precision),
    range,
    marks: control === draft.experiment.sliders[0] ? marks : [],
    onPreview: nextValue => draft.previewValue(key, nextValue),
    onCommit: nextValue => draft.commitValue(key, nextValue),
  };
}
