import type { Viewport } from '../../../types/geometry';
import type { LabelAnchor, SceneLabel } from '../../../types/scene';
import { createNameLabel } from '../../scene/labels';
import { formatInputAngle } from '../../text/formatting';
import { cosDeg, tanDeg } from '../../math/angles';
import { estimateLabelSize } from '../../scene/labelSize';
import type { PrismDiagram } from './prismDiagram';

const LINE_GAP = 6;

export function createApexLabel(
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
