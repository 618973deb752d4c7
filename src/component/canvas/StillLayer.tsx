import { memo, type ReactElement } from 'react';
import type { SceneBody } from '../../types/scene';
import { getTintIndex } from '../theme/colors';
import { BodyShape } from './BodyShape';
import type { DrawingProps } from './palettes';
import { SvgLayer } from './SvgLayer';

interface StillLayerProps extends DrawingProps {
  bodies: readonly SceneBody[];
}

function isSameBody(first: SceneBody, second: SceneBody | undefined): boolean {
  return (
    first.path === second?.path &&
    first.tint.category === second.tint.category &&
    first.tint.isNeutral === second.tint.isNeutral &&
    getTintIndex(first.tint) === getTintIndex(second.tint) &&
    first.strongEdge === second.strongEdge &&
    first.hasOutline === second.hasOutline &&
    first.isFaint === second.isFaint &&
    first.isSelected === second.isSelected
  );
}

/** Every move builds a new scene, so the bodies are compared by what is drawn of them. */
function hasSameContent(previous: StillLayerProps, next: StillLayerProps): boolean {
  return (
    previous.viewport === next.viewport &&
    previous.palette === next.palette &&
    previous.bodies.length === next.bodies.length &&
    previous.bodies.every((body, index) => isSameBody(body, next.bodies[index]))
  );
}

/** The media, in their own `Svg`, because Android rasterizes all of an `Svg` on any change. */
export const StillLayer = memo(function StillLayer({
  bodies,
  ...drawing
}: StillLayerProps): ReactElement | null {
  if (bodies.length === 0) {
    return null;
  }
  return (
    <SvgLayer size={drawing.viewport}>
      {bodies.map(body => (
        <BodyShape key={body.id} body={body} {...drawing} />
      ))}
    </SvgLayer>
  );
}, hasSameContent);
