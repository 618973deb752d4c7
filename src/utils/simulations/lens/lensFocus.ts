import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { WHITE_LIGHT_COLOR } from '../../optics/spectrum';
import { drawDashedLine, drawDimension } from '../../scene/annotations';
import { drawLabelAround } from '../../scene/labels';
import { projectPoint, type Projection } from '../../scene/projection';
import { formatLength } from '../definition/readouts';
import type { LensModel } from './lensModel';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

/** Marks the focus and the focal length, or points toward a focus that is off the canvas. */
export function drawFocus(
  { focus }: LensModel,
  projection: Projection,
  viewport: Viewport,
): ScenePart[] {
  if (focus === null) {
    return [];
  }
  const { origin, scale } = projection;
  const center = projectPoint(focus.position, projection);
  const name = focus.kind === 'real' ? 'Real focus' : 'Virtual focus';
  const label = { id: 'focus', hiddenText: 'Focus', tone: 'refraction', variant: 'name' } as const;
  const lineY = origin.y + LENS_HALF_HEIGHT_CM * scale + 8;
  if (center.x < 0 || center.x > viewport.width) {
    const [text, headingDeg] = center.x < 0 ? [`← ${name}`, 180] : [`${name} →`, 0];
    const target = { center: { x: origin.x, y: lineY }, radius: scale, headingDeg };
    return [drawLabelAround({ ...label, text }, target, viewport)];
  }
  const principalX = center.x - focus.focalLengthCm * scale;
  const line = {
    start: { x: Math.min(principalX, center.x), y: lineY },
    end: { x: Math.max(principalX, center.x), y: lineY },
  };
  return [
    {
      markers: [
        {
          id: 'focus',
          shape: 'dot',
          center,
          radius: viewport.rayWidth * 1.6,
          color: WHITE_LIGHT_COLOR,
        },
      ],
    },
    drawDashedLine('focal-plane', center, { x: center.x, y: lineY }),
    drawDimension(
      line,
      {
        id: 'focal-length',
        tone: 'refraction',
        text: `f = ${formatLength(focus.focalLengthCm)}`,
        hiddenText: 'f = ?',
      },
      viewport,
    ),
    drawLabelAround(
      { ...label, text: name },
      { center, radius: scale * 1.6, headingDeg: -90 },
      viewport,
    ),
  ];
}
