import type { ExperimentResult } from '../../../src/types/experiment';
import type { TracedExperimentId } from '../../../src/types/simulation';
import { EXPERIMENTS } from '../../../src/utils/simulations/registry/experiments';
import { createViewport } from '../../../src/utils/scene/viewport';
import { createIndexMedium } from '../../../src/utils/materials/media';
import { layOutScene } from '../../support/sceneElements';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const PHONE_VIEWPORT = createViewport({ width: 364, height: 306 }, 'standard', 1);

/** Traces an experiment whose media are given as indices. A missing key has its default. */
export function traceExperiment(
  experimentId: TracedExperimentId,
  values: Record<string, number>,
  indices: Record<string, number> = {},
): ExperimentResult {
  const media = Object.fromEntries(
    Object.entries(indices).map(([key, index]) => [key, createIndexMedium(index)]),
  );
  return EXPERIMENTS[experimentId].traceInputs({ values, media });
}

export function buildPhoneScene(...parameters: Parameters<typeof traceExperiment>) {
  const options = { viewport: PHONE_VIEWPORT, precision: 1, hasHandle: true };
  return layOutScene(traceExperiment(...parameters).buildScene(options), PHONE_VIEWPORT);
}

/** Returns the text of each readout by its ID, with angles to one decimal. */
export function getReadouts(
  ...parameters: Parameters<typeof traceExperiment>
): Record<string, string> {
  const readouts = traceExperiment(...parameters).formatReadouts(1);
  return Object.fromEntries(readouts.map(({ id, value }) => [id, value]));
}
