import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText, TEXT_VARIANTS } from '../text/AppText';
import { ErrorText } from '../text/ErrorText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

const VALUE_FONT = { fontFamily: FONTS.semiBold, fontSize: 21 };

/** A half-width field has space for this many characters of value and hint on one line. */
const MAX_INLINE_LENGTHS = { withAccessory: 11, withoutAccessory: 14 };

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  /** Replaces the visible label with one line of custom content. `label` is still spoken. */
  labelContent?: ReactNode;
  error?: string;
  /** Drawn directly after a single-line `value`, without being part of it. */
  suffix?: string;
  /** What `value` is read as. It follows a short value, and is under the frame for a long one. */
  valueHint?: string;
  /** Shown at the end of the field: a unit, a counter or a button. */
  accessory?: ReactNode;
}

/** A framed input with its label inside and its error underneath. */
export function TextField({
  label,
  labelContent,
  error,
  suffix,
  valueHint,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const [isFocused, setIsFocused] = useState(false);
  // The input extends behind the label, so that a tap anywhere in the frame focuses it.
  const paddingTop = SPACING.sm + TEXT_VARIANTS.caption.lineHeight * fontScale;
  const maxInlineLength = MAX_INLINE_LENGTHS[accessory ? 'withAccessory' : 'withoutAccessory'];
  const hasInlineHint =
    valueHint !== undefined &&
    !isNarrow &&
    `${inputProps.value}${valueHint}`.length <= maxInlineLength;

  return (
    <View style={styles.field}>
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <View aria-hidden style={styles.label}>
          {labelContent ?? (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {label}
            </AppText>
          )}
        </View>
        {(suffix !== undefined || hasInlineHint) && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.suffixRow, { paddingTop }]}>
            {/* An invisible copy of the value moves the suffix to the value's end. */}
            <AppText numberOfLines={1} style={[styles.suffix, styles.invisible]}>
              {inputProps.value}
            </AppText>
            <AppText style={styles.suffix}>{suffix}</AppText>
            {hasInlineHint && (
              <AppText variant="caption" color="textMuted" style={styles.inlineHint}>
                {valueHint}
              </AppText>
            )}
          </View>
        )}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? valueHint}
          style={[
            styles.input,
            inputProps.multiline ? styles.multiline : styles.singleLine,
            // Several lines can scroll, and would pass under the label.
            inputProps.multiline
              ? { marginTop: paddingTop, minHeight: 108 * fontScale }
              : { paddingTop },
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {valueHint !== undefined && !hasInlineHint && (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {valueHint}
        </AppText>
      )}
      {error !== undefined && (
        <View style={styles.hint}>
          <ErrorText message={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  label: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.md,
    right: SPACING.xs,
    pointerEvents: 'none',
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  singleLine: { ...VALUE_FONT, minHeight: 60 },
  multiline: { textAlignVertical: 'top' },
  suffixRow: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    pointerEvents: 'none',
  },
  suffix: { ...VALUE_FONT, lineHeight: 26 },
  inlineHint: { marginLeft: 6, marginTop: SPACING.xs },
  hint: { paddingHorizontal: SPACING.md },
  invisible: { opacity: 0 },
  // It is level with the value, which keeps it clear of a long label.
  accessory: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
