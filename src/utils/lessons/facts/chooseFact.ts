import type { Fact } from '../../../types/fact';

/**
 * Chooses a fact that is not in `seenIds`, which are oldest first. When every fact has been seen,
 * the one seen longest ago is chosen. `random` is in [0, 1).
 */
export function chooseFact(
  facts: readonly Fact[],
  seenIds: readonly (string | null)[],
  random: number,
): Fact {
  const excludedIds = seenIds.slice(1 - facts.length);
  const candidates = facts.filter(({ id }) => !excludedIds.includes(id));
  const fact = candidates[Math.floor(random * candidates.length)];
  if (fact === undefined) {
    throw new Error(`No fact for random ${random} among ${candidates.length} candidates`);
  }
  return fact;
}
