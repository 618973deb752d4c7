import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { DOWN_DEG, tanDeg } from '../../math/angles';
import { clampValue } from '../../math/rounding';
import { createDirection } from '../../math/vectors';
import { refractRay } from '../../optics/snell';
import { drawDashedLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { drawRectangularBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { drawLabelAround, EDGE_MARGIN } from '../../scene/labels';
import { drawRayPath } from '../../scene/rays';
import {
  createDrawing,
  drawHeadingAngle,
  drawIncidentRay,
  drawMediumBand,
  drawNormalAt,
  drawRowLabel,
} from './diagramParts';

const MAX_REFLECTION_COUNT = 60;
// These are fractions of the canvas's width.
const END_FACE_FRACTION = 0.3;
const FIRST_REFLECTION_FRACTION = 0.45;
// These are fractions of the canvas's height.
const CORE_RADIUS_FRACTIONS = { min: 0.13, max: 0.18 };
const CLADDING_FRACTION = 0.15;

/** Returns the points at which a ray that rises from `entry` with `slope` meets the cladding. */
function listReflections(entry: Point, slope: number, coreRadius: number, width: number): Point[] {
  const run = coreRadius / slope;
  if (entry.x + run > width) {
    return [{ x: width, y: entry.y - (width - entry.x) * slope }];
  }
  const count = Math.min(MAX_REFLECTION_COUNT, Math.ceil((width - entry.x) / (2 * run)) + 1);
  return Array.from({ length: count }, (_, index) => ({
    x: entry.x + (2 * index + 1) * run,
    y: entry.y + (index % 2 === 0 ? -coreRadius : coreRadius),
  }));
}

/** Marks an angle that is too narrow or too enclosed for its label, which goes above `labelY`. */
function drawRemoteAngle(
  id: string,
  vertex: Point,
  headings: readonly [number, number],
  labelPoint: Point,
  { createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart {
  const annotation = createAnnotation(id);
  const { arcs } = drawHeadingAngle(vertex, headings, annotation, viewport);
  const target = { center: labelPoint, radius: 0, headingDeg: labelPoint.y < vertex.y ? -90 : 90 };
  return { arcs, ...drawLabelAround(annotation, target, viewport) };
}

function drawFibre(
  acceptanceDeg: number,
  innerDeg: number,
  context: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const { createAnnotation, getMedium } = context;
  const { width, height, labelFontSize } = viewport;
  const entry = { x: width * END_FACE_FRACTION, y: height * 0.44 };
  const slope = tanDeg(innerDeg);
  const { min, max } = CORE_RADIUS_FRACTIONS;
  const coreRadius = clampValue(
    slope * width * FIRST_REFLECTION_FRACTION,
    height * min,
    height * max,
  );
  const outerRadius = coreRadius + height * CLADDING_FRACTION;
  const reflections = listReflections(entry, slope, coreRadius, width);
  const [reflection = entry] = reflections;

  function drawLayer(id: string, radius: number, rowY: number): ScenePart {
    const area = { x: entry.x, y: entry.y - radius, width, height: 2 * radius };
    return composeScene([
      drawRectangularBody(id, area, getMedium(id), { isFaint: radius > coreRadius }),
      drawRowLabel(createAnnotation(id), [rowY], viewport),
    ]);
  }

  const acceptancePoint = { x: entry.x / 2, y: entry.y + outerRadius };
  // A fibre that accepts every ray has none that meets the cladding at the critical angle.
  const hasCriticalRay = acceptanceDeg < 90 && reflection.x < width - EDGE_MARGIN;
  const ambientAnchor = { x: EDGE_MARGIN, y: labelFontSize * 1.6, alignment: 'left' } as const;
  return [
    drawMediumBand('ambientIndex', [0, height], context, viewport),
    drawRemoteAngle(
      'acceptanceDeg',
      entry,
      [180, 180 - acceptanceDeg],
      acceptancePoint,
      context,
      viewport,
    ),
    drawLayer('claddingIndex', outerRadius, entry.y + (coreRadius + outerRadius) / 2),
    drawLayer('coreIndex', coreRadius, entry.y + coreRadius / 2),
    drawDashedLine('axis', { x: 0, y: entry.y }, { x: entry.x * 1.5, y: entry.y }),
    drawIncidentRay(entry, createDirection(-acceptanceDeg), viewport),
    markAnswer('ray', drawRayPath('guided', [entry, ...reflections], viewport)),
    hasCriticalRay
      ? markAnswer(
          'ray',
          drawNormalAt('normal', reflection, DOWN_DEG, viewport),
          drawRemoteAngle(
            'criticalAngleDeg',
            reflection,
            [DOWN_DEG, 180 - innerDeg],
            { ...reflection, y: reflection.y - 1 },
            context,
            viewport,
          ),
        )
      : {},
    {
      labels: [
        {
          ...createAnnotation('ambientIndex'),
          anchors: [ambientAnchor],
          maxWidth: entry.x - EDGE_MARGIN,
        },
      ],
    },
  ];
}

export const createFibreDiagram: DiagramFactory = context => {
  const { ambientIndex, coreIndex, acceptanceDeg } = context.values;
  if (ambientIndex === undefined || coreIndex === undefined || acceptanceDeg === undefined) {
    return undefined;
  }
  const refraction = refractRay(ambientIndex, coreIndex, acceptanceDeg);
  const innerDeg = refraction.kind === 'refracted' ? refraction.refractionDeg : 90;
  return createDrawing('A ray at the acceptance angle is just kept inside the core.', viewport =>
    drawFibre(acceptanceDeg, innerDeg, context, viewport),
  );
};
