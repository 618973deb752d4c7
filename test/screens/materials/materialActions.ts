import { screen } from '@testing-library/react-native';
import type { CustomMaterial } from '../../../src/types/material';
import type { MemoryStorage } from '../../support/memoryStorage';
import { renderTab } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { pressButton, pressElement, typeText } from '../../support/userActions';

export async function openCustomCategory(
  customMaterials: CustomMaterial[] = [],
): Promise<MemoryStorage> {
  const storage = createSeededStorage({ customMaterials });
  await renderTab('Materials', { storage });
  await pressElement(screen.getByLabelText('Custom'));
  return storage;
}

export async function typeNewResin(): Promise<void> {
  await pressButton('Add material');
  await typeText('material-name-input', 'Test resin');
  await typeText('material-index-input', '1.56');
}
