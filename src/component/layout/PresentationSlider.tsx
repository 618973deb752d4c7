import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Slider, type SliderProps } from '../controls/Slider';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { SPACING } from '../theme/tokens';
import { PRESENTATION_BUTTONS_WIDTH } from './PresentationLayout';
import { PresentationLabel, PresentationNumber } from './PresentationText';

/** Fixed, so that a longer value does not move the slider. */
const INLINE_VALUE_WIDTH = 108;
/** In a narrower window, the label and the value would leave the slider too short. */
const INLINE_MIN_WINDOW_WIDTH = 660;

/** A slider under its label and value, or between them on a phone in landscape. */
export function PresentationSlider(sliderProps: SliderProps): ReactElement {
  const { isShort } = useWindowLayout();
  const { width } = useWindowDimensions();
  const isInline = isShort && width >= INLINE_MIN_WINDOW_WIDTH;
  // Screen readers get the label and the value from the slider.
  const label = <PresentationLabel text={sliderProps.label} />;
  const value = <PresentationNumber text={sliderProps.valueText} tone="incidence" />;
  return (
    <>
      {!isInline && (
        <View aria-hidden style={styles.heading}>
          {label}
          {value}
        </View>
      )}
      <View style={styles.row}>
        {isInline && <View aria-hidden>{label}</View>}
        <Slider {...sliderProps} testID="presentation-slider" />
        {isInline && (
          <View aria-hidden style={styles.inlineValue}>
            {value}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: PRESENTATION_BUTTONS_WIDTH,
  },
  inlineValue: { width: INLINE_VALUE_WIDTH },
});
