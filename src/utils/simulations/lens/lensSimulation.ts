import type { InputValues } from '../../../types/simulation';
import type { Readout } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter } from '../../text/text';
import { AIR, CROWN_GLASS } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  WAVELENGTH_TOOL,
  WAVES_TOOL,
} from '../definition/instrumentTools';
import { createReadout, formatLength } from '../definition/readouts';
import { RULER_TOOL } from '../images/ruler';
import { RADIUS_RANGE, traceLens, type LensModel, type LensValues } from './lensModel';
import { buildLensScene } from './lensScene';

/** The largest radius that version 1 did not treat as flat. */
const MAX_RADIUS_CM = 200_000;

function formatReadouts({ focus, shape }: LensModel): Readout[] {
  const thickness = formatLength(2 * shape.centerHalfThicknessCm);
  return [
    createReadout(
      'focal-length',
      'Focal length',
      focus === null ? 'Infinite' : formatLength(focus.focalLengthCm),
      'refraction',
    ),
    createReadout('focus', 'Focus', capitalizeFirstLetter(focus?.kind ?? 'none')),
    { ...createReadout('thickness', 'Thickness', thickness), isGiven: true },
  ];
}

function describeQuestion({ values, media }: LensModel): string {
  return `Parallel rays in ${describeMedium(media.surroundings)} pass through a ${values.faces} lens of ${describeMedium(media.lens)}`;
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

/** `curvature` is per meter, and positive for a convex lens. */
function convertCurvature(curvature: number): InputValues {
  const radiusCm = 100 / Math.abs(curvature);
  return radiusCm > MAX_RADIUS_CM
    ? { faces: 'flat' }
    : { faces: curvature > 0 ? 'convex' : 'concave', radiusCm };
}

export const lensSimulation = defineSimulation<LensValues, keyof LensModel['media'], LensModel>({
  id: 'lens',
  name: 'Lens',
  tile: { group: 'Lenses', summary: 'Find its focus' },
  suggestion:
    'Put the lens in water, then make it of air. Does a convex lens always bring rays together?',
  defaultInputs: {
    values: { faces: 'convex', radiusCm: 8, showRuler: false },
    media: { lens: CROWN_GLASS, surroundings: AIR },
  },
  sliders: [
    {
      key: 'radiusCm',
      choice: { key: 'faces', values: ['convex', 'concave'] },
      label: 'Radius of each face',
      unit: ' cm',
      decimalCount: 1,
      range: RADIUS_RANGE,
      limits: { min: RADIUS_RANGE.min, max: MAX_RADIUS_CM },
    },
  ],
  choices: [
    {
      key: 'faces',
      label: 'Shape of the lens',
      options: [
        { value: 'convex', label: 'Convex' },
        { value: 'concave', label: 'Concave' },
        { value: 'flat', label: 'Flat' },
      ],
    },
  ],
  mediumControls: [
    { key: 'lens', label: 'Lens', sheetTitle: 'Lens material' },
    { key: 'surroundings', label: 'Outside', sheetTitle: 'Surrounding medium' },
  ],
  tools: [RULER_TOOL, WAVES_TOOL, WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceLens,
  formatReadouts,
  describeQuestion,
  describeOutcome,
  buildScene: buildLensScene,
  migrateVersion1Values: ({ curvature = 16 }) => convertCurvature(curvature),
});
