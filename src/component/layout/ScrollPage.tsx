import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { KEYBOARD_CLEARANCE, READABLE_WIDTH_STYLE, SPACING } from '../theme/tokens';

/** Leaves space for the error under the focused field. */
const FIELD_ERROR_HEIGHT = 40;

/** A scrolling column of readable width that keeps the focused field above the keyboard. */
export function ScrollPage({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE + FIELD_ERROR_HEIGHT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_WIDTH_STYLE,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});
