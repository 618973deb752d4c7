import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Canvas, useViewport, type CanvasButton } from '../../../component/canvas/Canvas';
import { DraftSceneView } from '../../../component/canvas/DraftSceneView';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import {
  buildInstrumentedScene,
  createLabDiagram,
} from '../../../utils/simulations/boundary/boundaryModel';
import { describeBoundaryInputs } from '../../../utils/simulations/boundary/describeBoundary';
import { createIncidenceDragHandlers } from '../../shared/incidenceDrag';
import { createPauseButton } from '../../shared/pauseButton';
import type { BoundaryDraftProps } from './useBoundaryDraft';

interface BoundaryDrawingProps extends BoundaryDraftProps {
  areWavesPaused: boolean;
  testIDPrefix: string;
}

function BoundaryDrawing({
  draft,
  areWavesPaused,
  testIDPrefix,
}: BoundaryDrawingProps): ReactElement {
  const viewport = useViewport();
  const precision = useAppSelector(selectPrecision);

  return (
    <DraftSceneView
      draft={draft}
      buildScene={inputs =>
        buildInstrumentedScene(createLabDiagram(inputs, precision), inputs, viewport)
      }
      areWavesPaused={areWavesPaused}
      testIDPrefix={testIDPrefix}
      {...createIncidenceDragHandlers(draft, viewport)}
    />
  );
}

interface BoundaryCanvasProps extends BoundaryDraftProps {
  variant: 'standard' | 'presentation';
  buttons?: readonly CanvasButton[];
}

export function BoundaryCanvas({
  draft,
  variant,
  buttons = [],
}: BoundaryCanvasProps): ReactElement {
  const isFocused = useIsFocused();
  const [areWavesPaused, setAreWavesPaused] = useState(false);
  const { options } = draft.committedValues;
  const testID = variant === 'standard' ? 'lab' : 'presentation';

  const allButtons = [...buttons];
  if (options.showWavefronts) {
    allButtons.push(createPauseButton(areWavesPaused, () => setAreWavesPaused(!areWavesPaused)));
  }

  return (
    <Canvas
      variant={variant}
      description={describeBoundaryInputs(draft.committedValues)}
      buttons={allButtons}
      testID={`${testID}-canvas`}
    >
      <BoundaryDrawing
        draft={draft}
        areWavesPaused={areWavesPaused || !isFocused}
        testIDPrefix={testID}
      />
    </Canvas>
  );
}
