import type { Point, Viewport } from '../../../types/geometry';
import type { LabelAnchor, MediumTint, ScenePart, SceneTone } from '../../../types/scene';
import { DOWN_DEG, UP_DEG } from '../../math/angles';
import { clampValue } from '../../math/rounding';
import { movePoint } from '../../math/vectors';
import { createDimension, createHorizontalLine, type Annotation } from '../../scene/annotations';
import { createArrow, createDot } from '../../scene/apparatus';
import { createBody } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { createLabelAround, createNameLabel, EDGE_MARGIN } from '../../scene/labels';
import { formatPoint } from '../../scene/paths';
import { createHandlePart } from '../../scene/source';
import { isInView, locateOnAxis, type AxisLayout } from './axisLayout';

const HALO_RADIUS = 17;
const HALO_COLORS = { object: '#5BDB97', screen: '#C3CCDB' };

/** Half the greatest thickness of a lens, as a fraction of its half height. */
export const LENS_THICKNESS_RATIO = 0.11;
const RAISED_ROW_EM = 0.7;
const LABEL_SPACE_EM = 2;
const WAIST_FRACTION = 0.2;
const POINT_LABEL_OFFSETS_EM = [0, -0.6, 0.6, -1.2, 1.2].flatMap(x =>
  [1.1, -1.1].map(y => ({ x, y })),
);
export const GLASS_TINT: MediumTint = { category: 'Glass', refractiveIndex: 1.5 };

/** An object or an image. `height` is in points, and negative below the axis. */
export interface AxisArrow {
  name: 'Object' | 'Image';
  position: number;
  height: number;
  isVirtual: boolean;
  /** 1 by default. */
  opacity?: number;
}

const ARROW_TONES: Record<AxisArrow['name'], SceneTone> = {
  Object: 'success',
  Image: 'refraction',
};

export function createAxisLine(
  { origin }: Pick<AxisLayout, 'origin'>,
  viewport: Viewport,
): ScenePart {
  return createHorizontalLine('axis', origin.y, viewport);
}

/**
 * Draws a lens at `center`. Each of `bulges` is for one face: 1 for a convex one, 0 for a flat one
 * and -1 for a concave one, or a fraction of that for the weaker face.
 */
export function createLensPart(
  id: string,
  center: Point,
  [leftBulge, rightBulge]: readonly [number, number],
  { apertureRadius }: Pick<AxisLayout, 'apertureRadius'>,
  tint = GLASS_TINT,
): ScenePart {
  const sag = apertureRadius * LENS_THICKNESS_RATIO;
  const totalBulge = leftBulge + rightBulge;
  const halfRim = totalBulge > 0 ? 0 : sag * (WAIST_FRACTION - totalBulge / 2);
  const rimX = center.x + (sag * (leftBulge - rightBulge)) / 4;
  function formatOffset(x: number, y: number): string {
    return formatPoint({ x: rimX + x, y: center.y + y * apertureRadius });
  }
  const path = [
    `M${formatOffset(halfRim, -1)}`,
    `Q${formatOffset(halfRim + 2 * sag * rightBulge, 0)} ${formatOffset(halfRim, 1)}`,
    `L${formatOffset(-halfRim, 1)}`,
    `Q${formatOffset(-halfRim - 2 * sag * leftBulge, 0)} ${formatOffset(-halfRim, -1)}Z`,
  ].join('');
  const outlines = [center.x - sag / 2, center.x + sag / 2].map(x => ({
    start: { x, y: center.y - apertureRadius },
    end: { x, y: center.y + apertureRadius },
  }));
  return { ...createBody(id, path, tint), outlines };
}

/** Returns the `bulges` of a symmetric lens whose focal length or power is `signedValue`. */
export function getSymmetricBulges(signedValue: number): [number, number] {
  return [Math.sign(signedValue), Math.sign(signedValue)];
}

/** Marks and names a point on the axis, such as a focus, when it is in view. */
export function createAxisPoint(
  id: string,
  text: string,
  center: Point,
  viewport: Viewport,
): ScenePart {
  if (!isInView(center, viewport)) {
    return {};
  }
  const content = { ...createNameLabel(id, text), isOptional: true };
  const anchors = POINT_LABEL_OFFSETS_EM.map((offset): LabelAnchor => ({
    ...movePoint(center, offset, viewport.labelFontSize),
    alignment: 'center',
  }));
  return { ...createDot(id, center, viewport), labels: [{ ...content, anchors }] };
}

/** Draws an object or an image, or points to it from the edge when it is out of view. */
export function createAxisArrow(
  { name, position, height, isVirtual, opacity = 1 }: AxisArrow,
  layout: AxisLayout,
  viewport: Viewport,
): ScenePart {
  const id = name.toLowerCase();
  const content = createNameLabel(id, name, ARROW_TONES[name]);
  const start = locateOnAxis(layout, position);
  if (!isInView(start, viewport)) {
    const isLeft = start.x < 0;
    const center = { x: isLeft ? 0 : viewport.width, y: start.y - viewport.labelFontSize };
    const target = { center, radius: EDGE_MARGIN / 2, headingDeg: isLeft ? 0 : 180 };
    return createLabelAround(
      { ...content, text: isLeft ? `← ${name}` : `${name} →` },
      target,
      viewport,
    );
  }
  const end = locateOnAxis(layout, position, height);
  const [top, bottom] = height > 0 ? [end, start] : [start, end];
  const fitsAbove = top.y > LABEL_SPACE_EM * viewport.labelFontSize;
  const target = {
    center: fitsAbove ? top : bottom,
    radius: 0,
    headingDeg: fitsAbove ? UP_DEG : DOWN_DEG,
  };
  const arrow = createArrow(id, { start, end }, content.tone, viewport, isVirtual);
  const shapes = arrow.shapes?.map(shape => ({
    ...shape,
    strokeOpacity: opacity,
    fillOpacity: shape.fillOpacity && opacity,
  }));
  return composeScene([{ ...arrow, shapes }, createLabelAround(content, target, viewport)]);
}

/** Marks the distance between two positions. A mark that `isRaised` can overlap another. */
export function createAxisDimension(
  positions: readonly [number, number],
  annotation: Annotation,
  layout: AxisLayout,
  viewport: Viewport,
  isRaised = false,
): ScenePart {
  const xs = positions.map(position =>
    clampValue(locateOnAxis(layout, position).x, 0, viewport.width),
  );
  const y = layout.dimensionY - (isRaised ? RAISED_ROW_EM * viewport.labelFontSize : 0);
  const left = { x: Math.min(...xs), y };
  const right = { x: Math.max(...xs), y };
  // The label is below the lower row and above the upper one.
  const segment = isRaised ? { start: right, end: left } : { start: left, end: right };
  return createDimension(segment, annotation, viewport);
}

/** Draws a handle, and the disc that shows that its part can be dragged. */
export function createHaloHandle(id: keyof typeof HALO_COLORS, center: Point): ScenePart {
  return {
    markers: [{ id, shape: 'halo', center, radius: HALO_RADIUS, color: HALO_COLORS[id] }],
    ...createHandlePart(id, center),
  };
}
