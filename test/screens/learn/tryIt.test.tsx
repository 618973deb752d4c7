import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { openTab, pressButton, pressElement, typeText } from '../../support/userActions';

async function pressTryIt(lessonId: string): Promise<void> {
  await pressElement(screen.getByTestId(`lesson-row-${lessonId}`));
  await pressButton('Try it');
}

beforeEach(() =>
  renderApp({
    storage: createSeededStorage({ settings: { lastTab: 'Learn', showLaunchFact: false } }),
  }),
);

test.each([
  ['speed-of-light', 'lab', /from air into diamond at 0 degrees/],
  ['refractive-index', 'lab', /from water into olive oil at 60 degrees/],
  ['why-light-bends', 'lab', /from air into water at 45 degrees/],
  ['total-internal-reflection', 'lab', /crown glass meets air at 45 degrees.*totally reflected/],
  ['partial-reflection', 'lab', /from air into water at 75 degrees/],
  ['dispersion', 'prism', /of flint glass with an apex of 60 degrees at 60 degrees/],
  ['prisms', 'prism', /of flint glass with an apex of 60 degrees at 70 degrees/],
  ['blocks-and-depth', 'experiment', /40 centimetres deep in water is seen from straight above/],
  ['optical-fibres', 'experiment', /flint glass clad in crown glass at 20 degrees and is guided/],
  ['lenses', 'experiment', /in air pass through a convex lens of crown glass.* is 7\.[89]/],
  ['rainbows-and-mirages', 'experiment', /drop of water after 1 reflection, 42.1 degrees/],
])(
  '%s opens the state that it describes on the %s canvas',
  async (lessonId, canvasName, expectedDescription) => {
    await pressTryIt(lessonId);

    expect(screen.getByTestId(`${canvasName}-canvas`)).toHaveAccessibleName(expectedDescription);
  },
);

test('snells-law opens its worked example in the Calculator', async () => {
  await pressTryIt('snells-law');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent('24.98°');
});

test('why-light-bends sets the wavelength of its laser', async () => {
  await pressTryIt('why-light-bends');

  expect(screen.getByTestId('lab-wavelength-input')).toHaveDisplayValue('650 nm');
});

test('partial-reflection selects p-polarized light', async () => {
  await pressTryIt('partial-reflection');

  expect(screen.getByRole('radio', { name: 'p-polarised' })).toBeChecked();
});

test('a second press loads the whole preset again', async () => {
  await pressTryIt('refractive-index');
  await pressButton('Swap media');
  await typeText('lab-incidence-input', '10');
  await openTab('Learn');

  await pressTryIt('refractive-index');

  expect(screen.getByTestId('lab-canvas')).toHaveAccessibleName(
    /water into olive oil at 60 degrees/,
  );
});

test('a preset turns off the instruments of the previous one', async () => {
  await pressTryIt('why-light-bends');
  await openTab('Learn');

  await pressTryIt('refractive-index');

  expect(screen.queryByTestId('lab-wavelength-input')).toBeNull();
});
