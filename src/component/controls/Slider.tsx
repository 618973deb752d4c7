import NativeSlider from '@react-native-community/slider';
import { memo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { SliderRange } from '../../types/simulation';
import { clampValue, snapToRange } from '../../utils/math/rounding';
import { expandUnits } from '../../utils/text/speech';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

const THUMB_SIZE = 24;
/** The distance from each end of the native view to the thumb's center at that end. */
const TRACK_INSET = Platform.select({ android: 16, default: THUMB_SIZE / 2 });
/** A screen reader crosses the range in about this many adjustments. */
const ADJUSTMENT_COUNT = 90;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The library builds an array of one entry per step on every render.
const MemoizedNativeSlider = memo(NativeSlider);

export interface SliderMark {
  value: number;
  color: ColorName;
}

export interface SliderProps {
  label: string;
  /** May be outside `range`: only the thumb is clamped. */
  value: number;
  /** `value` as the user reads it, with its unit. */
  valueText: string;
  range: SliderRange;
  marks?: readonly SliderMark[];
  testID?: string;
  /** Called on every move of the thumb. */
  onPreview(value: number): void;
  onCommit(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  range,
  marks = [],
  testID,
  onPreview,
  onCommit,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  // The native view moves its own thumb during a slide, so its `value` prop is held constant.
  const [slideStartValue, setSlideStartValue] = useState<number | null>(null);

  const handleSlidingStart = useLatestCallback(() => setSlideStartValue(value));
  const handleValueChange = useLatestCallback((nativeValue: number) => {
    if (Platform.OS === 'android' && slideStartValue === null) {
      // An arrow key of a hardware keyboard sends a change with no start or completion event.
      onCommit(snapToRange(nativeValue, range));
      return;
    }
    if (slideStartValue === null) {
      // iOS can report a completed slide in mid-drag, so a change also starts one.
      setSlideStartValue(value);
    }
    onPreview(snapToRange(nativeValue, range));
  });
  const handleSlidingComplete = useLatestCallback((nativeValue: number) => {
    setSlideStartValue(null);
    onCommit(snapToRange(nativeValue, range));
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustment = Math.max(range.step, (range.max - range.min) / ADJUSTMENT_COUNT);
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    onCommit(snapToRange(value + sign * adjustment, range));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={expandUnits(valueText)}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      {marks.length > 0 && (
        <View style={styles.markTrack}>
          {marks.map(mark => {
            const percent = (100 * (mark.value - range.min)) / (range.max - range.min);
            const markStyle = { left: `${percent}%`, backgroundColor: colors[mark.color] } as const;
            return <View key={mark.color} style={[styles.mark, markStyle]} />;
          })}
        </View>
      )}
      <MemoizedNativeSlider
        accessible={false}
        accessibilityRole="none"
        importantForAccessibility="no"
        testID={testID}
        // The library drops a value of 0, which in a signed range can leave the thumb at the minimum.
        value={clampValue(slideStartValue ?? value, range.min, range.max) || Number.EPSILON}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.text}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        onSlidingStart={handleSlidingStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, height: MIN_TOUCH_SIZE },
  slider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    // The library styles only its wrapper. In a row, Android's SeekBar stretches to its height.
    flexDirection: Platform.select({ android: 'row', default: 'column' }),
  },
  markTrack: { flex: 1, justifyContent: 'center', marginHorizontal: TRACK_INSET },
  mark: { position: 'absolute', width: 2, height: 16, marginLeft: -1, borderRadius: 1 },
});
