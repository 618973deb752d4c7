// Jest runs no native layout, so these tests check the props that the native views receive.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';
import { setWindow } from '../support/deviceEvents';
import { setKeyboardHeight } from '../support/keyboard';
import { launchApp, renderApp, renderTab } from '../support/renderApp';
import { pressElement } from '../support/userActions';
import { fillFields } from './calculator/calculatorActions';

function setInsets(insets: Partial<EdgeInsets>): void {
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 0, bottom: 0, left: 0, right: 0, ...insets });
}

beforeEach(() => {
  setInsets({});
  setKeyboardHeight(0);
});

test('the controls are limited to the space between the header and the keyboard’s toolbar', async () => {
  setInsets({ top: 20 });
  setKeyboardHeight(216);
  await renderApp();

  setWindow({ width: 375, height: 667 });

  // The header is 54 high, and the toolbar needs 56.
  expect(screen.getByTestId('simulation-controls')).toHaveStyle({ maxHeight: 321 });
});

test('a sheet stays inside the left and right insets', async () => {
  setInsets({ left: 30, right: 48 });

  await launchApp();

  expect(screen.getByTestId('sheet-area')).toHaveStyle({ paddingLeft: 30, paddingRight: 48 });
});

test('a field of variable size does not select its text, which Android repeats on layout', async () => {
  await renderTab('Calculator');

  expect(screen.getByTestId('calculator-input-n1')).not.toHaveProp('selectTextOnFocus', true);
});

test('a toast is above the keyboard and its toolbar', async () => {
  setKeyboardHeight(216);
  await renderTab('Calculator');

  await fillFields({ n1: '1.5', theta1: '45', n2: '1' });

  expect(screen.getByTestId('toast-anchor')).toHaveStyle({ bottom: 272 });
});

test('only Android renders StatusBar, which fails where a view controller owns the bar', async () => {
  await renderApp();

  expect(screen.UNSAFE_queryAllByType(StatusBar)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

function isLaidOut(element: ReactTestInstance | null): boolean {
  return (
    element === null ||
    (StyleSheet.flatten(element.props.style)?.display !== 'none' && isLaidOut(element.parent))
  );
}

test('with Reduce Motion, the list keeps its layout under a material’s page', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await renderTab('Materials');
  const row = screen.getByTestId('material-row-air');

  await pressElement(row);

  expect(isLaidOut(row)).toBe(true);
});
