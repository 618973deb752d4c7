import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { CustomMaterial } from '../../../src/types/material';
import { getAnnouncements, pressAndroidBack } from '../../support/deviceEvents';
import type { MemoryStorage } from '../../support/memoryStorage';
import { createCustomMaterial } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import { TEST_DATE } from '../../support/testDependencies';
import {
  openTab,
  pickMaterial,
  pressButton,
  pressElement,
  typeText,
} from '../../support/userActions';

const RESIN_ROW_NAME = 'Test resin, Custom, index 1.560';

async function openCustomCategory(customMaterials: CustomMaterial[] = []): Promise<MemoryStorage> {
  const storage = createSeededStorage({ customMaterials });
  await renderApp({ storage });
  await openTab('Materials');
  await pressElement(screen.getByLabelText('Custom'));
  return storage;
}

async function typeNewResin(): Promise<void> {
  await pressButton('Add material');
  await typeText('material-name-input', 'Test resin');
  await typeText('material-index-input', '1.56');
}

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
  await renderApp();
  await openTab('Materials');
  await typeText('materials-search', 'water');

  await typeNewResin();
  await pressButton('Save material');

  expect(screen.getByRole('button', { name: RESIN_ROW_NAME })).toBeOnTheScreen();
});

describe('an empty editor', () => {
  beforeEach(async () => {
    await openCustomCategory();
    await pressButton('Add material');
  });

  test('shows the fixed category', () => {
    expect(screen.getByLabelText('Category: Custom')).toBeOnTheScreen();
  });

  test('shows an error while the user types, and none for untouched fields', async () => {
    await typeText('material-index-input', '0.8');

    expect(screen.getByRole('alert')).toHaveTextContent(/n ≥ 1 for real media/);
  });

  test('names the missing fields on save', async () => {
    await pressButton('Save material');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
  });

  test('closes without a confirmation', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('materials-search')).toBeOnTheScreen();
  });
});

describe('a typed material', () => {
  let storage: MemoryStorage;
  beforeEach(async () => {
    storage = await openCustomCategory();
    await typeNewResin();
  });

  test('is stored once after a double tap', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save material' }));
    await pressButton('Save material');

    expect(getStoredCollection(storage, 'customMaterials')).toHaveLength(1);
  });

  test('is not reported as saved when the write fails', async () => {
    storage.faults.failWrites = true;
    await pressButton('Save material');

    expect(screen.getByText('Could not save. Try again')).toBeOnTheScreen();
    expect(getAnnouncements()).not.toContain('Material saved');
  });

  test('is stored once after a failed write and a retry', async () => {
    storage.faults.failWrites = true;
    await pressButton('Save material');
    storage.faults.failWrites = false;
    await pressButton('Save material');

    expect(getStoredCollection(storage, 'customMaterials')).toHaveLength(1);
  });

  test('stays in the editor after "Keep editing"', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByTestId('material-name-input')).toHaveDisplayValue('Test resin');
  });

  test('is not saved after "Discard"', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText(/^No custom materials yet/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('requires a confirmation on a simulated back button', async () => {
      await pressAndroidBack();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  }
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
