import type { ReactElement } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import uuid from 'react-native-uuid';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
import type { AppDependencies } from '../src/types/dependencies';
import { browserSharing } from './scenarios/browserSharing';
import { createBrowserStorage } from './scenarios/browserStorage';
import { SCENARIOS } from './scenarios/scenarios';
import { showKeyRow } from './showKeyRow';

const pageUrl = new URL(location.href);
const scenarioName = pageUrl.searchParams.get('scenario') ?? 'default';
const scenario = SCENARIOS[scenarioName];
if (scenario === undefined) {
  const message = `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`;
  document.getElementById('build-status')?.replaceChildren(message);
  throw new Error(message);
}

// The `reset` parameter applies once, so that a reload keeps the user's changes.
const shouldReset = pageUrl.searchParams.has('reset');
pageUrl.searchParams.delete('reset');
history.replaceState(null, '', pageUrl);

if (pageUrl.searchParams.has('keys')) {
  showKeyRow();
}

const browserDependencies: AppDependencies = {
  ...browserSharing,
  storage: createBrowserStorage({
    namespace: scenarioName,
    shouldReset,
    createEntries: scenario.createEntries,
  }),
  getCurrentDate: () => new Date(),
  generateId: () => uuid.v4(),
  generateRandom: Math.random,
  setSystemTheme: preference => {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  hideLaunchScreen: () => document.getElementById('build-status')?.remove(),
};
const dependencies = { ...browserDependencies, ...scenario.createFaults?.(browserDependencies) };
const store = createAppStore(dependencies.storage);

// A browser has no font scale. The screenshot script simulates one through this attribute.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});

function PreviewApp(): ReactElement {
  return <App dependencies={dependencies} store={store} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
