import type { Viewport } from '../../../types/geometry';
import type { SceneDrawing } from '../../../types/lessonFigure';
import type { ImagePlacement, LensSetup } from '../../../types/practice';
import type { ScenePart } from '../../../types/scene';
import { createDrawing, createRowLabel } from '../../formulas/diagrams/diagramParts';
import { createDirection, measureSegment } from '../../math/vectors';
import { createNameLabel } from '../../scene/labels';
import { createOutgoingRay, createRayPath, createVirtualRay } from '../../scene/rays';
import { createAxisArrow, type AxisArrow } from '../../simulations/images/axisParts';
import { createThinLensPart } from '../../simulations/images/imageScene';
import { formatDecimal } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { computeHeightScale, createAxisLayout, locateTip } from './imageLayout';

const ROW_HEIGHT_EM = 1.7;

function formatLength(lengthCm: number): string {
  return `${formatDecimal(Math.abs(lengthCm), 0, 1)} cm`;
}

/** States the size and position of `image`, for a student who has calculated them. */
function createMeasurementParts(
  { distanceCm, heightCm }: ImagePlacement,
  viewport: Viewport,
): ScenePart[] {
  const texts = [`Distance ${formatLength(distanceCm)}`, `Height ${formatLength(heightCm)}`];
  return texts.map((text, index) => {
    const rowY = viewport.height - (texts.length - index) * ROW_HEIGHT_EM * viewport.labelFontSize;
    const content = createNameLabel(`measurement${index}`, text, 'refraction');
    return createRowLabel(content, [rowY], viewport, 'left');
  });
}

/**
 * Draws `setup` with `image`, whether or not the lens would form it. Two rays from the object are
 * turned toward its tip, so that a wrong image visibly breaks the rule of one of them.
 */
export function createLensSetupParts(
  setup: LensSetup,
  image: ImagePlacement,
  viewport: Viewport,
): ScenePart[] {
  const layout = createAxisLayout(setup, viewport);
  const object = { distanceCm: -setup.objectDistanceCm, heightCm: setup.objectHeightCm };
  const objectTip = locateTip(object, layout);
  const imageTip = locateTip(image, layout);
  const isVirtual = image.distanceCm < 0;

  function createRayParts(id: string, heightCm: number): ScenePart[] {
    const origin = locateTip({ distanceCm: 0, heightCm }, layout);
    const { headingDeg } = measureSegment({ start: origin, end: imageTip });
    const direction = createDirection(isVirtual ? headingDeg + 180 : headingDeg);
    return [
      createRayPath(id, [objectTip, origin], viewport),
      createOutgoingRay(`${id}-exit`, { origin, direction }, viewport),
      isVirtual ? createVirtualRay(id, origin, imageTip) : {},
    ];
  }

  function createArrow(
    name: AxisArrow['name'],
    { distanceCm, heightCm }: ImagePlacement,
  ): ScenePart {
    const height = heightCm * computeHeightScale(layout);
    const arrow = { name, position: distanceCm, height, isVirtual: isVirtual && name === 'Image' };
    return createAxisArrow(arrow, layout, viewport);
  }

  return [
    createThinLensPart(setup.focalLengthCm, layout, viewport),
    ...createRayParts('parallel', setup.objectHeightCm),
    ...createRayParts('central', 0),
    createArrow('Object', object),
    createArrow('Image', image),
    ...createMeasurementParts(image, viewport),
  ];
}

export function describeImagePosition({ distanceCm }: ImagePlacement): string {
  return `${formatLength(distanceCm)} ${distanceCm < 0 ? 'in front of' : 'beyond'} the lens`;
}

export function describeImage(image: ImagePlacement): string {
  const orientation = image.heightCm < 0 ? 'inverted' : 'upright';
  return expandUnits(
    `The image is drawn ${describeImagePosition(image)}, ${orientation} and ${formatLength(image.heightCm)} tall.`,
  );
}

export function createImageDiagram(setup: LensSetup, image: ImagePlacement): SceneDrawing {
  return createDrawing(describeImage(image), viewport =>
    createLensSetupParts(setup, image, viewport),
  );
}
