import type { ReactElement } from 'react';
import { Canvas, useViewport } from '../../component/canvas/Canvas';
import { SceneView } from '../../component/canvas/SceneView';
import type { SceneDrawing } from '../../types/lessonFigure';

function BuiltScene({ buildScene }: Pick<SceneDrawing, 'buildScene'>): ReactElement {
  return <SceneView scene={buildScene(useViewport())} />;
}

interface SceneFigureProps {
  drawing: SceneDrawing;
  height: number;
  isRounded?: boolean;
}

/** A canvas for a drawing that builds its own scene. */
export function SceneFigure({ drawing, height, isRounded }: SceneFigureProps): ReactElement {
  return (
    <Canvas description={drawing.description} height={height} isRounded={isRounded}>
      <BuiltScene buildScene={drawing.buildScene} />
    </Canvas>
  );
}
