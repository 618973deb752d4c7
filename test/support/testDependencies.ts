import type { AppDependencies } from '../../src/types/dependencies';
import { createSeededRandom } from '../../src/utils/math/seededRandom';
import { createMemoryStorage } from './memoryStorage';

/** 9 January 2027, 09:12 local time. */
export const TEST_DATE = new Date(2027, 0, 9, 9, 12);

// IDs stay unique when a test restarts the app with new dependencies.
let generatedIdCount = 0;

export function createTestDependencies(overrides: Partial<AppDependencies> = {}): AppDependencies {
  return {
    storage: createMemoryStorage(),
    getCurrentDate: () => TEST_DATE,
    generateId: () => `id-${++generatedIdCount}`,
    generateRandom: createSeededRandom(589),
    setSystemTheme: jest.fn(),
    hideLaunchScreen: jest.fn(),
    shareText: jest.fn(async () => true),
    subscribeToLinks: jest.fn(() => () => {}),
    ...overrides,
  };
}
