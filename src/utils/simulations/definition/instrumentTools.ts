// A simulation supports an instrument by listing its tool.
import type { InstrumentValues } from '../../../types/simulation';
import type {
  ChoiceControl,
  SliderControl,
  ToolControl,
  ValueControl,
} from '../../../types/simulationControls';
import type { SimulationAction } from '../../../types/simulationResult';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { SPECTRUM_RANGE_NM } from '../../optics/spectrum';

type InstrumentKey = keyof InstrumentValues;

export const DEFAULT_INSTRUMENT_VALUES: InstrumentValues = {
  answerMode: 'all',
  showProtractor: false,
  protractorIndex: 0,
  showWaves: false,
  areWavesPaused: false,
  showPartialReflection: false,
  showWavelength: false,
  wavelengthNm: REFERENCE_WAVELENGTH_NM,
  showPolarization: false,
  polarization: 'unpolarized',
};

export const PROTRACTOR_TOOL: ToolControl<InstrumentKey> = {
  key: 'showProtractor',
  icon: 'angle-acute',
  label: 'Protractor',
  description: 'Reads angles from the normal',
  isInToolbar: true,
};

export const WAVES_TOOL: ToolControl<InstrumentKey> = {
  key: 'showWaves',
  icon: 'sine-wave',
  label: 'Waves',
  description: 'Crests close up where light is slower',
  isInToolbar: true,
};

export const WAVELENGTH_TOOL: ToolControl<InstrumentKey> = {
  key: 'showWavelength',
  icon: 'palette-outline',
  label: 'Wavelength',
  description: 'Any colour, 400–700 nm',
};

export const PARTIAL_REFLECTION_TOOL: ToolControl<InstrumentKey> = {
  key: 'showPartialReflection',
  icon: 'call-split',
  label: 'Partial reflection',
  description: 'The faint ray that each surface reflects',
};

export const POLARIZATION_TOOL: ToolControl<InstrumentKey> = {
  key: 'showPolarization',
  icon: 'sunglasses',
  label: 'Polarisation',
  description: 's or p light, and Brewster’s angle',
};

// Every simulation has the controls below. Each appears while its tool is on.

/** This value is set on the canvas, so its slider is never shown. */
export const PROTRACTOR_POSITION: SliderControl<InstrumentKey> = {
  key: 'protractorIndex',
  toolKey: PROTRACTOR_TOOL.key,
  label: 'Protractor position',
  unit: '',
  range: { min: 0, max: 99, step: 1 },
};

/** This value is set by `createPauseAction`, so it has no switch. */
export const WAVES_PAUSE: ValueControl<InstrumentKey> = {
  key: 'areWavesPaused',
  toolKey: WAVES_TOOL.key,
  label: 'Pause waves',
};

export const WAVELENGTH_SLIDER: SliderControl<InstrumentKey> = {
  key: 'wavelengthNm',
  toolKey: WAVELENGTH_TOOL.key,
  label: 'Wavelength',
  unit: ' nm',
  range: { ...SPECTRUM_RANGE_NM, step: 1 },
  decimalCount: 0,
  testName: 'wavelength',
};

export const POLARIZATION_CHOICE: ChoiceControl<InstrumentKey> = {
  key: 'polarization',
  toolKey: POLARIZATION_TOOL.key,
  label: 'Polarisation',
  options: [
    { value: 'unpolarized', label: 'Unpolarised' },
    { value: 's', label: 's-polarised' },
    { value: 'p', label: 'p-polarised' },
  ],
};

export function createPauseAction(areWavesPaused: boolean): SimulationAction {
  return {
    icon: areWavesPaused ? 'play' : 'pause',
    label: areWavesPaused ? 'Play waves' : WAVES_PAUSE.label,
    changes: { values: { areWavesPaused: !areWavesPaused } },
  };
}

/** Moves the protractor without a gesture. After the last position comes the first. */
export function createNextSurfaceAction(
  protractorIndex: number,
  positionCount: number,
): SimulationAction {
  const nextIndex = protractorIndex + 1 < positionCount ? protractorIndex + 1 : 0;
  return {
    icon: 'angle-acute',
    label: 'Next surface',
    changes: { values: { protractorIndex: nextIndex } },
  };
}
