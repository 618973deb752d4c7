import type { ReactElement } from 'react';
import type { Scene } from '../../types/scene';
import { renderArc, renderGuide, renderShape } from './annotationShapes';
import { renderBand } from './bandShapes';
import { LampShape } from './LampShape';
import { MarkerShape } from './MarkerShape';
import type { DrawingProps } from './palettes';
import { renderRays } from './rayShapes';

/** Returns the SVG elements of everything that a drag can move, from back to front. */
export function renderMovingShapes(scene: Scene, drawing: DrawingProps): ReactElement {
  return (
    <>
      {scene.guides.map(guide => renderGuide(guide, drawing))}
      {scene.arcs.map(arc => renderArc(arc, drawing))}
      {scene.bands.flatMap(band => renderBand(band, drawing))}
      {renderRays(scene.rays, drawing)}
      {scene.shapes.map(shape => renderShape(shape, drawing))}
      {scene.markers.map(({ id, shape, center, radius, color }) => (
        <MarkerShape key={id} {...{ shape, radius, color }} {...center} palette={drawing.palette} />
      ))}
      {scene.lamps.map(lamp => (
        <LampShape key={lamp.id} lamp={lamp} {...drawing} />
      ))}
    </>
  );
}
