import type { ReactElement } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import uuid from 'react-native-uuid';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import type { AppDependencies } from '../src/types/dependencies';
import { createMemoryStorage } from '../test/support/memoryStorage';

const dependencies: AppDependencies = {
  storage: createMemoryStorage(),
  getCurrentDate: () => new Date(),
  generateId: () => uuid.v4(),
  generateRandom: Math.random,
  setSystemTheme: preference => {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  hideLaunchScreen: () => document.getElementById('build-status')?.remove(),
};

// A browser has no font scale. The screenshot script simulates one through this attribute.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});

function PreviewApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
