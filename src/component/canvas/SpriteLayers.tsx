import { memo, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { SceneBody } from '../../types/scene';
import type { SpriteScene } from '../../types/sprite';
import type { PoseEmitter } from '../../utils/sprites/poseEmitter';
import { useViewport } from './Canvas';
import { LabelsContext } from './LabelImage';
import { MediumShapes } from './MediumShapes';
import { SourceHandle, type DragHandlers } from './SourceHandle';
import { SpriteView } from './SpriteView';

const BodyLayer = memo(function BodyLayer({ bodies }: { bodies: SceneBody[] }): ReactElement {
  const { width, height } = useViewport();
  return (
    <Svg width={Math.ceil(width)} height={Math.ceil(height)} style={StyleSheet.absoluteFill}>
      <MediumShapes bodies={bodies} />
    </Svg>
  );
}, isEqual);

export interface SpriteLayersProps {
  scene: SpriteScene;
  poseEmitter: PoseEmitter;
  /** Without these, the scene's handle is not drawn. */
  dragHandlers?: DragHandlers;
  handleTestID?: string;
  /** Drawn over the media and under everything else. */
  children?: ReactNode;
}

export function SpriteLayers({
  scene,
  poseEmitter,
  dragHandlers,
  handleTestID = 'source',
  children,
}: SpriteLayersProps): ReactElement {
  const { bodies, sprites, handle, labels } = scene;
  useLayoutEffect(() => poseEmitter.emitPoses(scene), [poseEmitter, scene]);
  return (
    <LabelsContext value={labels}>
      {bodies.length > 0 && <BodyLayer bodies={bodies} />}
      {children}
      {sprites.map(sprite => (
        <SpriteView key={sprite.id} sprite={sprite} poseEmitter={poseEmitter} />
      ))}
      {handle !== undefined && dragHandlers !== undefined && (
        <SourceHandle
          sprite={handle}
          poseEmitter={poseEmitter}
          testID={handleTestID}
          {...dragHandlers}
        />
      )}
    </LabelsContext>
  );
}
