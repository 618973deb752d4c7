import type { ReactElement } from 'react';
import type { Simulation } from '../../types/simulation';
import { buildFigureScene, describeFigure } from '../../utils/figures';
import { Canvas, useViewport } from './Canvas';
import { SceneView } from './SceneView';

interface FigureDrawingProps {
  simulation: Simulation;
}

function FigureDrawing({ simulation }: FigureDrawingProps): ReactElement {
  return <SceneView scene={buildFigureScene(simulation, useViewport())} />;
}

interface FigureProps extends FigureDrawingProps {
  height: number;
  isRounded?: boolean;
}

/** A labeled drawing of `simulation` that has no controls of its own. */
export function Figure({ simulation, height, isRounded }: FigureProps): ReactElement {
  return (
    <Canvas description={describeFigure(simulation)} height={height} isRounded={isRounded}>
      <FigureDrawing simulation={simulation} />
    </Canvas>
  );
}
