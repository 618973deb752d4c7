import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { flushUpdates } from './deviceEvents';

const DECIMAL_PAD_HEIGHT = 216;

export function setKeyboardHeight(height: number): void {
  const state = { ...KeyboardController.state(), height, isVisible: height > 0 };
  jest.mocked(useKeyboardState).mockImplementation(selector => selector?.(state));
}

/** Focuses the input `testID` and opens the keyboard. */
export async function focusField(testID: string): Promise<void> {
  setKeyboardHeight(DECIMAL_PAD_HEIGHT);
  fireEvent(screen.getByTestId(testID), 'focus');
  await flushUpdates();
}
