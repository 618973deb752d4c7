import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createAppStore } from '../../src/store/createAppStore';
import type { AppDependencies } from '../../src/types/dependencies';
import { flushUpdates, PHONE_WINDOW, setWindow } from './deviceEvents';
import { createTestDependencies } from './testDependencies';

/** Starts the app cold. The launch card stays open. */
export async function launchApp(overrides?: Partial<AppDependencies>): Promise<AppDependencies> {
  const dependencies = createTestDependencies(overrides);
  setWindow(PHONE_WINDOW);
  render(<App dependencies={dependencies} store={createAppStore(dependencies.storage)} />);
  await flushUpdates();
  return dependencies;
}

/** Starts the app cold and closes the launch card, which a stored setting can hide. */
export async function renderApp(overrides?: Partial<AppDependencies>): Promise<AppDependencies> {
  const dependencies = await launchApp(overrides);
  const closeButton = screen.queryByTestId('fact-close');
  if (closeButton !== null) {
    fireEvent.press(closeButton);
    await flushUpdates();
  }
  return dependencies;
}

/** Quits the app and starts it again on the same storage. */
export async function restartApp(dependencies: AppDependencies): Promise<void> {
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  await renderApp(dependencies);
}
