import { screen } from '@testing-library/react-native';
import type { AppDependencies } from '../../../src/types/dependencies';
import { getAnnouncements } from '../../support/deviceEvents';
import { createCustomMaterial } from '../../support/recordFactories';
import { renderApp, restartApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import {
  dragHandle,
  pressButton,
  pressElement,
  selectExperiment,
  typeText,
} from '../../support/userActions';

const RESIN_NAME_OR_INDEX = /resin|1\.56/i;

async function hideResin(): Promise<void> {
  await pressButton('New round');
  await pressButton('Choose a material');
  await typeText('materials-search', 'test resin');
  await pressElement(screen.getByTestId('material-row-test-resin'));
}

async function recordReading(incidenceText: string, refractionText: string): Promise<void> {
  await typeText('mystery-incidence-input', incidenceText);
  await typeText('mystery-refraction-input', refractionText);
  await pressButton('Record reading');
}

async function enterAnswer(indexText: string): Promise<void> {
  await pressButton('Enter my answer');
  await typeText('mystery-answer-input', indexText);
  await pressButton('Reveal the material');
}

let dependencies: AppDependencies;

beforeEach(async () => {
  const storage = createSeededStorage({ customMaterials: [createCustomMaterial()] });
  // A random value of 0 hides ice, and then water.
  dependencies = await renderApp({ storage, generateRandom: () => 0 });
  await selectExperiment('mystery');
});

test('the source can be dragged', async () => {
  await dragHandle('mystery-source', { x: 150, y: 0 });

  expect(screen.getByTestId('mystery-incidence-input')).toHaveDisplayValue('0.0°');
});

test('the teacher’s picker does not mark the hidden material', async () => {
  await pressButton('New round');
  await pressButton('Choose a material');
  await typeText('materials-search', 'ice');

  expect(screen.getByTestId('material-row-ice')).not.toBeSelected();
});

test('θ2 is in no text or label while the pupil has to read it', () => {
  // Ice at 30° gives 22.4°.
  const options = { includeHiddenElements: true };

  expect(screen.queryByText(/22\.4/, options)).toBeNull();
  expect(screen.queryByLabelText(/22\.4/, options)).toBeNull();
});

test('a reading without θ2 is rejected', async () => {
  await pressButton('Record reading');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
});

test('the easier mode records θ2 without typing', async () => {
  await pressElement(screen.getByRole('switch', { name: 'Read θ₂ for me' }));

  await pressButton('Record reading');

  expect(screen.getByTestId('reading-1-refraction')).toHaveDisplayValue('22.4');
});

test('a teacher’s material survives Back before the first reading', async () => {
  await hideResin();

  await pressButton('Back');
  await selectExperiment('mystery');
  await enterAnswer('1.5');

  expect(screen.getByTestId('mystery-material')).toHaveTextContent('Test resin');
});

test('an invalid answer reveals nothing', async () => {
  await enterAnswer('0.76');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 1/);
  expect(screen.queryByTestId('mystery-material', { includeHiddenElements: true })).toBeNull();
});

test('the next round hides another material', async () => {
  await enterAnswer('1.31');
  await pressButton('Next round');
  await enterAnswer('1.31');

  expect(screen.getByTestId('mystery-material')).toHaveTextContent('Water');
});

describe('a reading of ice at 30°', () => {
  beforeEach(() => recordReading('30', '22.4'));

  test('survives a restart', async () => {
    await restartApp(dependencies);
    await selectExperiment('mystery');

    expect(screen.getByTestId('reading-1-refraction')).toHaveDisplayValue('22.4');
  });

  test('has its sines repeated in the answer sheet', async () => {
    await pressButton('Enter my answer');

    expect(screen.getByText(/sin θ₁ = 0\.500 at sin θ₂ = 0\.381/)).toBeOnTheScreen();
  });

  test('is discarded without a confirmation after an answer', async () => {
    await enterAnswer('1.31');
    await pressButton('Next round');

    expect(screen.getByText('0 readings')).toBeOnTheScreen();
  });

  test.each([
    ['Keep them', '1 reading'],
    ['Discard', '0 readings'],
  ])('"%s" before a new round shows "%s"', async (buttonName, expectedText) => {
    await pressButton('New round');
    await pressButton('Random material');
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a custom material that a teacher hid', () => {
  beforeEach(async () => {
    await hideResin();
    await recordReading('60', '34');
  });

  test('has its name and index in no text, label or announcement', () => {
    const options = { includeHiddenElements: true };

    expect(screen.queryByText(RESIN_NAME_OR_INDEX, options)).toBeNull();
    expect(screen.queryByLabelText(RESIN_NAME_OR_INDEX, options)).toBeNull();
    expect(getAnnouncements().join(' ')).not.toMatch(RESIN_NAME_OR_INDEX);
  });

  test('is revealed by an answer, with the percentage error', async () => {
    await enterAnswer('1,5');

    expect(screen.getByTestId('mystery-material')).toHaveTextContent('Test resin');
    expect(screen.getByTestId('mystery-index')).toHaveTextContent('1.560');
    expect(screen.getByTestId('mystery-error')).toHaveTextContent('3.8%');
  });

  test('is announced after an answer', async () => {
    await enterAnswer('1.5');

    expect(getAnnouncements()).toContain(
      'The material was Test resin, index 1.560. Your error is 3.8%.',
    );
  });
});
