import type {
  AnswerKind,
  AnswerMode,
  Scene,
  SceneElement,
  SceneLabel,
  ScenePart,
} from '../../types/scene';
import { composeScene, listSceneFields } from './composeScene';

type MarkedElement = object & Pick<SceneElement, 'answer'>;

/** Applies `mapElements` to each field of `scene`. It must keep the type of the elements. */
function mapFields(scene: Scene, mapElements: (elements: MarkedElement[]) => object[]): Scene {
  const fields = listSceneFields(scene).map(field => [field, mapElements(scene[field])]);
  return Object.fromEntries(fields);
}

/** Marks each element of `parts` as an answer. An element that is already marked keeps its kind. */
export function markAnswer(answer: AnswerKind, ...parts: ScenePart[]): ScenePart {
  return mapFields(composeScene(parts), elements =>
    elements.map(element => ({ ...element, answer: element.answer ?? answer })),
  );
}

/** Makes the answer rays of `scene` givens, for a question that works backward from them. */
export function unmarkAnswerRays(scene: Scene): Scene {
  return mapFields(scene, elements =>
    elements.map(element =>
      element.answer === 'ray' ? { ...element, answer: undefined } : element,
    ),
  );
}

function hideValue(label: SceneLabel): SceneLabel {
  const { hiddenText, answer } = label;
  return hiddenText === undefined ? label : { ...label, text: hiddenText, answer: answer && 'ray' };
}

/** Removes what `mode` hides. Labels are laid out afterward, so their positions reveal nothing. */
export function filterAnswers(scene: Scene, mode: AnswerMode): Scene {
  if (mode === 'all') {
    return scene;
  }
  const labels = scene.labels.map(hideValue);
  const insets = scene.insets.map(inset => ({ ...inset, scene: filterAnswers(inset.scene, mode) }));
  return mapFields({ ...scene, labels, insets }, elements =>
    elements.filter(({ answer }) => answer === undefined || (answer === 'ray' && mode === 'rays')),
  );
}
