import type { DragHandlers } from '../../component/canvas/DragHandle';
import type { Draft } from '../../component/hooks/useDraft';
import type { Viewport } from '../../types/geometry';
import { INCIDENCE_RANGE } from '../../utils/simulations/definition/sliders';
import { computeDraggedIncidence } from '../../utils/simulations/boundary/boundaryLayout';
import { snapToRange } from '../../utils/math/rounding';

/** Creates the handlers with which the source of a boundary scene sets `incidenceDeg`. */
export function createIncidenceDragHandlers(
  draft: Draft<{ incidenceDeg: number }>,
  viewport: Viewport,
): DragHandlers {
  return {
    onDragMove(_handleId, point) {
      const incidenceDeg = computeDraggedIncidence(point, viewport);
      if (incidenceDeg !== null) {
        draft.previewChanges({ incidenceDeg: snapToRange(incidenceDeg, INCIDENCE_RANGE) });
      }
    },
    onDragEnd: draft.commitChanges,
  };
}
