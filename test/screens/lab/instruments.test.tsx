import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { renderApp } from '../../support/renderApp';
import {
  openTab,
  pressButton,
  pressElement,
  selectOption,
  toggleInstrument,
  typeText,
} from '../../support/userActions';

const PARTIAL_REFLECTION_ID = 'ray-reflection0-0';

beforeEach(() => renderApp());

test('the toolbar shows the protractor', async () => {
  await pressElement(screen.getByTestId('tool-protractor'));

  expect(screen.getByTestId('protractor')).toBeOnTheScreen();
});

describe('wavelength', () => {
  beforeEach(() => toggleInstrument('Wavelength'));

  test.each([
    ['660', '46.5°'],
    ['410', '46.0°'],
    ['410 nm', '46.0°'],
  ])('air into water at 75° and %p gives %s', async (wavelengthText, expectedAngle) => {
    await typeText('lab-incidence-input', '75');
    await typeText('lab-wavelength-input', wavelengthText);

    expect(screen.getByTestId('lab-theta2')).toHaveTextContent(expectedAngle);
  });
});

describe('the wave animation', () => {
  let isRunning: boolean;
  let timingSpy: jest.SpyInstance;

  function showWavefronts(): Promise<void> {
    return pressElement(screen.getByRole('switch', { name: 'Waves' }));
  }

  beforeEach(() => {
    const createTiming = Animated.timing;
    const waveAnimation = {
      start: () => (isRunning = true),
      stop: () => (isRunning = false),
      reset: jest.fn(),
    };
    isRunning = false;
    // Only the waves run for more than a second.
    timingSpy = jest
      .spyOn(Animated, 'timing')
      .mockImplementation((value, config) =>
        Number(config.duration) > 1000 ? waveAnimation : createTiming(value, config),
      );
  });
  afterEach(() => timingSpy.mockRestore());

  test('runs on the native driver', async () => {
    await showWavefronts();

    expect(isRunning).toBe(true);
    expect(timingSpy.mock.lastCall[1]).toMatchObject({ useNativeDriver: true });
  });

  test('stops when paused', async () => {
    await showWavefronts();
    await pressButton('Pause waves');

    expect(isRunning).toBe(false);
  });

  test('stops off screen', async () => {
    await showWavefronts();
    await openTab('Calculator');

    expect(isRunning).toBe(false);
  });

  test('does not run under Reduce Motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    await showWavefronts();

    expect(isRunning).toBe(false);
  });
});

describe('polarisation', () => {
  beforeEach(() => toggleInstrument('Polarisation'));

  test('Brewster’s angle from air to water reads 53.1°', () => {
    expect(screen.getByTestId('lab-brewster-angle')).toHaveTextContent('53.1°');
  });

  test('the reflected p ray vanishes at Brewster’s angle', async () => {
    await selectOption('p-polarised');
    await pressButton(/^Brewster’s angle/);

    expect(screen.getByTestId('lab-reflectance')).toHaveTextContent(/^0(\.0)?%$/);
    expect(screen.queryByTestId(PARTIAL_REFLECTION_ID)).toBeNull();
  });
});

test.each([
  ['Angle chart', /45 degrees gives 32 degrees/],
  ['Reflectance chart', /45 degrees gives 2\.8%/],
])('the %s describes its marker', async (instrumentName, expectedDescription) => {
  await toggleInstrument(instrumentName);

  expect(screen.getByRole('img', { name: expectedDescription })).toBeOnTheScreen();
});

test('the angle chart shows the value at its marker', async () => {
  await toggleInstrument('Angle chart');

  expect(screen.getByText('θ₂ = 32.0°')).toBeOnTheScreen();
});

test('the partial reflection is drawn by default', () => {
  expect(screen.getByTestId(PARTIAL_REFLECTION_ID)).toBeOnTheScreen();
});

describe('with the partial reflection hidden', () => {
  beforeEach(() => toggleInstrument('Partial reflection'));

  test('no reflected ray is drawn', () => {
    expect(screen.queryByTestId(PARTIAL_REFLECTION_ID)).toBeNull();
  });

  test('a totally reflected ray is still drawn', async () => {
    await pressButton('Swap media');
    await typeText('lab-incidence-input', '60');

    expect(screen.getByTestId('ray-reflected')).toBeOnTheScreen();
  });
});
