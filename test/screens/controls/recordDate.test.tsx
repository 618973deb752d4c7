import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { DependenciesContext } from '../../../src/screens/shared/DependenciesContext';
import { useRecordDate } from '../../../src/screens/shared/useRecordDate';
import { advanceTime } from '../../support/deviceEvents';
import { createTestDependencies } from '../../support/testDependencies';

const RECORD_DATE = new Date(2027, 0, 9, 23, 59);
const dependencies = createTestDependencies({ getCurrentDate: () => new Date() });

function Dependencies({ children }: { children: ReactNode }) {
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

function renderRecordDate() {
  jest.setSystemTime(RECORD_DATE);
  return renderHook(() => useRecordDate(RECORD_DATE.toISOString()), { wrapper: Dependencies });
}

test('"Today" becomes "Yesterday" at midnight', async () => {
  const { result } = renderRecordDate();

  await advanceTime(60_000);

  expect(result.current).toBe('Yesterday, 23:59');
});

test('a date is current when the app returns to the foreground', () => {
  const { result } = renderRecordDate();
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  jest.setSystemTime(new Date(2027, 0, 12));
  act(() => handleAppStateChange('active'));

  expect(result.current).toBe('9 Jan, 23:59');
});
