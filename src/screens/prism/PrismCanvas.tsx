import { useRef, type ReactElement } from 'react';
import { Canvas, useViewport, type CanvasButton } from '../../component/canvas/Canvas';
import { SceneView } from '../../component/canvas/SceneView';
import { useDraftValues } from '../../component/hooks/useDraft';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { Point } from '../../types/geometry';
import { computeDraggedEntry } from '../../utils/geometry/prism/prismSource';
import { buildStageScene, computeEntryPosition } from '../../utils/geometry/prism/stageScene';
import { snapToRange } from '../../utils/numbers/rounding';
import { traceSpectrum } from '../../utils/optics/prismSpectrum';
import { describePrismPassage } from '../../utils/prism/describePrismPassage';
import { ENTRY_RANGE } from '../../utils/prism/prismControls';
import { SpectrumInset } from './SpectrumInset';
import type { PrismDraftProps } from './usePrismDraft';

interface PrismDrawingProps extends PrismDraftProps {
  sourceTestID: string;
}

function PrismDrawing({ draft, sourceTestID }: PrismDrawingProps): ReactElement {
  const viewport = useViewport();
  const inputs = useDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  const spectrum = traceSpectrum(inputs.medium, inputs.apexDeg, inputs.entryDeg);
  // The entry point moves with the entry angle. A drag turns about its position at the first move,
  // so that the angle does not feed back into itself.
  const dragPivot = useRef<Point | null>(null);

  function handleDragMove(point: Point): void {
    dragPivot.current ??= computeEntryPosition(inputs.apexDeg, spectrum, viewport);
    const draggedDeg = computeDraggedEntry(point, dragPivot.current, inputs.apexDeg);
    const entryDeg = draggedDeg === null ? inputs.entryDeg : snapToRange(draggedDeg, ENTRY_RANGE);
    if (entryDeg !== inputs.entryDeg) {
      draft.previewChanges({ entryDeg });
    }
  }

  function handleDragEnd(): void {
    dragPivot.current = null;
    draft.commitChanges();
  }

  return (
    <>
      <SceneView
        scene={buildStageScene(inputs, spectrum, precision, viewport)}
        dragHandlers={{ onDragMove: handleDragMove, onDragEnd: handleDragEnd }}
        handleTestID={sourceTestID}
      />
      <SpectrumInset spectrum={spectrum} />
    </>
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
      <PrismDrawing draft={draft} sourceTestID={`${testID}-source`} />
    </Canvas>
  );
}
