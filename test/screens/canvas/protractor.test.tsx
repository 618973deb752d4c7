import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { dragHandle, pressButton, pressElement, selectExperiment } from '../../support/userActions';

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
