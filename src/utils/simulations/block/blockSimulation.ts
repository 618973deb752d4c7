import type { Readout } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { formatAngle, formatSpokenAngle } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { AIR, CROWN_GLASS } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  PROTRACTOR_TOOL,
  WAVELENGTH_TOOL,
  WAVES_TOOL,
} from '../definition/instrumentTools';
import { INCIDENCE_SLIDER } from '../definition/sliders';
import { createReadout, formatLength } from '../definition/readouts';
import { computeDraggedBlockIncidence } from './blockLayout';
import {
  THICKNESS_RANGE,
  traceBlock,
  type BlockExit,
  type BlockInputs,
  type BlockModel,
} from './blockModel';
import { buildBlockScene } from './blockScene';

function formatExitReadout(exit: BlockExit, precision: number): Readout {
  if (exit.kind === 'deviated') {
    return createReadout('deviation', 'Deviation', formatAngle(exit.deviationDeg, precision));
  }
  return createReadout('shift', 'Sideways shift', formatLength(exit.shiftCm), 'success');
}

function formatReadouts({ insideDeg, exit }: BlockModel, precision: number): Readout[] {
  return [
    createReadout('inside-angle', 'Angle inside', formatAngle(insideDeg, precision), 'refraction'),
    createReadout('exit-angle', 'Exit angle', formatAngle(exit.exitDeg, precision), 'incidence'),
    formatExitReadout(exit, precision),
  ];
}

function describeQuestion({ values, media }: BlockModel): string {
  return `Light in air meets a block of ${describeMedium(media.block)} at ${formatSpokenAngle(values.incidenceDeg)}`;
}

function describeOutcome(model: BlockModel): string {
  const { media, insideDeg, exit } = model;
  const passage = `${describeQuestion(model)}, crosses it at ${formatSpokenAngle(insideDeg)}`;
  const departure = `${passage} and leaves into ${describeMedium(media.below)} at ${formatSpokenAngle(exit.exitDeg)}`;
  return exit.kind === 'parallel'
    ? `${departure}, shifted sideways by ${expandUnits(formatLength(exit.shiftCm))}.`
    : `${departure}.`;
}

export const blockSimulation = defineSimulation<
  BlockInputs['values'],
  keyof BlockInputs['media'],
  BlockModel
>({
  id: 'block',
  name: 'Block',
  tile: { group: 'Surfaces', summary: 'Sideways shift' },
  suggestion: 'Make the block thicker. The shift grows, but does the exit angle change?',
  defaultInputs: {
    values: { incidenceDeg: 45, thicknessCm: 10 },
    media: { block: CROWN_GLASS, below: AIR },
  },
  sliders: [
    INCIDENCE_SLIDER,
    {
      key: 'thicknessCm',
      label: 'Thickness',
      unit: ' cm',
      decimalCount: 1,
      range: THICKNESS_RANGE,
    },
  ],
  mediumControls: [
    { key: 'block', label: 'Block', sheetTitle: 'Block material' },
    { key: 'below', label: 'Below', sheetTitle: 'Medium below' },
  ],
  tools: [PROTRACTOR_TOOL, WAVES_TOOL, WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceBlock,
  formatReadouts,
  describeQuestion,
  describeOutcome,
  buildScene: buildBlockScene,
  handles: {
    source: (point, viewport) => ({ incidenceDeg: computeDraggedBlockIncidence(point, viewport) }),
  },
});
