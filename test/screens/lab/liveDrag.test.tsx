import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { computeRefractionDeg } from '../../support/angles';
import type { ReactTestInstance } from 'react-test-renderer';
import { renderApp } from '../../support/renderApp';
import { measureTilt, readPathEnds } from '../../support/renderedPaths';
import {
  fireSliderEvent,
  openTab,
  pressButton,
  selectExperiment,
  typeText,
} from '../../support/userActions';

const WATER_INDEX = 1.333;

function joinText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(joinText).join('');
}

function readText(testID: string): string {
  return joinText(screen.getByTestId(testID));
}

/** Returns what the readout, the field, the labels and the rays each say at this moment. */
function readFrame() {
  const hasRefractedRay = screen.queryByTestId('ray-refracted') !== null;
  return {
    theta1: readText('lab-theta1'),
    field: screen.getByTestId('lab-incidence-input').props.value,
    theta1Label: screen.getByText(/^θ₁ \d/).props.children,
    incidentTiltDeg: measureTilt(...readPathEnds('ray-incident')),
    theta2: readText('lab-theta2'),
    theta2Label: screen.queryByText(/^θ₂ \d/)?.props.children,
    refractedTiltDeg: hasRefractedRay ? measureTilt(...readPathEnds('ray-refracted')) : null,
    hasBanner: screen.queryByText('Total internal reflection') !== null,
  };
}

/** Applies Snell's law, from water into air, to the angle that the readout shows. */
function computeExpectedFrame({ theta1 }: ReturnType<typeof readFrame>) {
  const incidenceDeg = parseFloat(theta1);
  const refractionDeg = computeRefractionDeg(WATER_INDEX, 1, incidenceDeg);
  const isReflected = Number.isNaN(refractionDeg);
  const theta2 = `${refractionDeg.toFixed(1)}°`;
  return {
    theta1,
    field: theta1,
    theta1Label: `θ₁ ${theta1}`,
    incidentTiltDeg: expect.closeTo(incidenceDeg, 1),
    theta2: isReflected ? 'None' : theta2,
    theta2Label: isReflected ? undefined : `θ₂ ${theta2}`,
    refractedTiltDeg: isReflected ? null : expect.closeTo(refractionDeg, 1),
    hasBanner: isReflected,
  };
}

beforeEach(() => renderApp());

describe('from water into air, with no time between moves', () => {
  beforeEach(() => pressButton('Swap media'));

  test('readout, labels and rays agree after every move of the slider', () => {
    fireSliderEvent('lab-incidence-slider', 'SlidingStart', 45);

    const frames = [29.2, 48.6, 48.7, 71.3, 12].map(angleDeg => {
      fireSliderEvent('lab-incidence-slider', 'ValueChange', angleDeg);
      return readFrame();
    });

    expect(frames.map(frame => frame.hasBanner)).toEqual([false, false, true, true, false]);
    expect(frames).toEqual(frames.map(computeExpectedFrame));
  });

  test('readout, labels and rays agree after every move of the source', () => {
    // `fireGestureHandler` always ends the gesture, so its callbacks are called one at a time.
    const { handlers } = getByGestureTestId('lab-source');
    act(() => handlers.onBegin());

    const frames = [30, -25, -50, 60].map(translationX => {
      act(() => handlers.onUpdate({ translationX, translationY: 0 }));
      return readFrame();
    });

    expect(frames.map(frame => frame.hasBanner)).toEqual([false, true, true, false]);
    expect(frames).toEqual(frames.map(computeExpectedFrame));
  });
});

test('a slide replaces invalid text in the field before it ends', async () => {
  await typeText('lab-incidence-input', '95');
  fireSliderEvent('lab-incidence-slider', 'SlidingStart', 45);

  fireSliderEvent('lab-incidence-slider', 'ValueChange', 32);

  expect(screen.getByTestId('lab-incidence-input')).toHaveDisplayValue('32.0°');
});

test('the side of the half disc follows a drag of the lamp before it ends', async () => {
  await selectExperiment('halfDisc');
  const { handlers } = getByGestureTestId('experiment-source');
  act(() => handlers.onBegin());

  act(() => handlers.onUpdate({ translationX: 0, translationY: 200 }));

  expect(screen.getByRole('radio', { name: 'Curved side' })).toBeChecked();
});

test('the readout and the note of the Prism follow a slide before it ends', async () => {
  await openTab('Prism');
  fireSliderEvent('prism-entry-slider', 'SlidingStart', 50);

  fireSliderEvent('prism-entry-slider', 'ValueChange', 40);
  fireSliderEvent('prism-entry-slider', 'ValueChange', 30);

  expect(readText('prism-red-deviation')).toBe('51.8°');
  expect(screen.getByText(/violet light reflects inside/)).toBeOnTheScreen();
});
