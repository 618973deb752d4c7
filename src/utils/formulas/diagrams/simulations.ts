// Each function returns undefined for values that are outside its canvas's range.
import type { SolverContext } from '../../../types/formula';
import type { InputChanges, Simulation } from '../../../types/simulation';
import { getDefinition } from '../../simulations/registry/simulations';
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
  experimentId: string,
  inputs: InputChanges,
): Simulation | undefined {
  // `createSimulation` clamps a value outside its control's limits.
  const simulation = getDefinition(experimentId).createSimulation(inputs);
  const isWithinLimits = Object.entries(inputs.values ?? {}).every(
    ([key, value]) => simulation.inputs.values[key] === value,
  );
  return isWithinLimits ? simulation : undefined;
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
  const values = { incidenceDeg };
  const media = { top: createMedium(n1), bottom: createMedium(n2) };
  const drawnRefraction = refractRay(
    media.top.refractiveIndex,
    media.bottom.refractiveIndex,
    incidenceDeg,
  );
  // The canvas rounds a solved index, which must not turn a grazing ray into a total reflection.
  if (
    drawnRefraction.kind !== 'refracted' &&
    refractRay(n1, n2, incidenceDeg).kind === 'refracted'
  ) {
    values.incidenceDeg = drawnRefraction.criticalAngleDeg;
  }
  return createExperimentSimulation('boundary', { values, media });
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
