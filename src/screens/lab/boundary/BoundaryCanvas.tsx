import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Canvas, useViewport, type CanvasButton } from '../../../component/canvas/Canvas';
import { DraftSceneView } from '../../../component/canvas/DraftSceneView';
import { Protractor } from '../../../component/canvas/Protractor';
import { Wavefronts } from '../../../component/canvas/Wavefronts';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import { createLabDiagram } from '../../../utils/simulations/boundary/boundaryModel';
import { describeBoundaryInputs } from '../../../utils/simulations/boundary/describeBoundary';
import { buildBoundaryScene } from '../../../utils/simulations/boundary/boundaryScene';
import { createIncidenceDragHandlers } from '../../shared/incidenceDrag';
import { createPauseButton } from '../../shared/pauseButton';
import type { BoundaryDraftProps } from './useBoundaryDraft';

interface DraftWavefrontsProps extends BoundaryDraftProps {
  isPaused: boolean;
}

function DraftWavefronts({ draft, isPaused }: DraftWavefrontsProps): ReactElement {
  return (
    <Wavefronts
      diagram={createLabDiagram(useDraftValues(draft), useAppSelector(selectPrecision))}
      periodWavelengthNm={draft.committedValues.wavelengthNm}
      isPaused={isPaused}
    />
  );
}

interface BoundaryDrawingProps extends BoundaryDraftProps {
  areWavesPaused: boolean;
  sourceTestID: string;
}

function BoundaryDrawing({
  draft,
  areWavesPaused,
  sourceTestID,
}: BoundaryDrawingProps): ReactElement {
  const viewport = useViewport();
  const precision = useAppSelector(selectPrecision);
  const { options } = draft.committedValues;

  return (
    <DraftSceneView
      draft={draft}
      buildScene={inputs => buildBoundaryScene(createLabDiagram(inputs, precision), viewport)}
      dragHandlers={createIncidenceDragHandlers(draft, viewport)}
      handleTestID={sourceTestID}
    >
      {options.showProtractor && <Protractor />}
      {options.showWavefronts && <DraftWavefronts draft={draft} isPaused={areWavesPaused} />}
    </DraftSceneView>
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
        sourceTestID={`${testID}-source`}
      />
    </Canvas>
  );
}
