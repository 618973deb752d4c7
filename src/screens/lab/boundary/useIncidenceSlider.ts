import type { SliderProps } from '../../../component/controls/Slider';
import { useThrottledDraftValues, type Draft } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { BoundaryInputs } from '../../../types/simulation';
import { INCIDENCE_RANGE } from '../../../utils/simulations/boundary/boundaryControls';
import {
  getAngleMarks,
  solveBoundaryInputs,
} from '../../../utils/simulations/boundary/boundaryModel';
import { formatInputAngle } from '../../../utils/text/formatting';

export function useIncidenceSlider(draft: Draft<BoundaryInputs>): SliderProps {
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  const marks = getAngleMarks(inputs, solveBoundaryInputs(inputs));
  return {
    label: 'Angle of incidence',
    value: inputs.incidenceDeg,
    valueText: formatInputAngle(inputs.incidenceDeg, precision),
    range: INCIDENCE_RANGE,
    marks: marks.map(mark => ({ value: mark.angleDeg, color: mark.tone })),
    onPreview: incidenceDeg => draft.previewChanges({ incidenceDeg }),
    onCommit: incidenceDeg => draft.commitChanges({ incidenceDeg }),
  };
}
