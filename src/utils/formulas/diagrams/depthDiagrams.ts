import type { Point, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { LabelContent, SceneLabel, ScenePart } from '../../../types/scene';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { sumValues } from '../../math/collections';
import { interpolatePoints, movePoint } from '../../math/vectors';
import { createDimension, createHorizontalLine } from '../../scene/annotations';
import { markAnswer } from '../../scene/answers';
import { createMarker } from '../../scene/apparatus';
import { EDGE_MARGIN } from '../../scene/labels';
import { projectPoint } from '../../scene/projection';
import { RIGHT } from '../../simulations/definition/modelGeometry';
import type { DepthLayout } from '../../simulations/depth/depthLayout';
import {
  COIN_POSITION,
  createLayerSurfaces,
  traceCoinView,
  type CoinView,
} from '../../simulations/depth/depthModel';
import { createCoinRays } from '../../simulations/depth/depthScene';
import { readLayers } from '../layers';
import { createDrawing, createLabeledBand, createMediumBand, omitText } from './diagramParts';

// These are fractions of the canvas's height, from the observer's edge.
const EYE_FRACTION = 0.1;
const SURFACE_FRACTION = 0.23;
const FARTHEST_FRACTION = 0.91;
/** A smaller ratio of apparent to real depth is that of equal media, with rounding error. */
const MIN_UPWARD_DEPTH_RATIO = 1 + 1e-6;
/** The tracer would merge the two surfaces of a thinner layer, which shifts no ray visibly. */
const MIN_LAYER_FRACTION = 1e-6;
const ROW_HEIGHT_EM = 1.4;
const LABEL_GAP = 9;
/** A narrower canvas abbreviates the label of the apparent depth. */
const MIN_UNABBREVIATED_WIDTH_EM = 27;

interface LabeledLayer {
  indexId: string;
  depth: number;
  depthLabel: LabelContent;
}

/** `topY` and `bottomY` are fractions of the real depth. */
type StackedLayer = LabeledLayer & Record<'topY' | 'bottomY' | 'refractiveIndex', number>;

function stackLayers(
  layers: readonly LabeledLayer[],
  { getMedium }: DiagramContext,
): StackedLayer[] {
  const depths = layers.map(({ depth }) => depth);
  return layers.map((layer, index) => ({
    ...layer,
    topY: sumValues(depths.slice(0, index)) / sumValues(depths),
    bottomY: sumValues(depths.slice(0, index + 1)) / sumValues(depths),
    refractiveIndex: getMedium(layer.indexId).refractiveIndex,
  }));
}

/** An observer in the denser medium, whose image is beyond the object, looks up. */
function computeLayout(
  { imagePosition }: CoinView,
  x: number,
  { height, labelFontSize }: Viewport,
): DepthLayout {
  const [nearY, span] = imagePosition.y > MIN_UPWARD_DEPTH_RATIO ? [height, -height] : [0, height];
  return {
    origin: { x, y: nearY + SURFACE_FRACTION * span },
    scale: ((FARTHEST_FRACTION - SURFACE_FRACTION) * span) / Math.max(1, imagePosition.y),
    eye: { x, y: nearY + EYE_FRACTION * span },
    eyeRadius: labelFontSize,
  };
}

/** Returns the point at the model's depth `y` on the scale to the left (-1) or right (1). */
function locateOnScale(y: number, side: -1 | 1, layout: DepthLayout): Point {
  return movePoint(projectPoint({ x: 0, y }, layout), RIGHT, side * 1.5 * layout.eyeRadius);
}

function createLayerParts(
  { indexId, depthLabel, topY, bottomY }: StackedLayer,
  layout: DepthLayout,
  context: DiagramContext,
  viewport: Viewport,
): ScenePart[] {
  const start = locateOnScale(topY, -1, layout);
  const end = locateOnScale(bottomY, -1, layout);
  const farY = layout.scale > 0 ? viewport.height : 0;
  const leaderTarget = interpolatePoints(start, end, 0.5);
  const labels = [depthLabel, context.createAnnotation(indexId)].map((label, row): SceneLabel => {
    const y = leaderTarget.y + (row - 0.5) * ROW_HEIGHT_EM * viewport.labelFontSize;
    const anchors = [{ x: start.x - LABEL_GAP, y, alignment: 'right' }] as const;
    const maxWidth = label.tone === 'neutral' ? start.x - EDGE_MARGIN : undefined;
    return { ...label, maxWidth, anchors, leaderTarget };
  });
  return [
    createMediumBand(indexId, [start.y, bottomY === 1 ? farY : end.y], context, viewport),
    createHorizontalLine(`${indexId}-surface`, start.y, viewport),
    createDimension({ start, end }, omitText(depthLabel), viewport),
    { labels },
  ];
}

function createDepthDrawing(
  labeledLayers: readonly LabeledLayer[],
  context: DiagramContext,
): SceneDrawing {
  const { values, createAnnotation } = context;
  const description = 'An observer looks along the normal at an object and its image.';
  return createDrawing(description, viewport => {
    const layers = stackLayers(labeledLayers, context);
    const tracedLayers = layers.filter(({ topY, bottomY }) => bottomY - topY > MIN_LAYER_FRACTION);
    const view = traceCoinView(createLayerSurfaces(tracedLayers, values.observerIndex), 0);
    const isNarrow = viewport.width < MIN_UNABBREVIATED_WIDTH_EM * viewport.labelFontSize;
    const apparentLabel = createAnnotation('apparentDepth', isNarrow ? 'app.' : 'apparent');
    // The side that has the framed result needs more space.
    const x = viewport.width * (apparentLabel.variant === 'banner' ? 0.42 : 0.54);
    const layout = computeLayout(view, x, viewport);
    const { origin, scale, eye, eyeRadius: radius } = layout;
    const start = locateOnScale(view.imagePosition.y, 1, layout);
    const nearY = scale > 0 ? 0 : viewport.height;
    return [
      markAnswer(
        'ray',
        createDimension({ start, end: locateOnScale(0, 1, layout) }, apparentLabel, viewport),
        createMarker('coinImage', projectPoint(view.imagePosition, layout), radius),
        ...createCoinRays(view, layout, viewport),
      ),
      ...layers.flatMap(layer => createLayerParts(layer, layout, context, viewport)),
      'observerIndex' in values
        ? createLabeledBand('observerIndex', [nearY, origin.y], context, viewport)
        : {},
      createMarker('coin', projectPoint(COIN_POSITION, layout), radius),
      createMarker('eye', eye, radius),
    ];
  });
}

export const createApparentDepthDiagram: DiagramFactory = context => {
  const depthLabel = context.createAnnotation('realDepth', 'real');
  return createDepthDrawing([{ indexId: 'refractiveIndex', depth: 1, depthLabel }], context);
};

export const createLayeredDepthDiagram: DiagramFactory = context => {
  const layers = readLayers(context.values).map(({ layerNumber, depth }) => ({
    indexId: `n${layerNumber}`,
    depth,
    depthLabel: context.createAnnotation(`depth${layerNumber}`),
  }));
  return createDepthDrawing(layers, context);
};
