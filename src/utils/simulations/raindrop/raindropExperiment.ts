import type { ControlMark, Readout } from '../../../types/experiment';
import { getSpectrumUnavailableReason } from '../../materials/materialGroups';
import { describeMedium } from '../../materials/media';
import { formatAngle, formatSpokenAngle } from '../../text/formatting';
import { RED_LINE, VIOLET_LINE } from '../../optics/spectrum';
import { capitalizeFirstLetter, formatCount } from '../../text/text';
import { WATER } from '../definition/defaultMedia';
import { defineExperiment } from '../definition/defineExperiment';
import { createAngleReadout } from '../definition/readouts';
import { traceRaindrop, type RaindropInputs, type RaindropModel } from './raindropModel';
import { buildRaindropScene, computeDraggedEntryHeight } from './raindropScene';

function getMarks({ rainbow }: RaindropModel): ControlMark[] {
  return rainbow === null ? [] : [{ value: rainbow.entryHeight, color: 'success' }];
}

function formatReadouts({ coloredRays, rainbow }: RaindropModel, precision: number): Readout[] {
  const edgeRays = coloredRays.filter(({ line }) => line === RED_LINE || line === VIOLET_LINE);
  const colorReadouts = edgeRays.map(({ line, returnDeg }): Readout => ({
    id: `${line.name}-angle`,
    label: capitalizeFirstLetter(line.name),
    value: formatAngle(returnDeg, precision),
    tone: 'neutral',
    dotColor: line.color,
  }));
  return [
    ...colorReadouts,
    createAngleReadout(
      { id: 'rainbow-angle', label: 'Rainbow angle', tone: 'success' },
      rainbow?.angleDeg,
      precision,
    ),
  ];
}

function describeOutcome({ media, referenceRay, rainbow }: RaindropModel): string {
  const drop = `a drop of ${describeMedium(media.drop)}`;
  const reflectionCount = referenceRay.trace.hits.filter(hit => hit.kind !== 'refracted').length;
  const path =
    reflectionCount === 0
      ? `Sunlight passes straight through ${drop}.`
      : `Sunlight leaves ${drop} after ${formatCount(reflectionCount, 'reflection')}, ${formatSpokenAngle(referenceRay.returnDeg)} from the direction of the Sun.`;
  return rainbow === null
    ? `${path} This drop makes no rainbow.`
    : `${path} The rainbow angle is ${formatSpokenAngle(rainbow.angleDeg)}.`;
}

export const raindropExperiment = defineExperiment<RaindropInputs, RaindropModel>({
  name: 'Raindrop',
  summary: 'Make a rainbow',
  suggestion:
    'Slide the ray from the middle to the edge. The rainbow is where its angle turns back.',
  defaultInputs: { values: { entryHeight: 0.86, reflectionCount: 1 }, media: { drop: WATER } },
  sliders: [
    {
      key: 'entryHeight',
      label: 'Entry height ÷ radius',
      unit: '',
      decimalCount: 2,
      range: { min: 0, max: 0.99, step: 0.01 },
    },
  ],
  choice: {
    key: 'reflectionCount',
    label: 'Reflections inside the drop',
    options: [
      { value: 1, label: 'One reflection' },
      { value: 2, label: 'Two reflections' },
    ],
  },
  mediumControls: [
    {
      key: 'drop',
      label: 'Drop',
      sheetTitle: 'Drop material',
      getUnavailableReason: getSpectrumUnavailableReason,
    },
  ],
  traceModel: traceRaindrop,
  getMarks,
  formatReadouts,
  describeOutcome,
  buildScene: buildRaindropScene,
  computeDraggedValue: computeDraggedEntryHeight,
});
