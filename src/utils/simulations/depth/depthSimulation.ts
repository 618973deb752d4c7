import type { Readout, SimulationNote } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { formatFixed, formatSpokenAngle } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { WATER } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import { PARTIAL_REFLECTION_TOOL, WAVELENGTH_TOOL } from '../definition/instrumentTools';
import {
  createAngleReadout,
  createReadout,
  formatInputLength,
  formatLength,
} from '../definition/readouts';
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
    createReadout('apparent-depth', 'Apparent depth', formatLength(apparentDepthCm), 'refraction'),
    createReadout('depth-ratio', 'Depth ratio', formatFixed(1 / imagePosition.y, 3)),
    createAngleReadout(
      { id: 'liquid-angle', label: 'Ray in liquid', tone: 'incidence' },
      centralTrace.hits[0]?.incidenceDeg,
      precision,
    ),
  ];
}

/** Explains an apparent depth that differs from the textbook's real depth ÷ index. */
function createNotes({ values, media, apparentDepthCm }: DepthModel): SimulationNote[] {
  const verticalDepth = formatLength(values.depthCm / media.liquid.refractiveIndex);
  const message = `Slanting rays bend more, so the image rises. Depth\u00a0÷\u00a0index, ${verticalDepth}, holds only from above.`;
  const isOblique = values.viewingDeg > 0 && formatLength(apparentDepthCm) !== verticalDepth;
  return isOblique ? [{ tone: 'info', message }] : [];
}

function describeQuestion({ values, media }: DepthModel): string {
  const view =
    values.viewingDeg === 0
      ? 'from straight above'
      : `at ${formatSpokenAngle(values.viewingDeg)} from the vertical`;
  const realDepth = expandUnits(formatInputLength(values.depthCm));
  return `A coin ${realDepth} deep in ${describeMedium(media.liquid)} is seen ${view}`;
}

function describeOutcome(model: DepthModel): string {
  const apparentDepth = expandUnits(formatLength(model.apparentDepthCm));
  return `${describeQuestion(model)}, and appears ${apparentDepth} deep.`;
}

export const depthSimulation = defineSimulation<
  DepthInputs['values'],
  keyof DepthInputs['media'],
  DepthModel
>({
  id: 'depth',
  name: 'Depth',
  tile: { group: 'In nature', summary: 'A coin in a pool' },
  suggestion:
    'From straight above, real ÷ apparent depth is the index. Drag the eye aside: does that still hold?',
  defaultInputs: { values: { viewingDeg: 0, depthCm: 40 }, media: { liquid: WATER } },
  sliders: [
    { key: 'viewingDeg', label: 'Viewing angle', unit: '°', range: VIEWING_RANGE },
    { key: 'depthCm', label: 'Real depth', unit: ' cm', decimalCount: 0, range: DEPTH_RANGE },
  ],
  mediumControls: [{ key: 'liquid', label: 'Liquid', sheetTitle: 'Liquid' }],
  tools: [WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceDepth,
  formatReadouts,
  createNotes,
  describeQuestion,
  describeOutcome,
  buildScene: buildDepthScene,
  handles: { source: (...drag) => ({ viewingDeg: computeDraggedViewingAngle(...drag) }) },
});
