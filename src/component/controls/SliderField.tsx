import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { NumberRule } from '../../utils/forms/numberRules';
import { snapDraggedValue } from '../../utils/math/detents';
import { snapToRange } from '../../utils/math/rounding';
import { useDraftSelector } from '../hooks/useDraft';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../text/AppText';
import { ErrorText } from '../text/ErrorText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FONTS, SPACING } from '../theme/tokens';
import { AppTextInput, DECIMAL_INPUT_PROPS } from './AppTextInput';
import { DraftValue } from './DraftValue';
import { IconButton } from './IconButton';
import { Slider, type SliderProps } from './Slider';
import { useTypedNumber } from './useTypedNumber';

/** The width of the value at a font scale of 1. */
const VALUE_WIDTH = 64;
/** For a unit with letters, such as "cm". */
const WIDE_VALUE_WIDTH = 79;
const NO_TYPING = { typedText: null, error: null, hint: null };

interface SliderFieldProps<Values> extends SliderProps<Values> {
  /** The unit that `formatValue` appends, without a space. Typed text may end with it. */
  unit: string;
  /** Validates a typed value. */
  rule: NumberRule;
  /** `stacked` has the label above the slider, and step buttons. `inline` is one row, where that fits. */
  layout?: 'stacked' | 'inline';
  /** The text input's ID is `<testID>-input` and the slider's is `<testID>-slider`. */
  testID: string;
  /**
   * Returns a function that restores the current state when typed text becomes invalid. Needed
   * where `onCommit` changes more than the value. The default commits the current value again.
   */
  createUndo?(): () => void;
  /** Called instead of `onCommit` for each valid keystroke. */
  onType?(value: number): void;
}

/** A slider with a text field for an exact value. A slider of degrees has detents. */
export function SliderField<Values>({
  unit,
  rule,
  layout = 'stacked',
  testID,
  createUndo,
  onType,
  ...sliderProps
}: SliderFieldProps<Values>): ReactElement {
  const { label, draft, range, selectValue, formatValue, onPreview, onCommit } = sliderProps;
  const value = selectValue(draft.committedValues);
  const isDragged = useDraftSelector(draft, values => selectValue(values) !== value);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { hasLargeText, isTablet, isNarrow, isShort } = useWindowLayout();
  const typedNumber = useTypedNumber({
    value,
    unit,
    rule,
    onCommit: onType ?? onCommit,
    createUndo: createUndo ?? (() => () => onCommit(value)),
  });
  const { typedText, error, hint } = isDragged ? NO_TYPING : typedNumber;

  const isInline = layout === 'inline' && !hasLargeText && !isTablet && !isNarrow && !isShort;
  const labelText = hint === null ? label : `${label} ${hint}`;
  const valueWidth = /[a-z]/i.test(unit) ? WIDE_VALUE_WIDTH : VALUE_WIDTH;
  const slider = (
    <Slider
      {...sliderProps}
      testID={`${testID}-slider`}
      onPreview={draggedValue => onPreview(snapDraggedValue(draggedValue, { range, unit }))}
      onCommit={draggedValue => onCommit(snapDraggedValue(draggedValue, { range, unit }))}
    />
  );

  return (
    <View style={styles.field}>
      {error === null || isInline ? (
        <AppText
          // `label` is already the accessible name of the slider and the input.
          aria-hidden={hint === null}
          color="textMuted"
          style={isInline ? styles.inlineLabel : styles.stackedLabel}
        >
          {isInline ? (hint ?? label) : labelText}
        </AppText>
      ) : (
        <View style={styles.stackedLabel}>
          <ErrorText message={error} />
        </View>
      )}
      {isInline && slider}
      <View style={{ width: valueWidth * fontScale + 2 * SPACING.sm, marginRight: SPACING.xs }}>
        <View style={[styles.inputBackground, error !== null && styles.invalid]} />
        <DraftValue draft={draft} selectValue={selectValue}>
          {draftValue => (
            <AppTextInput
              {...DECIMAL_INPUT_PROPS}
              // Safe only at a fixed size: Android also selects all when a focused input is laid out.
              selectTextOnFocus
              aria-label={`${label}, exact value`}
              testID={`${testID}-input`}
              value={typedText ?? formatValue(draftValue)}
              onChangeText={typedNumber.handleChangeText}
              onBlur={typedNumber.handleBlur}
              style={styles.input}
            />
          )}
        </DraftValue>
      </View>
      {isInline && error !== null && (
        <View style={styles.line}>
          <ErrorText message={error} />
        </View>
      )}
      {!isInline && (
        <View style={styles.stepRow}>
          <IconButton
            icon="minus"
            label={`Decrease ${label.toLowerCase()}`}
            isFilled
            isRepeatable
            disabled={value <= range.min && !isDragged}
            onPress={() => onCommit(snapToRange(value - range.step, range))}
          />
          {slider}
          <IconButton
            icon="plus"
            label={`Increase ${label.toLowerCase()}`}
            isFilled
            isRepeatable
            disabled={value >= range.max && !isDragged}
            onPress={() => onCommit(snapToRange(value + range.step, range))}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  line: { width: '100%', paddingHorizontal: SPACING.xs },
  // The margin is negative because the input's touch target is taller than its background.
  stepRow: { width: '100%', flexDirection: 'row', gap: SPACING.sm, marginTop: -SPACING.xs },
  inlineLabel: { width: 92, marginLeft: SPACING.xs },
  stackedLabel: { flex: 1, marginLeft: SPACING.xs },
  inputBackground: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  invalid: { borderWidth: 1, borderColor: colors.danger },
  input: {
    position: 'relative',
    paddingVertical: SPACING.sm,
    textAlign: 'center',
    fontFamily: FONTS.semiBold,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
  },
}));
