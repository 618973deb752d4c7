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

/** A number that leaves space for a degree sign in the narrowest cell. */
const SHORT_NUMBER = /^\d[\d.,]{0,3}$/;
const DEGREE_SIGN_WIDTH = 7;

interface AngleInputProps extends AppTextInputProps {
  value: string;
  isFocused: boolean;
  isInvalid: boolean;
  isExcluded: boolean;
  onNext(): void;
}

/** A table cell for an angle. The return key moves on, as the key row's Next does. */
export function AngleInput({
  isFocused,
  isInvalid,
  isExcluded,
  ...inputProps
}: AngleInputProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hasDegreeSign = SHORT_NUMBER.test(inputProps.value);
  return (
    <View>
      <View
        aria-hidden
        style={[styles.background, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        {hasDegreeSign && (
          // An invisible copy of the centered value moves the degree sign to the value's end.
          <>
            <AppText style={[styles.text, styles.invisible]}>{inputProps.value}</AppText>
            <AppText color={isExcluded ? 'textMuted' : 'text'} style={styles.text}>
              °
            </AppText>
          </>
        )}
      </View>
      <AppTextInput
        {...DECIMAL_INPUT_PROPS}
        {...inputProps}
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
