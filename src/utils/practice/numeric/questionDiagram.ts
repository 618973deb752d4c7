import type { SceneDrawing } from '../../../types/lessonFigure';
import type { SceneLabel } from '../../../types/scene';
import { filterAnswers } from '../../scene/answers';

/** Frames the label of `unknownId`, and removes those of the other results. */
function highlightUnknown(labels: readonly SceneLabel[], unknownId: string): SceneLabel[] {
  const unknownLabels = labels
    .filter(({ id }) => id === unknownId)
    .map((label): SceneLabel => ({ ...label, variant: 'banner', isOptional: false }));
  const knownLabels = labels.filter(({ hiddenText }) => !hiddenText?.includes('?'));
  // Earlier labels are laid out first.
  return [...unknownLabels, ...knownLabels];
}

/** Returns the Calculator's diagram with one question mark, at `unknownId`, and no result. */
export function createQuestionDiagram(
  { buildScene }: SceneDrawing,
  unknownId: string,
): SceneDrawing {
  return {
    kind: 'scene',
    description: 'A diagram of the question, with a question mark at the unknown.',
    buildScene(viewport) {
      const scene = buildScene(viewport);
      return filterAnswers({ ...scene, labels: highlightUnknown(scene.labels, unknownId) }, 'rays');
    },
  };
}
