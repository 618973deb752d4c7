import type { SpriteScene } from '../../types/sprite';
import type { DraftStore } from '../scene/draftStore';
import { hasSameImages } from './spriteComparison';

/** The scene that React renders during a drag. */
export interface SpriteStore {
  getScene(): SpriteScene;
  subscribe(listener: () => void): () => void;
}

/**
 * Builds a scene for every change of `draftStore`. While the draft is throttling, a scene with no
 * new image goes to `applyPoses` and needs no render. Any other scene notifies the listener.
 */
export function createSpriteStore<Changes>(
  draftStore: DraftStore<Changes>,
  buildScene: (changes: Changes | null) => SpriteScene,
  applyPoses: (scene: SpriteScene) => void,
): SpriteStore {
  let renderedScene = buildScene(draftStore.getChanges());
  return {
    getScene: () => renderedScene,
    subscribe: listener =>
      draftStore.subscribe(() => {
        const scene = buildScene(draftStore.getChanges());
        if (draftStore.isThrottling() && hasSameImages(scene, renderedScene)) {
          applyPoses(scene);
        } else {
          renderedScene = scene;
          listener();
        }
      }),
  };
}
