import type { Point, Rectangle, Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { cosDeg } from '../../math/angles';
import { computeAngleBetween, computeHeading, getPolarPoint } from '../../math/vectors';
import { AIR } from '../definition/defaultMedia';
import { createCircularBody } from '../../scene/bodies';
import { computeContentArea } from '../../scene/canvasLayout';
import { createLabelAround, createNameLabel } from '../../scene/labels';
import { createSpectrumPart } from '../../scene/spectrum';
import { getEntrySide, type RaindropModel } from './raindropModel';

const MAGNIFICATIONS = [20, 10, 5, 2];
const MAX_FAN_DEG = 52;
/** A smaller inset, as on a thumbnail, is left out. */
const MIN_INSET_RADIUS = 20;

/** The inset is in the bottom right corner, unless the exit rays head that way. */
function locateInset(
  { referenceRay, values }: RaindropModel,
  radius: number,
  area: Rectangle,
): Point {
  const margin = radius * 1.2;
  const bottomY = area.y + area.height - margin;
  if (referenceRay.trace.finalRay.direction.x < -0.3) {
    return { x: Math.min(area.width - margin, area.width / 2 + radius * 6), y: bottomY };
  }
  const entersTopHalf = getEntrySide(values.reflectionCount) < 0;
  return entersTopHalf ? { x: area.width * 0.34, y: bottomY } : { x: margin, y: area.y + margin };
}

/** Draws the exit rays in a circle, with the angles between them magnified by a stated factor. */
export function createSpectrumInset(model: RaindropModel, viewport: Viewport): ScenePart[] {
  const { referenceRay, coloredRays } = model;
  const area = computeContentArea(viewport);
  const radius = Math.min(area.height * 0.135, area.width * 0.125);
  if (radius < MIN_INSET_RADIUS) {
    return [];
  }
  const center = locateInset(model, radius, area);
  const { direction } = referenceRay.trace.finalRay;
  const offsets = coloredRays.map(({ line, trace }) => ({
    line,
    offsetDeg: computeAngleBetween(direction, trace.finalRay.direction),
  }));
  const minDeg = Math.min(...offsets.map(({ offsetDeg }) => offsetDeg));
  const maxDeg = Math.max(...offsets.map(({ offsetDeg }) => offsetDeg));
  const magnification =
    MAGNIFICATIONS.find(factor => factor * (maxDeg - minDeg) <= MAX_FAN_DEG) ?? 1;
  const headingDeg = computeHeading(direction);
  const start = getPolarPoint(center, headingDeg, -radius);
  const colors = offsets.map(({ line, offsetDeg }) => {
    const turnDeg = (offsetDeg - (minDeg + maxDeg) / 2) * magnification;
    const end = getPolarPoint(start, headingDeg + turnDeg, 2 * radius * cosDeg(turnDeg));
    return { id: `inset-${line.name}`, start, end, color: line.color };
  });
  const text = `×${magnification}`;
  return [
    createCircularBody('inset', center, radius, AIR),
    createSpectrumPart('inset', colors, viewport),
    createLabelAround(
      createNameLabel('inset', text),
      { center, radius, headingDeg: center.x > area.width / 2 ? 150 : -20 },
      viewport,
    ),
  ];
}
