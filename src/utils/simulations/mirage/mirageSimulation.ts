import { defineSimulation } from '../definition/defineSimulation';
import {
  createMirageNotes,
  describeMirageQuestion,
  describeView,
  formatMirageReadouts,
} from './describeMirage';
import { computeDraggedEyeHeight } from './mirageLayout';
import {
  EYE_HEIGHT_RANGE,
  TEMPERATURE_RANGE,
  traceMirage,
  type MirageModel,
  type MirageValues,
} from './mirageModel';
import { buildMirageScene } from './mirageScene';

export const mirageSimulation = defineSimulation<MirageValues, never, MirageModel>({
  id: 'mirage',
  name: 'Mirage',
  tile: { group: 'In nature', summary: 'Why roads look wet' },
  suggestion:
    'Light curves towards the cooler air. Chill the road below 15\u00a0°C: where is the image now?',
  defaultInputs: { values: { roadTemperatureC: 38, eyeHeightM: 1.5 }, media: {} },
  sliders: [
    {
      key: 'roadTemperatureC',
      label: 'Road temperature',
      unit: ' °C',
      decimalCount: 0,
      range: TEMPERATURE_RANGE,
    },
    {
      key: 'eyeHeightM',
      label: 'Eye height',
      unit: ' m',
      decimalCount: 2,
      range: EYE_HEIGHT_RANGE,
    },
  ],
  traceModel: traceMirage,
  formatReadouts: formatMirageReadouts,
  createNotes: createMirageNotes,
  describeQuestion: describeMirageQuestion,
  describeOutcome: model => `${describeMirageQuestion(model)}. ${describeView(model)}`,
  buildScene: buildMirageScene,
  handles: { eye: (...drag) => ({ eyeHeightM: computeDraggedEyeHeight(...drag) }) },
});
