import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Calculation } from '../../../src/types/records';
import { flushUpdates } from '../../support/deviceEvents';
import type { MemoryStorage } from '../../support/memoryStorage';
import { createCalculation } from '../../support/recordFactories';
import { renderTab } from '../../support/renderApp';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import { pressButton, pressElement, selectOption } from '../../support/userActions';
import { fillFields, getField, getResult, GLASS_TO_AIR, selectFormula } from './calculatorActions';

let storage: MemoryStorage;

async function openCalculator(calculations: Calculation[] = []): Promise<void> {
  storage = createSeededStorage({ calculations });
  await renderTab('Calculator', { storage });
}

function getStoredCalculations(): Calculation[] {
  return getStoredCollection(storage, 'calculations') ?? [];
}

function getOnlyRow(): ReactTestInstance {
  return screen.getByTestId(/^calculator-history-row-/);
}

async function deleteRow(row: ReactTestInstance): Promise<void> {
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();
}

describe('saving', () => {
  beforeEach(async () => {
    await openCalculator();
    await fillFields(GLASS_TO_AIR);
  });

  test('stores the inputs and the result', async () => {
    await pressButton('Save calculation');

    expect(getStoredCalculations()).toMatchObject([
      {
        formulaId: 'snell',
        n1: 1.5,
        theta1: 30,
        n2: 1,
        theta2: null,
        solveFor: 'theta2',
        result: expect.closeTo(48.59, 2),
        tir: false,
      },
    ]);
  });

  test('is allowed for total internal reflection', async () => {
    await fillFields({ theta1: '45' });
    await pressButton('Save calculation');

    expect(getStoredCalculations()).toMatchObject([{ result: null, tir: true }]);
  });

  test('is unavailable for invalid input', async () => {
    await fillFields({ n1: '0.8' });

    expect(screen.getByRole('button', { name: 'Save calculation' })).toBeDisabled();
  });

  test('adds one record for a double tap', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save calculation' }));
    await pressButton('Save calculation');

    expect(getStoredCalculations()).toHaveLength(1);
  });

  test('keeps the same numbers apart when their angles are from the surface', async () => {
    await pressButton('Save calculation');
    await pressButton('Angles from the normal');
    await selectOption('From the surface');
    await pressButton('Save calculation');

    expect(getStoredCalculations()).toHaveLength(2);
  });

  test('reports a failed write instead of success', async () => {
    storage.faults.failWrites = true;
    await pressButton('Save calculation');

    expect(screen.getByText('Could not save. Try again')).toBeOnTheScreen();
    expect(screen.queryByText('Calculation saved')).toBeNull();
  });

  test('adds one record for a retry after a failed write', async () => {
    storage.faults.failWrites = true;
    await pressButton('Save calculation');
    storage.faults.failWrites = false;
    await pressButton('Save calculation');

    expect(getStoredCalculations()).toHaveLength(1);
  });
});

describe('a saved calculation', () => {
  beforeEach(() => openCalculator([createCalculation()]));

  test('shows its result and its inputs', () => {
    expect(getOnlyRow()).toHaveTextContent(/θ₂= 48\.59°.*n₁ 1\.5 · θ₁ 30° · n₂ 1/);
  });

  test('is reloaded by a tap', async () => {
    await pressElement(getOnlyRow());

    expect(getResult()).toHaveTextContent('48.59°');
  });

  test('is reloaded again after an edit', async () => {
    await pressElement(getOnlyRow());
    await fillFields({ theta1: '10' });
    await pressElement(getOnlyRow());

    expect(getField('theta1')).toHaveDisplayValue('30');
  });

  test('is deleted by its accessibility action', async () => {
    await deleteRow(getOnlyRow());

    expect(getStoredCalculations()).toEqual([]);
  });
});

describe('a deleted calculation', () => {
  const calculations = ['newest', 'middle', 'oldest'].map((id, index) =>
    createCalculation({ id, theta1: index }),
  );

  beforeEach(async () => {
    await openCalculator(calculations);
    await deleteRow(screen.getByTestId('calculator-history-row-middle'));
  });

  test('is restored at its index by Undo', async () => {
    await pressButton('Undo');

    expect(getStoredCalculations()).toEqual(calculations);
  });

  test('cannot be restored after another is saved', async () => {
    await fillFields(GLASS_TO_AIR);
    await pressButton('Save calculation');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('another formula reloads with its units after a restart', async () => {
  await openCalculator();
  await selectFormula('travelTime');
  await fillFields({ refractiveIndex: '1.5', pathLength: '1000' });
  await pressButton('Time in ns');
  await selectOption('Microseconds (µs)');
  await pressButton('Save calculation');

  screen.unmount();
  await openCalculator(getStoredCalculations());
  await pressElement(getOnlyRow());

  expect(getResult()).toHaveTextContent('5.003 µs');
});
