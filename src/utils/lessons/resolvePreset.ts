import type { SimulationPreset } from '../../types/lesson';
import type { MediumLookup } from '../../types/lessonFigure';
import type { Simulation } from '../../types/simulation';
import { mapValues } from '../math/collections';
import { getDefinition } from '../simulations/registry/simulations';

/** Returns a simulation with every input set, so that loading it leaves nothing of the last one. */
export function resolvePreset(
  { simulationId, values, materialIds = {} }: SimulationPreset,
  getMedium: MediumLookup,
): Simulation {
  const media = mapValues(materialIds, getMedium);
  return getDefinition(simulationId).createSimulation({ values, media });
}
