import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, MIN_TOUCH_SIZE } from '../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The props of an input for a number. */
export const DECIMAL_INPUT_PROPS: TextInputProps = {
  keyboardType: 'decimal-pad',
  autoCorrect: false,
  autoComplete: 'off',
};

/** A text input in the theme's colors, without a frame or a label. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      // Android otherwise replaces the screen with a text editor in landscape.
      disableFullscreenUI
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, fontFamily: FONTS.regular, fontSize: 15 },
});
