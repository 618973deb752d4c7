import type { ReactElement } from 'react';
import type { Diagram, SceneDrawing } from '../../types/lessonFigure';
import { convertToDrawing } from '../../utils/simulations/registry/figures';
import { Canvas, useViewport } from './Canvas';
import { SceneView } from './SceneView';

/** Draws the scene that `buildScene` returns for the enclosing `Canvas`. */
export function BuiltScene({
  buildScene,
  areWavesPaused,
}: Pick<SceneDrawing, 'buildScene'> & { areWavesPaused?: boolean }): ReactElement {
  return <SceneView scene={buildScene(useViewport())} areWavesPaused={areWavesPaused} />;
}

interface FigureProps {
  diagram: Diagram;
  height: number;
  isRounded?: boolean;
  /** True by default. */
  areWavesPaused?: boolean;
}

/** A labeled drawing of `diagram` that has no controls of its own. */
export function Figure({ diagram, height, isRounded, areWavesPaused }: FigureProps): ReactElement {
  const { description, buildScene } = convertToDrawing(diagram);
  return (
    <Canvas description={description} height={height} isRounded={isRounded}>
      <BuiltScene buildScene={buildScene} areWavesPaused={areWavesPaused} />
    </Canvas>
  );
}
