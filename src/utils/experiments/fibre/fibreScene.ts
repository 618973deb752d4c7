import type { DrawingOptions } from '../../../types/experiment';
import type { Point, Rectangle, Viewport } from '../../../types/geometry';
import type { MediumTint, Scene } from '../../../types/scene';
import { atan2Deg } from '../../geometry/angles';
import type { LabelAnchor } from '../../geometry/labelLayout';
import { getPolarPoint } from '../../geometry/vectors';
import { formatAngle, formatInputAngle } from '../../numbers/formatting';
import type { RayTrace } from '../../optics/traceRay';
import { drawDashedLine, drawIncomingAngle, drawNormal } from '../drawing/annotations';
import { drawRectangularBody } from '../drawing/bodies';
import {
  computeArcRadius,
  computeContentArea,
  computeSourceRadius,
  locateSource,
} from '../drawing/canvasLayout';
import { composeScene, type ScenePart } from '../drawing/composeScene';
import { drawBanner, drawLabelAround } from '../drawing/labels';
import { projectTrace, type Projection } from '../drawing/projection';
import { drawGlow, drawRayPath, drawTrace, getHitPoints } from '../drawing/rays';
import { CLADDING_RADIUS, MIN_TRACED_LENGTH, type FibreModel } from './fibreModel';

const JACKET_RADIUS = CLADDING_RADIUS + 0.2;
const JACKET_TINT: MediumTint = { category: null, refractiveIndex: 2 };
/** Positions for a layer's name, as fractions of the visible length of the fibre. */
const NAME_FRACTIONS = [0.95, 0.8, 0.65, 0.5, 0.35];

function computeProjection(viewport: Viewport, hasHandle: boolean): Projection {
  const { width, height } = computeContentArea(viewport);
  const coreRadius = Math.min(height * 0.125, width * 0.075);
  return {
    origin: { x: width * (hasHandle ? 0.37 : 0.28), y: viewport.height / 2 },
    scale: Math.max(coreRadius, width / MIN_TRACED_LENGTH),
  };
}

/** Returns null past both the axis and the end face, where the angle stays at its limit. */
export function computeDraggedEntry(point: Point, viewport: Viewport): number | null {
  const { origin } = computeProjection(viewport, true);
  return point.x >= origin.x && point.y >= origin.y
    ? null
    : atan2Deg(origin.y - point.y, origin.x - point.x);
}

function drawLayers(
  { media }: FibreModel,
  { origin, scale }: Projection,
  { width }: Viewport,
): ScenePart[] {
  function computeLayerArea(radius: number): Rectangle {
    return { x: origin.x, y: origin.y - radius * scale, width, height: 2 * radius * scale };
  }

  function drawLayerName(text: string, offsets: readonly number[]): ScenePart {
    const anchors = NAME_FRACTIONS.flatMap(fraction =>
      offsets.map((offset): LabelAnchor => ({
        x: origin.x + (width - origin.x) * fraction,
        y: origin.y + offset * scale,
        alignment: 'right',
      })),
    );
    return { labels: [{ id: text, text, tone: 'neutral', variant: 'name', anchors }] };
  }

  const claddingOffset = (1 + CLADDING_RADIUS) / 2;
  return [
    drawRectangularBody('jacket', computeLayerArea(JACKET_RADIUS), JACKET_TINT),
    drawRectangularBody('cladding', computeLayerArea(CLADDING_RADIUS), media.cladding),
    drawRectangularBody('core', computeLayerArea(1), media.core),
    drawLayerName('Cladding', [-claddingOffset, claddingOffset]),
    drawLayerName('Core', [-0.45, 0.45]),
  ];
}

function drawAcceptanceCone(
  { acceptanceDeg }: FibreModel,
  center: Point,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (acceptanceDeg === null) {
    return [];
  }
  const radius = hasHandle ? computeSourceRadius(center) : Math.min(center.x, center.y) * 0.72;
  const startDeg = 180 - acceptanceDeg;
  const lowerEnd = getPolarPoint(center, startDeg, radius);
  const text = `accepts ${formatAngle(acceptanceDeg, precision)}`;
  return [
    {
      arcs: [
        { id: 'cone', tone: 'success', center, radius, startDeg, sweepDeg: 2 * acceptanceDeg },
      ],
    },
    drawDashedLine('cone-lower', center, lowerEnd, 'success'),
    drawDashedLine('cone-upper', center, getPolarPoint(center, -startDeg, radius), 'success'),
    drawLabelAround(
      { id: 'cone', text, tone: 'success', variant: 'name' },
      { center: lowerEnd, radius: 0, headingDeg: 95 },
      viewport,
    ),
  ];
}

function drawAngles(
  model: FibreModel,
  trace: RayTrace,
  coreRadius: number,
  { viewport, precision, hasHandle }: DrawingOptions,
): ScenePart[] {
  const [entryHit, wallHit] = trace.hits;
  if (entryHit === undefined) {
    return [];
  }
  const entryText = (hasHandle ? formatInputAngle : formatAngle)(model.values.entryDeg, precision);
  const entryRadius = Math.round(computeArcRadius(viewport) * 0.75);
  const entryPart = drawIncomingAngle(
    entryHit,
    model.sourceDirection,
    { id: 'entry', tone: 'incidence', text: entryText, radius: entryRadius },
    viewport,
  );
  if (wallHit === undefined || wallHit.point.x > viewport.width) {
    return [entryPart];
  }
  const wallText = formatAngle(wallHit.incidenceDeg, precision);
  const wallAngle = { id: 'wall', tone: 'refraction' } as const;
  return [
    entryPart,
    drawNormal(wallHit, coreRadius * 1.15),
    drawIncomingAngle(
      wallHit,
      entryHit.outgoingDirection,
      { ...wallAngle, radius: coreRadius * 0.85 },
      viewport,
    ),
    drawLabelAround(
      { ...wallAngle, text: wallText, variant: 'value' },
      { center: wallHit.point, radius: coreRadius * 0.85, headingDeg: -75 },
      viewport,
    ),
  ];
}

function drawLight(
  { outcome }: FibreModel,
  source: Point,
  trace: RayTrace,
  { viewport, hasHandle }: DrawingOptions,
): ScenePart[] {
  if (outcome !== 'leaking') {
    return drawTrace('light', source, trace, viewport);
  }
  return [
    drawRayPath('light', [source, ...getHitPoints(trace)], viewport),
    drawGlow('jacket', trace.finalRay.origin, viewport),
    hasHandle ? drawBanner('Light leaks out', 'incidence', viewport) : {},
  ];
}

export function buildFibreScene(model: FibreModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const projection = computeProjection(viewport, hasHandle);
  const entry = projection.origin;
  const trace = projectTrace(model.trace, projection);
  const source = locateSource(entry, model.sourceDirection, options);
  const parts = [
    ...drawLight(model, source, trace, options),
    drawGlow('entry', entry, viewport),
    drawDashedLine('axis', { x: 0, y: entry.y }, entry),
    ...drawAngles(model, trace, projection.scale, options),
    ...drawAcceptanceCone(model, entry, options),
    ...drawLayers(model, projection, viewport),
  ];
  return composeScene(parts, hasHandle ? source : null, viewport);
}
