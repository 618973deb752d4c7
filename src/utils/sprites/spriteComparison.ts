import isEqual from 'react-fast-compare';
import type { Pose, Sprite, SpriteScene } from '../../types/sprite';

export function isSamePose(first: Pose, second: Pose): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.rotationDeg === second.rotationDeg &&
    first.scaleX === second.scaleX &&
    first.opacity === second.opacity
  );
}

/** Compares everything except poses. */
export function hasSameImage(first: Sprite | undefined, second: Sprite | undefined): boolean {
  if (first === undefined || second === undefined) {
    return first === second;
  }
  return (
    first.id === second.id &&
    first.size.width === second.size.width &&
    first.size.height === second.size.height &&
    isEqual(first.image, second.image) &&
    hasSameImage(first.child, second.child)
  );
}

export function hasSameImages(first: SpriteScene, second: SpriteScene): boolean {
  return (
    first.sprites.length === second.sprites.length &&
    first.sprites.every((sprite, index) => hasSameImage(sprite, second.sprites[index])) &&
    hasSameImage(first.handle, second.handle) &&
    isEqual(first.bodies, second.bodies)
  );
}
