import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Canvas, useViewport, type CanvasButton } from '../../../component/canvas/Canvas';
import { DraftSceneView } from '../../../component/canvas/DraftSceneView';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { Point } from '../../../types/geometry';
import type { ExperimentDraftProps } from './useExperimentDraft';

interface ExperimentDrawingProps extends ExperimentDraftProps {
  testIDPrefix: string;
}

function ExperimentDrawing({ draft, testIDPrefix }: ExperimentDrawingProps): ReactElement {
  const viewport = useViewport();
  const { traceInputs, sliders } = draft.experiment;
  const { computeDraggedValue } = traceInputs(draft.committedValues);
  const precision = useAppSelector(selectPrecision);

  function handleDragMove(_handleId: string, point: Point): void {
    const value = computeDraggedValue(point, viewport);
    if (value !== null) {
      draft.previewValue(sliders[0].key, value);
    }
  }

  return (
    <DraftSceneView
      draft={draft}
      buildScene={inputs =>
        traceInputs(inputs).buildScene({ viewport, precision, hasHandle: true })
      }
      onDragMove={handleDragMove}
      onDragEnd={draft.commitChanges}
      testIDPrefix={testIDPrefix}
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
      <ExperimentDrawing draft={draft} testIDPrefix={testID} />
    </Canvas>
  );
}
