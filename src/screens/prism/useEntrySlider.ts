import type { SliderProps } from '../../component/controls/Slider';
import { useThrottledDraftValues, type Draft } from '../../component/hooks/useDraft';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { PrismInputs } from '../../types/simulation';
import { formatInputAngle } from '../../utils/text/formatting';
import { ENTRY_RANGE } from '../../utils/simulations/prism/prismControls';

export function useEntrySlider(draft: Draft<PrismInputs>): SliderProps {
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  return {
    label: 'Entry angle',
    value: inputs.entryDeg,
    valueText: formatInputAngle(inputs.entryDeg, precision),
    range: ENTRY_RANGE,
    onPreview: entryDeg => draft.previewChanges({ entryDeg }),
    onCommit: entryDeg => draft.commitChanges({ entryDeg }),
  };
}
