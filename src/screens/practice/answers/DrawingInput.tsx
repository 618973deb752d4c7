import { useState, type ReactElement } from 'react';
import { Canvas, useViewport } from '../../../component/canvas/Canvas';
import { SceneView } from '../../../component/canvas/SceneView';
import { PillButton } from '../../../component/controls/PillButton';
import { useDraft, useDraftValues, type Draft } from '../../../component/hooks/useDraft';
import type { Answer } from '../../../types/practiceRound';
import {
  buildDrawingScene,
  computeDraggedAnswer,
  describeDrawing,
  type DrawingProblem,
} from '../../../utils/practice/drawing/drawings';
import { useDiagramHeights } from '../useDiagramHeights';
import { ImageControls } from './ImageControls';
import { RayControls } from './RayControls';

interface DraftSceneProps {
  problem: DrawingProblem;
  draft: Draft<Answer>;
}

function DraftScene({ problem, draft }: DraftSceneProps): ReactElement {
  const viewport = useViewport();
  return (
    <SceneView
      scene={buildDrawingScene(problem, useDraftValues(draft), viewport)}
      testIDPrefix="practice"
      onDragMove={(_, point) =>
        draft.previewChanges(computeDraggedAnswer(problem, point, viewport))
      }
      onDragEnd={() => draft.commitChanges()}
    />
  );
}

interface DrawingInputProps {
  problem: DrawingProblem;
  answer: Answer;
  onChange(changes: Answer): void;
}

/** A canvas with one handle, and controls that set the same answer without a drag. */
export function DrawingInput({ problem, answer, onChange }: DrawingInputProps): ReactElement {
  const draft = useDraft(answer, onChange);
  const heights = useDiagramHeights();
  const [showsControls, setShowsControls] = useState(false);
  return (
    <>
      <Canvas
        description={describeDrawing(problem, answer)}
        height={heights.drawing}
        testID="practice-canvas"
      >
        <DraftScene problem={problem} draft={draft} />
      </Canvas>
      <PillButton
        variant="link"
        icon="tune-variant"
        label={showsControls ? 'Hide the controls' : 'Answer without dragging'}
        onPress={() => setShowsControls(!showsControls)}
      />
      {showsControls && problem.kind === 'ray' && <RayControls problem={problem} draft={draft} />}
      {showsControls && problem.kind === 'image' && (
        <ImageControls problem={problem} draft={draft} />
      )}
    </>
  );
}
