import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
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
const LINE_HEIGHT = 20;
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

/** Fills a cell of `TableLine`. The return key moves on, as the key row's Next does. */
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
    <>
      <View
        aria-hidden
        style={[
          styles.background,
          { height: LINE_HEIGHT * Math.max(1, fontScale) + 2 * SPACING.sm },
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {hasDegreeSign && (
          <AppText color={isExcluded ? 'textMuted' : 'text'} style={styles.text}>
            {/* A copy of the value in the background's color moves the degree sign to its end. */}
            <Text style={styles.copy}>{text}</Text>°
          </AppText>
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
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    marginVertical: SPACING.xs,
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  text: { fontFamily: FONTS.semiBold, fontSize: 15, textAlign: 'center' },
  copy: { color: colors.surfaceRaised },
  // Its text does not affect its size, so a keystroke does not lay out the table again.
  input: { position: 'absolute', width: '100%', height: '100%' },
  excluded: { color: colors.textMuted, textDecorationLine: 'line-through' },
}));
