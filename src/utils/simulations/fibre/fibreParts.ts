import type { Rectangle, Viewport } from '../../../types/geometry';
import type { LabelAnchor, LabelContent, MediumTint, Scene, ScenePart } from '../../../types/scene';
import type { CanvasOptions } from '../../../types/simulationResult';
import {
  createDashedLine,
  createIncidenceMark,
  createNormalLine,
  type AngleAnnotation,
  type Annotation,
} from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { createRectangularBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { EDGE_MARGIN } from '../../scene/labels';
import type { Projection } from '../../scene/projection';
import { createAimedLight, projectLight, type TracedLight } from '../definition/tracedLight';
import { CLADDING_RADIUS, type FibreModel } from './fibreModel';

const JACKET_RADIUS = CLADDING_RADIUS + 0.2;
const JACKET_TINT: MediumTint = { category: null, refractiveIndex: 2, isNeutral: true };
/** Positions for a layer's name, as fractions of the visible length of the fibre. */
const NAME_FRACTIONS = [0.95, 0.88, 0.8, 0.65, 0.5, 0.35];

/** The labels of the angles at the end face and at the wall, and of the two materials. */
export interface FibreLabels {
  entry: AngleAnnotation;
  wall: Annotation;
  core: LabelContent;
  cladding: LabelContent;
}

function createFibreLayers(
  { media }: FibreModel,
  labels: FibreLabels,
  { origin, scale }: Projection,
  { width, labelFontSize }: Viewport,
): ScenePart[] {
  function computeLayerArea(radius: number): Rectangle {
    return { x: origin.x, y: origin.y - radius * scale, width, height: 2 * radius * scale };
  }

  /** A name that does not fit in its layer is outside the fibre, on the side of `offset`. */
  function createLayerName(label: LabelContent, offset: number): ScenePart {
    const anchors = NAME_FRACTIONS.flatMap(fraction =>
      [1, -1].map((side): LabelAnchor => ({
        x: origin.x + (width - origin.x) * fraction,
        y: origin.y + side * offset * scale,
        alignment: 'right',
      })),
    );
    const leaderTarget = { x: width - labelFontSize * 3.2, y: origin.y + offset * scale };
    const outsideY = origin.y + Math.sign(offset) * (JACKET_RADIUS * scale + labelFontSize * 1.3);
    anchors.push({ x: width - EDGE_MARGIN, y: outsideY, alignment: 'right', hasLeader: true });
    return { labels: [{ ...label, anchors, leaderTarget }] };
  }

  const indexStep = media.core.refractiveIndex - media.cladding.refractiveIndex;
  const claddingOffset = (1 + CLADDING_RADIUS) / 2;
  return [
    createRectangularBody('jacket', computeLayerArea(JACKET_RADIUS), JACKET_TINT),
    createRectangularBody('cladding', computeLayerArea(CLADDING_RADIUS), media.cladding, {
      isFaint: indexStep > 0,
    }),
    createRectangularBody('core', computeLayerArea(1), media.core, { isFaint: indexStep < 0 }),
    createLayerName(labels.cladding, -claddingOffset),
    createLayerName(labels.core, 0.42),
  ];
}

function createAngleMarks(
  { trace, sourceDirection }: TracedLight,
  labels: FibreLabels,
  coreRadius: number,
  viewport: Viewport,
): ScenePart[] {
  const [entryHit, wallHit] = trace.hits;
  if (entryHit === undefined) {
    return [];
  }
  const entryAngle = createIncidenceMark(entryHit, sourceDirection, labels.entry, viewport);
  if (wallHit === undefined || wallHit.point.x > viewport.width) {
    return [entryAngle];
  }
  const wall = { ...labels.wall, radius: Math.max(coreRadius * 0.85, viewport.labelFontSize) };
  const wallAngle = createIncidenceMark(wallHit, entryHit.outgoingDirection, wall, viewport);
  return [entryAngle, markAnswer('ray', createNormalLine(wallHit, wall.radius * 1.35), wallAngle)];
}

export function createFibrePart(
  model: FibreModel,
  labels: FibreLabels,
  projection: Projection,
  options: CanvasOptions,
): Scene {
  const { viewport } = options;
  const { origin: entry, scale: coreRadius } = projection;
  const light = projectLight(model, projection);
  return composeScene([
    ...createAimedLight(light, entry, options, { aperture: 2 * coreRadius }),
    createDashedLine('axis', { x: 0, y: entry.y }, entry),
    ...createAngleMarks(light, labels, coreRadius, viewport),
    ...createFibreLayers(model, labels, projection, viewport),
  ]);
}
