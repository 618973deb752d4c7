import type { AppDependencies } from '../../src/types/dependencies';
import { createMemoryStorage } from './memoryStorage';

/** 9 January 2027, 09:12 local time. */
export const TEST_DATE = new Date(2027, 0, 9, 9, 12);

/** Returns a generator of numbers in [0, 1): the Park-Miller generator. `seed` must be positive. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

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
