import '@shopify/flash-list/jestSetup';
import { TextInput } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock of TextInput lacks this method.
TextInput.prototype.setSelection = jest.fn();

jest.useFakeTimers();

// The stack navigator and the modal library trigger this React Native warning in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

beforeEach(() => {
  jest.clearAllMocks();
  // react-native-easy-toast logs the type of an argument whenever it shows a toast.
  jest.spyOn(console, 'log').mockImplementation();
});
