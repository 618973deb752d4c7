import { Appearance, AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import uuid from 'react-native-uuid';
import { name as appName } from './app.json';
import { deviceSharing } from './src/api/deviceSharing';
import { createDeviceStorage } from './src/api/deviceStorage';
import { App } from './src/App';
import { createAppStore } from './src/store/createAppStore';

/** @type {import('./src/types/dependencies').AppDependencies} */
const dependencies = {
  ...deviceSharing,
  storage: createDeviceStorage(),
  getCurrentDate: () => new Date(),
  generateId: () => uuid.v4(),
  generateRandom: Math.random,
  setSystemTheme: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
};

const store = createAppStore(dependencies.storage);

function PhoneApp() {
  return <App dependencies={dependencies} store={store} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
