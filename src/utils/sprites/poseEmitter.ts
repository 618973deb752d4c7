import type { Pose, Sprite, SpriteScene } from '../../types/sprite';

type PoseListener = (pose: Pose) => void;

/** Passes poses to the views of one scene without a render. */
export interface PoseEmitter {
  subscribe(spriteId: string, listener: PoseListener): () => void;
  emitPoses(scene: SpriteScene): void;
}

export function createPoseEmitter(): PoseEmitter {
  const listeners = new Map<string, PoseListener>();

  function emitPose(sprite: Sprite | undefined): void {
    if (sprite !== undefined) {
      listeners.get(sprite.id)?.(sprite.pose);
      emitPose(sprite.child);
    }
  }

  return {
    subscribe(spriteId, listener) {
      listeners.set(spriteId, listener);
      return () => listeners.delete(spriteId);
    },
    emitPoses: ({ sprites, handle }) => [...sprites, handle].forEach(emitPose),
  };
}
