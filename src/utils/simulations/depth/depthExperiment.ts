import type { Readout } from '../../../types/experiment';
import { describeMedium } from '../../materials/media';
import { formatFixed, formatSpokenAngle } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { WATER } from '../definition/defaultMedia';
import { defineExperiment } from '../definition/defineExperiment';
import { LENGTH_LIMITS } from '../definition/experimentControls';
import { createAngleReadout, formatInputLength, formatLength } from '../definition/readouts';
import { computeDraggedViewingAngle } from './depthLayout';
import {
  DEPTH_RANGE,
  traceDepth,
  VIEWING_RANGE,
  type DepthInputs,
  type DepthModel,
} from './depthModel';
import { buildDepthScene } from './depthScene';

function formatReadouts(
  { apparentDepthCm, imagePosition, centralTrace }: DepthModel,
  precision: number,
): Readout[] {
  return [
    {
      id: 'apparent-depth',
      label: 'Apparent depth',
      value: formatLength(apparentDepthCm),
      tone: 'refraction',
    },
    {
      id: 'depth-ratio',
      label: 'Depth ratio',
      value: formatFixed(1 / imagePosition.y, 3),
      tone: 'neutral',
    },
    createAngleReadout(
      { id: 'liquid-angle', label: 'Ray in liquid', tone: 'incidence' },
      centralTrace.hits[0]?.incidenceDeg,
      precision,
    ),
  ];
}

function describeOutcome({ values, media, apparentDepthCm }: DepthModel): string {
  const view =
    values.viewingDeg === 0
      ? 'from straight above'
      : `at ${formatSpokenAngle(values.viewingDeg)} from the vertical`;
  const realDepth = expandUnits(formatInputLength(values.depthCm));
  const apparentDepth = expandUnits(formatLength(apparentDepthCm));
  return `Seen ${view}, a coin ${realDepth} deep in ${describeMedium(media.liquid)} appears ${apparentDepth} deep.`;
}

export const depthExperiment = defineExperiment<DepthInputs, DepthModel>({
  name: 'Depth',
  summary: 'Why pools look shallow',
  suggestion:
    'Drag the eye straight above the coin. The depth ratio, real ÷ apparent, is then the index.',
  defaultInputs: { values: { viewingDeg: 45, depthCm: 40 }, media: { liquid: WATER } },
  sliders: [
    { key: 'viewingDeg', label: 'Viewing angle', unit: '°', range: VIEWING_RANGE },
    {
      key: 'depthCm',
      label: 'Real depth',
      unit: ' cm',
      decimalCount: 0,
      range: DEPTH_RANGE,
      limits: LENGTH_LIMITS,
    },
  ],
  mediumControls: [{ key: 'liquid', label: 'Liquid', sheetTitle: 'Liquid' }],
  traceModel: traceDepth,
  formatReadouts,
  describeOutcome,
  buildScene: buildDepthScene,
  computeDraggedValue: computeDraggedViewingAngle,
});
