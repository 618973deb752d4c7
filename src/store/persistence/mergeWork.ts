import type { RootState } from '../rootReducer';

/**
 * Returns the slice `name` after its key was read late. Its changes since the start are newer, and
 * are kept. So are the stored Benches and experiments that those changes have not touched.
 */
export function mergeWork(name: keyof RootState, stored: RootState, current: RootState): unknown {
  switch (name) {
    case 'bench':
      return {
        ...current.bench,
        benchesById: { ...stored.bench.benchesById, ...current.bench.benchesById },
      };
    case 'simulations':
      return {
        ...current.simulations,
        inputsById: { ...stored.simulations.inputsById, ...current.simulations.inputsById },
      };
    default:
      return current[name];
  }
}
