import type { FormulaId } from '../../types/calculator';
import type { Artwork, IllustrationId } from '../../types/lesson';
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
  artwork: Artwork;
}

function createIllustrationArtwork(illustrationId: IllustrationId): Artwork {
  return { kind: 'illustration', illustrationId };
}

function createExperimentArtwork(experimentId: TracedExperimentId): Artwork {
  return { kind: 'experiment', experimentId, values: {}, materialIds: {} };
}

export const PRACTICE_TOPICS: readonly PracticeTopic[] = [
  {
    id: 'snell',
    templates: SNELL_TEMPLATES,
    artwork: createIllustrationArtwork('rayFan'),
  },
  {
    id: 'criticalAngle',
    templates: CRITICAL_ANGLE_TEMPLATES,
    artwork: createIllustrationArtwork('totalReflection'),
  },
  {
    id: 'lightSpeed',
    templates: LIGHT_SPEED_TEMPLATES,
    artwork: createIllustrationArtwork('lightRace'),
  },
  {
    id: 'wavelength',
    templates: WAVELENGTH_TEMPLATES,
    artwork: createIllustrationArtwork('wavefronts'),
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
    artwork: createIllustrationArtwork('splitRay'),
  },
  {
    id: 'minimumDeviation',
    templates: MINIMUM_DEVIATION_TEMPLATES,
    artwork: createIllustrationArtwork('minimumDeviation'),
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
