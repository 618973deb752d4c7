import type { Readout } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter } from '../../text/text';
import { AIR, CROWN_GLASS } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import { PARTIAL_REFLECTION_TOOL, WAVELENGTH_TOOL } from '../definition/instrumentTools';
import { formatLength } from '../definition/readouts';
import { computeDraggedCurvature } from './lensLayout';
import { CURVATURE_RANGE, traceLens, type LensInputs, type LensModel } from './lensModel';
import { buildLensScene } from './lensScene';
import type { LensShape } from './lensShape';

function formatReadouts({ focus, shape: { radiusCm } }: LensModel): Readout[] {
  return [
    {
      id: 'focal-length',
      label: 'Focal length',
      value: focus === null ? 'Infinite' : formatLength(focus.focalLengthCm),
      tone: 'refraction',
    },
    {
      id: 'focus',
      label: 'Focus',
      value: capitalizeFirstLetter(focus?.kind ?? 'none'),
      tone: 'neutral',
    },
    {
      id: 'radius',
      label: 'Face radius',
      value: radiusCm === null ? 'Flat' : formatLength(Math.abs(radiusCm)),
      tone: 'neutral',
      isGiven: true,
    },
  ];
}

function describeShape({ radiusCm }: LensShape): string {
  if (radiusCm === null) {
    return 'flat';
  }
  return radiusCm > 0 ? 'convex' : 'concave';
}

function describeQuestion({ media, shape }: LensModel): string {
  return `Parallel rays in ${describeMedium(media.surroundings)} pass through a ${describeShape(shape)} lens of ${describeMedium(media.lens)}`;
}

function describeOutcome(model: LensModel): string {
  const { focus } = model;
  const passage = describeQuestion(model);
  if (focus === null) {
    return `${passage} and stay parallel.`;
  }
  const outcome =
    focus.kind === 'real' ? 'meet at a real focus' : 'spread out from a virtual focus';
  return `${passage} and ${outcome}. The focal length is ${expandUnits(formatLength(focus.focalLengthCm))}.`;
}

export const lensSimulation = defineSimulation<
  LensInputs['values'],
  keyof LensInputs['media'],
  LensModel
>({
  id: 'lens',
  name: 'Lens',
  tile: { group: 'Lenses', summary: 'Bring rays to a focus' },
  suggestion:
    'Put the lens in water, then make it of air. Does a convex lens always bring rays together?',
  defaultInputs: { values: { curvature: 16 }, media: { lens: CROWN_GLASS, surroundings: AIR } },
  sliders: [
    { key: 'curvature', label: 'Curvature', unit: ' /m', decimalCount: 1, range: CURVATURE_RANGE },
  ],
  mediumControls: [
    { key: 'lens', label: 'Lens', sheetTitle: 'Lens material' },
    { key: 'surroundings', label: 'Outside', sheetTitle: 'Surrounding medium' },
  ],
  tools: [WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceLens,
  formatReadouts,
  describeQuestion,
  describeOutcome,
  buildScene: buildLensScene,
  handles: {
    source: (point, viewport) => ({ curvature: computeDraggedCurvature(point, viewport) }),
  },
});
