import type { Segment, Viewport } from '../../../types/geometry';
import type { Scene, ScenePart } from '../../../types/scene';
import type { DrawingOptions } from '../../../types/simulationResult';
import { getMediumLabel } from '../../materials/media';
import { roundToSignificant } from '../../math/rounding';
import { markAnswer } from '../../scene/answers';
import { createBody, createRegion } from '../../scene/bodies';
import { composeScene } from '../../scene/composeScene';
import {
  createCaption,
  createLabelAround,
  createNameLabel,
  createRegionName,
  createRowAnchors,
} from '../../scene/labels';
import { formatPoint } from '../../scene/paths';
import { formatLength } from '../definition/readouts';
import { createRuler } from '../images/ruler';
import { createFocusParts } from './lensFocus';
import { computeLensLayout, locateLensPoint, type LensLayout } from './lensLayout';
import type { LensModel } from './lensModel';
import { createBeamParts } from './lensRays';
import { LENS_HALF_HEIGHT_CM } from './lensShape';

function createLensParts(
  { shape, media }: LensModel,
  layout: LensLayout,
  viewport: Viewport,
): ScenePart[] {
  const { radiusCm, rimHalfThicknessCm, centerHalfThicknessCm } = shape;

  function locateChord(side: number): Segment {
    const x = side * rimHalfThicknessCm;
    const y = side * LENS_HALF_HEIGHT_CM;
    return { start: locateLensPoint({ x, y: -y }, layout), end: locateLensPoint({ x, y }, layout) };
  }

  const chords = [1, -1].map(locateChord);
  const radius = Math.abs(radiusCm ?? 0);
  const radii = formatPoint({ x: radius * layout.scale, y: radius * layout.heightScale });
  const faceCommand = radiusCm === null ? 'L' : `A${radii} 0 0 ${radiusCm > 0 ? 1 : 0} `;
  const faces = chords.map(({ start, end }) => formatPoint(start) + faceCommand + formatPoint(end));
  const top = locateLensPoint({ x: 0, y: -LENS_HALF_HEIGHT_CM }, layout);
  const text = `${formatLength(2 * centerHalfThicknessCm)} thick`;
  return [
    { ...createBody('lens', `M${faces.join('L')}Z`, media.lens), outlines: chords },
    createLabelAround(
      createNameLabel('thickness', text),
      { center: top, radius: 0, headingDeg: -90 },
      viewport,
    ),
  ];
}

function createScaleCaption({ scale, heightScale }: LensLayout, viewport: Viewport): ScenePart {
  const factor = roundToSignificant(heightScale / scale, 2);
  const { height, labelFontSize: em } = viewport;
  const anchors = createRowAnchors([height - em * 1.1, em * 1.4], viewport);
  return factor > 1 ? { labels: [createCaption('scale', `Heights ×${factor}`, anchors)] } : {};
}

export function buildLensScene(model: LensModel, options: DrawingOptions): Scene {
  const { viewport } = options;
  const { width, height, labelFontSize } = viewport;
  const { surroundings } = model.media;
  const layout = computeLensLayout(model, viewport);
  return composeScene([
    createRegion('surroundings', { x: 0, y: 0, width, height }, surroundings),
    ...createBeamParts(model, layout, options),
    markAnswer('ray', ...createFocusParts(model, layout, viewport)),
    ...createLensParts(model, layout, viewport),
    model.values.showRuler ? createRuler(layout, viewport) : {},
    createRegionName('surroundings', getMediumLabel(surroundings), [labelFontSize * 1.4], viewport),
    createScaleCaption(layout, viewport),
  ]);
}
