import type { Readout } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import { ACRYLIC } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  PROTRACTOR_TOOL,
  WAVELENGTH_TOOL,
} from '../definition/instrumentTools';
import { createAngleReadout } from '../definition/readouts';
import {
  getCriticalSourceDeg,
  traceHalfDisc,
  type HalfDiscInputs,
  type HalfDiscModel,
} from './halfDiscModel';
import { buildHalfDiscScene, computeDraggedSource } from './halfDiscScene';

function formatReadouts(model: HalfDiscModel, precision: number): Readout[] {
  const { centerHit, criticalAngleDeg } = model;
  const criticalSourceDeg = getCriticalSourceDeg(model);
  const target =
    criticalSourceDeg === null ? undefined : { key: 'sourceDeg', value: criticalSourceDeg };
  const incidenceDeg = centerHit?.incidenceDeg ?? 90;
  const refractionDeg = centerHit?.kind === 'refracted' ? centerHit.outgoingDeg : null;
  return [
    createAngleReadout(
      { id: 'incidence', label: 'Incidence', tone: 'incidence', isGiven: true },
      incidenceDeg,
      precision,
    ),
    createAngleReadout(
      { id: 'refraction', label: 'Refraction', tone: 'refraction' },
      refractionDeg,
      precision,
    ),
    createAngleReadout(
      { id: 'critical-angle', label: 'Critical angle', tone: 'danger', target },
      criticalAngleDeg,
      precision,
    ),
  ];
}

function describeQuestion({ values, media }: HalfDiscModel): string {
  return `Light is aimed at the centre of a half disc of ${describeMedium(media.disc)}, from ${formatSpokenAngle(values.sourceDeg)}`;
}

function describeOutcome({ media, centerHit, isLeaving }: HalfDiscModel): string {
  const disc = `a half disc of ${describeMedium(media.disc)}`;
  if (centerHit === null) {
    return `Light runs along the flat face of ${disc} without bending.`;
  }
  const incidence = formatSpokenAngle(centerHit.incidenceDeg);
  const refraction = formatSpokenAngle(centerHit.outgoingDeg);
  if (!isLeaving) {
    return `Light enters the flat face of ${disc} at ${incidence}, continues at ${refraction} and leaves the curved face without bending.`;
  }
  const arrival = `Light enters the curved face of ${disc}, meets the flat face at ${incidence}`;
  return centerHit.kind === 'refracted'
    ? `${arrival} and leaves at ${refraction}.`
    : `${arrival}, past the critical angle, and is totally reflected.`;
}

export const halfDiscSimulation = defineSimulation<
  HalfDiscInputs['values'],
  keyof HalfDiscInputs['media'],
  HalfDiscModel
>({
  id: 'halfDisc',
  name: 'Half disc',
  tile: { group: 'Surfaces', summary: 'Find the critical angle' },
  suggestion:
    'Drag the source round to the curved side. When does light stop leaving the flat face?',
  defaultInputs: {
    values: { sourceDeg: 40, showPartialReflection: true },
    media: { disc: ACRYLIC },
  },
  sliders: [
    {
      key: 'sourceDeg',
      label: 'Source position',
      unit: '°',
      range: { min: 0, max: 360, step: 0.2 },
    },
  ],
  mediumControls: [{ key: 'disc', label: 'Disc', sheetTitle: 'Disc material' }],
  tools: [PROTRACTOR_TOOL, WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceHalfDisc,
  formatReadouts,
  describeQuestion,
  describeOutcome,
  buildScene: buildHalfDiscScene,
  handles: { source: (point, viewport) => ({ sourceDeg: computeDraggedSource(point, viewport) }) },
});
