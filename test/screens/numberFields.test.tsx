import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { focusField } from '../support/keyboard';
import { renderApp } from '../support/renderApp';
import { pressButton, pressElement, selectExperiment, typeText } from '../support/userActions';
import { saveSetup } from './records/recordActions';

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

test('loading a set-up with the current angle discards rejected text', async () => {
  await saveSetup('Same angle');
  await typeText(ANGLE_INPUT, '95');

  await pressButton('Saved set-ups');
  await pressButton(/^Same angle/);

  expect(screen.getByTestId(ANGLE_INPUT)).toHaveDisplayValue('45.0°');
});

test('only iOS needs a command to select the value of a slider when its field gets the focus', async () => {
  const expectedRanges = Platform.OS === 'ios' ? [[0, '45.0°'.length]] : [];

  await focusField(ANGLE_INPUT);

  expect(jest.mocked(TextInput.prototype.setSelection).mock.calls).toEqual(expectedRanges);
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

describe('a field in a sheet', () => {
  const INDEX_INPUT = 'entered-index-input';

  beforeEach(async () => {
    await pressElement(screen.getByTestId('lab-top-picker'));
    await pressButton(/Enter an index/);
    await focusField(INDEX_INPUT);
  });

  test('has a key row, whose root sign alone is no error', async () => {
    await pressButton('Square root');

    expect(screen.getByTestId(INDEX_INPUT)).toHaveDisplayValue('√');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('a field with negative values uses the decimal pad', async () => {
  await selectExperiment('mirage');

  const keyboardTypes = screen
    .getAllByTestId(/^experiment-.*-input$/)
    .map(input => input.props.keyboardType);

  expect(new Set(keyboardTypes)).toEqual(new Set(['decimal-pad']));
});
