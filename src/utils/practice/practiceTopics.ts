import type { FormulaId } from '../../types/calculator';
import type { SimulationPreset } from '../../types/lesson';
import type { TracedExperimentId } from '../../types/simulation';
import { FORMULAS } from '../formulas/formulas';
import type { ProblemTemplate } from './problemSource';
import { APPARENT_DEPTH_TEMPLATES } from './topics/apparentDepthProblems';
import { BREWSTER_TEMPLATES } from './topics/brewsterProblems';
import { CRITICAL_ANGLE_TEMPLATES } from './topics/criticalAngleProblems';
import { FIBRE_TEMPLATES } from './topics/fibreProblems';
import { LIGHT_SPEED_TEMPLATES } from './topics/lightSpeedProblems';
import { MINIMUM_DEVIATION_TEMPLATES } from './topics/minimumDeviationProblems';
import { SNELL_TEMPLATES } from './topics/snellProblems';
import { TRAVEL_TIME_TEMPLATES } from './topics/travelTimeProblems';
import { WAVELENGTH_TEMPLATES } from './topics/wavelengthProblems';

export interface PracticeTopic {
  id: FormulaId;
  templates: readonly ProblemTemplate[];
  artwork: SimulationPreset;
}

function createBoundaryArtwork(
  topMaterialId: string,
  bottomMaterialId: string,
  incidenceDeg: number,
): SimulationPreset {
  return { kind: 'boundary', topMaterialId, bottomMaterialId, incidenceDeg };
}

function createExperimentArtwork(experimentId: TracedExperimentId): SimulationPreset {
  return { kind: 'experiment', experimentId, values: {}, materialIds: {} };
}

export const PRACTICE_TOPICS: readonly PracticeTopic[] = [
  {
    id: 'snell',
    templates: SNELL_TEMPLATES,
    artwork: createBoundaryArtwork('air', 'water', 55),
  },
  {
    id: 'criticalAngle',
    templates: CRITICAL_ANGLE_TEMPLATES,
    artwork: createBoundaryArtwork('water', 'air', 55),
  },
  {
    id: 'lightSpeed',
    templates: LIGHT_SPEED_TEMPLATES,
    artwork: createBoundaryArtwork('air', 'diamond', 60),
  },
  {
    id: 'wavelength',
    templates: WAVELENGTH_TEMPLATES,
    artwork: createBoundaryArtwork('water', 'acrylic', 40),
  },
  {
    id: 'travelTime',
    templates: TRAVEL_TIME_TEMPLATES,
    artwork: createExperimentArtwork('block'),
  },
  {
    id: 'apparentDepth',
    templates: APPARENT_DEPTH_TEMPLATES,
    artwork: createExperimentArtwork('depth'),
  },
  {
    id: 'brewster',
    templates: BREWSTER_TEMPLATES,
    artwork: createBoundaryArtwork('air', 'crown-glass', 56.7),
  },
  {
    id: 'minimumDeviation',
    templates: MINIMUM_DEVIATION_TEMPLATES,
    artwork: { kind: 'prism', materialId: 'flint-glass', apexDeg: 60, entryDeg: 54 },
  },
  {
    id: 'fibre',
    templates: FIBRE_TEMPLATES,
    artwork: createExperimentArtwork('fibre'),
  },
];

/** Returns undefined for the mixed round, whose `topicId` is null. */
export function findTopic(topicId: string | null): PracticeTopic | undefined {
  return PRACTICE_TOPICS.find(topic => topic.id === topicId);
}

export function getRoundTitle(topicId: string | null): string {
  const topic = findTopic(topicId);
  return topic === undefined ? 'Mixed round' : FORMULAS[topic.id].name;
}
