import type { Experiment } from '../../../types/experiment';
import type { TracedExperimentId } from '../../../types/simulation';
import { blockExperiment } from '../block/blockExperiment';
import { depthExperiment } from '../depth/depthExperiment';
import { fibreExperiment } from '../fibre/fibreExperiment';
import { halfDiscExperiment } from '../halfDisc/halfDiscExperiment';
import { lensExperiment } from '../lens/lensExperiment';
import { raindropExperiment } from '../raindrop/raindropExperiment';

export const EXPERIMENTS: Record<TracedExperimentId, Experiment> = {
  block: blockExperiment,
  halfDisc: halfDiscExperiment,
  depth: depthExperiment,
  fibre: fibreExperiment,
  lens: lensExperiment,
  raindrop: raindropExperiment,
};

export const TRACED_EXPERIMENT_IDS = Object.keys(EXPERIMENTS) as TracedExperimentId[];
