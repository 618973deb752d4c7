import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAnnouncements, pressAndroidBack } from '../../support/deviceEvents';
import type { MemoryStorage } from '../../support/memoryStorage';
import { createCustomMaterial } from '../../support/recordFactories';
import { renderApp, renderTab } from '../../support/renderApp';
import { createSeededStorage, getStoredCollection } from '../../support/seededStorage';
import {
  openTab,
  pickMaterial,
  pressButton,
  pressElement,
  typeText,
} from '../../support/userActions';
import { openCustomCategory, typeNewResin } from './materialActions';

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

describe('after an edit of the Lab’s material', () => {
  beforeEach(async () => {
    await renderApp({
      storage: createSeededStorage({ customMaterials: [createCustomMaterial()] }),
    });
    await pickMaterial('lab-bottom-picker', 'test-resin');
    await openTab('Materials');
    await typeText('materials-search', 'test resin');
    await pressElement(screen.getByTestId('material-row-test-resin'));
    await pressButton('Edit material');
    await typeText('material-index-input', '1.7');
    await pressButton('Save material');
    await pressButton('Back');
    await openTab('Lab');
  });

  test('the picker says that it changed and does not mark it as selected', async () => {
    await pressButton('Bottom (changed): Test resin');
    await typeText('materials-search', 'test resin');

    expect(screen.getByTestId('material-row-test-resin')).not.toBeSelected();
  });

  test('one tap updates the index', async () => {
    await pressButton('Update to 1.700');

    expect(screen.getByTestId('lab-n2')).toHaveTextContent('1.700');
  });
});

test('a search after adding a material covers every category', async () => {
  await renderTab('Materials');
  await typeNewResin();
  await pressButton('Save material');

  await typeText('materials-search', 'water');

  expect(screen.getByTestId('material-row-water')).toBeOnTheScreen();
});
