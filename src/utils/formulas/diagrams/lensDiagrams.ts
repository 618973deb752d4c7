import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { type ParaxialImage } from '../../optics/thinLens';
import { markAnswer } from '../../scene/answers';
import { fitAxisLayout, locateOnAxis, type AxisLayout } from '../../simulations/images/axisLayout';
import {
  createAxisDimension,
  createAxisLine,
  createAxisPoint,
  createLensPart,
  getSymmetricBulges,
} from '../../simulations/images/axisParts';
import {
  buildImageScene,
  createImageModel,
  fitImageLayout,
  type DistanceAnnotations,
} from '../../simulations/images/imageScene';
import { createParaxialRayPart, type ParaxialElement } from '../../simulations/images/paraxialRays';
import { getSignConvention } from '../signConvention';
import { createCornerLabels, createDrawing, createMediumBand } from './diagramParts';

/** The heights of the rays of a parallel beam, as fractions of its half width. */
const BEAM_HEIGHTS = [-1, -0.5, 0.5, 1];
export const BEAM_WIDTH_FRACTION = 0.5;
/** The space on the far side of the lens from its focus, as a fraction of the focal length. */
const LEAD_FRACTION = 0.7;

export function createDistanceAnnotations({
  values,
  createAnnotation,
}: DiagramContext): DistanceAnnotations {
  return {
    objectDistance: createAnnotation('objectDistance'),
    imageDistance: 'imageDistance' in values ? createAnnotation('imageDistance') : undefined,
  };
}

export function describeRays(image: ParaxialImage): string {
  if (image.kind === 'atInfinity') {
    return 'Rays from the tip of the object leave parallel.';
  }
  return image.imageDistance > 0
    ? 'Rays from the tip of the object meet at the tip of the image.'
    : 'Rays from the tip of the object seem to come from the tip of the image.';
}

export const createThinLensDiagram: DiagramFactory = context => {
  const { focalLength, objectDistance: signedDistance } = context.values;
  if (focalLength === undefined || signedDistance === undefined) {
    return undefined;
  }
  const objectDistance = getSignConvention(context.choices).objectSign * signedDistance;
  const model = createImageModel(focalLength, objectDistance);
  return createDrawing(describeRays(model.image), viewport => [
    buildImageScene(
      model,
      createDistanceAnnotations(context),
      fitImageLayout(model, viewport),
      viewport,
    ),
    createCornerLabels('left', ['objectHeight', 'screenDistance', 'lensShift'], context, viewport),
    createCornerLabels('right', ['focalLength', 'magnification', 'imageHeight'], context, viewport),
  ]);
};

/** A parallel beam of half width `beamRadius`, in points, that has its focus at `focusPosition`. */
interface FocusedBeam {
  elements: readonly ParaxialElement[];
  focalLength: number;
  focusPosition: number;
  beamRadius: number;
}

export function createFocusedBeam(
  { elements, focalLength, focusPosition, beamRadius }: FocusedBeam,
  layout: AxisLayout,
  { createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const system = { elements, objectPosition: -Infinity, imagePosition: focusPosition };
  const span = [focusPosition - focalLength, focusPosition] as const;
  return [
    createAxisLine(layout, viewport),
    ...BEAM_HEIGHTS.map((fraction, index) => {
      const ray = { position: 0, height: fraction * beamRadius, slope: 0 };
      return createParaxialRayPart(`ray${index}`, ray, system, layout, viewport);
    }),
    createAxisDimension(span, createAnnotation('focalLength'), layout, viewport),
    markAnswer('ray', createAxisPoint('focus', 'F', locateOnAxis(layout, focusPosition), viewport)),
  ];
}

function describeBeam(focalLength: number): string {
  return focalLength > 0
    ? 'Parallel rays converge to the focus.'
    : 'Parallel rays diverge from the focus.';
}

function createFocusDrawing(
  focalLength: number,
  context: DiagramContext,
  createMediaPart: (layout: AxisLayout, viewport: Viewport) => ScenePart[],
): SceneDrawing {
  return createDrawing(describeBeam(focalLength), viewport => {
    const layout = fitAxisLayout([focalLength, -LEAD_FRACTION * focalLength], viewport);
    const beam = {
      elements: [{ position: 0, focalLength }],
      focalLength,
      focusPosition: focalLength,
      beamRadius: layout.apertureRadius * BEAM_WIDTH_FRACTION,
    };
    return [
      ...createFocusedBeam(beam, layout, context, viewport),
      ...createMediaPart(layout, viewport),
    ];
  });
}

export const createFocusDiagram: DiagramFactory = context => {
  const { focalLength } = context.values;
  if (focalLength === undefined) {
    return undefined;
  }
  return createFocusDrawing(focalLength, context, (layout, viewport) => [
    createLensPart('lens', layout.origin, getSymmetricBulges(focalLength), layout),
    createCornerLabels('left', ['power'], context, viewport),
  ]);
};

/** Without a value for `radius2`, the second face is flat unless the lens `isSymmetric`. */
export function createLensmakerDiagram(
  context: DiagramContext,
  isSymmetric: boolean,
): SceneDrawing | undefined {
  const { focalLength, radius1 } = context.values;
  if (focalLength === undefined || radius1 === undefined) {
    return undefined;
  }
  const radius2 = context.values.radius2 ?? (isSymmetric ? -radius1 : Infinity);
  const shortestRadius = Math.min(Math.abs(radius1), Math.abs(radius2));
  const bulges = [shortestRadius / radius1, -shortestRadius / radius2] as const;
  return createFocusDrawing(focalLength, context, (layout, viewport) => [
    createMediumBand('ambientIndex', [0, viewport.height], context, viewport),
    createLensPart('lens', layout.origin, bulges, layout, context.getMedium('refractiveIndex')),
    createCornerLabels('left', ['radius1', 'ambientIndex'], context, viewport),
    createCornerLabels('right', ['radius2', 'refractiveIndex'], context, viewport),
  ]);
}
