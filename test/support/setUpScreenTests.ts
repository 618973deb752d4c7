import '@shopify/flash-list/jestSetup';
import { TextInput } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock creates six `jest.fn` for each native view, and a scene has hundreds of views.
jest.mock('react-native/Libraries/ReactNative/requireNativeComponent', () => ({
  __esModule: true,
  default: (viewName: string) => viewName,
}));

// React Native's mock of TextInput lacks this method.
TextInput.prototype.setSelection = jest.fn();

// React times every fiber, and the preset's `jest.fn` would record each call.
performance.now = Date.now;

jest.useFakeTimers();

// React captures a stack for every element, and Jest raises Node's default of 10 frames to 100.
Error.stackTraceLimit = 10;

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
