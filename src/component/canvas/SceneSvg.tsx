import type { ReactElement } from 'react';
import type { Viewport } from '../../types/geometry';
import type { Scene } from '../../types/scene';
import { BodyShape } from './BodyShape';
import { CANVAS_PALETTES } from './palettes';
import { renderMovingShapes } from './sceneShapes';
import { SvgLayer } from './SvgLayer';

/** Draws a `scene` that never moves in a single `Svg`, without its labels or instruments. */
export function SceneSvg({ scene, viewport }: { scene: Scene; viewport: Viewport }): ReactElement {
  const drawing = { viewport, palette: CANVAS_PALETTES.dark };
  return (
    <SvgLayer size={viewport}>
      {scene.bodies.map(body => (
        <BodyShape key={body.id} body={body} {...drawing} />
      ))}
      {renderMovingShapes(scene, drawing)}
    </SvgLayer>
  );
}
