import { describeMedium } from '../../materials/media';
import { formatInputAngle, formatSpokenAngle } from '../../text/formatting';
import { AIR, WATER } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  POLARIZATION_TOOL,
  PROTRACTOR_TOOL,
  WAVELENGTH_TOOL,
  WAVES_TOOL,
} from '../definition/instrumentTools';
import { GRAZING_NOTE } from '../definition/readouts';
import { INCIDENCE_SLIDER } from '../definition/sliders';
import { createReflectanceChart, createRefractionChart } from './boundaryCharts';
import { boundaryCodec } from './boundaryCodec';
import { computeDraggedIncidence } from './boundaryLayout';
import { traceBoundary, type BoundaryModel, type BoundaryValues } from './boundaryModel';
import { formatBoundaryReadouts } from './boundaryReadouts';
import { buildBoundaryScene } from './boundaryScene';

function describeQuestion({ values, media }: BoundaryModel): string {
  return `Light in ${describeMedium(media.top)} meets ${describeMedium(media.bottom)} at ${formatSpokenAngle(values.incidenceDeg)}`;
}

function describeOutcome(model: BoundaryModel): string {
  const { n1, n2, incidenceDeg, refraction } = model.result;
  const { top, bottom } = model.media;
  if (refraction.kind === 'totalInternalReflection') {
    const criticalAngle = formatSpokenAngle(refraction.criticalAngleDeg);
    return `${describeQuestion(model)}, past the critical angle of ${criticalAngle}, and is totally reflected.`;
  }
  const passage = `Light passes from ${describeMedium(top)} into ${describeMedium(bottom)} at ${formatSpokenAngle(incidenceDeg)}`;
  if (n1 === n2 || incidenceDeg === 0) {
    return `${passage} without bending.`;
  }
  const direction = n2 > n1 ? 'towards' : 'away from';
  const refractionAngle = formatSpokenAngle(refraction.refractionDeg);
  return `${passage} and bends ${direction} the normal, to ${refractionAngle}.`;
}

export const boundarySimulation = defineSimulation<BoundaryValues, 'top' | 'bottom', BoundaryModel>(
  {
    id: 'boundary',
    name: 'Boundary',
    tile: { group: 'Surfaces', summary: 'One surface, two media' },
    suggestion: 'Can light always cross? Try it both ways.',
    testIDPrefix: 'lab',
    defaultInputs: {
      values: {
        incidenceDeg: 45,
        showPartialReflection: true,
        showRefractionChart: false,
        showReflectanceChart: false,
      },
      media: { top: AIR, bottom: WATER },
    },
    sliders: [{ ...INCIDENCE_SLIDER, limits: { min: 0, max: 90 }, testName: 'incidence' }],
    mediumControls: [
      { key: 'top', label: 'Top', sheetTitle: 'Top medium' },
      { key: 'bottom', label: 'Bottom', sheetTitle: 'Bottom medium' },
    ],
    tools: [
      PROTRACTOR_TOOL,
      WAVES_TOOL,
      WAVELENGTH_TOOL,
      POLARIZATION_TOOL,
      PARTIAL_REFLECTION_TOOL,
      {
        key: 'showRefractionChart',
        icon: 'chart-line',
        label: 'Angle chart',
        description: 'θ₂ against θ₁',
      },
      {
        key: 'showReflectanceChart',
        icon: 'chart-bell-curve-cumulative',
        label: 'Reflectance chart',
        description: 'The reflected share against θ₁',
      },
    ],
    traceModel: traceBoundary,
    buildScene: buildBoundaryScene,
    handles: {
      source: (point, viewport) => ({ incidenceDeg: computeDraggedIncidence(point, viewport) }),
    },
    formatReadouts: formatBoundaryReadouts,
    createNotes: ({ result: { refraction } }) =>
      refraction.kind === 'refracted' && refraction.refractionDeg === 90 ? [GRAZING_NOTE] : [],
    charts: {
      showRefractionChart: createRefractionChart,
      showReflectanceChart: createReflectanceChart,
    },
    createActions: ({ media: { top, bottom } }) => [
      {
        label: 'Swap media',
        icon: 'swap-vertical',
        changes: { media: { top: bottom, bottom: top } },
      },
    ],
    describeQuestion,
    describeOutcome,
    setupCodec: boundaryCodec,
    summarizeInputs: ({ values, media }, { formatMedium, precision }) => [
      'Lab',
      `${formatMedium(media.top)} → ${formatMedium(media.bottom)}`,
      formatInputAngle(values.incidenceDeg, precision),
    ],
  },
);
