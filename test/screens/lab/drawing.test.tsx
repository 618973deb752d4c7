import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { fireSliderEvent, typeText } from '../../support/userActions';

const FRAME_MS = 16;

/** Returns the angle between the normal and the view of the refracted ray. */
function measureRefractedRay(): number {
  const { transform } = getAnimatedStyle(screen.getByTestId('ray-refracted'));
  const { rotate } = Object.assign({}, ...transform);
  return 90 - parseFloat(rotate);
}

async function moveSlider(...anglesDeg: number[]): Promise<void> {
  fireSliderEvent('lab-incidence-slider', 'SlidingStart', 45);
  for (const angleDeg of anglesDeg) {
    fireSliderEvent('lab-incidence-slider', 'ValueChange', angleDeg);
    await advanceTime(FRAME_MS);
  }
}

beforeEach(() => renderApp());

test('a typed 30° from air into water turns the refracted ray to 22.03°', async () => {
  await typeText('lab-incidence-input', '30');

  expect(measureRefractedRay()).toBeCloseTo(22.03, 2);
});

test('the refracted ray follows a move within the throttle interval', async () => {
  await moveSlider(31, 30);

  expect(measureRefractedRay()).toBeCloseTo(22.03, 2);
});

test('the refracted ray returns to its initial angle', async () => {
  await moveSlider(44, 45);

  expect(measureRefractedRay()).toBeCloseTo(32.04, 2);
});
