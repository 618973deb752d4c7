import type { Readout } from '../../../types/experiment';
import { describeMedium } from '../../materials/media';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter } from '../../text/text';
import { AIR, CROWN_GLASS } from '../definition/defaultMedia';
import { defineExperiment } from '../definition/defineExperiment';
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
    },
  ];
}

function describeShape({ radiusCm }: LensShape): string {
  if (radiusCm === null) {
    return 'flat';
  }
  return radiusCm > 0 ? 'convex' : 'concave';
}

function describeOutcome({ media, shape, focus }: LensModel): string {
  const passage = `Parallel rays in ${describeMedium(media.surroundings)} pass through a ${describeShape(shape)} lens of ${describeMedium(media.lens)}`;
  if (focus === null) {
    return `${passage} and stay parallel.`;
  }
  const outcome =
    focus.kind === 'real' ? 'meet at a real focus' : 'spread out from a virtual focus';
  return `${passage} and ${outcome}. The focal length is ${expandUnits(formatLength(focus.focalLengthCm))}.`;
}

export const lensExperiment = defineExperiment<LensInputs, LensModel>({
  name: 'Lens',
  summary: 'Bring rays to a focus',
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
  traceModel: traceLens,
  formatReadouts,
  describeOutcome,
  buildScene: buildLensScene,
  computeDraggedValue: computeDraggedCurvature,
});
