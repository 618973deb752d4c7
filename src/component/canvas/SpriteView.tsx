import { memo, type ReactElement } from 'react';
import type { Sprite } from '../../types/sprite';
import { hasSameImage } from '../../utils/sprites/spriteComparison';
import { GuideImage } from './GuideImage';
import { HalfDiscImage } from './HalfDiscImage';
import { LabelImage } from './LabelImage';
import { MarkerImage } from './MarkerImage';
import { PosedView, type PosedViewProps } from './PosedView';
import { ArrowheadImage, BeamImage } from './RayImages';

function renderImage({ image, size }: Sprite): ReactElement | null {
  switch (image?.kind) {
    case 'guide':
      return <GuideImage {...image} {...size} />;
    case 'halfDisc':
      return <HalfDiscImage {...image} {...size} />;
    case 'beam':
      return <BeamImage {...image} {...size} />;
    case 'arrowhead':
      return <ArrowheadImage {...image} {...size} />;
    case 'marker':
      return <MarkerImage {...image} {...size} />;
    case 'label':
      return <LabelImage {...image} {...size} />;
    case 'clip':
    case undefined:
      return null;
  }
}

function UnmemoizedSpriteView({ sprite, poseEmitter }: PosedViewProps): ReactElement {
  return (
    <PosedView sprite={sprite} poseEmitter={poseEmitter}>
      {renderImage(sprite)}
      {sprite.child !== undefined && <SpriteView sprite={sprite.child} poseEmitter={poseEmitter} />}
    </PosedView>
  );
}

/** Re-renders for a new image, and not for a new pose. */
export const SpriteView = memo(UnmemoizedSpriteView, (previous, next) =>
  hasSameImage(previous.sprite, next.sprite),
);
