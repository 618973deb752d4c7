import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../../src/component/controls/Button';
import { SwitchRow } from '../../../src/component/controls/SwitchRow';
import { Sheet } from '../../../src/component/overlays/Sheet';
import { SheetQueueProvider } from '../../../src/component/overlays/SheetQueue';
import { advanceTime } from '../../support/deviceEvents';

const handleSecondPress = jest.fn();

function tapElement(element: Parameters<typeof fireEvent.press>[0], pageX = 100): void {
  fireEvent.press(element, { timeStamp: Date.now(), nativeEvent: { pageX, pageY: 500 } });
}

beforeEach(() => advanceTime(1000));

describe('after a tap', () => {
  beforeEach(() => {
    render(<Button label="Next problem" onPress={jest.fn()} />);
    tapElement(screen.getByRole('button'));
    screen.rerender(<Button label="Show solution" onPress={handleSecondPress} />);
  });

  test.each([
    { delayMs: 120, distance: 0, expectedPressCount: 0 },
    { delayMs: 280, distance: 15, expectedPressCount: 0 },
    { delayMs: 320, distance: 0, expectedPressCount: 1 },
    { delayMs: 50, distance: 30, expectedPressCount: 1 },
  ])(
    'a tap $delayMs ms later and $distance pt away presses $expectedPressCount times',
    async ({ delayMs, distance, expectedPressCount }) => {
      await advanceTime(delayMs);

      tapElement(screen.getByRole('button'), 100 + distance);

      expect(handleSecondPress).toHaveBeenCalledTimes(expectedPressCount);
    },
  );

  test('a screen reader presses at once', () => {
    fireEvent.press(screen.getByRole('button'), { timeStamp: Date.now(), nativeEvent: {} });

    expect(handleSecondPress).toHaveBeenCalled();
  });

  test('the second tap does not reach a repeatable control', () => {
    screen.rerender(<Button label="Undo" isRepeatable onPress={handleSecondPress} />);

    tapElement(screen.getByRole('button'));

    expect(handleSecondPress).not.toHaveBeenCalled();
  });

  test.each([
    { delayMs: 120, expectedCloseCount: 0 },
    { delayMs: 320, expectedCloseCount: 1 },
  ])(
    'a tap on a backdrop $delayMs ms later closes its sheet $expectedCloseCount times',
    async ({ delayMs, expectedCloseCount }) => {
      render(
        <SheetQueueProvider>
          <Sheet isVisible onClose={handleSecondPress} children={null} />
        </SheetQueueProvider>,
      );
      await advanceTime(delayMs);

      tapElement(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

      expect(handleSecondPress).toHaveBeenCalledTimes(expectedCloseCount);
    },
  );
});

test.each([
  ['repeatable button', <Button label="Repeat" isRepeatable onPress={handleSecondPress} />],
  ['switch', <SwitchRow icon="repeat" label="Repeat" value onChange={handleSecondPress} />],
])('a %s takes every tap', (_name, control) => {
  render(control);

  tapElement(screen.getByLabelText('Repeat'));
  tapElement(screen.getByLabelText('Repeat'));

  expect(handleSecondPress).toHaveBeenCalledTimes(2);
});
