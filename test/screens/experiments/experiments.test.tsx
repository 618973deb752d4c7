import { screen, within } from '@testing-library/react-native';
import { getAnnouncements } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import {
  dragHandle,
  pickMaterial,
  pressButton,
  pressElement,
  selectExperiment,
  selectOption,
  slideTo,
  typeText,
} from '../../support/userActions';

async function renderExperiment(experimentId: string): Promise<void> {
  await renderApp();
  await selectExperiment(experimentId);
}

describe('the picker', () => {
  test('starts at the Boundary', async () => {
    await renderApp();
    await pressButton('Experiment: Boundary');

    expect(screen.getByTestId('lab-experiment-boundary')).toBeSelected();
  });

  test('keeps the inputs of an experiment while another is shown', async () => {
    await renderExperiment('block');
    await typeText('experiment-thicknessCm-input', '4');

    await selectExperiment('lens');
    await selectExperiment('block');

    expect(screen.getByTestId('experiment-thicknessCm-input')).toHaveDisplayValue('4.0 cm');
  });
});

describe('the block', () => {
  beforeEach(() => renderExperiment('block'));

  test('accepts a thickness with a decimal comma and its unit', async () => {
    await typeText('experiment-thicknessCm-input', '5,0 cm');

    expect(screen.getByTestId('experiment-shift')).toHaveTextContent('1.68 cm');
  });

  test('names the range for a thickness outside it', async () => {
    await typeText('experiment-thicknessCm-input', '99');

    expect(screen.getByText('Thickness must be from 2 cm to 15 cm')).toBeOnTheScreen();
  });

  test('refracts into the medium picked for below', async () => {
    await pickMaterial('experiment-below-picker', 'water');
    await slideTo('experiment-incidenceDeg-slider', 40);

    expect(screen.getByTestId('experiment-exit-angle')).toHaveTextContent('28.8°');
  });

  test('stops a drag past the normal at 0°', async () => {
    await dragHandle('experiment-source', { x: 10, y: 0 }, { x: 300, y: 0 });

    expect(screen.getByTestId('experiment-incidenceDeg-input')).toHaveDisplayValue('0.0°');
  });
});

test('a fibre that starts to leak is announced', async () => {
  await renderExperiment('fibre');

  await typeText('experiment-entryDeg-input', '60');

  expect(getAnnouncements().at(-1)).toMatch(/leaks into the cladding/);
});

test('concave faces give the lens a virtual focus', async () => {
  await renderExperiment('lens');

  await selectOption('Concave');

  expect(screen.getByTestId('experiment-focus')).toHaveTextContent('Virtual');
});

test('a flat lens disables its radius', async () => {
  await renderExperiment('lens');

  await selectOption('Flat');

  expect(screen.queryByTestId('experiment-radiusCm-input')).toBeNull();
});

test('a tap on the critical angle of the half disc makes the ray graze', async () => {
  await renderExperiment('halfDisc');
  await selectOption('Curved side');

  await pressButton(/Critical angle/);

  expect(screen.getByTestId('experiment-refraction')).toHaveTextContent('90.0°');
});

test('a road below freezing gives a superior mirage', async () => {
  await renderExperiment('mirage');

  await typeText('experiment-roadTemperatureC-input', '-10 °C');

  expect(screen.getByTestId('experiment-image-kind')).toHaveTextContent('Superior');
});

test('two reflections give the secondary rainbow', async () => {
  await renderExperiment('raindrop');

  await selectOption('Two reflections');

  expect(screen.getByTestId('experiment-rainbow-angle')).toHaveTextContent('50.9°');
});

test('angles have the precision of the settings', async () => {
  await renderApp({ storage: createSeededStorage({ settings: { precision: 2 } }) });

  await selectExperiment('halfDisc');

  expect(screen.getByTestId('experiment-refraction')).toHaveTextContent('25.54°');
});

test('a change in presentation mode remains in the Lab', async () => {
  await renderExperiment('depth');
  await pressButton('Presentation mode');

  await slideTo('presentation-viewingDeg-slider', 0);
  await pressButton('Leave presentation');

  expect(screen.getByTestId('experiment-apparent-depth')).toHaveTextContent('30.01 cm');
});

test('an opaque material is unavailable as the raindrop', async () => {
  await renderExperiment('raindrop');
  await pressElement(screen.getByTestId('experiment-drop-picker'));
  await typeText('materials-search', 'silicon');

  expect(screen.getByTestId('material-row-silicon')).toBeDisabled();
});

describe('with the protractor on the block', () => {
  function queryIncidenceNumber(text: string) {
    return within(screen.getByTestId('inset-incoming-reading')).queryByText(text);
  }

  // Light meets the top of the default block at 45°, and its bottom at 27.7°.
  beforeEach(async () => {
    await renderApp();
    await selectExperiment('block');
    await pressElement(screen.getByTestId('tool-protractor'));
  });

  test('a drag moves the protractor to the bottom of the block', async () => {
    await dragHandle('experiment-protractor-0', { x: 10, y: 30 }, { x: 40, y: 90 });

    expect(queryIncidenceNumber('25')).toBeOnTheScreen();
  });

  test('Next surface moves the protractor to the bottom of the block', async () => {
    await pressButton('Next surface');

    expect(queryIncidenceNumber('25')).toBeOnTheScreen();
  });
});
