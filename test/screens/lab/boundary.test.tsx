import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { flushUpdates, getAnnouncements, setWindow } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import {
  dragHandle,
  fireSliderEvent,
  pressButton,
  slideTo,
  typeText,
} from '../../support/userActions';

function typeIncidence(text: string): Promise<void> {
  return typeText('lab-incidence-input', text);
}

beforeEach(() => renderApp());

describe('a fresh install', () => {
  test('shows air over water at 45°', () => {
    expect(screen.getByRole('button', { name: 'Top: Air' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bottom: Water' })).toBeOnTheScreen();
    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('45.0°');
  });

  test('shows the reflectance', () => {
    expect(screen.getByTestId('lab-reflectance')).toHaveTextContent('2.8%');
  });

  test('shows no critical angle', () => {
    expect(screen.queryByTestId('lab-critical-angle')).toBeNull();
  });
});

describe('air over water at 30°', () => {
  beforeEach(() => typeIncidence('30'));

  test('acceptance check 1: θ2 reads 22.0°', () => {
    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('22.0°');
  });

  test('the canvas describes the bend toward the normal', () => {
    expect(screen.getByTestId('lab-canvas')).toHaveAccessibleName(
      'Light passes from air into water at 30 degrees and bends towards the normal, to 22 degrees.',
    );
  });
});

describe('water over air', () => {
  beforeEach(() => pressButton('Swap media'));

  test('acceptance check 2: 50° is total internal reflection', async () => {
    await typeIncidence('50');

    expect(screen.getByText('Total internal reflection')).toBeOnTheScreen();
    expect(screen.queryByTestId('ray-refracted')).toBeNull();
    expect(screen.getByTestId('lab-critical-angle')).toHaveTextContent('48.6°');
  });

  test('the value, arc and label of θ2 disappear with the refracted ray', async () => {
    await typeIncidence('30');
    await typeIncidence('50');

    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('None');
    expect(screen.queryByTestId('arc-theta2')).toBeNull();
    expect(screen.queryByText(/^θ₂ \d/)).toBeNull();
  });

  test('the banner disappears below the critical angle', async () => {
    await typeIncidence('50');
    await typeIncidence('40');

    expect(screen.queryByText('Total internal reflection')).toBeNull();
  });

  test('total internal reflection is announced', async () => {
    await typeIncidence('50');

    expect(getAnnouncements().at(-1)).toMatch(/is totally reflected/);
  });

  test('tapping the critical angle sends the ray along the boundary', async () => {
    await pressButton(/^Critical angle/);

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('48.607°');
    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('90.0°');
  });

  test('the displayed 48.607° is typed as the critical angle itself', async () => {
    await typeIncidence('48.607');

    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('90.0°');
    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('48.607');
  });

  test('a typed 48.6° gives 89.2°', async () => {
    await typeIncidence('48.6');

    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('89.2°');
  });
});

describe('the typed angle', () => {
  test('is read with a decimal comma and a degree sign', async () => {
    await typeIncidence('30,5°');

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('30.5°');
  });

  test.each([
    ['abc', 'Enter a number'],
    ['', 'Enter a number'],
    ['90', 'Angle must be from 0° to 89.9°'],
    ['−5', 'Angle must be from 0° to 89.9°'],
  ])('%p stays in the field with the message %p', async (text, expectedMessage) => {
    await typeIncidence(text);
    fireEvent(screen.getByTestId('lab-incidence-input'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue(text);
  });

  test('a rejected angle does not leave the result of its first digit', async () => {
    await typeIncidence('9');
    await typeIncidence('95');

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('45.0°');
  });

  test('the slider replaces rejected text', async () => {
    await typeIncidence('95');
    await slideTo('lab-incidence-slider', 20);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('20.0°');
  });
});

describe('the slider', () => {
  test('rounds a native value to its step', async () => {
    await slideTo('lab-incidence-slider', 33.3400015);

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('33.3°');
  });

  test('has a detent at 30°, which the + button leaves', async () => {
    await slideTo('lab-incidence-slider', 29.7);
    await pressButton('Increase angle of incidence');

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('30.1°');
  });

  test('follows a drag that continues after a completion event', async () => {
    fireSliderEvent('lab-incidence-slider', 'SlidingStart', 45);
    fireSliderEvent('lab-incidence-slider', 'SlidingComplete', 44);

    fireSliderEvent('lab-incidence-slider', 'ValueChange', 10);
    await flushUpdates();

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('10.0°');
  });

  test('commits a change outside a slide only on Android, where an arrow key sends one', async () => {
    const expectedDescription = Platform.OS === 'android' ? /at 50 degrees/ : /at 45 degrees/;

    fireSliderEvent('lab-incidence-slider', 'ValueChange', 50);
    await flushUpdates();

    expect(screen.getByTestId('lab-canvas')).toHaveAccessibleName(expectedDescription);
  });

  test('is adjustable by a screen reader and speaks its unit', () => {
    const slider = screen.getByRole('adjustable', { name: 'Angle of incidence' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ text: '46.0 degrees' });
  });

  test.each([
    ['Increase angle of incidence', '45.1°'],
    ['Decrease angle of incidence', '44.9°'],
  ])('"%s" gives %s', async (buttonName, expectedAngle) => {
    await pressButton(buttonName);

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent(expectedAngle);
  });
});

describe('dragging the source', () => {
  test.each([
    ['past the normal', { x: 150, y: 0 }, '0.0°'],
    ['past the boundary', { x: 0, y: 150 }, '89.9°'],
    ['off the canvas along the ray', { x: -500, y: -500 }, '45.0°'],
  ])('%s by %j gives %s', async (_description, translation, expectedAngle) => {
    await dragHandle('lab-source', translation);

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent(expectedAngle);
  });

  test('does not jump when the finger continues into the opposite quadrant', async () => {
    await dragHandle('lab-source', { x: 0, y: 150 }, { x: 200, y: 150 });

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('89.9°');
  });
});

test('Reset restores the starting values and discards rejected text', async () => {
  await pressButton('Swap media');
  await typeIncidence('95');

  await pressButton('More');
  await pressButton('Reset');

  expect(screen.getByRole('button', { name: 'Top: Air' })).toBeOnTheScreen();
  expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('45.0°');
});

test('a simulated rotation keeps the typed text', async () => {
  await typeIncidence('12,5');
  setWindow({ width: 844, height: 390 });
  await flushUpdates();

  expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('12,5');
});
