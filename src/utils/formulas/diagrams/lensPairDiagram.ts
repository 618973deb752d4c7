import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import type { FiniteImage } from '../../optics/thinLens';
import { fitAxisLayout, locateOnAxis, type AxisLayout } from '../../simulations/images/axisLayout';
import {
  createAxisLine,
  createLensPart,
  getSymmetricBulges,
  LENS_THICKNESS_RATIO,
} from '../../simulations/images/axisParts';
import { createObjectAndImage } from '../../simulations/images/imageScene';
import {
  aimFromObject,
  createParaxialRayPart,
  traceParaxialRay,
  type ParaxialElement,
} from '../../simulations/images/paraxialRays';
import { getSelectedOption, LENGTH_UNIT } from '../choices';
import { getSignConvention } from '../signConvention';
import { createCornerLabels, createDrawing } from './diagramParts';
import {
  BEAM_WIDTH_FRACTION,
  createDistanceAnnotations,
  createFocusedBeam,
  describeRays,
} from './lensDiagrams';

/** Lengths that differ by a larger factor do not fit one scale. */
const MAX_LENGTH_RATIO = 1e4;
const MAX_HEIGHT_FRACTION = 0.6;
const LEAD_FRACTION = 0.5;

type LensPair = readonly [ParaxialElement, ParaxialElement];

function readLenses({ values, choices }: DiagramContext): LensPair {
  const { siFactor } = getSelectedOption(LENGTH_UNIT, choices);
  const { power1 = 0, power2 = 0, separation = 0 } = values;
  const { focalLength1 = 1 / (power1 * siFactor), focalLength2 = 1 / (power2 * siFactor) } = values;
  return [
    { position: 0, focalLength: focalLength1 },
    { position: separation, focalLength: focalLength2 },
  ];
}

/** Lenses in contact are drawn side by side. */
function createLensPairParts(lenses: LensPair, layout: AxisLayout): ScenePart[] {
  const halfGap = (lenses[1].position * layout.scale) / 2;
  const offset = Math.max(0, layout.apertureRadius * LENS_THICKNESS_RATIO - halfGap);
  return lenses.map(({ position, focalLength }, index) => {
    const { x, y } = locateOnAxis(layout, position);
    const center = { x: x + (index === 0 ? -offset : offset), y };
    return createLensPart(`lens${index}`, center, getSymmetricBulges(1 / focalLength), layout);
  });
}

function createBeamDrawing(
  lenses: LensPair,
  focalLength: number,
  context: DiagramContext,
): SceneDrawing {
  const separation = lenses[1].position;
  const widthRatio = 1 - separation / lenses[0].focalLength;
  const focusPosition = separation + focalLength * widthRatio;
  const lead = LEAD_FRACTION * Math.abs(focalLength);
  const positions = [-lead, separation + lead, focusPosition, focusPosition - focalLength];
  return createDrawing('Parallel rays pass through both lenses.', viewport => {
    const layout = fitAxisLayout(positions, viewport);
    const beamRadius =
      (layout.apertureRadius * BEAM_WIDTH_FRACTION) / Math.max(1, Math.abs(widthRatio));
    const beam = { elements: lenses, focalLength, focusPosition, beamRadius };
    return [
      ...createFocusedBeam(beam, layout, context, viewport),
      ...createLensPairParts(lenses, layout),
      createCornerLabels('left', ['focalLength1', 'power1', 'power'], context, viewport),
      createCornerLabels('right', ['focalLength2', 'power2'], context, viewport),
    ];
  });
}

function createImagingParts(
  lenses: LensPair,
  objectDistance: number,
  image: FiniteImage,
  context: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const separation = lenses[1].position;
  const imagePosition = separation + image.imageDistance;
  const system = { elements: lenses, objectPosition: -objectDistance, imagePosition };
  const axisLayout = fitAxisLayout([-objectDistance, separation, imagePosition], viewport);
  // The heights, in object heights, at which the parallel and the central ray meet the first lens.
  const entryHeights = [1, 0];
  const relativeHeights = entryHeights
    .flatMap(height => traceParaxialRay(aimFromObject(objectDistance, 1, height), lenses))
    .map(ray => Math.abs(ray.height));
  const maxRelativeHeight = Math.max(Math.abs(image.magnification), ...relativeHeights);
  const objectHeight = (axisLayout.apertureRadius * MAX_HEIGHT_FRACTION) / maxRelativeHeight;
  const layout = { ...axisLayout, objectHeight };
  const annotations = createDistanceAnnotations(context);
  return [
    createAxisLine(layout, viewport),
    ...createLensPairParts(lenses, layout),
    ...entryHeights.map(height => {
      const ray = aimFromObject(objectDistance, objectHeight, height * objectHeight);
      return createParaxialRayPart(`ray${height}`, ray, system, layout, viewport);
    }),
    createObjectAndImage({ objectDistance, image, separation }, annotations, layout, viewport),
    createCornerLabels('left', ['focalLength1'], context, viewport),
    createCornerLabels('right', ['focalLength2'], context, viewport),
  ];
}

export const createLensPairDiagram: DiagramFactory = context => {
  const { focalLength, objectDistance, imageDistance, magnification } = context.values;
  const lenses = readLenses(context);
  const lengths = [
    ...lenses.flatMap(lens => [lens.position, lens.focalLength]),
    focalLength,
    objectDistance,
  ]
    .map(length => Math.abs(length ?? 0))
    .filter(length => length > 0);
  if (Math.max(...lengths) > MAX_LENGTH_RATIO * Math.min(...lengths)) {
    return undefined;
  }
  if (objectDistance === undefined || imageDistance === undefined || magnification === undefined) {
    return focalLength === undefined ? undefined : createBeamDrawing(lenses, focalLength, context);
  }
  const { objectSign } = getSignConvention(context.choices);
  const image = { kind: 'finite', imageDistance, magnification } as const;
  return createDrawing(describeRays(image), viewport =>
    createImagingParts(lenses, objectSign * objectDistance, image, context, viewport),
  );
};
