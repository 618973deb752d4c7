import type { OptionDefinition } from '../../../component/controls/OptionSwitches';
import type { BoundaryOptions } from '../../../types/simulation';

export const BOUNDARY_OPTION_DEFINITIONS: readonly OptionDefinition<keyof BoundaryOptions>[] = [
  {
    name: 'showProtractor',
    icon: 'angle-acute',
    label: 'Protractor',
    description: 'Reads angles from the normal',
  },
  {
    name: 'showWavefronts',
    icon: 'sine-wave',
    label: 'Wavefronts',
    description: 'Crests close up where light is slower',
  },
  {
    name: 'showWavelengthControl',
    icon: 'palette-outline',
    label: 'Wavelength',
    description: 'Any colour, 400–700 nm',
  },
  {
    name: 'showPolarizationControl',
    icon: 'sunglasses',
    label: 'Polarisation',
    description: 's or p light, and Brewster’s angle',
  },
  {
    name: 'showRefractionChart',
    icon: 'chart-line',
    label: 'Angle chart',
    description: 'θ₂ against θ₁',
  },
  {
    name: 'showReflectanceChart',
    icon: 'chart-bell-curve-cumulative',
    label: 'Reflectance chart',
    description: 'The reflected share against θ₁',
  },
  {
    name: 'hidePartialReflection',
    icon: 'call-split',
    label: 'Hide partial reflection',
    description: 'Leaves out the faint reflected ray',
  },
  {
    name: 'hideAnswers',
    icon: 'eye-off-outline',
    label: 'Hide answers',
    description: 'Predict first, then reveal',
  },
];
