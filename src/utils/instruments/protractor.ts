import type { Segment, Size, Viewport } from '../../types/geometry';
import type { SceneLabel } from '../../types/scene';
import { DOWN_DEG, UP_DEG } from '../math/angles';
import { createChords } from '../math/chords';
import {
  HANDLE_RADIUS,
  layOutLabels,
  type LabelAnchor,
  type LabelObstacles,
  type LabelRequest,
} from '../scene/labelLayout';
import { createPolylinePath } from '../scene/paths';
import { createSquare, overlapsRectangle } from '../math/rectangles';
import { getPolarPoint } from '../math/vectors';
import { computeBoundaryLayout } from '../simulations/boundary/boundaryLayout';

/** Below this radius, ticks 1° apart would merge. */
const MIN_FINE_SCALE_RADIUS = 120;
const LONG_TICK_LENGTH = 11;
const SCALE_CHORD_DEG = 15;
/** The headings at which a label can stand outside each half of the scale, in order of preference. */
const OUTER_HEADINGS_DEG = {
  top: [3, 20, 35, 50, -20, -35, -50, -65, 65].map(offsetDeg => UP_DEG + offsetDeg),
  bottom: [3, 50, 65, 80, -3, -20, -35, -50, -65].map(offsetDeg => DOWN_DEG + offsetDeg),
};

function getTickLength(angleDeg: number): number {
  if (angleDeg % 10 === 0) {
    return LONG_TICK_LENGTH;
  }
  return angleDeg % 5 === 0 ? 7 : 4;
}

/** Returns the SVG path data of the protractor's ticks. */
export function createProtractorPath(size: Size): string {
  const { center, sourceRadius } = computeBoundaryLayout(size);
  const stepDeg = sourceRadius < MIN_FINE_SCALE_RADIUS ? 5 : 1;
  let path = '';
  for (let angleDeg = 0; angleDeg < 360; angleDeg += stepDeg) {
    const radii = [sourceRadius, sourceRadius - getTickLength(angleDeg)];
    path += createPolylinePath(radii.map(radius => getPolarPoint(center, angleDeg, radius)));
  }
  return path;
}

/** Returns the protractor's numbers, which count from the normal in each quadrant. */
function requestScaleNumbers(viewport: Viewport): LabelRequest[] {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const numberRadius = sourceRadius - LONG_TICK_LENGTH - viewport.labelFontSize;
  return [UP_DEG, DOWN_DEG].flatMap(normalDeg =>
    [-60, -30, 30, 60].map((angleDeg): LabelRequest => {
      const headingDeg = normalDeg + angleDeg;
      const point = getPolarPoint(center, headingDeg, numberRadius);
      return {
        id: `scale${headingDeg}`,
        text: String(Math.abs(angleDeg)),
        tone: 'neutral',
        variant: 'name',
        anchors: [{ ...point, alignment: 'center' }],
      };
    }),
  );
}

/** Returns the anchors just outside one half of the scale. */
export function createOuterAnchors(side: 'top' | 'bottom', viewport: Viewport): LabelAnchor[] {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  return OUTER_HEADINGS_DEG[side].map(headingDeg => {
    const point = getPolarPoint(center, headingDeg, sourceRadius + viewport.labelFontSize);
    return { ...point, alignment: point.x < center.x ? 'right' : 'left' };
  });
}

/** Returns the anchors just inside the scale, right then left, for a `y` near the boundary. */
export function createInnerAnchors(y: number, viewport: Viewport): LabelAnchor[] {
  const { center, sourceRadius } = computeBoundaryLayout(viewport);
  const offset = sourceRadius - LONG_TICK_LENGTH - viewport.labelFontSize;
  return [
    { x: center.x + offset, y, alignment: 'right' },
    { x: center.x - offset, y, alignment: 'left' },
  ];
}

/** Returns the outer and inner edges of the band of ticks. */
function createScaleEdges(size: Size): Segment[] {
  const { center, sourceRadius } = computeBoundaryLayout(size);
  return [sourceRadius, sourceRadius - LONG_TICK_LENGTH].flatMap(radius =>
    createChords({ center, radius, startDeg: 0, sweepDeg: 360 }, SCALE_CHORD_DEG),
  );
}

interface Scale {
  edges: Segment[];
  numbers: SceneLabel[];
}

// A scale depends only on the viewport, which keeps its identity during a drag.
const scalesByViewport = new WeakMap<Viewport, Scale>();

function getScale(viewport: Viewport): Scale {
  const scale = scalesByViewport.get(viewport) ?? {
    edges: createScaleEdges(viewport),
    // Rays may cross the numbers.
    numbers: layOutLabels(requestScaleNumbers(viewport), { segments: [], handle: null }, viewport),
  };
  scalesByViewport.set(viewport, scale);
  return scale;
}

/** Like `layOutLabels`, but keeps text clear of the ticks and adds the scale's numbers. */
export function layOutProtractorLabels(
  requests: readonly LabelRequest[],
  { segments: rays, handle }: LabelObstacles,
  viewport: Viewport,
): SceneLabel[] {
  const { edges, numbers } = getScale(viewport);
  const labels: SceneLabel[] = [];

  function addLabels(group: LabelRequest[], segments: readonly Segment[]): void {
    const rectangles = labels.map(label => label.frame);
    labels.push(...layOutLabels(group, { segments, handle, rectangles }, viewport));
  }

  const banners = requests.filter(request => request.variant === 'banner');
  const plainLabels = requests.filter(request => request.variant !== 'banner');
  // A banner is opaque, so it may cover ticks.
  addLabels(banners, rays);
  addLabels(plainLabels, [...rays, ...edges]);
  // On the smallest canvases, an angle that fits nowhere else is more useful than the ticks under it.
  const omittedAngles = requests.filter(
    ({ id, variant }) => variant === 'value' && !labels.some(label => label.id === id),
  );
  addLabels(omittedAngles, rays);

  const occupiedAreas = labels.map(label => label.frame);
  if (handle !== null) {
    occupiedAreas.push(createSquare(handle, HANDLE_RADIUS));
  }
  const visibleNumbers = numbers.filter(
    ({ frame }) => !occupiedAreas.some(area => overlapsRectangle(area, frame)),
  );
  return [...labels, ...visibleNumbers];
}
