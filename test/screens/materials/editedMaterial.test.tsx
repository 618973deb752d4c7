import { screen } from '@testing-library/react-native';
import { createCustomMaterial } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import {
  openTab,
  pickMaterial,
  pressButton,
  pressElement,
  typeText,
} from '../../support/userActions';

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
  await renderApp();
  await openTab('Materials');
  await pressButton('Add material');
  await typeText('material-name-input', 'Test resin');
  await typeText('material-index-input', '1.56');
  await pressButton('Save material');

  await typeText('materials-search', 'water');

  expect(screen.getByTestId('material-row-water')).toBeOnTheScreen();
});
