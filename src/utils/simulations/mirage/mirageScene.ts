import type { Viewport } from '../../../types/geometry';
import type { LabelAnchor, MediumTint, Scene, ScenePart, SceneShape } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { getCorners } from '../../math/rectangles';
import { roundToSignificant } from '../../math/rounding';
import { AMBIENT_TEMPERATURE_C, LAYER_THICKNESS_M } from '../../optics/mirage';
import { markAnswer } from '../../scene/answers';
import { createMarker } from '../../scene/apparatus';
import { createRegion } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import {
  createCaption,
  createLabelAround,
  createNameLabel,
  createRegionName,
  createRowAnchors,
  EDGE_MARGIN,
} from '../../scene/labels';
import { createPolygonPath, createPolylinePath } from '../../scene/paths';
import { createHandlePart } from '../../scene/source';
import { formatTemperature } from './describeMirage';
import { computeMirageLayout, locateInAir, type MirageLayout } from './mirageLayout';
import { TREE_DISTANCE_M, type MirageModel } from './mirageModel';
import { createMirageRays } from './mirageRays';
import { createTreeImage, createTreeParts } from './mirageTree';

const ROAD_TINT: MediumTint = { category: null, refractiveIndex: 1.2, isNeutral: true };
/** Translucent strips reach from the road to these fractions of the layer, and add up to a gradient. */
const STRIP_FRACTIONS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875];
const STRIP_OPACITY_PER_DEGREE = 0.001;
const EYE_RADIUS_M = 0.42;
const MAX_EYE_RADIUS = 30;

/** Tints the air that is hotter or colder than the ambient air, and names both. */
function createAirParts(
  { layer, values: { roadTemperatureC } }: MirageModel,
  layout: MirageLayout,
  viewport: Viewport,
): ScenePart[] {
  const { width, labelFontSize: em } = viewport;
  const roadY = layout.treeFoot.y;
  const excessC = roadTemperatureC - AMBIENT_TEMPERATURE_C;
  const ambientText = `Air, ${formatTemperature(AMBIENT_TEMPERATURE_C)}`;
  const ambientName = createRegionName(
    'ambient-air',
    ambientText,
    [em * 1.6, em * 3.2, em * 4.8],
    viewport,
  );
  if (excessC === 0) {
    return [ambientName];
  }
  const tone = excessC > 0 ? 'danger' : 'refraction';
  const fillOpacity = Math.abs(excessC) * STRIP_OPACITY_PER_DEGREE;
  const shapes = STRIP_FRACTIONS.map((fraction): SceneShape => {
    const heightM = layer.coolEdgeHeightM + layer.warmDirection * fraction * LAYER_THICKNESS_M;
    const { y } = locateInAir(layout, 0, heightM);
    const path = createPolygonPath(getCorners({ x: 0, y, width, height: roadY - y }));
    return { id: `air${fraction}`, path, tone, fillOpacity, strokeOpacity: 0 };
  });
  const text = excessC > 0 ? 'Hot air' : 'Cold air';
  const anchors = [width - EDGE_MARGIN, width * 0.65].map((x): LabelAnchor => ({
    x,
    y: roadY - em * 0.9,
    alignment: 'right',
  }));
  return [
    ambientName,
    { shapes, labels: [{ ...createNameLabel('road-air', text, tone), anchors }] },
  ];
}

function createRoadParts(
  { values }: MirageModel,
  layout: MirageLayout,
  viewport: Viewport,
): ScenePart[] {
  const { width, height, labelFontSize: em } = viewport;
  const { y } = layout.treeFoot;
  const exaggeration = roundToSignificant(layout.heightScale / layout.distanceScale, 2);
  const text = `${TREE_DISTANCE_M} m of road at ${formatTemperature(values.roadTemperatureC)}, heights ×${exaggeration}`;
  const anchors = createRowAnchors([height - em * 1.1], viewport);
  return [
    createRegion('road', { x: 0, y, width, height: height - y }, ROAD_TINT),
    { outlines: [{ start: { x: 0, y }, end: { x: width, y } }] },
    { labels: [createCaption('scale', text, anchors)] },
  ];
}

/** Marks the part of the road in whose direction the eye receives turned light. */
function createWetRoad(
  { wetDistanceM }: MirageModel,
  layout: MirageLayout,
  viewport: Viewport,
): ScenePart[] {
  if (wetDistanceM === null) {
    return [];
  }
  const style = { id: 'wet-road', tone: 'refraction' } as const;
  const nearEdge = locateInAir(layout, TREE_DISTANCE_M - wetDistanceM, 0);
  const path = createPolylinePath([layout.treeFoot, nearEdge]);
  const text = `Looks wet from ${Math.round(wetDistanceM)} m`;
  return [
    { shapes: [{ ...style, path, strokeWidth: viewport.rayWidth * 1.4, strokeOpacity: 0.6 }] },
    createLabelAround(
      { ...style, text, hiddenText: 'Looks wet', variant: 'name' },
      { center: nearEdge, radius: 2, headingDeg: 90 },
      viewport,
    ),
  ];
}

export function buildMirageScene(
  model: MirageModel,
  { viewport, hasHandle }: DrawingOptions,
): Scene {
  const layout = computeMirageLayout(model, viewport);
  const radius = Math.min(MAX_EYE_RADIUS, EYE_RADIUS_M * layout.heightScale);
  return composeScene([
    ...createRoadParts(model, layout, viewport),
    ...createAirParts(model, layout, viewport),
    markAnswer(
      'ray',
      ...createMirageRays(model, layout, viewport),
      ...createTreeImage(model, layout, viewport),
      ...createWetRoad(model, layout, viewport),
    ),
    ...createTreeParts(layout, viewport),
    createMarker('eye', layout.eye, radius),
    hasHandle ? createHandlePart('eye', layout.eye) : {},
  ]);
}
