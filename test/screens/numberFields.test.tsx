import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { focusField } from '../support/keyboard';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

const ANGLE_INPUT = 'lab-incidence-input';

function selectRange(start: number, end: number): void {
  const event = { nativeEvent: { selection: { start, end } } };
  fireEvent(screen.getByTestId(ANGLE_INPUT), 'selectionChange', event);
}

beforeEach(() => renderApp());

test('an expression shows the value that it is read as', async () => {
  await typeText(ANGLE_INPUT, '100/3');

  expect(screen.getByText(/ = 33\.33°/)).toBeOnTheScreen();
});

test('incomplete text shows its error only after the field is left', async () => {
  await typeText(ANGLE_INPUT, '4/');
  expect(screen.queryByRole('alert')).toBeNull();

  fireEvent(screen.getByTestId(ANGLE_INPUT), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('A number is missing at the end');
});

describe('the key row', () => {
  beforeEach(async () => {
    await focusField(ANGLE_INPUT);
    await typeText(ANGLE_INPUT, '903');
  });

  test('inserts successive keys at the cursor', async () => {
    selectRange(2, 2);

    await pressButton('Divide');
    await pressButton('Square root');

    expect(screen.getByTestId(ANGLE_INPUT).props).toMatchObject({
      value: '90/√3',
      selection: { start: 4, end: 4 },
    });
  });

  test('replaces the selection', async () => {
    selectRange(0, 3);

    await pressButton('Minus');

    expect(screen.getByTestId(ANGLE_INPUT)).toHaveDisplayValue('−');
  });

  test('moves the focus to the next field', async () => {
    await pressButton('Next field');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });
});
