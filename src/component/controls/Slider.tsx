import NativeSlider from '@react-native-community/slider';
import { memo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { SliderRange } from '../../types/simulation';
import { clampValue, snapToRange } from '../../utils/math/rounding';
import { expandUnits } from '../../utils/text/speech';
import type { DraftSource } from '../hooks/useDraft';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { DraftValue } from './DraftValue';
import { SliderMarks, type SliderMark } from './SliderMarks';

const THUMB_SIZE = 24;
/** The distance from each end of the native view to the thumb's center at that end. */
const TRACK_INSET = Platform.select({ android: 16, default: THUMB_SIZE / 2 });
/** A screen reader crosses the range in about this many adjustments. */
const ADJUSTMENT_COUNT = 90;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The library builds an array of one entry per step on every render.
const MemoizedNativeSlider = memo(NativeSlider);

export interface SliderProps<Values> {
  label: string;
  draft: DraftSource<Values>;
  range: SliderRange;
  testID?: string;
  /** The result may be outside `range`: only the thumb is clamped. */
  selectValue(values: Values): number;
  selectMarks?(values: Values): SliderMark[];
  /** Returns `value` as the user reads it, with its unit. */
  formatValue(value: number): string;
  /** Called on every move of the thumb. */
  onPreview(value: number): void;
  onCommit(value: number): void;
}

/** A slider for one number of `draft`. A drag re-renders only its thumb and its marks. */
export function Slider<Values>({
  label,
  draft,
  range,
  testID,
  selectValue,
  selectMarks,
  formatValue,
  onPreview,
  onCommit,
}: SliderProps<Values>): ReactElement {
  const { colors } = useTheme();
  const [isSliding, setIsSliding] = useState(false);
  const value = selectValue(draft.committedValues);

  const handleSlidingStart = useLatestCallback(() => setIsSliding(true));
  const handleValueChange = useLatestCallback((nativeValue: number) => {
    if (Platform.OS === 'android' && !isSliding) {
      // An arrow key of a hardware keyboard sends a change with no start or completion event.
      onCommit(snapToRange(nativeValue, range));
      return;
    }
    // iOS can report a completed slide in mid-drag, so a change also starts one.
    setIsSliding(true);
    onPreview(snapToRange(nativeValue, range));
  });
  const handleSlidingComplete = useLatestCallback((nativeValue: number) => {
    setIsSliding(false);
    onCommit(snapToRange(nativeValue, range));
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustment = Math.max(range.step, (range.max - range.min) / ADJUSTMENT_COUNT);
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    onCommit(snapToRange(value + sign * adjustment, range));
  }

  function renderNativeSlider(thumbValue: number): ReactElement {
    return (
      <MemoizedNativeSlider
        accessible={false}
        accessibilityRole="none"
        importantForAccessibility="no"
        testID={testID}
        // The library drops a value of 0, which in a signed range can leave the thumb at the minimum.
        value={clampValue(thumbValue, range.min, range.max) || Number.EPSILON}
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
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={expandUnits(formatValue(value))}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      {selectMarks !== undefined && (
        <View style={styles.markTrack}>
          <SliderMarks draft={draft} range={range} selectMarks={selectMarks} />
        </View>
      )}
      {/* The native view moves its own thumb during a slide, so its value is held constant. */}
      <DraftValue draft={draft} selectValue={isSliding ? () => value : selectValue}>
        {renderNativeSlider}
      </DraftValue>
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
});
