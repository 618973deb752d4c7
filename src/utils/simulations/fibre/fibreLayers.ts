import type { Rectangle, Viewport } from '../../../types/geometry';
import type { LabelAnchor, LabelContent, MediumTint, ScenePart } from '../../../types/scene';
import { drawRectangularBody } from '../../scene/bodies';
import { EDGE_MARGIN } from '../../scene/labels';
import type { Projection } from '../../scene/projection';
import { CLADDING_RADIUS, type FibreModel } from './fibreModel';

const JACKET_RADIUS = CLADDING_RADIUS + 0.2;
const JACKET_TINT: MediumTint = { category: null, refractiveIndex: 2, isNeutral: true };
/** Positions for a layer's name, as fractions of the visible length of the fibre. */
const NAME_FRACTIONS = [0.95, 0.88, 0.8, 0.65, 0.5, 0.35];

export function drawFibreLayers(
  { media }: FibreModel,
  labels: Record<'core' | 'cladding', LabelContent>,
  { origin, scale }: Projection,
  { width, labelFontSize }: Viewport,
): ScenePart[] {
  function computeLayerArea(radius: number): Rectangle {
    return { x: origin.x, y: origin.y - radius * scale, width, height: 2 * radius * scale };
  }

  /** A name that does not fit in its layer is outside the fibre, on the side of `offset`. */
  function drawLayerName(label: LabelContent, offset: number): ScenePart {
    const anchors = NAME_FRACTIONS.flatMap(fraction =>
      [1, -1].map((side): LabelAnchor => ({
        x: origin.x + (width - origin.x) * fraction,
        y: origin.y + side * offset * scale,
        alignment: 'right',
      })),
    );
    const leaderTarget = { x: width - labelFontSize * 3.2, y: origin.y + offset * scale };
    const outsideY = origin.y + Math.sign(offset) * (JACKET_RADIUS * scale + labelFontSize * 1.3);
    anchors.push({ x: width - EDGE_MARGIN, y: outsideY, alignment: 'right', hasLeader: true });
    return { labels: [{ ...label, anchors, leaderTarget }] };
  }

  const indexStep = media.core.refractiveIndex - media.cladding.refractiveIndex;
  const claddingOffset = (1 + CLADDING_RADIUS) / 2;
  return [
    drawRectangularBody('jacket', computeLayerArea(JACKET_RADIUS), JACKET_TINT),
    drawRectangularBody('cladding', computeLayerArea(CLADDING_RADIUS), media.cladding, {
      isFaint: indexStep > 0,
    }),
    drawRectangularBody('core', computeLayerArea(1), media.core, { isFaint: indexStep < 0 }),
    drawLayerName(labels.cladding, -claddingOffset),
    drawLayerName(labels.core, 0.42),
  ];
}
