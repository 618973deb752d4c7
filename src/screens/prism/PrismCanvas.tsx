import type { ReactElement } from 'react';
import { Canvas, useViewport, type CanvasButton } from '../../component/canvas/Canvas';
import { DraftSceneView } from '../../component/canvas/DraftSceneView';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { Point } from '../../types/geometry';
import { computeDraggedEntry } from '../../utils/simulations/prism/prismSource';
import { buildStageScene, computeEntryPosition } from '../../utils/simulations/prism/stageScene';
import { snapToRange } from '../../utils/math/rounding';
import { describePrismPassage } from '../../utils/simulations/prism/describePrismPassage';
import { ENTRY_RANGE } from '../../utils/simulations/prism/prismControls';
import type { PrismDraftProps } from './usePrismDraft';
import { traceInputs } from './useTracedPrism';

interface PrismDrawingProps extends PrismDraftProps {
  testIDPrefix: string;
}

function PrismDrawing({ draft, testIDPrefix }: PrismDrawingProps): ReactElement {
  const viewport = useViewport();
  const precision = useAppSelector(selectPrecision);
  const { apexDeg } = draft.committedValues;
  // The entry point moves with the entry angle. A drag turns about its committed position, so that
  // the angle does not feed back into itself.
  const dragPivot = computeEntryPosition(apexDeg, traceInputs(draft.committedValues), viewport);

  function handleDragMove(_handleId: string, point: Point): void {
    const entryDeg = computeDraggedEntry(point, dragPivot, apexDeg);
    if (entryDeg !== null) {
      draft.previewChanges({ entryDeg: snapToRange(entryDeg, ENTRY_RANGE) });
    }
  }

  return (
    <DraftSceneView
      draft={draft}
      buildScene={inputs => buildStageScene(inputs, traceInputs(inputs), precision, viewport)}
      onDragMove={handleDragMove}
      onDragEnd={draft.commitChanges}
      testIDPrefix={testIDPrefix}
    />
  );
}

interface PrismCanvasProps extends PrismDraftProps {
  variant: 'standard' | 'presentation';
  buttons?: readonly CanvasButton[];
}

export function PrismCanvas({ draft, variant, buttons }: PrismCanvasProps): ReactElement {
  const testID = variant === 'standard' ? 'prism' : 'presentation';
  return (
    <Canvas
      variant={variant}
      description={describePrismPassage('White light', draft.committedValues)}
      buttons={buttons}
      testID={`${testID}-canvas`}
    >
      <PrismDrawing draft={draft} testIDPrefix={testID} />
    </Canvas>
  );
}
