import type { Diagram } from '../../../types/formula';
import type { SceneDrawing } from '../../../types/lessonFigure';
import { buildFigureScene, describeFigure } from '../../figures';

export function convertToDrawing(diagram: Diagram): SceneDrawing {
  if (diagram.kind === 'scene') {
    return diagram;
  }
  return {
    kind: 'scene',
    description: describeFigure(diagram),
    buildScene: viewport => buildFigureScene(diagram, viewport),
  };
}
