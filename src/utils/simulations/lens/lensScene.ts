import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point, Segment, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import { formatPoint } from '../../scene/paths';
import { computeDistance, interpolatePoints, movePoint } from '../../math/vectors';
import { getMediumLabel } from '../../materials/media';
import type { RayTrace } from '../../optics/traceRay';
import { drawDimension } from '../../scene/annotations';
import { drawBody, drawRegion } from '../../scene/bodies';
import { computeRangeFraction } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { drawRegionName } from '../../scene/labels';
import { createLightPath } from '../../scene/lightPath';
import { projectPoint, projectTrace, type Projection } from '../../scene/projection';
import {
  DEFAULT_RAY_STYLE,
  drawOutgoingRay,
  drawRayPath,
  drawVirtualRay,
  getHitPoints,
} from '../../scene/rays';
import { drawHandle, HANDLE_RADIUS } from '../../scene/source';
import { markAnswer } from '../../scene/answers';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { drawFocus } from './lensFocus';
import { computeFigureProjection, computeHandleTrack, computeLabProjection } from './lensLayout';
import { CURVATURE_RANGE, findAxisCrossing, type LensModel } from './lensModel';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

/** The arrowheads are at the edge of the canvas, away from a virtual focus. */
const ENTRY_RAY_STYLE = { ...DEFAULT_RAY_STYLE, arrowDistance: 18 };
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
  const hitPoints = getHitPoints(trace);
  // A lens's rim is ground and blackened, so a ray that reflects onto it ends there.
  const rimIndex = trace.hits.findIndex(hit => hit.surfaceId === 'rim');
  const innerPoints = rimIndex < 0 ? hitPoints : hitPoints.slice(0, rimIndex + 1);
  const crossing = findAxisCrossing(modelTrace);
  const passesBothFaces = trace.hits.length === 2 && trace.hits[1]?.surfaceId === 'back';
  const parts = [
    drawRayPath(`${id}-inner`, innerPoints, viewport, EXIT_RAY_STYLE),
    trace.kind === 'escaped' && rimIndex < 0
      ? drawOutgoingRay(`${id}-exit`, trace.finalRay, viewport, EXIT_RAY_STYLE)
      : {},
  ];
  if (passesBothFaces && crossing !== null && crossing.x < 0) {
    const length = Math.min(
      computeDistance(exit, projectPoint(crossing, projection)),
      viewport.width * 0.6,
    );
    parts.push(drawVirtualRay(`${id}-virtual`, exit, movePoint(exit, direction, -length)));
  }
  return [
    drawRayPath(id, [source, hitPoints[0] ?? exit], viewport, ENTRY_RAY_STYLE),
    markAnswer('ray', ...parts),
    createLightPath(source, trace, viewport),
  ];
}

function drawHandleTrack(track: Segment, center: Point, viewport: Viewport): ScenePart {
  const { start, end } = track;
  const style = { tone: 'neutral', variant: 'name' } as const;
  const gap = HANDLE_RADIUS + 3;
  return {
    ...drawDimension(track, { id: 'track', tone: 'neutral' }, viewport),
    ...drawHandle('source', center),
    markers: [{ id: 'knob', shape: 'knob', center, radius: 10, color: WHITE_LIGHT_COLOR }],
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
  const projection = hasHandle
    ? computeLabProjection(viewport)
    : computeFigureProjection(viewport, model.focus);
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
    hasHandle ? drawHandleTrack(track, handle, viewport) : {},
    markAnswer('ray', ...drawFocus(model, projection, viewport)),
    drawRegionName(
      'surroundings',
      getMediumLabel(surroundings),
      [height - labelFontSize * 1.4],
      viewport,
    ),
  ];
  return composeScene(parts);
}
