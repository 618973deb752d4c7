import type { AppDependencies } from '../../src/types/dependencies';
import { createLargeData } from '../../test/support/recordFactories';
import { serializeSeedData } from '../../test/support/seededStorage';
import { createBenchSetups } from './sampleBenches';
import { createSampleData } from './sampleData';

interface Scenario {
  /** Returns the raw text that storage holds on the first visit. */
  createEntries?(): Record<string, string>;
  /** Returns faulty replacements for some of `dependencies`. */
  createFaults?(dependencies: AppDependencies): Partial<AppDependencies>;
}

function createSampleEntries(): Record<string, string> {
  return serializeSeedData(createSampleData());
}

function createCorruptEntries(): Record<string, string> {
  const entries = createSampleEntries();
  return {
    ...entries,
    calculations: '{"version":1,"data":[{"id":',
    setups: (entries.setups ?? '').replace('"incidenceDeg":55', '"incidenceDeg":null'),
  };
}

async function rejectOperation(): Promise<never> {
  throw new Error('Injected storage failure');
}

/** Selected with /preview?scenario=<name>. */
export const SCENARIOS: Record<string, Scenario> = {
  default: {},
  sample: { createEntries: createSampleEntries },
  large: { createEntries: () => serializeSeedData(createLargeData()) },
  'large-tenth': { createEntries: () => serializeSeedData(createLargeData(0.1)) },
  benches: { createEntries: () => serializeSeedData({ setups: createBenchSetups() }) },
  corrupt: { createEntries: createCorruptEntries },
  'newer-version': {
    createEntries: () => ({ ...createSampleEntries(), setups: '{"version":99,"data":[]}' }),
  },
  // The first read of two keys fails after each page load, and a retry succeeds.
  unreadable: {
    createEntries: createSampleEntries,
    createFaults({ storage }) {
      const failingKeys = new Set(['setups', 'customMaterials']);
      return {
        storage: {
          ...storage,
          getItem: key => (failingKeys.delete(key) ? rejectOperation() : storage.getItem(key)),
        },
      };
    },
  },
  'failing-write': {
    createEntries: createSampleEntries,
    createFaults: ({ storage }) => ({
      storage: { ...storage, setItem: rejectOperation, removeMany: rejectOperation },
    }),
  },
  unresponsive: {
    createEntries: createSampleEntries,
    createFaults: ({ storage }) => ({
      storage: { ...storage, getItem: () => new Promise(() => {}) },
    }),
  },
  // Opening a Practice round or Mystery material throws.
  'screen-crash': {
    createEntries: () => serializeSeedData({ settings: { showLaunchFact: false } }),
    createFaults: () => ({
      generateRandom() {
        throw new Error('Injected failure of generateRandom');
      },
    }),
  },
  // An effect throws once after each page load.
  crash: {
    createEntries: createSampleEntries,
    createFaults({ setSystemTheme }) {
      let hasThrown = false;
      return {
        setSystemTheme(preference) {
          if (!hasThrown) {
            hasThrown = true;
            throw new Error('Injected failure of setSystemTheme');
          }
          setSystemTheme(preference);
        },
      };
    },
  },
};
