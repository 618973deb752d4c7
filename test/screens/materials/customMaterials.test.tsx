import { screen } from '@testing-library/react-native';
import type { CustomMaterial } from '../../../src/types/material';
import type { MemoryStorage } from '../../support/memoryStorage';
import { createCustomMaterial } from '../../support/recordFactories';
import { renderTab } from '../../support/renderApp';
import { getStoredCollection } from '../../support/seededStorage';
import { TEST_DATE } from '../../support/testDependencies';
import { openTab, pickMaterial, pressButton, typeText } from '../../support/userActions';
import { openCustomCategory, typeNewResin } from './materialActions';

const RESIN_ROW_NAME = 'Test resin, Custom, index 1.560';

async function searchLabPicker(text: string): Promise<void> {
  await openTab('Lab');
  await pressButton('Bottom: Water');
  await typeText('materials-search', text);
}

async function deleteResin(): Promise<void> {
  await openTab('Materials');
  await pressButton(RESIN_ROW_NAME);
  await pressButton('Delete material');
  await pressButton('Delete');
}

describe('acceptance check 8: a new custom material', () => {
  beforeEach(async () => {
    await openCustomCategory();
    await typeNewResin();
    await pressButton('Save material');
  });

  test('is listed under Custom', () => {
    expect(screen.getByRole('button', { name: RESIN_ROW_NAME })).toBeOnTheScreen();
  });

  test('can be picked in the Lab', async () => {
    await searchLabPicker('Test resin');
    await pressButton(RESIN_ROW_NAME);

    expect(screen.getByTestId('lab-n2')).toHaveTextContent('1.560');
  });

  test('is absent from the Custom list after deletion', async () => {
    await deleteResin();

    expect(screen.getByText(/^No custom materials yet/)).toBeOnTheScreen();
  });

  test('is absent from the Lab’s picker after deletion', async () => {
    await deleteResin();
    await searchLabPicker('Test resin');

    expect(screen.getByText('No material matches')).toBeOnTheScreen();
  });
});

test('the list shows a new material whatever was searched for before', async () => {
  await renderTab('Materials');
  await typeText('materials-search', 'water');

  await typeNewResin();
  await pressButton('Save material');

  expect(screen.getByRole('button', { name: RESIN_ROW_NAME })).toBeOnTheScreen();
});

describe('a stored material', () => {
  const resin = createCustomMaterial({ description: '**clear** (c)' });
  let storage: MemoryStorage;
  beforeEach(async () => {
    storage = await openCustomCategory([resin]);
  });

  test('shows its description as plain text', async () => {
    await pressButton(RESIN_ROW_NAME);

    expect(screen.getByText('**clear** (c)')).toBeOnTheScreen();
  });

  test('keeps its ID and creation date when edited', async () => {
    await pressButton(RESIN_ROW_NAME);
    await pressButton('Edit material');
    await typeText('material-index-input', '1,6');
    await pressButton('Save material');

    expect(getStoredCollection(storage, 'customMaterials')).toEqual([
      { ...resin, nD: 1.6, updatedAt: TEST_DATE.toISOString() },
    ]);
  });

  test('is kept when the deletion is canceled', async () => {
    await pressButton(RESIN_ROW_NAME);
    await pressButton('Delete material');
    await pressButton('Cancel');

    expect(getStoredCollection(storage, 'customMaterials')).toEqual([resin]);
  });

  test('is removed from storage when deleted', async () => {
    await deleteResin();

    expect(getStoredCollection(storage, 'customMaterials')).toEqual([]);
  });

  test('leaves its numbers in the Lab when deleted', async () => {
    await openTab('Lab');
    await pickMaterial('lab-bottom-picker', 'test-resin');
    await deleteResin();
    await openTab('Lab');

    expect(screen.getByTestId('lab-n2')).toHaveTextContent('1.560');
  });
});

describe('at the limit of 500', () => {
  function createResins(count: number): CustomMaterial[] {
    return Array.from({ length: count }, (_, index) =>
      createCustomMaterial({ id: `resin-${index}`, name: `Resin ${index}` }),
    );
  }

  test('the last material is accepted', async () => {
    const storage = await openCustomCategory(createResins(499));
    await typeNewResin();
    await pressButton('Save material');

    expect(getStoredCollection(storage, 'customMaterials')).toHaveLength(500);
  });

  test('rejects one more material', async () => {
    await openCustomCategory(createResins(500));
    await pressButton('Add material');

    expect(screen.getByText(/up to 500 custom materials/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save material' })).toBeNull();
  });

  test('a material can still be edited', async () => {
    await openCustomCategory(createResins(500));
    await pressButton(/^Resin 0,/);
    await pressButton('Edit material');

    expect(screen.getByRole('button', { name: 'Save material' })).toBeOnTheScreen();
  });
});
