import { screen } from '@testing-library/react-native';
import { renderTab } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import {
  pressButton,
  pressElement,
  slideTo,
  toggleInstrument,
  typeText,
} from '../../support/userActions';

beforeEach(async () => {
  await renderTab('Prism', { storage: createSeededStorage({ settings: { precision: 2 } }) });
});

test('no instrument is on at first', () => {
  expect(screen.queryByText('Angles by colour')).toBeNull();
  expect(screen.queryByText('Deviation against entry')).toBeNull();
});

describe('the color table', () => {
  beforeEach(() => toggleInstrument('Angles by colour'));

  test('has a row for each of the seven colors', () => {
    expect(screen.getAllByLabelText(/nanometres\. Face 1/)).toHaveLength(7);
  });

  test('gives a signed exit angle', async () => {
    await typeText('prism-apex-input', '20');
    await typeText('prism-entry-input', '60');

    expect(screen.getByLabelText(/^Red, 700/)).toHaveAccessibleName(
      /Exit: −22.83 degrees. Deviation: 17.17 degrees/,
    );
  });

  test('marks a color that does not exit', async () => {
    await typeText('prism-entry-input', '30');

    expect(screen.getByLabelText(/^Violet, 400/)).toHaveTextContent(/Reflected$/);
  });
});

describe('the deviation chart', () => {
  beforeEach(() => pressElement(screen.getByTestId('tool-chart')));

  test('"Go to minimum deviation" gives 38.93° at an entry of 49.46°', async () => {
    await slideTo('prism-entry-slider', 70);
    await pressButton('Go to minimum deviation');

    expect(screen.getByTestId('prism-entry-input')).toHaveDisplayValue('49.46°');
    expect(screen.getByText('38.93°')).toBeOnTheScreen();
  });

  test('its marker follows the entry angle', async () => {
    const initialStyle = screen.getByTestId('chart-marker').props.style;
    await slideTo('prism-entry-slider', 70);

    expect(screen.getByTestId('chart-marker').props.style).not.toEqual(initialStyle);
  });

  test('has no marker while the ray is reflected', async () => {
    await slideTo('prism-entry-slider', 10);

    expect(screen.queryByTestId('chart-marker')).toBeNull();
  });

  test('explains when no ray can exit', async () => {
    await typeText('prism-index-input', '2.417');

    expect(screen.getByText(/No ray of 589.nm exits/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go to minimum deviation' })).toBeNull();
  });
});
