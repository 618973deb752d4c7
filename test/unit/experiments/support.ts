import type { ExperimentResult } from '../../../src/types/experiment';
import type { TracedExperimentId } from '../../../src/types/simulation';
import { EXPERIMENTS } from '../../../src/utils/experiments/experiments';
import { createIndexMedium } from '../../../src/utils/media';

export const RADIANS_PER_DEGREE = Math.PI / 180;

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

/** Returns the text of each readout by its ID, with angles to one decimal. */
export function getReadouts(
  ...parameters: Parameters<typeof traceExperiment>
): Record<string, string> {
  const readouts = traceExperiment(...parameters).formatReadouts(1);
  return Object.fromEntries(readouts.map(({ id, value }) => [id, value]));
}
