import type { Viewport } from '../../../types/geometry';
import type { SceneRay } from '../../../types/scene';
import { cosDeg } from '../../geometry/angles';
import { computeAngleBetween, computeHeading, getPolarPoint } from '../../geometry/vectors';
import { AIR } from '../defaultMedia';
import { drawCircularBody } from '../drawing/bodies';
import { computeContentArea } from '../drawing/canvasLayout';
import type { ScenePart } from '../drawing/composeScene';
import { drawLabelAround } from '../drawing/labels';
import type { RaindropModel } from './raindropModel';

const MAGNIFICATIONS = [20, 10, 5, 2];
const MAX_FAN_DEG = 52;
const INSET_MARGIN = 10;
/** A smaller inset, as on a thumbnail, is left out. */
const MIN_INSET_RADIUS = 20;

/** Draws the exit rays in a circle, with the angles between them magnified by a stated factor. */
export function drawSpectrumInset(
  { referenceRay, coloredRays }: RaindropModel,
  viewport: Viewport,
): ScenePart[] {
  const area = computeContentArea(viewport);
  const radius = Math.min(area.height * 0.135, area.width * 0.125);
  if (radius < MIN_INSET_RADIUS) {
    return [];
  }
  const center = {
    x: Math.min(area.width - INSET_MARGIN - radius, area.width / 2 + radius * 5),
    y: area.y + area.height - INSET_MARGIN - radius,
  };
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
  const rays = offsets.map(({ line, offsetDeg }): SceneRay => {
    const turnDeg = (offsetDeg - (minDeg + maxDeg) / 2) * magnification;
    const end = getPolarPoint(start, headingDeg + turnDeg, 2 * radius * cosDeg(turnDeg));
    return { id: `inset-${line.name}`, start, end, color: line.color, brightness: 1 };
  });
  const text = `spread ×${magnification}`;
  return [
    drawCircularBody('inset', center, radius, AIR),
    { rays },
    drawLabelAround(
      { id: 'inset', text, tone: 'neutral', variant: 'name' },
      { center, radius, headingDeg: 150 },
      viewport,
    ),
  ];
}
