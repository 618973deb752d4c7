import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { settingsChanged } from '../../src/store/records/settingsSlice';
import type { AppDependencies } from '../../src/types/dependencies';
import type { TabName } from '../../src/types/navigation';
import { flushUpdates, PHONE_WINDOW, setWindow } from './deviceEvents';
import { createHydratedStore } from './hydratedStore';
import { createTestDependencies } from './testDependencies';

async function mountApp(dependencies: AppDependencies, store: AppStore): Promise<AppDependencies> {
  setWindow(PHONE_WINDOW);
  render(<App dependencies={dependencies} store={store} />);
  await flushUpdates();
  return dependencies;
}

/** Starts the app cold. The launch card stays open. */
export function launchApp(overrides?: Partial<AppDependencies>): Promise<AppDependencies> {
  const dependencies = createTestDependencies(overrides);
  return mountApp(dependencies, createAppStore(dependencies.storage));
}

/** Mounts the app on a store that is already hydrated, which skips the launch card. */
export async function renderApp(overrides?: Partial<AppDependencies>): Promise<AppDependencies> {
  const dependencies = createTestDependencies(overrides);
  return mountApp(dependencies, await createHydratedStore(dependencies.storage));
}

/** Like `renderApp`, but starts in the tab `lastTab`. */
export async function renderTab(
  lastTab: TabName,
  overrides?: Partial<AppDependencies>,
): Promise<AppDependencies> {
  const dependencies = createTestDependencies(overrides);
  const store = await createHydratedStore(dependencies.storage);
  store.dispatch(settingsChanged({ lastTab }));
  return mountApp(dependencies, store);
}

/** Quits the app and starts it again on the same storage. */
export async function restartApp(dependencies: AppDependencies): Promise<void> {
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  await renderApp(dependencies);
}
