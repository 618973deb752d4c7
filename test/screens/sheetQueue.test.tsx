import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from '../support/deviceEvents';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchApp } from '../support/renderApp';

test('only iOS waits for the native dismissal of a sheet before it opens the next', async () => {
  const expectedFactCount = Platform.OS === 'ios' ? 0 : 1;
  await launchApp({ storage: createMemoryStorage({ setups: '{' }) });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.queryAllByTestId('fact-text')).toHaveLength(expectedFactCount);
});
