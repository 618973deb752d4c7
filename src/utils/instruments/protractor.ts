import type { Point, Viewport } from '../../types/geometry';
import type { ProtractorScale } from '../../types/instruments';
import type { Scene, SceneLabel, ScenePart } from '../../types/scene';
import { computeDistance, computeHeading, scaleVector } from '../math/vectors';
import { WHITE_LIGHT_COLOR } from '../optics/spectrum';
import { composeScene } from '../scene/composeScene';
import { clampValue } from '../math/rounding';
import { isOnCanvas } from '../scene/viewport';
import { addReading, marksArm } from './protractorReading';

export const PROTRACTOR_HANDLE_ID = 'protractor';

const MIN_RADIUS = 40;
/** Nearer than this to an edge, the scale is cut off instead of shrinking further. */
const MIN_EDGE_RADIUS = 66;
const MIN_FONT_SIZE = 11;
const FONT_SIZE_FRACTION = 0.09;

// These lengths are multiples of a font size.
const NUMBER_BAND_EM = 1.65;
const TICK_BAND_EM = 0.95;
const TARGET_RADIUS_EM = 0.6;
const MAX_NAME_WIDTH_EM = 6;
/** A smaller inner radius has no space for labels between the rays. */
const MIN_LABELED_RADIUS_EM = 8;

/** A new radius redraws the scale, so a drag changes it in steps. */
const RADIUS_STEP = 4;
const SCALE_MARGIN = 1.25;

type PathSegment = Scene['lightPath'][number];

/** Returns the segments at whose end the protractor can stand, from the main hit onward. */
export function listProtractorPositions({ lightPath }: Scene, viewport: Viewport): PathSegment[] {
  const segments = lightPath.filter(({ hit, end }) => hit !== null && isOnCanvas(end, viewport));
  const firstIndex = Math.max(
    0,
    segments.findIndex(({ hit }) => hit?.isMain),
  );
  return [...segments.slice(firstIndex), ...segments.slice(0, firstIndex)];
}

/** Returns the index of the protractor position that is nearest to `point`. */
export function findProtractorIndex(scene: Scene, point: Point, viewport: Viewport): number {
  const positions = listProtractorPositions(scene, viewport);
  const distances = positions.map(({ end }) => computeDistance(end, point));
  return Math.max(0, distances.indexOf(Math.min(...distances)));
}

/** The scale is as large as the canvas allows, and ends before any lamp. */
function fitScale(
  center: Point,
  normal: Point,
  { lamps }: Scene,
  { width, height, labelFontSize }: Viewport,
): ProtractorScale {
  const edgeDistance = Math.min(center.x, center.y, width - center.x, height - center.y);
  const lampDistances = lamps.map(lamp => computeDistance(center, lamp.position));
  const maxRadius = Math.max(
    MIN_RADIUS,
    Math.min(Math.max(MIN_EDGE_RADIUS, edgeDistance), ...lampDistances),
  );
  const outerRadius = Math.floor((maxRadius - SCALE_MARGIN) / RADIUS_STEP) * RADIUS_STEP;
  const fontSize = Math.round(
    clampValue(outerRadius * FONT_SIZE_FRACTION, MIN_FONT_SIZE, labelFontSize),
  );
  const tickRadius = outerRadius - fontSize * NUMBER_BAND_EM;
  const innerRadius = tickRadius - fontSize * TICK_BAND_EM;
  return {
    center,
    normalDeg: computeHeading(normal),
    innerRadius,
    tickRadius,
    outerRadius,
    fontSize,
  };
}

/** Marks every position, so that a tap or a drag can move the protractor there. */
function createTargetParts(positions: readonly PathSegment[], viewport: Viewport): ScenePart[] {
  const radius = viewport.labelFontSize * TARGET_RADIUS_EM;
  return positions.map(({ end: center }, index) => {
    const id = `${PROTRACTOR_HANDLE_ID}-${index}`;
    return {
      markers: [{ id, shape: 'ring', center, radius, color: WHITE_LIGHT_COLOR }],
      handles: [{ id, center, respondsToTap: true }],
    };
  });
}

/** Beside the scale, a name or a "?" is omitted where it would need a long leader line. */
function lowerPriority(label: SceneLabel): SceneLabel {
  const isMinor =
    label.hiddenText === undefined ? label.tone === 'neutral' : label.text === label.hiddenText;
  return isMinor ? { ...label, isOptional: true } : label;
}

/** Shortens a medium's name to the space that the scale leaves. Only such names have a `maxWidth`. */
function shortenName(label: SceneLabel, { labelFontSize }: Viewport): SceneLabel {
  const { maxWidth } = label;
  return maxWidth === undefined
    ? label
    : { ...label, maxWidth: Math.min(maxWidth, labelFontSize * MAX_NAME_WIDTH_EM) };
}

/**
 * Centers a protractor on one point of the light path. Past the last position, it uses that. Beside
 * a small scale, only the measured angles are marked, and their labels are on the magnifiers.
 */
export function addProtractor(scene: Scene, positionIndex: number, viewport: Viewport): Scene {
  const positions = listProtractorPositions(scene, viewport);
  const incoming = positions[Math.min(positionIndex, positions.length - 1)];
  if (!incoming?.hit) {
    return scene;
  }
  const normal = incoming.hit.forwardNormal;
  const scale = fitScale(incoming.end, normal, scene, viewport);
  const outgoing = scene.lightPath.find(segment => segment.start === incoming.end);
  const arms = [
    { ...incoming, direction: scaleVector(incoming.direction, -1), isIncoming: true },
    ...(outgoing === undefined ? [] : [{ ...outgoing, isIncoming: false }]),
  ];
  const measuredArcs = arms.map(arm => scene.arcs.find(arc => marksArm(arc, scale.center, arm)));
  const isSmall = scale.innerRadius < viewport.labelFontSize * MIN_LABELED_RADIUS_EM;
  const arcs = scene.arcs.filter(arc => !isSmall || measuredArcs.includes(arc));
  const removedLabels = scene.labels.filter(
    ({ id }) => isSmall && scene.arcs.some(arc => arc.id === id),
  );
  const labels = scene.labels
    .filter(label => !removedLabels.includes(label))
    .map(label => lowerPriority(shortenName(label, viewport)));
  const sceneWithScale = composeScene([
    { ...scene, arcs, labels, protractors: [{ ...scale, id: 'protractor' }] },
    ...(positions.length > 1 ? createTargetParts(positions, viewport) : []),
  ]);
  return arms.reduce((result, arm, index) => {
    const label = removedLabels.find(({ id }) => id === measuredArcs[index]?.id);
    return addReading(result, arm, label, scale, viewport);
  }, sceneWithScale);
}
