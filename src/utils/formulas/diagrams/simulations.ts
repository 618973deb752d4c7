// Each function returns undefined for values that are outside its canvas's range.
import type { SolverContext } from '../../../types/formula';
import type { ExperimentInputs, Simulation, TracedExperimentId } from '../../../types/simulation';
import { createBoundaryInputs } from '../../simulations/boundary/boundaryInputs';
import { solveBoundaryInputs } from '../../simulations/boundary/boundaryModel';
import { EXPERIMENTS } from '../../simulations/registry/experiments';
import { validateIndex } from '../../forms/numberRules';
import { refractRay } from '../../optics/snell';
import { roundResult } from '../intermediateValues';
import { DEPTH_UNIT, getSelectedOption } from '../choices';

const CM_PER_M = 100;

export function isDrawableIndex(refractiveIndex: number | undefined): refractiveIndex is number {
  return refractiveIndex !== undefined && validateIndex(roundResult(refractiveIndex)) === null;
}

function convertToCm(depth: number, { choices }: SolverContext): number {
  return depth * getSelectedOption(DEPTH_UNIT, choices).siFactor * CM_PER_M;
}

function createExperimentSimulation(
  experimentId: TracedExperimentId,
  inputs: ExperimentInputs,
): Simulation | undefined {
  // `completeInputs` clamps a value outside its control's limits.
  const { values } = EXPERIMENTS[experimentId].completeInputs(inputs);
  const isWithinLimits = Object.entries(inputs.values).every(
    ([key, value]) => values[key] === value,
  );
  return isWithinLimits ? { kind: 'experiment', experimentId, inputs } : undefined;
}

/** An undefined argument is an unknown that has no solution. */
export function createBoundarySimulation(
  n1: number | undefined,
  n2: number | undefined,
  incidenceDeg: number | undefined,
  { createMedium }: SolverContext,
): Simulation | undefined {
  if (!isDrawableIndex(n1) || !isDrawableIndex(n2) || incidenceDeg === undefined) {
    return undefined;
  }
  const inputs = createBoundaryInputs(createMedium(n1), createMedium(n2), incidenceDeg);
  const drawnRefraction = solveBoundaryInputs(inputs).refraction;
  // The canvas rounds a solved index, which must not turn a grazing ray into a total reflection.
  if (
    drawnRefraction.kind !== 'refracted' &&
    refractRay(n1, n2, incidenceDeg).kind === 'refracted'
  ) {
    inputs.incidenceDeg = drawnRefraction.criticalAngleDeg;
  }
  return { kind: 'boundary', inputs };
}

export function createDepthSimulation(
  refractiveIndex: number,
  realDepth: number,
  context: SolverContext,
): Simulation | undefined {
  if (!isDrawableIndex(refractiveIndex)) {
    return undefined;
  }
  const values = { depthCm: convertToCm(realDepth, context), viewingDeg: 0 };
  const media = { liquid: context.createMedium(refractiveIndex) };
  return createExperimentSimulation('depth', { values, media });
}

export function createSlabSimulation(
  { n1, n2, theta1, slabThickness }: Record<'n1' | 'n2' | 'theta1' | 'slabThickness', number>,
  context: SolverContext,
): Simulation | undefined {
  const surroundings = context.createMedium(n1);
  const values = { incidenceDeg: theta1, thicknessCm: convertToCm(slabThickness, context) };
  const media = { above: surroundings, block: context.createMedium(n2), below: surroundings };
  return createExperimentSimulation('block', { values, media });
}

export function createFibreSimulation(
  coreIndex: number,
  claddingIndex: number,
  acceptanceDeg: number,
  { createMedium }: SolverContext,
): Simulation | undefined {
  // At the acceptance angle itself the ray would run along the cladding.
  const values = { entryDeg: Math.ceil(acceptanceDeg) - 1 };
  const media = { core: createMedium(coreIndex), cladding: createMedium(claddingIndex) };
  return createExperimentSimulation('fibre', { values, media });
}
