import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { computeSurfaceImage } from '../../optics/thinLens';
import { createBody } from '../../scene/bodies';
import { createPolylinePath, formatPoint } from '../../scene/paths';
import { locateOnAxis, type AxisLayout } from '../../simulations/images/axisLayout';
import { createAxisLine, createAxisPoint } from '../../simulations/images/axisParts';
import {
  createObjectAndImage,
  createPrincipalRays,
  fitImageLayout,
  type ImageModel,
} from '../../simulations/images/imageScene';
import { getSignConvention } from '../signConvention';
import { createCornerLabels, createDrawing, createMediumBand } from './diagramParts';
import { createDistanceAnnotations, describeRays } from './lensDiagrams';

/** The rays bend in the plane of the vertex, so the curve is only a shallow sign of the shape. */
const SAG_FRACTION = 0.08;

function createSecondMediumPart(
  radius: number,
  { origin }: AxisLayout,
  { getMedium }: DiagramContext,
  { width, height }: Viewport,
): ScenePart {
  // The body overhangs the canvas, which leaves only its curved face outlined.
  const sag = Math.sign(radius) * height * SAG_FRACTION * 4;
  const top = { x: origin.x + sag, y: origin.y - height };
  const bottom = { x: top.x, y: origin.y + height };
  const sides = createPolylinePath([
    top,
    { ...top, x: 2 * width },
    { ...bottom, x: 2 * width },
    bottom,
  ]);
  const face = `Q${formatPoint({ x: origin.x - sag, y: origin.y })} ${formatPoint(top)}Z`;
  return createBody('n2', sides + face, getMedium('n2'));
}

export const createSurfaceDiagram: DiagramFactory = context => {
  const { radius, objectDistance: signedDistance } = context.values;
  if (radius === undefined || signedDistance === undefined) {
    return undefined;
  }
  const n1 = context.getValue('n1');
  const n2 = context.getValue('n2');
  const objectDistance = getSignConvention(context.choices).objectSign * signedDistance;
  const model: ImageModel = {
    focalLength: (n2 * radius) / (n2 - n1),
    indexRatio: n1 / n2,
    objectDistance,
    image: computeSurfaceImage(n1, n2, radius, objectDistance),
  };
  return createDrawing(describeRays(model.image), viewport => {
    const layout = fitImageLayout(model, viewport, [radius, -radius]);
    return [
      createMediumBand('n1', [0, viewport.height], context, viewport),
      createSecondMediumPart(radius, layout, context, viewport),
      createAxisLine(layout, viewport),
      createPrincipalRays(model, layout, viewport),
      createObjectAndImage(model, createDistanceAnnotations(context), layout, viewport),
      createAxisPoint('center', 'C', locateOnAxis(layout, radius), viewport),
      createCornerLabels('left', ['n1'], context, viewport),
      createCornerLabels('right', ['n2', 'radius'], context, viewport),
    ];
  });
};
