import type { Point, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { SceneLabel, ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory, QuantityAnnotation } from '../../../types/solution';
import { interpolatePoints } from '../../math/vectors';
import { drawDimension, drawHorizontalLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { drawMarker } from '../../scene/apparatus';
import { EDGE_MARGIN } from '../../scene/labels';
import { drawRayPath } from '../../scene/rays';
import { readLayers } from '../layers';
import { createDrawing, drawLabeledBand, drawMediumBand } from './diagramParts';

// These are fractions of the canvas's height, from the observer's edge.
const EYE_FRACTION = 0.1;
const SURFACE_FRACTION = 0.23;
const FARTHEST_FRACTION = 0.91;
const MARKER_RADIUS_EM = 1;
const ROW_HEIGHT_EM = 1.4;
const LABEL_GAP = 9;
/** A narrower canvas abbreviates the label of the apparent depth. */
const MIN_UNABBREVIATED_WIDTH_EM = 27;

interface DepthLayer {
  indexId: string;
  depth: number;
  depthAnnotation: QuantityAnnotation;
}

interface DepthLayout {
  /** Returns the point `depth` beyond the surface, `column` marker widths right of the ray. */
  locateDepth(depth: number, column?: number): Point;
  eye: Point;
  /** The y of the canvas's edges behind the observer and behind the object. */
  nearY: number;
  farY: number;
}

/** An observer in the denser medium looks up. */
function computeDepthLayout(
  realDepth: number,
  apparentDepth: number,
  viewport: Viewport,
): DepthLayout {
  const { width, height, labelFontSize } = viewport;
  const [nearY, farY] = apparentDepth > realDepth ? [height, 0] : [0, height];
  const x = width * 0.4;
  function locateDepth(depth: number, column = 0): Point {
    const depthFraction = depth / Math.max(realDepth, apparentDepth);
    const fraction = SURFACE_FRACTION + depthFraction * (FARTHEST_FRACTION - SURFACE_FRACTION);
    return {
      x: x + column * 1.5 * MARKER_RADIUS_EM * labelFontSize,
      y: nearY + fraction * (farY - nearY),
    };
  }
  return { locateDepth, eye: { x, y: nearY + EYE_FRACTION * (farY - nearY) }, nearY, farY };
}

function drawLayers(
  layers: readonly DepthLayer[],
  { locateDepth, farY }: DepthLayout,
  context: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  let topDepth = 0;
  return layers.flatMap(({ indexId, depth, depthAnnotation }, index) => {
    const start = locateDepth(topDepth, -1);
    topDepth += depth;
    const end = locateDepth(topDepth, -1);
    const bandEndY = index === layers.length - 1 ? farY : end.y;
    const annotations = [depthAnnotation, context.createAnnotation(indexId)];
    const labels = annotations.map((annotation, rowIndex): SceneLabel => {
      const y = (start.y + end.y) / 2 + (rowIndex - 0.5) * ROW_HEIGHT_EM * viewport.labelFontSize;
      const maxWidth = annotation.tone === 'neutral' ? start.x - EDGE_MARGIN : undefined;
      return {
        ...annotation,
        maxWidth,
        anchors: [{ x: start.x - LABEL_GAP, y, alignment: 'right' }],
        leaderTarget: interpolatePoints(start, end, 0.5),
      };
    });
    return [
      drawMediumBand(indexId, [start.y, bandEndY], context, viewport),
      drawHorizontalLine(`surface${index}`, start.y, viewport),
      drawDimension({ start, end }, { ...depthAnnotation, text: undefined }, viewport),
      { labels },
    ];
  });
}

function createDepthDrawing(
  layers: readonly DepthLayer[],
  apparentDepth: number,
  context: DiagramContext,
): SceneDrawing {
  const realDepth = layers.reduce((sum, { depth }) => sum + depth, 0);
  return createDrawing(
    'An observer looks along the normal at an object and its image.',
    viewport => {
      const layout = computeDepthLayout(realDepth, apparentDepth, viewport);
      const { locateDepth, eye, nearY } = layout;
      const radius = MARKER_RADIUS_EM * viewport.labelFontSize;
      const name =
        viewport.width / viewport.labelFontSize < MIN_UNABBREVIATED_WIDTH_EM ? 'app.' : 'apparent';
      const apparentLine = { start: locateDepth(apparentDepth, 1), end: locateDepth(0, 1) };
      return [
        markAnswer(
          'ray',
          drawDimension(apparentLine, context.createAnnotation('apparentDepth', name), viewport),
          drawMarker('coinImage', locateDepth(apparentDepth), radius),
        ),
        ...drawLayers(layers, layout, context, viewport),
        'observerIndex' in context.values
          ? drawLabeledBand('observerIndex', [nearY, locateDepth(0).y], context, viewport)
          : {},
        drawRayPath('sight', [locateDepth(realDepth), eye], viewport),
        drawMarker('coin', locateDepth(realDepth), radius),
        drawMarker('eye', eye, radius),
      ];
    },
  );
}

export const createApparentDepthDiagram: DiagramFactory = context => {
  const { realDepth: depth, apparentDepth } = context.values;
  if (depth === undefined || apparentDepth === undefined) {
    return undefined;
  }
  const depthAnnotation = context.createAnnotation('realDepth', 'real');
  return createDepthDrawing(
    [{ indexId: 'refractiveIndex', depth, depthAnnotation }],
    apparentDepth,
    context,
  );
};

export const createLayeredDepthDiagram: DiagramFactory = context => {
  const { apparentDepth, shift } = context.values;
  if (apparentDepth === undefined || shift === undefined) {
    return undefined;
  }
  const layers = readLayers(context.values).map(({ layerNumber, depth }) => ({
    indexId: `n${layerNumber}`,
    depth,
    depthAnnotation: context.createAnnotation(`depth${layerNumber}`),
  }));
  return createDepthDrawing(layers, apparentDepth, context);
};
