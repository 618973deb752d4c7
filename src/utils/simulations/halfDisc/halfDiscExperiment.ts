import type { ControlMark, Readout } from '../../../types/experiment';
import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import { ACRYLIC } from '../definition/defaultMedia';
import { defineExperiment } from '../definition/defineExperiment';
import { createAngleReadout } from '../definition/readouts';
import {
  getCriticalSourceDeg,
  traceHalfDisc,
  type HalfDiscInputs,
  type HalfDiscModel,
} from './halfDiscModel';
import { buildHalfDiscScene, computeDraggedSource } from './halfDiscScene';

function getMarks(model: HalfDiscModel): ControlMark[] {
  const value = getCriticalSourceDeg(model);
  return value === null ? [] : [{ value, color: 'danger' }];
}

function formatReadouts(
  { centerHit, criticalAngleDeg }: HalfDiscModel,
  precision: number,
): Readout[] {
  const incidenceDeg = centerHit?.incidenceDeg ?? 90;
  const refractionDeg = centerHit?.kind === 'refracted' ? centerHit.outgoingDeg : null;
  return [
    createAngleReadout(
      { id: 'incidence', label: 'Incidence', tone: 'incidence' },
      incidenceDeg,
      precision,
    ),
    createAngleReadout(
      { id: 'refraction', label: 'Refraction', tone: 'refraction' },
      refractionDeg,
      precision,
    ),
    createAngleReadout(
      { id: 'critical-angle', label: 'Critical angle', tone: 'danger' },
      criticalAngleDeg,
      precision,
    ),
  ];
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

export const halfDiscExperiment = defineExperiment<HalfDiscInputs, HalfDiscModel>({
  name: 'Half disc',
  summary: 'Find the critical angle',
  suggestion:
    'Drag the source round to the curved side. When does light stop leaving the flat face?',
  defaultInputs: { values: { sourceDeg: 40 }, media: { disc: ACRYLIC } },
  sliders: [
    {
      key: 'sourceDeg',
      label: 'Source position',
      unit: '°',
      range: { min: 0, max: 360, step: 0.2 },
    },
  ],
  mediumControls: [{ key: 'disc', label: 'Disc', sheetTitle: 'Disc material' }],
  traceModel: traceHalfDisc,
  getMarks,
  formatReadouts,
  describeOutcome,
  buildScene: buildHalfDiscScene,
  computeDraggedValue: computeDraggedSource,
});
