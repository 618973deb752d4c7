import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../component/text/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectLoadCount } from '../../../store/inputs/simulationsSlice';
import type { SliderControl } from '../../../types/simulationControls';
import { hasInfraredMedium, isControlActive } from '../../../utils/simulations/definition/inputs';
import { WAVELENGTH_SLIDER } from '../../../utils/simulations/definition/instrumentTools';
import { SimulationChoice } from './SimulationChoice';
import { SimulationSlider } from './SimulationSlider';
import type { SimulationDraftProps } from './useSimulationDraft';

/** With more permanent controls than this, the first slider also takes a single row. */
const MAX_STACKED_CONTROL_COUNT = 2;
const INFRARED_MESSAGE =
  'One medium passes only infrared light, so the wavelength cannot be changed.';

interface SimulationFieldsProps extends SimulationDraftProps {
  /** Gives every slider its − and + buttons. */
  hasStepButtons?: boolean;
  testIDPrefix?: string;
}

/** The choices and sliders of a simulation. */
export function SimulationFields({
  draft,
  hasStepButtons = false,
  testIDPrefix = draft.definition.testIDPrefix,
}: SimulationFieldsProps): ReactElement {
  const loadCount = useAppSelector(selectLoadCount);
  const { sliders, choices } = draft.definition;
  const { values, media } = draft.committedValues.inputs;
  const permanentControls = [...sliders, ...choices].filter(({ toolKey }) => toolKey === undefined);
  const isFirstStacked = permanentControls.length <= MAX_STACKED_CONTROL_COUNT;

  function renderSlider(control: SliderControl, index: number): ReactElement {
    if (control === WAVELENGTH_SLIDER && hasInfraredMedium(media)) {
      return <Notice key={control.key} tone="info" message={INFRARED_MESSAGE} />;
    }
    // Removing a permanent slider would move the choice that disabled it.
    const isDisabled = !isControlActive(control, values);
    return (
      <View key={control.key} aria-hidden={isDisabled} style={isDisabled && styles.disabled}>
        <SimulationSlider
          draft={draft}
          control={control}
          layout={hasStepButtons || (index === 0 && isFirstStacked) ? 'stacked' : 'inline'}
          testIDPrefix={testIDPrefix}
        />
      </View>
    );
  }

  return (
    <View key={loadCount}>
      {choices
        .filter(control => isControlActive(control, values))
        .map(control => (
          <SimulationChoice key={control.key} draft={draft} control={control} />
        ))}
      {sliders
        .filter(control => permanentControls.includes(control) || isControlActive(control, values))
        .map(renderSlider)}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4, pointerEvents: 'none' },
});
