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

/** In the order of the Lab's picker. */
export const SIMULATIONS: readonly SimulationDefinition[] = [
  boundarySimulation,
  blockSimulation,
  halfDiscSimulation,
  fibreSimulation,
  lensSimulation,
  imagesSimulation,
  eyeSimulation,
  depthSimulation,
  raindropSimulation,
  mirageSimulation,
  prismSimulation,
  benchSimulation,
];

export function getDefinition(simulationId: string): SimulationDefinition {
  const definition = SIMULATIONS.find(({ id }) => id === simulationId);
  if (definition === undefined) {
    throw new Error(`Unknown simulationId "${simulationId}"`);
  }
  return definition;
}

export function traceSimulation({ id, inputs }: Simulation, precision = 1): SimulationResult {
  return getDefinition(id).traceInputs(inputs, precision);
}
