import isEqual from 'react-fast-compare';
import type { PracticeState } from '../../types/practiceRound';
import { hasUnansweredReadings } from '../../utils/practical/mystery/mysteryRound';
import { computeChecksum } from '../../utils/sharing/checksum';
import { LOADED_BENCH_ID, RECOVERED_BENCH_ID_PREFIX, type BenchState } from '../inputs/benchSlice';
import type { MysteryState } from '../inputs/mysterySlice';
import type { RootState } from '../rootReducer';

/** A stored Bench whose ID is in use becomes a recovered Bench. */
function mergeBenches(stored: BenchState, current: BenchState): BenchState {
  const benchesById = { ...stored.benchesById, ...current.benchesById };
  for (const [id, bench] of Object.entries(stored.benchesById)) {
    if (bench !== undefined && !isEqual(bench, benchesById[id])) {
      benchesById[RECOVERED_BENCH_ID_PREFIX + computeChecksum(JSON.stringify(bench))] = bench;
    }
  }
  const { hasUnsavedLoadedBench } = LOADED_BENCH_ID in current.benchesById ? current : stored;
  return { ...current, benchesById, hasUnsavedLoadedBench };
}

function mergeMysteries(stored: MysteryState, current: MysteryState): MysteryState {
  const storedRounds = [stored.round, ...stored.otherRounds].filter(round => round !== null);
  return { ...current, otherRounds: storedRounds.filter(hasUnansweredReadings) };
}

function mergePracticeRounds(stored: PracticeState, current: PracticeState): PracticeState {
  return {
    rounds: [...current.rounds, ...stored.rounds],
    missedTemplateIds: [...new Set([...current.missedTemplateIds, ...stored.missedTemplateIds])],
  };
}

/**
 * Returns the slice `name` after its key was read late. The work in `current` stays on the screen,
 * and the work in `stored` is kept beside it. A newer value of one input replaces the stored value.
 */
export function mergeWork(name: keyof RootState, stored: RootState, current: RootState): unknown {
  switch (name) {
    case 'bench':
      return mergeBenches(stored.bench, current.bench);
    case 'mystery':
      return mergeMysteries(stored.mystery, current.mystery);
    case 'practiceRounds':
      return mergePracticeRounds(stored.practiceRounds, current.practiceRounds);
    case 'calculator':
      return {
        ...current.calculator,
        forms: { ...stored.calculator.forms, ...current.calculator.forms },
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
