import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

const TAB_TEST_IDS = [
  ['Lab', 'lab-theta2'],
  ['Prism', 'prism-spread'],
  ['Calculator', 'calculator-input-n1'],
  ['Materials', 'materials-search'],
  ['Learn', 'lesson-row-speed-of-light'],
] as const;

test('acceptance check 11: all five tabs work without a network request', async () => {
  const requestSpy = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: requestSpy,
    XMLHttpRequest: requestSpy,
    WebSocket: requestSpy,
  });
  await renderApp();

  for (const [tabName, testID] of TAB_TEST_IDS) {
    await openTab(tabName);
    expect(screen.getByTestId(testID)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  }
  await pressButton(/^Up next/);

  expect(requestSpy).not.toHaveBeenCalled();
});
