import { screen } from '@testing-library/react-native';
import { setWindow } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, pressElement } from '../../support/userActions';

beforeEach(async () => {
  await renderApp();
  setWindow({ width: 820, height: 1180 });
});

test('an experiment opens from its tile under the controls', async () => {
  await pressButton(/^Lens:/);

  expect(screen.getByTestId('experiment-curvature-input')).toBeOnTheScreen();
});

test('an instrument of the Prism is enabled without the sheet', async () => {
  await openTab('Prism');

  await pressElement(screen.getByRole('switch', { name: 'Deviation chart' }));

  expect(screen.getByText('Deviation against entry')).toBeOnTheScreen();
});

test('a slider of the Prism has step buttons', async () => {
  await openTab('Prism');

  await pressButton('Increase apex angle');

  expect(screen.getByTestId('prism-apex-input')).toHaveDisplayValue('61°');
});

test('a tile under the controls of the Prism sets its material', async () => {
  await openTab('Prism');

  await pressButton(/^Diamond:/);

  expect(screen.getByTestId('prism-index-input')).toHaveDisplayValue('2.417');
});
