import type { PracticeTopic } from '../../../types/practice';
import { APPARENT_DEPTH_TEMPLATES } from './apparentDepthProblems';
import { BREWSTER_TEMPLATES } from './brewsterProblems';
import { CRITICAL_ANGLE_TEMPLATES } from './criticalAngleProblems';
import { FIBRE_TEMPLATES } from './fibreProblems';
import { LENS_POWER_TEMPLATES } from './lensPowerProblems';
import { LIGHT_SPEED_TEMPLATES } from './lightSpeedProblems';
import { MAGNIFICATION_TEMPLATES } from './magnificationProblems';
import { MINIMUM_DEVIATION_TEMPLATES } from './minimumDeviationProblems';
import { SNELL_TEMPLATES } from './snellProblems';
import { THIN_LENS_TEMPLATES } from './thinLensProblems';
import { TRAVEL_TIME_TEMPLATES } from './travelTimeProblems';
import { WAVELENGTH_TEMPLATES } from './wavelengthProblems';
import {
  createExperimentArtwork,
  createIllustrationArtwork,
  createLensArtwork,
} from './topicArtwork';

export const CALCULATION_TOPICS: readonly PracticeTopic[] = [
  {
    id: 'snell',
    name: 'Snell’s law',
    summary: 'Find an angle or an index',
    templates: SNELL_TEMPLATES,
    artwork: createIllustrationArtwork('rayFan'),
  },
  {
    id: 'criticalAngle',
    name: 'Critical angle',
    summary: 'Where total reflection begins',
    templates: CRITICAL_ANGLE_TEMPLATES,
    artwork: createIllustrationArtwork('totalReflection'),
  },
  {
    id: 'lightSpeed',
    name: 'Speed of light',
    summary: 'How much a medium slows it',
    templates: LIGHT_SPEED_TEMPLATES,
    artwork: createIllustrationArtwork('lightRace'),
  },
  {
    id: 'wavelength',
    name: 'Wavelength',
    summary: 'How it shrinks in a medium',
    templates: WAVELENGTH_TEMPLATES,
    artwork: createIllustrationArtwork('wavefronts'),
  },
  {
    id: 'travelTime',
    name: 'Travel time',
    summary: 'Through water, ice and fibres',
    templates: TRAVEL_TIME_TEMPLATES,
    artwork: createIllustrationArtwork('lightPulses'),
  },
  {
    id: 'apparentDepth',
    name: 'Apparent depth',
    summary: 'How deep things really are',
    templates: APPARENT_DEPTH_TEMPLATES,
    artwork: createExperimentArtwork('depth', { viewingDeg: 45 }),
  },
  {
    id: 'brewster',
    name: 'Brewster’s angle',
    summary: 'Where a reflection is polarised',
    templates: BREWSTER_TEMPLATES,
    artwork: createIllustrationArtwork('splitRay'),
  },
  {
    id: 'minimumDeviation',
    name: 'Minimum deviation',
    summary: 'The smallest turn in a prism',
    templates: MINIMUM_DEVIATION_TEMPLATES,
    artwork: createIllustrationArtwork('minimumDeviation'),
  },
  {
    id: 'fibre',
    name: 'Optical fibre',
    summary: 'Which rays a fibre accepts',
    templates: FIBRE_TEMPLATES,
    artwork: createExperimentArtwork('fibre'),
  },
  {
    id: 'thinLens',
    name: 'Thin lens',
    summary: 'Where the image forms',
    templates: THIN_LENS_TEMPLATES,
    artwork: createLensArtwork(10, 20),
  },
  {
    id: 'magnification',
    name: 'Magnification',
    summary: 'How tall the image is',
    templates: MAGNIFICATION_TEMPLATES,
    artwork: createLensArtwork(10, 5),
  },
  {
    id: 'lensPower',
    name: 'Lens power',
    summary: 'Dioptres and spectacles',
    templates: LENS_POWER_TEMPLATES,
    artwork: createExperimentArtwork('lens'),
  },
];
