import type { Viewport } from '../../../types/geometry';
import type { ScenePart } from '../../../types/scene';
import { createDot } from '../../scene/apparatus';
import { createLabelAround } from '../../scene/labels';
import { formatLength } from '../definition/readouts';
import { isInView, locateOnAxis } from '../images/axisLayout';
import { createAxisDimension } from '../images/axisParts';
import { createRulerGuide } from '../images/ruler';
import type { LensLayout } from './lensLayout';
import { BEAM_RADIUS_CM, type LensModel } from './lensModel';

/** Marks the focus and the focal length, or points toward a focus that is off the canvas. */
export function createFocusParts(
  { focus, values }: LensModel,
  layout: LensLayout,
  viewport: Viewport,
): ScenePart[] {
  if (focus === null) {
    return [];
  }
  const { kind, position, focalLengthCm } = focus;
  const center = locateOnAxis(layout, position.x);
  const name = kind === 'real' ? 'Real focus' : 'Virtual focus';
  const label = { id: 'focus', hiddenText: 'Focus', tone: 'refraction', variant: 'name' } as const;
  if (!isInView(center, viewport)) {
    const [text, headingDeg] = center.x < 0 ? [`← ${name}`, 180] : [`${name} →`, 0];
    const foot = locateOnAxis(layout, 0, -layout.apertureRadius * 0.8);
    const target = { center: foot, radius: layout.heightScale, headingDeg };
    return [createLabelAround({ ...label, text }, target, viewport)];
  }
  const text = `f = ${formatLength(focalLengthCm)}`;
  const dimension = { id: 'focal-length', tone: 'refraction', text, hiddenText: 'f = ?' } as const;
  // A virtual focus is inside the incoming beam.
  const clearanceCm = kind === 'real' ? BEAM_RADIUS_CM / 2 : BEAM_RADIUS_CM;
  const target = { center, radius: clearanceCm * layout.heightScale, headingDeg: -90 };
  return [
    createDot('focus', center, viewport),
    createRulerGuide('focus', position.x, 'refraction', layout, viewport),
    createAxisDimension(
      [position.x - focalLengthCm, position.x],
      dimension,
      layout,
      viewport,
      values.showRuler,
    ),
    createLabelAround({ ...label, text: name }, target, viewport),
  ];
}
