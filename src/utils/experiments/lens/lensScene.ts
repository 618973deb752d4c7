import type { DrawingOptions } from '../../../types/experiment';
import type { Segment, Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import { HANDLE_RADIUS } from '../../geometry/labelLayout';
import { formatPoint } from '../../geometry/paths';
import { computeDistance, interpolatePoints, movePoint } from '../../geometry/vectors';
import { getMediumLabel } from '../../media';
import type { RayTrace } from '../../optics/traceRay';
import { drawDashedLine, drawDimension } from '../drawing/annotations';
import { drawBody, drawRegion } from '../drawing/bodies';
import { computeRangeFraction } from '../drawing/canvasLayout';
import { composeScene, type ScenePart } from '../drawing/composeScene';
import { drawLabelAround, drawRegionName } from '../drawing/labels';
import { projectPoint, projectTrace, type Projection } from '../drawing/projection';
import {
  DEFAULT_RAY_STYLE,
  drawGlow,
  drawOutgoingRay,
  drawRayPath,
  drawVirtualRay,
  getHitPoints,
  WHITE_LIGHT_COLOR,
} from '../drawing/rays';
import { formatLength } from '../readouts';
import { computeHandleTrack, computeLensProjection } from './lensLayout';
import { CURVATURE_RANGE, findAxisCrossing, type LensModel } from './lensModel';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

const EXIT_RAY_STYLE = { ...DEFAULT_RAY_STYLE, hasArrow: false };

function drawLens({ shape, media }: LensModel, projection: Projection): ScenePart {
  const { radiusCm, rimHalfThicknessCm } = shape;

  function projectChord(side: number): Segment {
    const x = side * rimHalfThicknessCm;
    const y = side * LENS_HALF_HEIGHT_CM;
    return {
      start: projectPoint({ x, y: -y }, projection),
      end: projectPoint({ x, y }, projection),
    };
  }

  const [right, left] = [projectChord(1), projectChord(-1)];
  const radius = Math.abs((radiusCm ?? 0) * projection.scale).toFixed(2);
  const faceCommand = radiusCm === null ? 'L' : `A${radius} ${radius} 0 0 ${radiusCm > 0 ? 1 : 0} `;
  const faces = [right, left].map(
    ({ start, end }) => formatPoint(start) + faceCommand + formatPoint(end),
  );
  return { ...drawBody('lens', `M${faces.join('L')}Z`, media.lens), outlines: [right, left] };
}

function drawLensRay(
  id: string,
  modelTrace: RayTrace,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  const trace = projectTrace(modelTrace, projection);
  const { origin: exit, direction } = trace.finalRay;
  const source = { x: 0, y: (trace.hits[0]?.point ?? exit).y };
  const parts = [drawRayPath(id, [source, ...getHitPoints(trace)], viewport)];
  if (trace.kind === 'escaped') {
    parts.push(drawOutgoingRay(`${id}-exit`, trace.finalRay, viewport, EXIT_RAY_STYLE));
  }
  const crossing = findAxisCrossing(modelTrace);
  const passesBothFaces = trace.hits.length === 2 && trace.hits[1]?.surfaceId === 'back';
  if (passesBothFaces && crossing !== null && crossing.x < 0) {
    const length = Math.min(
      computeDistance(exit, projectPoint(crossing, projection)),
      viewport.width * 0.6,
    );
    parts.push(drawVirtualRay(`${id}-virtual`, exit, movePoint(exit, direction, -length)));
  }
  return parts;
}

function drawFocus({ focus }: LensModel, projection: Projection, viewport: Viewport): ScenePart[] {
  if (focus === null) {
    return [];
  }
  const { origin, scale } = projection;
  const center = projectPoint(focus.position, projection);
  const name = focus.kind === 'real' ? 'Real focus' : 'Virtual focus';
  const label = { id: 'focus', tone: 'refraction', variant: 'name' } as const;
  const lineY = origin.y + LENS_HALF_HEIGHT_CM * scale + 8;
  if (center.x < 0 || center.x > viewport.width) {
    const [text, headingDeg] = center.x < 0 ? [`← ${name}`, 180] : [`${name} →`, 0];
    const target = { center: { x: origin.x, y: lineY }, radius: scale, headingDeg };
    return [drawLabelAround({ ...label, text }, target, viewport)];
  }
  const principalX = center.x - focus.focalLengthCm * scale;
  const line = {
    start: { x: Math.min(principalX, center.x), y: lineY },
    end: { x: Math.max(principalX, center.x), y: lineY },
  };
  return [
    focus.kind === 'real' ? drawGlow('focus-glow', center, viewport) : {},
    {
      markers: [
        {
          id: 'focus',
          shape: 'dot',
          center,
          radius: viewport.rayWidth * 1.6,
          color: WHITE_LIGHT_COLOR,
        },
      ],
    },
    drawDashedLine('focal-plane', center, { x: center.x, y: lineY }),
    drawDimension(
      line,
      { id: 'focal-length', tone: 'refraction', text: `f = ${formatLength(focus.focalLengthCm)}` },
      viewport,
    ),
    drawLabelAround(
      { ...label, text: name },
      { center, radius: scale * 1.4, headingDeg: -90 },
      viewport,
    ),
  ];
}

function drawHandleTrack(track: Segment, viewport: Viewport): ScenePart {
  const { start, end } = track;
  const style = { tone: 'neutral', variant: 'name' } as const;
  const gap = HANDLE_RADIUS + 1;
  return {
    ...drawDimension(track, { id: 'track', tone: 'neutral' }, viewport),
    labels: [
      {
        ...style,
        id: 'concave',
        text: 'Concave',
        anchors: [{ x: start.x - gap, y: start.y, alignment: 'right' }],
      },
      {
        ...style,
        id: 'convex',
        text: 'Convex',
        anchors: [{ x: end.x + gap, y: end.y, alignment: 'left' }],
      },
    ],
  };
}

export function buildLensScene(model: LensModel, { viewport, hasHandle }: DrawingOptions): Scene {
  const { width, height, labelFontSize } = viewport;
  const { surroundings } = model.media;
  const projection = computeLensProjection(viewport, hasHandle);
  const track = computeHandleTrack(viewport);
  const handle = interpolatePoints(
    track.start,
    track.end,
    computeRangeFraction(model.values.curvature, CURVATURE_RANGE),
  );
  const parts = [
    drawRegion('surroundings', { x: 0, y: 0, width, height }, surroundings),
    drawLens(model, projection),
    ...model.traces.flatMap((trace, index) =>
      drawLensRay(`light-${index}`, trace, projection, viewport),
    ),
    hasHandle ? drawHandleTrack(track, viewport) : {},
    ...drawFocus(model, projection, viewport),
    drawRegionName(
      'surroundings',
      getMediumLabel(surroundings),
      [height - labelFontSize * 1.4],
      viewport,
    ),
  ];
  return composeScene(parts, hasHandle ? handle : null, viewport);
}
