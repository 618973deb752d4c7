import type { Viewport } from '../../../types/geometry';
import type { SceneLabel, ScenePart, SceneTone } from '../../../types/scene';
import type { ToolControl } from '../../../types/simulationControls';
import { createDashedLine } from '../../scene/annotations';
import { createPolylinePath } from '../../scene/paths';
import { isInView, locateOnAxis, type AxisLayout } from './axisLayout';

export const RULER_TOOL: ToolControl<'showRuler'> = {
  key: 'showRuler',
  icon: 'ruler',
  label: 'Ruler',
  description: 'Reads distances from the lens',
  isInToolbar: true,
};

const MIN_NUMBER_SPACING_EM = 2.7;
const COARSEST_GRADUATION = { tickCm: 10, ticksPerNumber: 10 };
const GRADUATIONS = [
  { tickCm: 0.5, ticksPerNumber: 4 },
  { tickCm: 1, ticksPerNumber: 5 },
  { tickCm: 1, ticksPerNumber: 10 },
  { tickCm: 2, ticksPerNumber: 10 },
  { tickCm: 5, ticksPerNumber: 10 },
];

/** Returns a multiple of the label size: longest at a number, and longer halfway to the next. */
function getTickLengthEm(tickIndex: number, ticksPerNumber: number): number {
  if (tickIndex % ticksPerNumber === 0) {
    return 0.9;
  }
  return (2 * tickIndex) % ticksPerNumber === 0 ? 0.65 : 0.4;
}

/** Draws a ruler in cm that reads outward from position 0 in both directions. */
export function createRuler(layout: AxisLayout, { width, labelFontSize: em }: Viewport): ScenePart {
  const { origin, scale, dimensionY: y } = layout;
  const { tickCm, ticksPerNumber } =
    GRADUATIONS.find(
      graduation =>
        graduation.tickCm * graduation.ticksPerNumber * scale >= MIN_NUMBER_SPACING_EM * em,
    ) ?? COARSEST_GRADUATION;
  const spacing = tickCm * scale;
  const firstIndex = Math.ceil(-origin.x / spacing);
  const ticks = Array.from({ length: Math.ceil(width / spacing) }, (_, offset) => {
    const index = firstIndex + offset;
    return { index, x: origin.x + index * spacing };
  });
  const lines = [
    [
      { x: 0, y },
      { x: width, y },
    ],
    ...ticks.map(({ index, x }) => [
      { x, y },
      { x, y: y + em * getTickLengthEm(index, ticksPerNumber) },
    ]),
  ];
  const labels = ticks
    .filter(({ index }) => index % ticksPerNumber === 0)
    .map(({ index, x }): SceneLabel => ({
      id: `ruler${index / ticksPerNumber}`,
      text: index === 0 ? '0 cm' : String(Math.abs(index * tickCm)),
      tone: 'neutral',
      variant: 'caption',
      anchors: [{ x, y: y + 1.7 * em, alignment: 'center' }],
      isOptional: true,
    }));
  const path = lines.map(createPolylinePath).join('');
  return { shapes: [{ id: 'ruler', path, tone: 'neutral', strokeOpacity: 0.7 }], labels };
}

/** Joins `position` on the axis to its reading on the ruler. */
export function createRulerGuide(
  id: string,
  position: number,
  tone: SceneTone,
  layout: AxisLayout,
  viewport: Viewport,
): ScenePart {
  const start = locateOnAxis(layout, position);
  const end = { x: start.x, y: layout.dimensionY };
  return isInView(start, viewport) ? createDashedLine(`${id}-reading`, end, start, tone) : {};
}
