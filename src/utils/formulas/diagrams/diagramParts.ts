import type { Point, Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { LabelAnchor, LabelContent, ScenePart } from '../../../types/scene';
import type { DiagramContext } from '../../../types/solution';
import { clampValue } from '../../math/rounding';
import { getPolarPoint } from '../../math/vectors';
import type { Annotation } from '../../scene/annotations';
import { createRegion } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import { createRowAnchors } from '../../scene/labels';
import { estimateLabelSize } from '../../scene/labelSize';

const MAX_ROW_LABEL_FRACTION = 0.56;
/** The distances of the rows of a corner's labels from the top edge, or if negative the bottom. */
const CORNER_ROWS_EM = [1.2, 1.6, 2.7, -1.2, -1.6, -5, 4.2];
const ARC_LABEL_MARGIN = 6;
const ARC_LABEL_Y_OFFSETS_EM = [0, 0.5, -0.5, 1, -1, 2, -2, 3, -3, 4, -4, -5, -6, -7];

/** `createParts` lists first the parts whose labels matter most. */
export function createDrawing(
  description: string,
  createParts: (viewport: Viewport) => ScenePart[],
): SceneDrawing {
  return {
    kind: 'scene',
    description,
    buildScene: viewport => composeScene(createParts(viewport)),
  };
}

/** Puts `annotation` at an end of the first free one of `rowYs`. Without `side`, right is first. */
export function createRowLabel(
  annotation: LabelContent,
  rowYs: readonly number[],
  viewport: Viewport,
  side?: 'left' | 'right',
): ScenePart {
  // Only a material's name can be too long, and a result has none.
  const maxWidth = annotation.hiddenText ? undefined : viewport.width * MAX_ROW_LABEL_FRACTION;
  const anchors = createRowAnchors(rowYs, viewport).filter(
    ({ alignment }) => alignment === (side ?? alignment),
  );
  return { labels: [{ ...annotation, maxWidth, anchors }] };
}

/** Labels, in the corners on `side`, those of `quantityIds` that have a value. */
export function createCornerLabels(
  side: 'left' | 'right',
  quantityIds: readonly string[],
  { values, createAnnotation }: DiagramContext,
  viewport: Viewport,
): ScenePart {
  const { height, labelFontSize } = viewport;
  const rowYs = CORNER_ROWS_EM.map(rowEm => rowEm * labelFontSize + (rowEm < 0 ? height : 0));
  const annotations = quantityIds.filter(id => id in values).map(id => createAnnotation(id));
  return composeScene(
    annotations.map(label => {
      // The form also shows a secondary result.
      const isOptional = label.hiddenText !== undefined && label.variant !== 'banner';
      return createRowLabel({ ...label, isOptional }, rowYs, viewport, side);
    }),
  );
}

/** Returns the y of the label rows just inside a band from `top` to `bottom`. */
export function getBandRows(top: number, bottom: number, { labelFontSize }: Viewport): number[] {
  const inset = Math.sign(bottom - top) * labelFontSize * 1.6;
  return [top + inset, bottom - inset];
}

/** Fills the canvas's width from `top` to `bottom` with the medium of the index `variableId`. */
export function createMediumBand(
  variableId: string,
  [top, bottom]: readonly [number, number],
  { getMedium }: DiagramContext,
  { width }: Viewport,
): ScenePart {
  const area = { x: 0, y: Math.min(top, bottom), width, height: Math.abs(bottom - top) };
  return createRegion(variableId, area, getMedium(variableId));
}

/** Like `createMediumBand`, with the index as a label that prefers the `top` edge. */
export function createLabeledBand(
  variableId: string,
  edges: readonly [top: number, bottom: number],
  context: DiagramContext,
  viewport: Viewport,
): ScenePart {
  return {
    ...createMediumBand(variableId, edges, context, viewport),
    ...createRowLabel(
      context.createAnnotation(variableId),
      getBandRows(...edges, viewport),
      viewport,
    ),
  };
}

/** Labels the one of `arcs` that has the ID of `content`, with a leader line from near `center`. */
export function createArcLabel(
  { arcs = [] }: ScenePart,
  content: LabelContent,
  center: Point,
  viewport: Viewport,
): ScenePart {
  const arc = arcs.find(({ id }) => id === content.id);
  if (arc === undefined) {
    return {};
  }
  const inset =
    estimateLabelSize(content.text, content.variant, viewport).width / 2 + ARC_LABEL_MARGIN;
  const anchors = ARC_LABEL_Y_OFFSETS_EM.map((offsetEm): LabelAnchor => ({
    x: clampValue(center.x, inset, viewport.width - inset),
    y: center.y + offsetEm * viewport.labelFontSize,
    alignment: 'center',
    hasLeader: true,
  }));
  const leaderTarget = getPolarPoint(arc.center, arc.startDeg + arc.sweepDeg / 2, arc.radius);
  return { labels: [{ ...content, answer: arc.answer, anchors, leaderTarget }] };
}

/** Returns the annotation of a mark whose label is drawn separately. */
export function omitText({ id, tone }: Annotation): Annotation {
  return { id, tone };
}
