import type { Size, Viewport } from '../../types/geometry';
import type { Scene, SceneLabel, SceneTone } from '../../types/scene';
import { clampValue } from '../math/rounding';
import { composeScene } from '../scene/composeScene';
import { createCaption } from '../scene/labels';
import { createPolylinePath } from '../scene/paths';
import { getTickFraction, getTickValue } from './protractorTicks';

/** The part of the protractor's scale that a magnifier shows. */
export const MAGNIFIER_SPAN_DEG = 14;
const MIN_FONT_SIZE = 13;
/** Larger text, as a fraction of the canvas's shorter side, would make a magnifier cover the scale. */
const MAX_FONT_FRACTION = 0.043;
const NARROW_CANVAS_WIDTH = 320;

// These positions are fractions of a magnifier's height.
const TITLE_Y = 0.22;
const TICK_START_Y = 0.4;
const TICK_END_Y = 0.65;
const NUMBER_Y = 0.8;

interface Reading {
  title: Pick<SceneLabel, 'id' | 'text' | 'variant'>;
  tone: SceneTone;
  angleDeg: number;
}

export function computeMagnifierFontSize({ width, height, labelFontSize }: Viewport): number {
  const fittedSize = Math.floor(Math.min(width, height) * MAX_FONT_FRACTION);
  return clampValue(fittedSize, MIN_FONT_SIZE, labelFontSize);
}

export function computeMagnifierSize(viewport: Viewport): Size {
  const em = computeMagnifierFontSize(viewport);
  const widthEm = viewport.width < NARROW_CANVAS_WIDTH ? 6 : 6.8;
  // A label keeps one ray width from each edge.
  const height = em * 3.5 + viewport.rayWidth * 4;
  return { width: Math.round(em * widthEm), height: Math.ceil(height) };
}

/** Draws the scale around `angleDeg`, straightened. The ray is the line at its center. */
export function buildMagnifierScene({ title, tone, angleDeg }: Reading, size: Size): Scene {
  const { width, height } = size;

  function createTickPath(x: number, lengthFraction: number): string {
    const endY = TICK_START_Y + (TICK_END_Y - TICK_START_Y) * lengthFraction;
    return createPolylinePath([TICK_START_Y, endY].map(y => ({ x, y: y * height })));
  }

  function createLabel(id: string, text: string, x: number, y: number): SceneLabel {
    const anchor = { x, y: y * height, alignment: 'center' } as const;
    return { ...createCaption(id, text, [anchor]), isOptional: true };
  }

  const labels = [
    { ...createLabel(title.id, title.text, width / 2, TITLE_Y), variant: title.variant, tone },
  ];
  let tickPath = '';
  const firstTickDeg = Math.ceil(angleDeg - MAGNIFIER_SPAN_DEG / 2);
  for (let tickDeg = firstTickDeg; tickDeg < firstTickDeg + MAGNIFIER_SPAN_DEG; tickDeg += 1) {
    const x = width * (0.5 + (tickDeg - angleDeg) / MAGNIFIER_SPAN_DEG);
    tickPath += createTickPath(x, getTickFraction(tickDeg));
    if (tickDeg % 5 === 0) {
      labels.push(createLabel(`tick${tickDeg}`, String(getTickValue(tickDeg)), x, NUMBER_Y));
    }
  }
  return composeScene([
    { shapes: [{ id: 'ticks', path: tickPath, tone: 'neutral', strokeWidth: 1 }], labels },
    { shapes: [{ id: 'pointer', path: createTickPath(width / 2, 1.1), tone, strokeWidth: 2 }] },
  ]);
}
