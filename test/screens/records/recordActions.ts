import type { MemoryStorage } from '../../support/memoryStorage';
import { getStoredCollection } from '../../support/seededStorage';
import { openTab, pressButton, typeText } from '../../support/userActions';

export async function saveSetup(name: string): Promise<void> {
  await pressButton('Save set-up');
  await typeText('setup-name-input', name);
  await pressButton('Save');
}

export async function openSettings(): Promise<void> {
  await openTab('Learn');
  await pressButton('Settings');
}

export async function deleteAllData(): Promise<void> {
  await openSettings();
  await pressButton('Delete all my data');
  await pressButton('Delete all');
}

export function getStoredNames(storage: MemoryStorage): string[] {
  return (getStoredCollection(storage, 'setups') ?? []).map(setup => setup.name);
}
