import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useKeyRowInput } from '../keyboard/useKeyRowInput';
import { SheetOpeningContext } from '../overlays/SheetModal';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, MIN_TOUCH_SIZE } from '../theme/tokens';

export interface AppTextInputProps extends Omit<TextInputProps, 'selection' | 'onSelectionChange'> {
  ref?: Ref<TextInput>;
  /** Called for the key row's Next. The default focuses the next input of the screen. */
  onNext?(): void;
}

/** The props of an input for a number. The key row supplies the signs that this pad lacks. */
export const DECIMAL_INPUT_PROPS: TextInputProps = {
  keyboardType: 'decimal-pad',
  autoCorrect: false,
  autoComplete: 'off',
};

function focusNextInput(): void {
  KeyboardController.setFocusTo('next');
}

/** A text input in the theme's colors, without a frame or a label. */
export function AppTextInput({
  ref,
  autoFocus,
  style,
  onNext = focusNextInput,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const keyRowProps = useKeyRowInput(inputRef, inputProps, onNext);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // The native `autoFocus` acts before a sheet's window has focus, so Android opens no keyboard.
  const isSheetOpening = useContext(SheetOpeningContext);
  useEffect(() => {
    if (autoFocus && !isSheetOpening) {
      inputRef.current?.focus();
    }
  }, [autoFocus, isSheetOpening]);

  return (
    <TextInput
      ref={inputRef}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      // Android otherwise replaces the screen with a text editor in landscape.
      disableFullscreenUI
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
      {...keyRowProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, fontFamily: FONTS.regular, fontSize: 15 },
});
