import type { Viewport } from '../../../types/geometry';
import type { ScenePart, SceneRay } from '../../../types/scene';
import { interpolatePoints } from '../../math/vectors';
import { createDashedLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import { createPolygonPath } from '../../scene/paths';
import { createRayPath, DEFAULT_RAY_STYLE } from '../../scene/rays';
import { locateOnAxis } from './axisLayout';
import { createImageSystem, listPrincipalRays, type ImageLayout, type LensRay } from './imageScene';
import type { ImagesModel } from './imagesModel';
import {
  aimFromObject,
  computeHeight,
  createParaxialRayPart,
  traceParaxialRay,
} from './paraxialRays';

/** The half width of the cone at the lens, as a fraction of the lens's half height. */
const CONE_RADIUS = 0.94;
/** Even, so that covering half of the lens stops exactly half of them. */
const CONE_RAY_COUNT = 8;
const CONE_RAY_STYLE = { ...DEFAULT_RAY_STYLE, isThin: true, hasArrow: false };
const CONE_FILL = { tone: 'incidence', fillOpacity: 0.1, strokeOpacity: 0 } as const;
/** The brightness of the path that a ray would take without the screen. */
const STOPPED_BRIGHTNESS = 0.06;

function listConeRays({ apertureRadius }: ImageLayout): LensRay[] {
  return Array.from({ length: CONE_RAY_COUNT }, (_, index) => ({
    id: `cone${index}`,
    height: apertureRadius * CONE_RADIUS * ((2 * index) / (CONE_RAY_COUNT - 1) - 1),
  }));
}

/** Shades the light from the object's tip that passes through the lens. */
function createConeFill(model: ImagesModel, layout: ImageLayout, { width }: Viewport): ScenePart {
  const { objectDistance, values } = model;
  const radius = layout.apertureRadius * CONE_RADIUS;
  const endPosition = model.screen?.distanceCm ?? (width - layout.origin.x) / layout.scale;
  const exitRays = [-radius, values.isHalfCovered ? 0 : radius].flatMap(height =>
    traceParaxialRay(
      aimFromObject(objectDistance, layout.objectHeight, height),
      createImageSystem(model).elements,
    ),
  );
  const lensPoints = exitRays.map(ray => locateOnAxis(layout, 0, ray.height));
  const endPoints = exitRays.map(ray =>
    locateOnAxis(layout, endPosition, computeHeight(ray, endPosition)),
  );
  const tip = locateOnAxis(layout, -objectDistance, layout.objectHeight);
  const exitPath = createPolygonPath([...lensPoints, ...endPoints.reverse()]);
  return {
    shapes: [
      { id: 'cone', path: createPolygonPath([tip, ...lensPoints]), ...CONE_FILL },
      { id: 'cone-exit', path: exitPath, ...CONE_FILL, answer: 'ray' },
    ],
  };
}

/** Extends a principal ray to the focus that defines it, where the ray itself does not pass there. */
function createFocusGuide(
  { id, height }: LensRay,
  model: ImagesModel,
  layout: ImageLayout,
): ScenePart {
  const { focalLength, objectDistance, image } = model;
  if (image.kind === 'atInfinity' || image.imageDistance > 0) {
    return {};
  }
  if (id === 'focal') {
    const start =
      focalLength > 0
        ? locateOnAxis(layout, -objectDistance, layout.objectHeight)
        : locateOnAxis(layout, 0, height);
    return createDashedLine('focal-focus', start, locateOnAxis(layout, -focalLength));
  }
  const imageTip = locateOnAxis(
    layout,
    image.imageDistance,
    layout.objectHeight * image.magnification,
  );
  return id === 'parallel' && focalLength < 0
    ? createDashedLine('parallel-focus', imageTip, locateOnAxis(layout, focalLength))
    : {};
}

function stopAtScreen(ray: SceneRay, screenX: number): SceneRay[] {
  const { id, start, end } = ray;
  if (end.x <= screenX) {
    return [ray];
  }
  const hit = interpolatePoints(start, end, (screenX - start.x) / (end.x - start.x));
  return [
    { ...ray, end: hit },
    { ...ray, id: `${id}-stopped`, start: hit, brightness: STOPPED_BRIGHTNESS },
  ];
}

/** Draws the principal rays or the cone. A card stops those that meet the upper half of the lens. */
export function createImagesRays(
  model: ImagesModel,
  layout: ImageLayout,
  viewport: Viewport,
): ScenePart {
  const { objectDistance, values } = model;
  const system = createImageSystem(model);
  const tip = locateOnAxis(layout, -objectDistance, layout.objectHeight);
  const style = values.showCone ? CONE_RAY_STYLE : DEFAULT_RAY_STYLE;

  function createRayParts({ id, height }: LensRay): ScenePart[] {
    if (values.isHalfCovered && height > 0) {
      return [createRayPath(id, [tip, locateOnAxis(layout, 0, height)], viewport, style)];
    }
    const incidentRay = aimFromObject(objectDistance, layout.objectHeight, height);
    return [
      createParaxialRayPart(id, incidentRay, system, layout, viewport, style),
      markAnswer('ray', createFocusGuide({ id, height }, model, layout)),
    ];
  }

  const rays = values.showCone ? listConeRays(layout) : listPrincipalRays(model, layout);
  const scene = composeScene([
    values.showCone || values.isHalfCovered ? createConeFill(model, layout, viewport) : {},
    ...rays.flatMap(createRayParts),
  ]);
  const screenX = locateOnAxis(layout, model.screen?.distanceCm ?? Infinity).x;
  return { ...scene, rays: scene.rays.flatMap(ray => stopAtScreen(ray, screenX)) };
}
