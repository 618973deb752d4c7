import type { FormulaId } from '../../types/calculator';
import type { Artwork, IllustrationId } from '../../types/lesson';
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
  summary: string;
  templates: readonly ProblemTemplate[];
  artwork: Artwork;
}

function createIllustrationArtwork(illustrationId: IllustrationId): Artwork {
  return { kind: 'illustration', illustrationId };
}

function createExperimentArtwork(simulationId: string): Artwork {
  return { kind: 'simulation', simulationId };
}

export const PRACTICE_TOPICS: readonly PracticeTopic[] = [
  {
    id: 'snell',
    summary: 'Find an angle or an index',
    templates: SNELL_TEMPLATES,
    artwork: createIllustrationArtwork('rayFan'),
  },
  {
    id: 'criticalAngle',
    summary: 'Where total reflection begins',
    templates: CRITICAL_ANGLE_TEMPLATES,
    artwork: createIllustrationArtwork('totalReflection'),
  },
  {
    id: 'lightSpeed',
    summary: 'How much a medium slows it',
    templates: LIGHT_SPEED_TEMPLATES,
    artwork: createIllustrationArtwork('lightRace'),
  },
  {
    id: 'wavelength',
    summary: 'How it shrinks in a medium',
    templates: WAVELENGTH_TEMPLATES,
    artwork: createIllustrationArtwork('wavefronts'),
  },
  {
    id: 'travelTime',
    summary: 'Through water, ice and fibres',
    templates: TRAVEL_TIME_TEMPLATES,
    artwork: createIllustrationArtwork('lightPulses'),
  },
  {
    id: 'apparentDepth',
    summary: 'How deep things really are',
    templates: APPARENT_DEPTH_TEMPLATES,
    artwork: createExperimentArtwork('depth'),
  },
  {
    id: 'brewster',
    summary: 'Where a reflection is polarised',
    templates: BREWSTER_TEMPLATES,
    artwork: createIllustrationArtwork('splitRay'),
  },
  {
    id: 'minimumDeviation',
    summary: 'The smallest turn in a prism',
    templates: MINIMUM_DEVIATION_TEMPLATES,
    artwork: createIllustrationArtwork('minimumDeviation'),
  },
  {
    id: 'fibre',
    summary: 'Which rays a fibre accepts',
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
