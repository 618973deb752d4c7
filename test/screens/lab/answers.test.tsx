import { screen } from '@testing-library/react-native';
import { Thumbnail } from '../../../src/component/canvas/Thumbnail';
import { createSetup } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import {
  openTab,
  pressButton,
  pressElement,
  selectAnswerMode,
  selectOption,
} from '../../support/userActions';

function queryRefractedRays() {
  return screen.queryAllByTestId('ray-refracted', { includeHiddenElements: true });
}

beforeEach(async () => {
  await renderApp({ storage: createSeededStorage({ setups: [createSetup()] }) });
  await selectAnswerMode('Question only');
});

test('θ2 appears in no text and no accessible name', () => {
  expect(screen.queryByText(/32/)).toBeNull();
  expect(screen.queryByLabelText(/32/)).toBeNull();
});

test('Rays only draws the refracted ray without its value', async () => {
  await selectOption('Rays only');

  expect(queryRefractedRays()).toHaveLength(1);
  expect(screen.getByTestId('lab-theta2')).toHaveTextContent('?');
});

test('the Prism also hides its answers', async () => {
  await openTab('Prism');

  expect(screen.getByTestId('prism-spread')).toHaveTextContent('?');
});

test('only the toolbar in view has test IDs', async () => {
  await openTab('Prism');

  expect(screen.getAllByTestId('tool-answers', { includeHiddenElements: true })).toHaveLength(1);
});

test('every tile of the picker hides its answers', async () => {
  await pressElement(screen.getByTestId('lab-experiment-picker'));

  const thumbnails = screen.UNSAFE_getAllByType(Thumbnail);
  const answerModes = thumbnails.map(({ props }) => props.simulation.inputs.values.answerMode);

  expect(new Set(answerModes)).toEqual(new Set(['question']));
});

describe('a set-up that was saved with its answers', () => {
  beforeEach(() => pressButton('Saved set-ups'));

  test('has a thumbnail without the refracted ray', () => {
    expect(screen.getAllByTestId('ray-incident', { includeHiddenElements: true })).toHaveLength(2);
    expect(queryRefractedRays()).toHaveLength(0);
  });

  test('loads with the answers hidden', async () => {
    await pressButton(/^Demo 1,/);

    expect(screen.getByTestId('lab-theta1')).toHaveTextContent('30.0°');
    expect(screen.getByTestId('lab-theta2')).toHaveTextContent('?');
  });
});
