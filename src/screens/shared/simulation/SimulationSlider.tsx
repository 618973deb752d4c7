import type { ReactElement } from 'react';
import { SliderField } from '../../../component/controls/SliderField';
import { useDraftSelector } from '../../../component/hooks/useDraft';
import { TONE_COLOR_NAMES } from '../../../component/readouts/toneColorNames';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { SliderControl } from '../../../types/simulationControls';
import {
  bindSlider,
  getSliderInput,
  roundToShownDigits,
} from '../../../utils/simulations/definition/sliders';
import type { SimulationDraftProps } from './useSimulationDraft';

interface SimulationSliderProps extends SimulationDraftProps {
  control: SliderControl;
  layout: 'stacked' | 'inline';
  testIDPrefix: string;
}

export function SimulationSlider({
  draft,
  control,
  layout,
  testIDPrefix,
}: SimulationSliderProps): ReactElement {
  const { key, label, unit, range, testName = key } = control;
  const precision = useAppSelector(selectPrecision);
  const input = useDraftSelector(draft, result => getSliderInput(control, result.inputs));
  // A slider without marks does not re-render while another one is dragged.
  const markingReadouts = useDraftSelector(draft, ({ readouts }) =>
    readouts.some(({ target }) => target?.key === key) ? readouts : null,
  );
  const marks = (markingReadouts ?? []).flatMap(({ target, tone }) =>
    target?.key === key ? [{ value: target.value, color: TONE_COLOR_NAMES[tone] }] : [],
  );
  const { value, valueText, rule, createChanges, undoChanges } = bindSlider(
    control,
    input,
    precision,
  );

  // The field stands for a marked value by its shown digits: a typed 48.607 is the critical angle.
  const fieldValue = marks.some(mark => mark.value === value) ? roundToShownDigits(value) : value;
  function commitFieldValue(nextValue: number): void {
    const typedMark = marks.find(mark => roundToShownDigits(mark.value) === nextValue);
    draft.commitChanges(createChanges(typedMark?.value ?? nextValue));
  }

  return (
    <SliderField
      label={label}
      value={fieldValue}
      valueText={valueText}
      unit={unit.trim()}
      range={range}
      marks={marks}
      rule={rule}
      layout={layout}
      testID={`${testIDPrefix}-${testName}`}
      createUndo={() => () => draft.commitChanges(undoChanges)}
      onPreview={nextValue => draft.previewChanges(createChanges(nextValue))}
      onCommit={commitFieldValue}
    />
  );
}
