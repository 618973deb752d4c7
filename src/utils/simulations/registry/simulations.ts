import type { Simulation } from '../../../types/simulation';
import type { SimulationDefinition } from '../../../types/simulationDefinition';
import type { SimulationResult } from '../../../types/simulationResult';
import { benchSimulation } from '../bench/benchSimulation';
import { blockSimulation } from '../block/blockSimulation';
import { boundarySimulation } from '../boundary/boundarySimulation';
import { depthSimulation } from '../depth/depthSimulation';
import { eyeSimulation } from '../eye/eyeSimulation';
import { fibreSimulation } from '../fibre/fibreSimulation';
import { halfDiscSimulation } from '../halfDisc/halfDiscSimulation';
import { imagesSimulation } from '../images/imagesSimulation';
import { lensSimulation } from '../lens/lensSimulation';
import { mirageSimulation } from '../mirage/mirageSimulation';
import { prismSimulation } from '../prism/prismSimulation';
import { raindropSimulation } from '../raindrop/raindropSimulation';

/** In the order of the Lab's picker. Metro loads a module when its function is first called. */
const LOADERS = new Map<unknown, () => SimulationDefinition>([
  ['boundary', () => boundarySimulation],
  ['block', () => blockSimulation],
  ['halfDisc', () => halfDiscSimulation],
  ['fibre', () => fibreSimulation],
  ['lens', () => lensSimulation],
  ['images', () => imagesSimulation],
  ['eye', () => eyeSimulation],
  ['depth', () => depthSimulation],
  ['raindrop', () => raindropSimulation],
  ['mirage', () => mirageSimulation],
  ['prism', () => prismSimulation],
  ['bench', () => benchSimulation],
]);

export function listDefinitions(): SimulationDefinition[] {
  return [...LOADERS.values()].map(loadDefinition => loadDefinition());
}

export function findDefinition(simulationId: unknown): SimulationDefinition | undefined {
  return LOADERS.get(simulationId)?.();
}

export function getDefinition(simulationId: string): SimulationDefinition {
  const definition = findDefinition(simulationId);
  if (definition === undefined) {
    throw new Error(`Unknown simulationId "${simulationId}"`);
  }
  return definition;
}

export function traceSimulation({ id, inputs }: Simulation, precision = 1): SimulationResult {
  return getDefinition(id).traceInputs(inputs, precision);
}
