import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Point } from '../../src/types/geometry';
import type { TabName } from '../../src/types/navigation';
import { flushUpdates } from './deviceEvents';

export async function pressElement(element: ReactTestInstance): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name: TabName): Promise<void> {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function typeText(testID: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await flushUpdates();
}

export function fireSliderEvent(
  testID: string,
  eventName: 'SlidingStart' | 'ValueChange' | 'SlidingComplete',
  value: number,
): void {
  fireEvent(screen.getByTestId(testID), `onRNCSlider${eventName}`, { nativeEvent: { value } });
}

/** Sends the native events of a slide that ends at `value`. */
export async function slideTo(testID: string, value: number): Promise<void> {
  fireSliderEvent(testID, 'SlidingStart', value);
  fireSliderEvent(testID, 'ValueChange', value);
  fireSliderEvent(testID, 'SlidingComplete', value);
  await flushUpdates();
}

/** Drags the handle `testID` through `translations`, each measured from the start of the drag. */
export async function dragHandle(testID: string, ...translations: Point[]): Promise<void> {
  const moves = translations.map(({ x, y }) => ({ translationX: x, translationY: y }));
  act(() => fireGestureHandler(getByGestureTestId(testID), [{ state: State.ACTIVE }, ...moves]));
  await flushUpdates();
}

/** Opens the picker `pickerTestID`, searches for `searchText` and picks `materialId`. */
export async function pickMaterial(
  pickerTestID: string,
  materialId: string,
  searchText = materialId.replaceAll('-', ' '),
): Promise<void> {
  await pressElement(screen.getByTestId(pickerTestID));
  await typeText('materials-search', searchText);
  await pressElement(screen.getByTestId(`material-row-${materialId}`));
}

export async function toggleInstrument(name: string): Promise<void> {
  await pressButton('More');
  await pressElement(within(screen.getByTestId('sheet-area')).getByRole('switch', { name }));
  await pressButton('Close');
}

export async function selectAnswerMode(name: string): Promise<void> {
  await pressElement(screen.getByTestId('tool-answers'));
  await selectOption(name);
}

export async function selectExperiment(experimentId: string): Promise<void> {
  await pressElement(screen.getByTestId('lab-experiment-picker'));
  await pressElement(screen.getByTestId(`lab-experiment-${experimentId}`));
}
