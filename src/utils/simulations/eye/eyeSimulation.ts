import type { SliderControl } from '../../../types/simulationControls';
import { defineSimulation } from '../definition/defineSimulation';
import { formatInputLength } from '../definition/readouts';
import { formatLensPower } from '../images/lensFormatting';
import {
  createEyeNotes,
  describeEyeOutcome,
  describeEyeQuestion,
  formatEyeReadouts,
} from './describeEye';
import { computeDraggedViewingDistance } from './eyeLayout';
import {
  EYE_NAMES,
  traceEye,
  VIEWING_DISTANCE_RANGE,
  type EyeModel,
  type EyeValues,
} from './eyeModel';
import { NORMAL_NEAR_POINT_CM, SPECTACLE_DISTANCE_CM } from './eyeOptics';
import { buildEyeScene } from './eyeScene';

/** Returns what the sliders that define an eye share. Each appears for its own kind of eye. */
function createEyeSlider(
  eyeKind: EyeValues['eyeKind'],
): Omit<SliderControl, 'key' | 'label' | 'range'> {
  return {
    toolKey: 'isEyeAdjustable',
    choice: { key: 'eyeKind', values: [eyeKind] },
    unit: ' cm',
    decimalCount: 0,
  };
}

export const eyeSimulation = defineSimulation<EyeValues, never, EyeModel>({
  id: 'eye',
  name: 'Eye',
  tile: { group: 'Lenses', summary: 'Correct its sight' },
  defaultInputs: {
    values: {
      eyeKind: 'shortSighted',
      objectDistanceCm: 400,
      lensPowerD: 0,
      isContactLens: false,
      isEyeAdjustable: false,
      normalNearPointCm: NORMAL_NEAR_POINT_CM,
      shortSightedFarPointCm: 50,
      longSightedNearPointCm: 100,
    },
    media: {},
  },
  choices: [
    {
      key: 'eyeKind',
      label: 'Eye',
      options: Object.entries(EYE_NAMES).map(([value, label]) => ({ value, label })),
    },
  ],
  sliders: [
    {
      key: 'lensPowerD',
      label: 'Lens power',
      unit: ' D',
      decimalCount: 2,
      range: { min: -8, max: 8, step: 0.25 },
    },
    {
      key: 'objectDistanceCm',
      label: 'Object',
      unit: ' cm',
      decimalCount: 0,
      range: VIEWING_DISTANCE_RANGE,
    },
    {
      key: 'normalNearPointCm',
      label: 'Sees from',
      range: { min: 10, max: 200, step: 1 },
      ...createEyeSlider('normal'),
    },
    {
      key: 'shortSightedFarPointCm',
      label: 'Sees up to',
      range: { min: 14, max: 400, step: 1 },
      ...createEyeSlider('shortSighted'),
    },
    {
      key: 'longSightedNearPointCm',
      label: 'Sees from',
      range: { min: 26, max: 400, step: 1 },
      ...createEyeSlider('longSighted'),
    },
  ],
  tools: [
    {
      key: 'isEyeAdjustable',
      icon: 'arrow-expand-horizontal',
      label: 'Eyesight',
      description: 'Sets how near or far the unaided eye can see',
      isInToolbar: true,
    },
    {
      key: 'isContactLens',
      icon: 'circle-double',
      label: 'Contacts',
      description: `Puts the lens on the eye. Spectacles are ${SPECTACLE_DISTANCE_CM} cm from it`,
      isInToolbar: true,
    },
  ],
  traceModel: traceEye,
  formatReadouts: formatEyeReadouts,
  createNotes: createEyeNotes,
  describeQuestion: describeEyeQuestion,
  describeOutcome: describeEyeOutcome,
  buildScene: buildEyeScene,
  handles: { object: (...drag) => ({ objectDistanceCm: computeDraggedViewingDistance(...drag) }) },

  summarizeInputs: ({ values }) => [
    'Lab',
    'Eye',
    EYE_NAMES[values.eyeKind],
    formatInputLength(values.objectDistanceCm),
    formatLensPower(values.lensPowerD),
  ],
});
