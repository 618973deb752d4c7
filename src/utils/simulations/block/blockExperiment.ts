import type { Readout } from '../../../types/experiment';
import { INCIDENCE_RANGE } from '../boundary/boundaryControls';
import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { AIR, CROWN_GLASS } from '../definition/defaultMedia';
import { defineExperiment } from '../definition/defineExperiment';
import { LENGTH_LIMITS } from '../definition/experimentControls';
import { createAngleReadout, formatLength } from '../definition/readouts';
import { computeDraggedBlockIncidence } from './blockLayout';
import {
  THICKNESS_RANGE,
  traceBlock,
  type BlockExit,
  type BlockInputs,
  type BlockModel,
} from './blockModel';
import { buildBlockScene } from './blockScene';

function formatExitReadout(exit: BlockExit | null, precision: number): Readout {
  if (exit?.kind === 'deviated') {
    return createAngleReadout(
      { id: 'deviation', label: 'Deviation', tone: 'neutral' },
      exit.deviationDeg,
      precision,
    );
  }
  const shift = { id: 'shift', label: 'Sideways shift' };
  return exit === null
    ? { ...shift, value: 'No exit', tone: 'danger' }
    : { ...shift, value: formatLength(exit.shiftCm), tone: 'success' };
}

function formatReadouts({ insideDeg, exit }: BlockModel, precision: number): Readout[] {
  return [
    createAngleReadout(
      { id: 'inside-angle', label: 'Angle inside', tone: 'refraction' },
      insideDeg,
      precision,
    ),
    createAngleReadout(
      { id: 'exit-angle', label: 'Exit angle', tone: 'incidence' },
      exit?.exitDeg,
      precision,
    ),
    formatExitReadout(exit, precision),
  ];
}

function describeOutcome({ values, media, insideDeg, exit }: BlockModel): string {
  const arrival = `Light in ${describeMedium(media.above)} meets a block of ${describeMedium(media.block)} at ${formatSpokenAngle(values.incidenceDeg)}`;
  if (insideDeg === null) {
    return `${arrival} and is totally reflected.`;
  }
  const passage = `${arrival}, crosses it at ${formatSpokenAngle(insideDeg)}`;
  if (exit === null) {
    return `${passage} and does not leave through the bottom face.`;
  }
  const departure = `${passage} and leaves into ${describeMedium(media.below)} at ${formatSpokenAngle(exit.exitDeg)}`;
  return exit.kind === 'parallel'
    ? `${departure}, shifted sideways by ${expandUnits(formatLength(exit.shiftCm))}.`
    : `${departure}.`;
}

export const blockExperiment = defineExperiment<BlockInputs, BlockModel>({
  name: 'Block',
  summary: 'Sideways shift',
  suggestion: 'Make the block thicker. The shift grows, but does the exit angle change?',
  defaultInputs: {
    values: { incidenceDeg: 45, thicknessCm: 10 },
    media: { above: AIR, block: CROWN_GLASS, below: AIR },
  },
  sliders: [
    { key: 'incidenceDeg', label: 'Angle of incidence', unit: '°', range: INCIDENCE_RANGE },
    {
      key: 'thicknessCm',
      label: 'Thickness',
      unit: ' cm',
      decimalCount: 1,
      range: THICKNESS_RANGE,
      limits: LENGTH_LIMITS,
    },
  ],
  mediumControls: [
    { key: 'block', label: 'Block', sheetTitle: 'Block material' },
    { key: 'below', label: 'Below', sheetTitle: 'Medium below' },
    { key: 'above', label: 'Above', sheetTitle: 'Medium above', isHiddenAtDefault: true },
  ],
  traceModel: traceBlock,
  formatReadouts,
  describeOutcome,
  buildScene: buildBlockScene,
  computeDraggedValue: computeDraggedBlockIncidence,
});
