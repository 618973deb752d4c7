import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Canvas, useViewport, type CanvasButton } from '../../../component/canvas/Canvas';
import { SceneView } from '../../../component/canvas/SceneView';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { Point } from '../../../types/geometry';
import type { ExperimentDraftProps } from './useExperimentDraft';

interface ExperimentDrawingProps extends ExperimentDraftProps {
  sourceTestID: string;
}

function ExperimentDrawing({ draft, sourceTestID }: ExperimentDrawingProps): ReactElement {
  const viewport = useViewport();
  const result = draft.experiment.traceInputs(useDraftValues(draft));
  const precision = useAppSelector(selectPrecision);
  const { key } = draft.experiment.sliders[0];

  function handleDragMove(point: Point): void {
    const value = result.computeDraggedValue(point, viewport);
    if (value !== null) {
      draft.previewValue(key, value);
    }
  }

  return (
    <SceneView
      scene={result.buildScene({ viewport, precision, hasHandle: true })}
      dragHandlers={{ onDragMove: handleDragMove, onDragEnd: draft.commitChanges }}
      handleTestID={sourceTestID}
    />
  );
}

interface ExperimentCanvasProps extends ExperimentDraftProps {
  variant: 'standard' | 'presentation';
  buttons?: readonly CanvasButton[];
}

export function ExperimentCanvas({ draft, variant, buttons }: ExperimentCanvasProps): ReactElement {
  const description = draft.experiment.traceInputs(draft.committedValues).describeOutcome();
  useAnnouncement(useIsFocused() ? description : null);
  const testID = variant === 'standard' ? 'experiment' : 'presentation';
  return (
    <Canvas
      variant={variant}
      description={description}
      buttons={buttons}
      testID={`${testID}-canvas`}
    >
      <ExperimentDrawing draft={draft} sourceTestID={`${testID}-source`} />
    </Canvas>
  );
}
