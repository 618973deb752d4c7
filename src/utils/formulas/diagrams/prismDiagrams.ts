import type { Arc, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { cosDeg, DOWN_DEG, sinDeg, UP_DEG } from '../../math/angles';
import { clampValue } from '../../math/rounding';
import { computeDistance, createDirection, getPolarPoint, movePoint } from '../../math/vectors';
import { solveIndexFromMinimumDeviation } from '../../optics/prism';
import { traceColors } from '../../optics/prismSpectrum';
import { RAY_COLOR } from '../../optics/spectrum';
import { createArcMark, createDashedLine, createNormalLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { computeArcRadius } from '../../scene/canvasLayout';
import { createLabelAround } from '../../scene/labels';
import { projectPoint, projectTrace } from '../../scene/projection';
import { intersectLines, LEFT } from '../../simulations/definition/modelGeometry';
import { createPrismPart } from '../../simulations/prism/prismParts';
import { computeSourceHeading, type PrismDiagram } from '../../simulations/prism/prismDiagram';
import { computePrismFigureProjection } from '../../simulations/prism/prismLayout';
import {
  createArcLabel,
  createCornerLabels,
  createDrawing,
  createMediumBand,
  omitText,
} from './diagramParts';

/** The tracer needs a ray to meet a face, not to run along it. */
const MAX_INCIDENCE_DEG = 89.98;
/** Below this deviation, the lines of the two rays cross far outside the canvas. */
const MIN_DEVIATION_DEG = 1e-3;
// These are multiples of an arc's usual radius.
const DEVIATION_ARC_GAP = 2;
const LABEL_OFFSET = { x: 4, y: 2.8 };

/** Marks the deviation, and the exit angle where the formula has one. */
function createExitAngleMarks(
  { spectrum, projection }: PrismDiagram,
  { values, createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const ray = spectrum.red;
  const { hits, finalRay } = projectTrace(ray.trace, projection);
  const [entryHit, exitHit] = hits;
  if (entryHit === undefined || exitHit === undefined) {
    return [];
  }
  const arcRadius = computeArcRadius(viewport);
  const normal = createNormalLine(exitHit, arcRadius * 1.9);
  if (ray.kind !== 'exited') {
    return [normal];
  }
  const exit = exitHit.point;

  function createQuantityParts(id: string, arc: Arc, side: -1 | 1): ScenePart[] {
    if (!(id in values)) {
      return [];
    }
    const mark = createArcMark(arc, omitText(createAnnotation(id)), viewport);
    const center = movePoint(exit, { ...LABEL_OFFSET, y: side * LABEL_OFFSET.y }, arcRadius);
    return [mark, createArcLabel(mark, createAnnotation(id), center, viewport)];
  }

  const startDeg = computeSourceHeading(spectrum) - 180;
  const incidentRay = { origin: entryHit.point, direction: createDirection(startDeg) };
  const isDeviated = Math.abs(ray.deviationDeg) > MIN_DEVIATION_DEG;
  const center = (isDeviated ? intersectLines(incidentRay, finalRay) : null) ?? exit;
  const radius = computeDistance(center, exit) + DEVIATION_ARC_GAP * arcRadius;
  const exitArc = { center: exit, radius: arcRadius, startDeg: -spectrum.apexDeg / 2 };
  return [
    normal,
    createDashedLine('undeviated', entryHit.point, getPolarPoint(center, startDeg, radius)),
    createDashedLine('exit-line', center, exit),
    ...createQuantityParts(
      'deviationDeg',
      { center, radius, startDeg, sweepDeg: ray.deviationDeg },
      -1,
    ),
    ...createQuantityParts('exitDeg', { ...exitArc, sweepDeg: ray.exitDeg }, 1),
  ];
}

function createApexAndIndex(
  { spectrum: { apexDeg }, projection }: PrismDiagram,
  { createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const apexLabel = createAnnotation('apexDeg');
  const indexLabel = { ...createAnnotation('refractiveIndex'), maxWidth: viewport.width / 2 };
  const apex = projection.origin;
  const base = projectPoint({ x: 0, y: cosDeg(apexDeg / 2) }, projection);
  const radius = computeArcRadius(viewport);
  const arc = { center: apex, radius, startDeg: DOWN_DEG - apexDeg / 2, sweepDeg: apexDeg };
  return [
    createArcMark(arc, omitText(apexLabel), viewport),
    createLabelAround(apexLabel, { center: apex, radius: 0, headingDeg: -150 }, viewport),
    createLabelAround(indexLabel, { center: base, radius: 0, headingDeg: UP_DEG }, viewport),
  ];
}

/** `relativeIndex` is the prism's index over that of its surroundings. */
function createPrismDrawing(
  relativeIndex: number,
  apexDeg: number,
  entryDeg: number,
  context: DiagramContext,
): SceneDrawing | undefined {
  const { values, getMedium, createAnnotation } = context;
  const tracedDeg = clampValue(entryDeg, -MAX_INCIDENCE_DEG, MAX_INCIDENCE_DEG);
  // This factor keeps the direction that a clamped ray has inside the prism.
  const indexFactor = tracedDeg === entryDeg ? 1 : sinDeg(tracedDeg) / sinDeg(entryDeg);
  const spectrum = traceColors(() => relativeIndex * indexFactor, apexDeg, tracedDeg);
  const { kind, secondIncidenceDeg } = spectrum.red;
  if (kind === 'missesSecondFace' || secondIncidenceDeg > MAX_INCIDENCE_DEG) {
    return undefined;
  }
  const tint = getMedium('refractiveIndex');
  const outcome = kind === 'exited' ? 'leaves through' : 'is totally reflected at';
  return createDrawing(`The ray enters the prism and ${outcome} its second face.`, viewport => {
    const projection = computePrismFigureProjection(apexDeg, viewport);
    const diagram = { spectrum, tint, projection, beamColor: RAY_COLOR, source: null };
    const entryLabel = 'entryDeg' in values ? createAnnotation('entryDeg') : null;
    const scene = createPrismPart(diagram, entryLabel && omitText(entryLabel), viewport);
    const entry = projectPoint(spectrum.red.entryPoint, projection);
    const labelCenter = movePoint(entry, LEFT, LABEL_OFFSET.x * computeArcRadius(viewport));
    return [
      createMediumBand('ambientIndex', [0, viewport.height], context, viewport),
      scene,
      markAnswer('ray', ...createExitAngleMarks(diagram, context, viewport)),
      entryLabel === null ? {} : createArcLabel(scene, entryLabel, labelCenter, viewport),
      ...createApexAndIndex(diagram, context, viewport),
      createCornerLabels('left', ['ambientIndex'], context, viewport),
    ];
  });
}

export const createPrismDiagram: DiagramFactory = context => {
  const { refractiveIndex, apexDeg, entryDeg } = context.values;
  if (refractiveIndex === undefined || apexDeg === undefined || entryDeg === undefined) {
    return undefined;
  }
  return createPrismDrawing(refractiveIndex, apexDeg, entryDeg, context);
};

/** Draws the symmetric ray that has the solution's deviation, also where that is approximate. */
export const createSymmetricPrismDiagram: DiagramFactory = context => {
  const { apexDeg, deviationDeg } = context.values;
  if (apexDeg === undefined || deviationDeg === undefined) {
    return undefined;
  }
  const relativeIndex = solveIndexFromMinimumDeviation(deviationDeg, apexDeg);
  return relativeIndex === null || apexDeg >= 180
    ? undefined
    : createPrismDrawing(relativeIndex, apexDeg, (apexDeg + deviationDeg) / 2, context);
};
