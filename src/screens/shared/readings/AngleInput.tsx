import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AppTextInput,
  DECIMAL_INPUT_PROPS,
  type AppTextInputProps,
} from '../../../component/controls/AppTextInput';
import { AppText } from '../../../component/text/AppText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { FONTS, SPACING } from '../../../component/theme/tokens';
import { MAX_NUMBER_TEXT_LENGTH } from '../../../utils/text/parseDecimal';
import { useDraftText } from './useDraftText';

/** A number that leaves space for a degree sign in the narrowest cell. */
const SHORT_NUMBER = /^\d[\d.,]{0,3}$/;
const DEGREE_SIGN_WIDTH = 7;

interface AngleInputProps extends AppTextInputProps {
  value: string;
  isFocused: boolean;
  isInvalid: boolean;
  isExcluded: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
  onNext(): void;
}

/** A table cell for an angle. The return key moves on, as the key row's Next does. */
export function AngleInput({
  value,
  isFocused,
  isInvalid,
  isExcluded,
  onChangeText,
  onBlur,
  ...inputProps
}: AngleInputProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { text, changeText, commitText } = useDraftText(value, onChangeText);
  const hasDegreeSign = SHORT_NUMBER.test(text);
  return (
    <View>
      <View
        aria-hidden
        style={[styles.background, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        {hasDegreeSign && (
          // An invisible copy of the centered value moves the degree sign to the value's end.
          <>
            <AppText style={[styles.text, styles.invisible]}>{text}</AppText>
            <AppText color={isExcluded ? 'textMuted' : 'text'} style={styles.text}>
              °
            </AppText>
          </>
        )}
      </View>
      <AppTextInput
        {...DECIMAL_INPUT_PROPS}
        {...inputProps}
        value={text}
        onChangeText={changeText}
        onBlur={() => {
          commitText();
          onBlur();
        }}
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={inputProps.onNext}
        style={[
          styles.text,
          styles.input,
          isExcluded && styles.excluded,
          hasDegreeSign && { paddingRight: DEGREE_SIGN_WIDTH * fontScale },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  text: { fontFamily: FONTS.semiBold, fontSize: 15 },
  invisible: { opacity: 0 },
  input: { position: 'relative', paddingVertical: SPACING.sm, textAlign: 'center' },
  excluded: { color: colors.textMuted, textDecorationLine: 'line-through' },
}));
