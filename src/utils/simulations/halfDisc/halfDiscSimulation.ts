import type { Readout } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { normalizeAngle } from '../../math/angles';
import { computeSurfaceReflectance } from '../../optics/fresnel';
import { formatPercent, formatSpokenAngle } from '../../text/formatting';
import { ACRYLIC } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  PROTRACTOR_TOOL,
  WAVELENGTH_TOOL,
  WAVES_TOOL,
} from '../definition/instrumentTools';
import {
  createAngleReadout,
  createReadout,
  createTargetReadout,
  GRAZING_NOTE,
} from '../definition/readouts';
import { INCIDENCE_SLIDER } from '../definition/sliders';
import {
  convertSourceAngle,
  traceHalfDisc,
  type HalfDiscInputs,
  type HalfDiscModel,
} from './halfDiscModel';
import { buildHalfDiscScene, computeDraggedSource } from './halfDiscScene';

function formatReadouts(
  { values, centerHit, criticalAngleDeg }: HalfDiscModel,
  precision: number,
): Readout[] {
  const reflectance = centerHit === null ? 1 : computeSurfaceReflectance(centerHit);
  const critical = { id: 'critical-angle', label: 'Critical angle', tone: 'danger' } as const;
  return [
    createAngleReadout(
      { id: 'refraction', label: 'Refraction', tone: 'refraction' },
      centerHit?.kind === 'refracted' ? centerHit.outgoingDeg : null,
      precision,
    ),
    createReadout('reflectance', 'Reflected', formatPercent(reflectance)),
    criticalAngleDeg === null
      ? createAngleReadout(critical, null, precision)
      : createTargetReadout(
          { ...critical, target: { key: 'incidenceDeg', value: criticalAngleDeg } },
          values.incidenceDeg,
          precision,
        ),
  ];
}

function describeQuestion({ values, media }: HalfDiscModel): string {
  return `Light is aimed at the centre of a half disc of ${describeMedium(media.disc)} from its ${values.side} side, ${formatSpokenAngle(values.incidenceDeg)} from the normal`;
}

function describeOutcome({ values, media, centerHit }: HalfDiscModel): string {
  const disc = `a half disc of ${describeMedium(media.disc)}`;
  if (centerHit === null) {
    return `Light runs along the flat face of ${disc} without bending.`;
  }
  const incidence = formatSpokenAngle(centerHit.incidenceDeg);
  const refraction = formatSpokenAngle(centerHit.outgoingDeg);
  if (values.side === 'flat') {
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
  suggestion: 'With the lamp on the curved side, when does light stop leaving the flat face?',
  defaultInputs: {
    values: { side: 'flat', incidenceDeg: 40, showPartialReflection: true },
    media: { disc: ACRYLIC },
  },
  sliders: [{ ...INCIDENCE_SLIDER, limits: { min: 0, max: 90 } }],
  choices: [
    {
      key: 'side',
      label: 'Side of the lamp',
      options: [
        { value: 'flat', label: 'Flat side' },
        { value: 'curved', label: 'Curved side' },
      ],
    },
  ],
  mediumControls: [{ key: 'disc', label: 'Disc', sheetTitle: 'Disc material' }],
  tools: [PROTRACTOR_TOOL, WAVES_TOOL, WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceHalfDisc,
  formatReadouts,
  createNotes: ({ centerHit }) => (centerHit?.outgoingDeg === 90 ? [GRAZING_NOTE] : []),
  describeQuestion,
  describeOutcome,
  buildScene: buildHalfDiscScene,
  handles: { source: computeDraggedSource },
  // A lamp to the right of the normal becomes its mirror image.
  migrateVersion1Values: ({ sourceDeg = 40 }) =>
    convertSourceAngle(Math.abs(normalizeAngle(sourceDeg))),
});
