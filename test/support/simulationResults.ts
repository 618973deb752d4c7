import * as v from 'valibot';
import type { InputValues } from '../../src/types/simulation';
import type { SimulationResult } from '../../src/types/simulationResult';
import { createIndexMedium } from '../../src/utils/materials/media';
import { mapValues } from '../../src/utils/math/collections';
import { migrateRecord } from '../../src/utils/records/migrations';
import { setupSchema } from '../../src/utils/records/schemas/setupSchema';
import { restoreSimulation } from '../../src/utils/records/setupState';
import { createViewport } from '../../src/utils/scene/viewport';
import { getDefinition, traceSimulation } from '../../src/utils/simulations/registry/simulations';
import { createSetup } from './recordFactories';
import { layOutScene } from './sceneElements';

export const PHONE_VIEWPORT = createViewport({ width: 364, height: 306 }, 'standard');

/** Traces a simulation whose media are given as indices. A missing key has its default. */
export function traceExperiment(
  simulationId: string,
  values: InputValues,
  indices: Record<string, number> = {},
): SimulationResult {
  const media = mapValues(indices, index => createIndexMedium(index));
  return traceSimulation(getDefinition(simulationId).createSimulation({ values, media }));
}

export function buildPhoneScene(...parameters: Parameters<typeof traceExperiment>) {
  const scene = traceExperiment(...parameters).buildScene(PHONE_VIEWPORT, true);
  return layOutScene(scene, PHONE_VIEWPORT);
}

/** Returns the slider value that a tap on the readout `readoutId` sets. */
export function getTargetValue({ readouts }: SimulationResult, readoutId: string): number {
  return readouts.find(({ id }) => id === readoutId)?.target?.value ?? NaN;
}

/** Returns the values with which a set-up of format version 1 opens. */
export function restoreVersion1Values(
  experimentId: string,
  values: Record<string, number>,
): InputValues {
  const record = { ...createSetup(), experimentId, values, media: {} };
  const setup = v.parse(setupSchema, migrateRecord('setups', record, 1));
  return restoreSimulation(setup, new Map()).inputs.values;
}

/** Returns the text of each readout by its ID, with angles to one decimal. */
export function getReadouts(
  ...parameters: Parameters<typeof traceExperiment>
): Record<string, string> {
  const { readouts } = traceExperiment(...parameters);
  return Object.fromEntries(readouts.map(({ id, value }) => [id, value]));
}
