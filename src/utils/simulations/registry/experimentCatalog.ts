import type { ExperimentText } from '../../../types/experiment';
import type { ExperimentId, Simulation } from '../../../types/simulation';
import { createBoundaryInputs } from '../boundary/boundaryInputs';
import { createIndexMedium } from '../../materials/media';
import { AIR, WATER } from '../definition/defaultMedia';
import { EXPERIMENTS, TRACED_EXPERIMENT_IDS } from './experiments';

/** What the Lab's picker shows of an experiment. */
export interface ExperimentEntry extends Pick<ExperimentText, 'name' | 'summary'> {
  simulation: Simulation;
}

export const EXPERIMENT_IDS: readonly ExperimentId[] = ['boundary', ...TRACED_EXPERIMENT_IDS];

const BOUNDARY_ENTRY: ExperimentEntry = {
  name: 'Boundary',
  summary: 'One surface, two media',
  simulation: { kind: 'boundary', inputs: createBoundaryInputs(AIR, WATER, 45) },
};

export const MYSTERY_MATERIAL_ENTRY: ExperimentEntry = {
  name: 'Mystery material',
  summary: 'Measure a hidden index',
  simulation: { kind: 'boundary', inputs: createBoundaryInputs(AIR, createIndexMedium(1.7), 55) },
};

export function getExperimentEntry(experimentId: ExperimentId): ExperimentEntry {
  if (experimentId === 'boundary') {
    return BOUNDARY_ENTRY;
  }
  const { name, summary, defaultInputs } = EXPERIMENTS[experimentId];
  return { name, summary, simulation: { kind: 'experiment', experimentId, inputs: defaultInputs } };
}
