import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { atan2Deg, UP_DEG } from '../../math/angles';
import { RAY_COLOR } from '../../optics/spectrum';
import {
  createArcMark,
  createDashedLine,
  createDimension,
  createHorizontalLine,
} from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { computeArcRadius } from '../../scene/canvasLayout';
import { EDGE_MARGIN } from '../../scene/labels';
import { createPolygonPath } from '../../scene/paths';
import { createRayPath } from '../../scene/rays';
import { createDrawing, createLabeledBand } from './diagramParts';

// These are fractions of the canvas's height, or of its width for the radius.
const SURFACE_FRACTION = 0.32;
const MAX_DEPTH_FRACTION = 0.54;
const MAX_RADIUS_FRACTION = 0.3;
const CONE_OPACITY = 0.14;

function createEscapeCone(context: DiagramContext, viewport: Viewport): ScenePart[] {
  const { getValue, createAnnotation } = context;
  const depth = getValue('depth');
  const radius = getValue('radius');
  const { width, height, labelFontSize } = viewport;
  const scale = Math.min(
    (height * MAX_DEPTH_FRACTION) / depth,
    (width * MAX_RADIUS_FRACTION) / radius,
  );
  const center = { x: width * 0.6, y: height * SURFACE_FRACTION };
  const lamp = { x: center.x, y: center.y + depth * scale };
  const leftRim = { x: center.x - radius * scale, y: center.y };
  const rightRim = { x: center.x + radius * scale, y: center.y };
  const radiusY = center.y - labelFontSize;
  const radiusLine = { start: { x: rightRim.x, y: radiusY }, end: { x: center.x, y: radiusY } };
  const depthLine = { start: { x: EDGE_MARGIN, y: lamp.y }, end: { x: EDGE_MARGIN, y: center.y } };
  const path = createPolygonPath([lamp, leftRim, rightRim]);
  const sweepDeg = atan2Deg(radius, depth);
  const arc = { center: lamp, radius: computeArcRadius(viewport), startDeg: UP_DEG, sweepDeg };
  return [
    markAnswer(
      'ray',
      {
        shapes: [
          { id: 'cone', path, tone: 'incidence', fillOpacity: CONE_OPACITY, strokeOpacity: 0 },
        ],
      },
      createRayPath('left', [lamp, leftRim, { x: 0, y: center.y }], viewport),
      createRayPath('right', [lamp, rightRim, { x: width, y: center.y }], viewport),
      createDimension(radiusLine, createAnnotation('radius'), viewport),
    ),
    createDimension(depthLine, createAnnotation('depth'), viewport),
    createLabeledBand('refractiveIndex', [height, center.y], context, viewport),
    markAnswer('ray', createArcMark(arc, createAnnotation('criticalAngleDeg'), viewport)),
    createLabeledBand('ambientIndex', [0, center.y], context, viewport),
    createHorizontalLine('surface', center.y, viewport),
    createDashedLine('normal', center, lamp),
    {
      lamps: [{ id: 'lamp', kind: 'point', position: lamp, headingDeg: UP_DEG, color: RAY_COLOR }],
    },
  ];
}

export const createEscapeDiagram: DiagramFactory = context =>
  createDrawing('Light from the lamp escapes only inside a cone.', viewport =>
    createEscapeCone(context, viewport),
  );
