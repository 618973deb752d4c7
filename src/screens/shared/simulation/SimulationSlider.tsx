import type { ReactElement } from 'react';
import { SliderField } from '../../../component/controls/SliderField';
import type { SliderMark } from '../../../component/controls/SliderMarks';
import { TONE_COLOR_NAMES } from '../../../component/readouts/toneColorNames';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { SliderControl } from '../../../types/simulationControls';
import type { SimulationResult } from '../../../types/simulationResult';
import {
  bindSlider,
  getSliderValue,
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
  const { formatValue, rule, createChanges, undoChanges } = bindSlider(
    control,
    draft.committedValues.inputs,
    precision,
  );

  function selectMarks({ readouts }: SimulationResult): SliderMark[] {
    return readouts.flatMap(({ target, tone }) =>
      target?.key === key ? [{ value: target.value, color: TONE_COLOR_NAMES[tone] }] : [],
    );
  }

  // The field stands for a marked value by its shown digits: a typed 48.607 is the critical angle.
  function selectFieldValue(result: SimulationResult): number {
    const value = getSliderValue(control, result.inputs);
    return selectMarks(result).some(mark => mark.value === value)
      ? roundToShownDigits(value)
      : value;
  }

  function commitFieldValue(nextValue: number): void {
    const marks = selectMarks(draft.committedValues);
    const typedMark = marks.find(mark => roundToShownDigits(mark.value) === nextValue);
    draft.commitChanges(createChanges(typedMark?.value ?? nextValue));
  }

  return (
    <SliderField
      label={label}
      draft={draft}
      selectValue={selectFieldValue}
      selectMarks={selectMarks}
      formatValue={formatValue}
      unit={unit.trim()}
      range={range}
      rule={rule}
      layout={layout}
      testID={`${testIDPrefix}-${testName}`}
      createUndo={() => () => draft.commitChanges(undoChanges)}
      onPreview={nextValue => draft.previewChanges(createChanges(nextValue))}
      onCommit={commitFieldValue}
    />
  );
}
