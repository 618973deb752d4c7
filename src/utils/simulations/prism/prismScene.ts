import type { Viewport } from '../../../types/geometry';
import type { LabelAnchor, Scene, SceneLabel, ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { cosDeg, tanDeg } from '../../math/angles';
import { RAY_COLOR, WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { clampPoint, computeDistanceToEdge } from '../../math/rectangles';
import { computeDistance, interpolatePoints, movePoint } from '../../math/vectors';
import { markAnswer } from '../../scene/answers';
import { composeScene } from '../../scene/composeScene';
import { createBanner, createNameLabel } from '../../scene/labels';
import { clampValue } from '../../math/rounding';
import { estimateLabelSize } from '../../scene/labelSize';
import { projectPoint } from '../../scene/projection';
import { formatInputAngle } from '../../text/formatting';
import { createPrismPart } from './prismParts';
import type { PrismDiagram } from './prismDiagram';
import {
  computePrismFigureProjection,
  computePrismLayout,
  computePrismProjection,
  computeSourcePosition,
  getMainArea,
  type PrismLayout,
} from './prismLayout';
import { isMonochromatic, type PrismModel } from './prismModel';
import { buildInsetScene } from './insetScene';

const LINE_GAP = 6;
const RING_COLOR = '#8793A8';
const RING_RADIUS_FRACTION = 0.08;
const RING_MARGIN = 6;
/** A lower inset gets smaller text, which leaves space for the fan. */
const MIN_INSET_HEIGHT_EM = 9;
const MIN_FONT_SIZE = 13;
/** A narrower canvas has no space for a long banner beside a ray. */
const NARROW_WIDTH_EM = 25;

/** Draws a ring around the exit rays and a line from it to the inset, where they fit. */
function createInsetCallout(
  { spectrum: { exitedRays }, projection }: PrismDiagram,
  { mainArea, inset }: PrismLayout,
): ScenePart {
  const finalRay = exitedRays[Math.floor(exitedRays.length / 2)]?.trace.finalRay;
  if (finalRay === undefined) {
    return {};
  }
  const radius = Math.round(projection.scale * RING_RADIUS_FRACTION);
  const margin = radius + RING_MARGIN;
  const origin = projectPoint(finalRay.origin, projection);
  const availableDistance = computeDistanceToEdge(
    { origin, direction: finalRay.direction },
    { x: margin, y: margin },
    { x: mainArea.width - 2 * margin, y: mainArea.height - margin },
  );
  if (availableDistance < 2 * radius) {
    return {};
  }
  const distance = Math.min(availableDistance, projection.scale * 0.7);
  const center = movePoint(origin, finalRay.direction, distance);
  const end = clampPoint(center, inset);
  const start = interpolatePoints(center, end, radius / computeDistance(center, end));
  return {
    guides: [{ id: 'callout', start, end, tone: 'neutral', isDashed: false }],
    markers: [{ id: 'callout', shape: 'ring', center, radius, color: RING_COLOR }],
  };
}

function createInset(diagram: PrismDiagram, viewport: Viewport): ScenePart {
  const layout = computePrismLayout(viewport);
  const frame = layout.inset;
  const labelFontSize = Math.floor(
    clampValue(frame.height / MIN_INSET_HEIGHT_EM, MIN_FONT_SIZE, viewport.labelFontSize),
  );
  const insetViewport = { ...viewport, width: frame.width, height: frame.height, labelFontSize };
  const scene = buildInsetScene(diagram.spectrum, diagram.tint, insetViewport);
  return markAnswer('ray', createInsetCallout(diagram, layout), {
    insets: [{ id: 'spectrum', frame, labelFontSize, scene }],
  });
}

/** Replaces the inset, which would cover the light that leaves by the base. */
function createReflectionBanner(viewport: Viewport): ScenePart {
  const { y, height } = computePrismLayout(viewport).inset;
  const isNarrow = viewport.width < viewport.labelFontSize * NARROW_WIDTH_EM;
  const text = isNarrow ? 'Reflected' : 'Total internal reflection';
  return createBanner(text, 'danger', viewport, [y + height * 0.6]);
}

function createApexLabel(
  { spectrum: { apexDeg }, projection: { origin: apex, scale: faceLength } }: PrismDiagram,
  viewport: Viewport,
): SceneLabel {
  const text = formatInputAngle(apexDeg, 0);
  const { width, height } = estimateLabelSize(text, 'name', viewport);
  const prismHeight = faceLength * cosDeg(apexDeg / 2);
  const clearance = viewport.rayWidth + 1;
  // The depth below the apex at which the prism is as wide as the label.
  const depth = (width / 2 + clearance) / tanDeg(apexDeg / 2) + height / 2 + clearance;
  const sideOffset = height * tanDeg(apexDeg / 2) + LINE_GAP + clearance;
  const anchors: LabelAnchor[] = [
    { x: apex.x + sideOffset, y: apex.y + height / 3, alignment: 'left' },
    { x: apex.x, y: apex.y - height / 2 - clearance, alignment: 'center' },
    { x: apex.x - sideOffset, y: apex.y + height / 3, alignment: 'right' },
    { x: apex.x + sideOffset + width, y: apex.y + height / 3, alignment: 'left' },
    { x: apex.x, y: apex.y + prismHeight - height / 2 - clearance, alignment: 'center' },
  ];
  if (depth < prismHeight / 2) {
    anchors.unshift({ x: apex.x, y: apex.y + depth, alignment: 'center' });
  }
  return { ...createNameLabel('apex', text), anchors, leaderTarget: apex };
}

function createLabeledPrism(diagram: PrismDiagram, precision: number, viewport: Viewport): Scene {
  const text = formatInputAngle(diagram.spectrum.entryDeg, precision);
  const scene = createPrismPart(diagram, { id: 'entry', text, tone: 'incidence' }, viewport);
  return { ...scene, labels: [...scene.labels, createApexLabel(diagram, viewport)] };
}

/** With its handle, the prism is above an inset that magnifies the spectrum. */
export function buildPrismScene(
  model: PrismModel,
  { viewport, precision, hasHandle }: DrawingOptions,
): Scene {
  const { values, spectrum } = model;
  const tint = model.media.material;
  if (!hasHandle) {
    const projection = computePrismFigureProjection(values.apexDeg, viewport);
    const beamColor = isMonochromatic(tint) ? RAY_COLOR : WHITE_LIGHT_COLOR;
    const figure = { spectrum, tint, projection, beamColor, source: null };
    return createLabeledPrism(figure, precision, viewport);
  }
  const mainArea = getMainArea(model, viewport);
  const projection = computePrismProjection(values.apexDeg, mainArea);
  const source = computeSourcePosition(spectrum, projection, mainArea);
  const diagram = { spectrum, tint, projection, beamColor: WHITE_LIGHT_COLOR, source };
  if (values.showProtractor) {
    return createLabeledPrism(diagram, precision, viewport);
  }
  return composeScene(
    spectrum.exitedRays.length === 0
      ? [createLabeledPrism(diagram, precision, viewport), createReflectionBanner(viewport)]
      : [
          createLabeledPrism(diagram, precision, { ...viewport, ...mainArea }),
          createInset(diagram, viewport),
        ],
  );
}
