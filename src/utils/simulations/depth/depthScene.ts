import type { DrawingOptions } from '../../../types/simulationResult';
import type { Point, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart, SceneTone } from '../../../types/scene';
import { computeDistance, movePoint } from '../../math/vectors';
import { getMediumLabel } from '../../materials/media';
import { clampValue } from '../../math/rounding';
import { createMarker } from '../../scene/apparatus';
import { AIR } from '../definition/defaultMedia';
import {
  createDashedLine,
  createDimension,
  createHorizontalLine,
  createNormalLine,
  createRefractionMark,
} from '../../scene/annotations';
import { createRegion } from '../../scene/bodies';
import { computeArcRadius, computeContentArea } from '../../scene/canvasLayout';
import { composeScene } from '../../scene/composeScene';
import { createLabelAround, createNameLabel, createRegionName } from '../../scene/labels';
import { createLightPath } from '../../scene/lightPath';
import { projectPoint, projectTrace } from '../../scene/projection';
import {
  createRayPath,
  createVirtualRay,
  DEFAULT_RAY_STYLE,
  fitsArrow,
  getHitPoints,
  NO_ARROW_STYLE,
} from '../../scene/rays';
import { formatInputLength, formatLength } from '../definition/readouts';
import { markAnswer } from '../../scene/answers';
import { createHandlePart } from '../../scene/source';
import { formatInputAngle } from '../../text/formatting';
import { computeDepthLayout, type DepthLayout } from './depthLayout';
import { COIN_POSITION, type CoinView, type DepthModel } from './depthModel';

const SCALE_GAP = 10;
/** The arc of a smaller viewing angle would lie between the two rays. */
const MIN_MARKED_DEG = 10;

/** The coin or its image. */
interface DepthObject {
  shape: 'coin' | 'coinImage';
  name: string;
  position: Point;
  /** The side on which `name` is. */
  nameHeadingDeg: number;
  depthText: string;
  hiddenText?: string;
  tone: SceneTone;
}

function createLiquidParts(
  { media }: DepthModel,
  surfaceY: number,
  viewport: Viewport,
): ScenePart[] {
  const { width, height } = viewport;
  const rowOffset = viewport.labelFontSize * 1.15;
  return [
    createRegion('liquid', { x: 0, y: surfaceY, width, height: height - surfaceY }, media.liquid),
    createHorizontalLine('surface', surfaceY, viewport),
    createRegionName(
      'liquid',
      getMediumLabel(media.liquid),
      [surfaceY + rowOffset, height - rowOffset],
      viewport,
    ),
    createRegionName('air', getMediumLabel(AIR), [surfaceY - rowOffset], viewport),
  ];
}

/** Draws two rays from the coin to the eye, and their extensions back to the image. */
export function createCoinRays(
  { edgeTraces, imagePosition }: CoinView,
  layout: DepthLayout,
  viewport: Viewport,
): ScenePart[] {
  return edgeTraces.flatMap((trace, index) => {
    const { origin, direction } = trace.finalRay;
    const points = [COIN_POSITION, ...getHitPoints(trace)].map(point =>
      projectPoint(point, layout),
    );
    const exit = projectPoint(origin, layout);
    const length = computeDistance(exit, layout.eye);
    const end = movePoint(exit, direction, Math.sign(layout.scale) * length);
    const liquidStyle = fitsArrow(length, viewport) ? NO_ARROW_STYLE : DEFAULT_RAY_STYLE;
    return [
      createRayPath(`liquid-${index}`, points, viewport, liquidStyle),
      createRayPath(`air-${index}`, [exit, end], viewport),
      createVirtualRay(`sight-line-${index}`, exit, projectPoint(imagePosition, layout)),
    ];
  });
}

