import { useMemo, type ReactElement } from 'react';
import { SegmentedControl } from '../../../component/controls/SegmentedControl';
import { SliderField } from '../../../component/controls/SliderField';
import type { SliderControl } from '../../../types/experiment';
import { createControlRule } from '../../../utils/simulations/definition/experimentControls';
import type { ExperimentDraftProps } from './useExperimentDraft';
import { useExperimentSlider } from './useExperimentSlider';

interface ControlFieldProps extends ExperimentDraftProps {
  control: SliderControl;
  layout: 'stacked' | 'inline';
}

function ControlField({ draft, control, layout }: ControlFieldProps): ReactElement {
  const rule = useMemo(() => createControlRule(control), [control]);
  return (
    <SliderField
      {...useExperimentSlider(draft, control)}
      unit={control.unit.trim()}
      rule={rule}
      layout={layout}
      testID={`experiment-${control.key}`}
    />
  );
}

export function ExperimentFields({ draft }: ExperimentDraftProps): ReactElement {
  const { sliders, choice } = draft.experiment;
  return (
    <>
      {sliders.map((control, index) => (
        <ControlField
          key={control.key}
          draft={draft}
          control={control}
          layout={index === 0 ? 'stacked' : 'inline'}
        />
      ))}
      {choice !== undefined && (
        <SegmentedControl
          label={choice.label}
          options={choice.options}
          value={draft.committedValues.values[choice.key] ?? 0}
          onChange={value => draft.commitValue(choice.key, value)}
        />
      )}
    </>
  );
}
