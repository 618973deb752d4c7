import { fireEvent, screen } from '@testing-library/react-native';
import { LESSONS } from '../../../src/api/lessons';
import type { AppDependencies } from '../../../src/types/dependencies';
import { flushUpdates } from '../../support/deviceEvents';
import { renderTab, restartApp } from '../../support/renderApp';
import { openTab, pressButton, pressElement, slideTo, typeText } from '../../support/userActions';

/** The height that FlashList's Jest setup gives every row. */
const ROW_HEIGHT = 100;

/** Scrolls to the lesson first, because the list mounts only the rows near its viewport. */
async function openLesson(lessonId: string): Promise<void> {
  const y = ROW_HEIGHT * LESSONS.findIndex(({ id }) => id === lessonId);
  const [mountedRow] = screen.getAllByTestId(/^lesson-row-/);
  fireEvent.scroll(mountedRow, { nativeEvent: { contentOffset: { x: 0, y } } });
  await flushUpdates();
  await pressElement(screen.getByTestId(`lesson-row-${lessonId}`));
}

async function pressTryIt(lessonId: string): Promise<void> {
  await openLesson(lessonId);
  await pressButton('Try it');
}

let dependencies: AppDependencies;

beforeEach(async () => {
  dependencies = await renderTab('Learn');
});

test.each([
  ['speed-of-light', 'lab', /from air into diamond at 0 degrees/],
  ['dispersion', 'prism', /of flint glass with an apex of 60 degrees at 60 degrees/],
  ['eye-and-spectacles', 'experiment', /long-sighted eye looks at an object 25 centimetres/],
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

test('a second press plays waves that were paused', async () => {
  await pressTryIt('speed-of-light');
  await pressButton('Pause waves');
  await pressButton('Back to the lesson');

  await pressButton('Try it');

  expect(screen.getByRole('button', { name: 'Pause waves' })).toBeOnTheScreen();
});

test('returning to the lesson restores the slider of its figure', async () => {
  await pressElement(screen.getByTestId('lesson-row-refractive-index'));
  await slideTo('figure-slider', 1);
  await pressButton('Try it');

  await pressButton('Back to the lesson');

  expect(screen.getByRole('img', { name: /without bending/ })).toBeOnTheScreen();
});

describe('the task', () => {
  test.each([
    ['images', /make a magnifying glass/],
    ['prisms', /find the turning point/],
    ['snells-law', /the answer for 70°/],
  ])('of %s is shown on the screen that opens', async (lessonId, expectedText) => {
    await pressTryIt(lessonId);

    expect(screen.getByTestId('lesson-task')).toHaveTextContent(expectedText);
  });

  test('is not shown with another simulation', async () => {
    await pressTryIt('images');

    await openTab('Prism');

    expect(screen.queryByTestId('lesson-task')).toBeNull();
  });

  test('can be hidden', async () => {
    await pressTryIt('images');

    await pressButton('Hide the task');

    expect(screen.queryByTestId('lesson-task')).toBeNull();
  });

  test('is kept across a restart', async () => {
    await pressTryIt('images');

    await restartApp(dependencies);

    expect(screen.getByTestId('lesson-task')).toBeOnTheScreen();
  });
});

test.each([
  ['images', /30\.00/],
  ['eye-and-spectacles', /33\.33/],
])('the lesson %s opens its worked example in the Calculator', async (lessonId, expectedText) => {
  await openLesson(lessonId);

  await pressButton('Open in Calculator');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent(expectedText);
});

test('Images opens its numbers in the Calculator', async () => {
  await pressTryIt('images');
  await typeText('experiment-objectDistanceCm-input', '12');

  await pressButton('Calculator');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent(/60\.00/);
});

test('a solved lens problem leads to its Practice topic', async () => {
  await openLesson('images');
  await pressButton('Open in Calculator');

  await pressButton('Practise: Thin lens');

  expect(screen.getByRole('heading', { name: 'Thin lens' })).toBeOnTheScreen();
});
