import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { renderApp } from '../../support/renderApp';
import { openTab, pressElement } from '../../support/userActions';

function isLaidOut(element: ReactTestInstance | null): boolean {
  return (
    element === null ||
    (StyleSheet.flatten(element.props.style)?.display !== 'none' && isLaidOut(element.parent))
  );
}

test('with Reduce Motion, the list keeps its layout under a material’s page', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  await renderApp();
  await openTab('Materials');
  const row = screen.getByTestId('material-row-air');

  await pressElement(row);

  expect(isLaidOut(row)).toBe(true);
});
