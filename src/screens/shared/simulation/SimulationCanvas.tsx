import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Canvas, useViewport } from '../../../component/canvas/Canvas';
import { SceneView } from '../../../component/canvas/SceneView';
import { useAnnouncement } from '../../../component/hooks/useAnnouncement';
import { useDraftValues } from '../../../component/hooks/useDraft';
import type { Point } from '../../../types/geometry';
import type { SimulationDraftProps } from './useSimulationDraft';

interface DrawingProps extends SimulationDraftProps {
  isFocused: boolean;
  testIDPrefix: string;
}

function Drawing({ draft, isFocused, testIDPrefix }: DrawingProps): ReactElement {
  const viewport = useViewport();
  const result = useDraftValues(draft);

  function handleDragMove(handleId: string, point: Point): void {
    // The committed result converts `point`, so that a framing that follows the value has no feedback.
    const changes = draft.committedValues.dragHandle(handleId, point, viewport);
    if (changes !== null) {
      draft.previewChanges(changes);
    }
  }

  return (
    <SceneView
      scene={result.buildScene(viewport, true)}
      areWavesPaused={result.inputs.values.areWavesPaused || !isFocused}
      testIDPrefix={testIDPrefix}
      onDragMove={handleDragMove}
      onDragEnd={() => draft.commitChanges()}
    />
  );
}

interface SimulationCanvasProps extends SimulationDraftProps {
  variant?: 'standard' | 'presentation';
  testIDPrefix?: string;
}

export function SimulationCanvas({
  draft,
  variant,
  testIDPrefix = draft.definition.testIDPrefix,
}: SimulationCanvasProps): ReactElement {
  const isFocused = useIsFocused();
  const [initialResult] = useState(draft.committedValues);
  const description = draft.committedValues.describeScene();
  useAnnouncement(isFocused && draft.committedValues !== initialResult ? description : null);
  return (
    <Canvas variant={variant} description={description} testID={`${testIDPrefix}-canvas`}>
      <Drawing draft={draft} isFocused={isFocused} testIDPrefix={testIDPrefix} />
    </Canvas>
  );
}
