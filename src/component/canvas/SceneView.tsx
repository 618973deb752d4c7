import { useState, type ReactElement, type ReactNode } from 'react';
import type { Scene } from '../../types/scene';
import { createSpriteScene } from '../../utils/sprites/createSpriteScene';
import { createPoseEmitter } from '../../utils/sprites/poseEmitter';
import { useViewport } from './Canvas';
import { SpriteLayers } from './SpriteLayers';

interface SceneViewProps {
  scene: Scene;
  /** Drawn over the media and under everything else. */
  children?: ReactNode;
}

/** Draws `scene` inside a `Canvas`. */
export function SceneView({ scene, children }: SceneViewProps): ReactElement {
  const [poseEmitter] = useState(createPoseEmitter);
  return (
    <SpriteLayers scene={createSpriteScene(scene, useViewport())} poseEmitter={poseEmitter}>
      {children}
    </SpriteLayers>
  );
}
