import type { Readout } from '../../../types/simulationResult';
import { getSpectrumUnavailableReason } from '../../materials/materialGroups';
import { describeMedium } from '../../materials/media';
import { formatAngle, formatDecimal, formatSpokenAngle } from '../../text/formatting';
import { RED_LINE, VIOLET_LINE } from '../../optics/spectrum';
import { capitalizeFirstLetter, formatCount } from '../../text/text';
import { WATER } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import { PARTIAL_REFLECTION_TOOL, WAVES_TOOL } from '../definition/instrumentTools';
import { createAngleReadout } from '../definition/readouts';
import { traceRaindrop, type RaindropInputs, type RaindropModel } from './raindropModel';
import { buildRaindropScene, computeDraggedEntryHeight } from './raindropScene';

function formatReadouts({ coloredRays, rainbow }: RaindropModel, precision: number): Readout[] {
  const edgeRays = coloredRays.filter(({ line }) => line === RED_LINE || line === VIOLET_LINE);
  const colorReadouts = edgeRays.map(({ line, returnDeg }): Readout => ({
    id: `${line.name}-angle`,
    label: capitalizeFirstLetter(line.name),
    value: formatAngle(returnDeg, precision),
    tone: 'neutral',
    dotColor: line.color,
  }));
  const target = rainbow === null ? undefined : { key: 'entryHeight', value: rainbow.entryHeight };
  return [
    ...colorReadouts,
    createAngleReadout(
      { id: 'rainbow-angle', label: 'Rainbow angle', tone: 'success', target },
      rainbow?.angleDeg,
      precision,
    ),
  ];
}

function describeQuestion({ values, media }: RaindropModel): string {
  return `Sunlight enters a drop of ${describeMedium(media.drop)}, ${formatDecimal(values.entryHeight, 0, 2)} of the way from its middle to its edge`;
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

export const raindropSimulation = defineSimulation<
  RaindropInputs['values'],
  keyof RaindropInputs['media'],
  RaindropModel
>({
  id: 'raindrop',
  name: 'Raindrop',
  tile: { group: 'In nature', summary: 'Make a rainbow' },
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
  choices: [
    {
      key: 'reflectionCount',
      label: 'Reflections inside the drop',
      options: [
        { value: 1, label: 'One reflection' },
        { value: 2, label: 'Two reflections' },
      ],
    },
  ],
  mediumControls: [
    {
      key: 'drop',
      label: 'Drop',
      sheetTitle: 'Drop material',
      getUnavailableReason: getSpectrumUnavailableReason,
    },
  ],
  tools: [WAVES_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceRaindrop,
  formatReadouts,
  describeQuestion,
  describeOutcome,
  buildScene: buildRaindropScene,
  handles: { source: (...drag) => ({ entryHeight: computeDraggedEntryHeight(...drag) }) },
});
