import type { Viewport } from '../../src/types/geometry';
import type { Scene } from '../../src/types/scene';
import { layOutLabels } from '../../src/utils/scene/labelLayout';

/** Returns `scene` with the label positions that a canvas gives it. */
export function layOutScene(scene: Scene, viewport: Viewport) {
  return { ...scene, labels: layOutLabels(scene, viewport) };
}

export function getSceneElement<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
): Element {
  const element = elements.find(candidate => candidate.id === id);
  if (element === undefined) {
    throw new Error(`No element has the id "${id}"`);
  }
  return element;
}
