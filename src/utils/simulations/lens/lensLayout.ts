import type { Point, Viewport } from '../../../types/geometry';
import { atan2Deg } from '../../math/angles';
import { createDirection } from '../../math/vectors';
import type { RayTrace } from '../../optics/traceRay';
import { fitAxisLayout, locateOnAxis, type AxisLayout } from '../images/axisLayout';
import type { LensModel } from './lensModel';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

/** The ends of the view that has the lens in its middle. No other view is shorter. */
const CENTERED_VIEW_CM = [-5.5, 5.5];
/** The view extends at least this far to the side of the focus, and this far past the focus. */
const MIN_REACH_CM = 9;
const FOCUS_MARGIN_CM = 1.5;
/** The extent of the view on the other side, as a fraction of that on the side of the focus. */
const OPPOSITE_FRACTION = 0.23;
/** A view of a farther focus would reduce the lens to a line. */
const MAX_FRAMED_FOCUS_CM = 150;
const MAX_DIMENSION_OFFSET_CM = 4.6;

/** The axis is compressed to keep the focus in view, while the lens keeps its height. */
export interface LensLayout extends AxisLayout {
  /** Points per centimeter across the axis. It is never less than `scale`. */
  heightScale: number;
}

function listViewEnds({ focus, values }: LensModel): number[] {
  const focusX = focus?.position.x ?? Infinity;
  // A fitted view would reveal the side and the distance of a hidden focus.
  if (values.answerMode === 'question' || Math.abs(focusX) > MAX_FRAMED_FOCUS_CM) {
    return CENTERED_VIEW_CM;
  }
  const reachCm = Math.max(MIN_REACH_CM, Math.abs(focusX) + FOCUS_MARGIN_CM);
  const endCm = focusX < 0 ? -reachCm : reachCm;
  return [endCm, -endCm * OPPOSITE_FRACTION];
}

export function computeLensLayout(model: LensModel, viewport: Viewport): LensLayout {
  const layout = fitAxisLayout(listViewEnds(model), viewport);
  const heightScale = Math.min(
    fitAxisLayout(CENTERED_VIEW_CM, viewport).scale * 0.94,
    (layout.apertureRadius * 0.82) / LENS_HALF_HEIGHT_CM,
  );
  // On a tall canvas, the marked distance stays near the lens.
  const dimensionY = Math.min(
    layout.dimensionY,
    layout.origin.y + heightScale * MAX_DIMENSION_OFFSET_CM,
  );
  return { ...layout, dimensionY, heightScale, scale: Math.min(layout.scale, heightScale) };
}

export function locateLensPoint({ x, y }: Point, layout: LensLayout): Point {
  return locateOnAxis(layout, x, -y * layout.heightScale);
}

/** The angles and normals of the hits stay those of the model. */
export function projectLensTrace({ kind, hits, finalRay }: RayTrace, layout: LensLayout): RayTrace {
  function projectDirection({ x, y }: Point): Point {
    return createDirection(atan2Deg(y * layout.heightScale, x * layout.scale));
  }

  return {
    kind,
    hits: hits.map(hit => ({
      ...hit,
      point: locateLensPoint(hit.point, layout),
      outgoingDirection: projectDirection(hit.outgoingDirection),
    })),
    finalRay: {
      origin: locateLensPoint(finalRay.origin, layout),
      direction: projectDirection(finalRay.direction),
    },
  };
}
