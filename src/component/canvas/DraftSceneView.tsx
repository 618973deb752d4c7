import { useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import type { Scene } from '../../types/scene';
import { createSpriteScene } from '../../utils/sprites/createSpriteScene';
import { createPoseEmitter } from '../../utils/sprites/poseEmitter';
import { createSpriteStore } from '../../utils/sprites/spriteStore';
import type { Draft } from '../hooks/useDraft';
import { useViewport } from './Canvas';
import { SpriteLayers, type SpriteLayersProps } from './SpriteLayers';

interface DraftSceneViewProps<Values> extends Omit<SpriteLayersProps, 'scene' | 'poseEmitter'> {
  draft: Draft<Values>;
  buildScene(values: Values): Scene;
}

/** Draws the scene of `draft` inside a `Canvas`. It follows every move, most without a render. */
export function DraftSceneView<Values>({
  draft: { committedValues, store },
  buildScene,
  ...layersProps
}: DraftSceneViewProps<Values>): ReactElement {
  const viewport = useViewport();
  const [poseEmitter] = useState(createPoseEmitter);
  const spriteStore = useMemo(
    () =>
      createSpriteStore(
        store,
        changes => createSpriteScene(buildScene({ ...committedValues, ...changes }), viewport),
        poseEmitter.emitPoses,
      ),
    [store, committedValues, buildScene, viewport, poseEmitter],
  );
  const scene = useSyncExternalStore(spriteStore.subscribe, spriteStore.getScene);
  return <SpriteLayers {...layersProps} scene={scene} poseEmitter={poseEmitter} />;
}