function createLightPaths(
  { edgeTraces }: CoinView,
  layout: DepthLayout,
  viewport: Viewport,
): ScenePart[] {
  const coin = projectPoint(COIN_POSITION, layout);
  return edgeTraces.map(trace => createLightPath(coin, projectTrace(trace, layout), viewport));
}

function createViewingAngleMark(
  { values, centralTrace }: DepthModel,
  layout: DepthLayout,
  { viewport, precision }: DrawingOptions,
): ScenePart[] {
  const [hit] = projectTrace(centralTrace, layout).hits;
  if (hit === undefined || values.viewingDeg < MIN_MARKED_DEG) {
    return [];
  }
  const radius = computeArcRadius(viewport);
  const text = formatInputAngle(values.viewingDeg, precision);
  const angle = { id: 'viewing', tone: 'refraction', variant: 'name', text, radius } as const;
  return [createNormalLine(hit, radius * 1.3), createRefractionMark(hit, angle, viewport)];
}

/** Draws `object` with its name, and its depth on a scale to the left. */
function createObjectParts(
  { shape, name, position, nameHeadingDeg, depthText, hiddenText, tone }: DepthObject,
  layout: DepthLayout,
  viewport: Viewport,
): ScenePart[] {
  const radius = clampValue(
    computeContentArea(viewport).height * 0.09,
    6,
    viewport.labelFontSize * 1.35,
  );
  const center = projectPoint(position, layout);
  const scalePoint = { x: layout.origin.x - radius - SCALE_GAP, y: center.y };
  const scaleLine = { start: { x: scalePoint.x, y: layout.origin.y }, end: scalePoint };
  const depthId = `${shape}-depth`;
  return [
    createMarker(shape, center, radius),
    createDimension(scaleLine, { id: depthId, tone }, viewport),
    createDashedLine(`${shape}-level`, scalePoint, { x: center.x - radius, y: center.y }),
    createLabelAround(
      { id: depthId, text: depthText, hiddenText, tone, variant: 'value' },
      [
        { center: scalePoint, radius: 4, headingDeg: 180, isLevel: true },
        { center, radius, headingDeg: 0, isLevel: true },
        { center: scaleLine.start, radius: 4, headingDeg: -90 },
      ],
      viewport,
    ),
    createLabelAround(
      createNameLabel(shape, name, tone),
      { center, radius: radius * 0.4, headingDeg: nameHeadingDeg },
      viewport,
    ),
  ];
}

export function buildDepthScene(model: DepthModel, options: DrawingOptions): Scene {
  const { viewport, hasHandle } = options;
  const { centralTrace, values, imagePosition, apparentDepthCm } = model;
  const layout = computeDepthLayout(centralTrace.finalRay, values.depthCm, viewport, hasHandle);
  const coin: DepthObject = {
    shape: 'coin',
    name: 'Coin',
    position: COIN_POSITION,
    nameHeadingDeg: 90,
    depthText: formatInputLength(values.depthCm),
    tone: 'incidence',
  };
  const image: DepthObject = {
    shape: 'coinImage',
    name: 'Image',
    position: imagePosition,
    // The rays of a steep view are above the image.
    nameHeadingDeg: values.viewingDeg < 25 ? 0 : -95,
    depthText: formatLength(apparentDepthCm),
    hiddenText: '?',
    tone: 'refraction',
  };
  return composeScene([
    markAnswer('ray', ...createCoinRays(model, layout, viewport)),
    markAnswer('ray', ...createLightPaths(model, layout, viewport)),
    ...createObjectParts(coin, layout, viewport),
    model.media.liquid.refractiveIndex === AIR.refractiveIndex
      ? {}
      : markAnswer('ray', ...createObjectParts(image, layout, viewport)),
    markAnswer('ray', ...createViewingAngleMark(model, layout, options)),
    createMarker('eye', layout.eye, layout.eyeRadius),
    ...createLiquidParts(model, layout.origin.y, viewport),
    hasHandle ? createHandlePart('source', layout.eye) : {},
  ]);
}
