import type { Point, Viewport } from '../../../types/geometry';
import type { ScenePart, SceneShape } from '../../../types/scene';
import type { NumberRange } from '../../../types/simulation';
import { clampValue } from '../../math/rounding';
import { ORIGIN } from '../../math/vectors';
import { computeRangeFraction } from '../../scene/canvasLayout';
import { createLabelAround } from '../../scene/labels';
import { createPolygonPath } from '../../scene/paths';
import { locateInAir, type MirageLayout } from './mirageLayout';
import { computeApparentHeight, TREE_HEIGHT_M, type MirageModel } from './mirageModel';

export const CROWN_BASE_M = 0.8;
const MAX_HALF_WIDTH_M = 0.5;

/** The trunk and three tiers of a fir, as trapezoids between the heights `min` and `max`, in meters. */
const TREE_SECTIONS = [
  { min: 0, max: CROWN_BASE_M, bottomHalfWidth: 0.05, topHalfWidth: 0.05 },
  { min: CROWN_BASE_M, max: 1.2, bottomHalfWidth: MAX_HALF_WIDTH_M, topHalfWidth: 0.2 },
  { min: 1.2, max: 1.56, bottomHalfWidth: 0.38, topHalfWidth: 0.12 },
  { min: 1.56, max: TREE_HEIGHT_M, bottomHalfWidth: 0.26, topHalfWidth: 0 },
];

/** Returns one side of the part of the tree in `range`: `x` is a half width and `y` a height. */
function listProfilePoints(range: NumberRange): Point[] {
  const sections = TREE_SECTIONS.filter(({ min, max }) => max > range.min && min < range.max);
  return sections.flatMap(({ bottomHalfWidth, topHalfWidth, ...section }) =>
    [section.min, section.max].map(heightM => {
      const y = clampValue(heightM, range.min, range.max);
      const fraction = computeRangeFraction(y, section);
      return { x: bottomHalfWidth + (topHalfWidth - bottomHalfWidth) * fraction, y };
    }),
  );
}

/** Widths have the scale of heights, so that the tree keeps its shape. */
function createProfilePart(
  profile: readonly Point[],
  style: Omit<SceneShape, 'path'>,
  { treeFoot, heightScale }: MirageLayout,
): ScenePart {
  const leftSide = profile.map(({ x, y }) => ({ x: -x, y })).reverse();
  const corners = [...profile, ...leftSide].map(({ x, y }) => ({
    x: treeFoot.x + x * heightScale,
    y: treeFoot.y - y * heightScale,
  }));
  return {
    shapes: [{ ...style, path: createPolygonPath(corners) }],
    outlines: corners.map((start, index) => ({ start, end: corners[index + 1] ?? start })),
  };
}

export function createTreeParts(layout: MirageLayout, viewport: Viewport): ScenePart[] {
  const style = { id: 'tree', tone: 'success' } as const;
  const profile = listProfilePoints({ min: 0, max: TREE_HEIGHT_M });
  const target = { center: locateInAir(layout, 0, TREE_HEIGHT_M), radius: 2, headingDeg: -60 };
  return [
    createProfilePart(profile, { ...style, fillOpacity: 0.85 }, layout),
    createLabelAround(
      { ...style, text: `${TREE_HEIGHT_M} m tree`, variant: 'name' },
      target,
      viewport,
    ),
  ];
}

export function createTreeImage(
  model: MirageModel,
  layout: MirageLayout,
  viewport: Viewport,
): ScenePart[] {
  if (model.image === null) {
    return [];
  }
  const { imagedRange } = model.image;
  const style = { id: 'image', tone: 'refraction' } as const;
  const profile = listProfilePoints(imagedRange).map(({ x, y }) => ({
    x,
    y: computeApparentHeight(model, y),
  }));
  // The label is at the end that is farthest from the tree.
  const tip = profile.at(model.image.kind === 'inferior' ? -1 : 0) ?? ORIGIN;
  const { x, y } = locateInAir(layout, 0, tip.y);
  const center = { x, y: Math.max(y, viewport.labelFontSize * 1.6) };
  const target = { center, radius: tip.x * layout.heightScale + 2, headingDeg: 0 };
  return [
    createProfilePart(profile, { ...style, fillOpacity: 0.3 }, layout),
    createLabelAround({ ...style, text: 'Image', variant: 'name' }, target, viewport),
  ];
}
