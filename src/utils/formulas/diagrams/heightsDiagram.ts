import type { DiagramFactory } from '../../../types/solution';
import { createDimension } from '../../scene/annotations';
import { fitAxisLayout, locateOnAxis } from '../../simulations/images/axisLayout';
import { createAxisArrow, createAxisLine } from '../../simulations/images/axisParts';
import { createCornerLabels, createDrawing } from './diagramParts';

// These are multiples of the label size.
const TOP_MARGIN_EM = 3.5;
const BOTTOM_MARGIN_EM = 2;
const ARROW_OFFSET_EM = 2;
const DIMENSION_OFFSET_EM = 3.2;

/** The object and its image side by side, with their heights to one scale. */
export const createHeightsDiagram: DiagramFactory = context => {
  const { magnification = 1 } = context.values;
  const highest = Math.max(1, magnification);
  const lowest = Math.min(0, magnification);
  return createDrawing('The object and its image, side by side.', viewport => {
    const em = viewport.labelFontSize;
    const height = (viewport.height - (TOP_MARGIN_EM + BOTTOM_MARGIN_EM) * em) / (highest - lowest);
    const imageHeight = height * magnification;
    const origin = { x: viewport.width / 2, y: TOP_MARGIN_EM * em + highest * height };
    const layout = { ...fitAxisLayout([1], viewport), origin, scale: em };
    const object = { position: -ARROW_OFFSET_EM, height, isVirtual: false };
    const image = { position: ARROW_OFFSET_EM, height: imageHeight, isVirtual: false };
    // A label is on the left of a dimension that runs downward.
    const objectSpan = {
      start: locateOnAxis(layout, -DIMENSION_OFFSET_EM, height),
      end: locateOnAxis(layout, -DIMENSION_OFFSET_EM),
    };
    const imageSpan = {
      start: locateOnAxis(layout, DIMENSION_OFFSET_EM, Math.min(0, imageHeight)),
      end: locateOnAxis(layout, DIMENSION_OFFSET_EM, Math.max(0, imageHeight)),
    };
    return [
      createAxisLine(layout, viewport),
      createDimension(objectSpan, context.createAnnotation('objectHeight'), viewport),
      createDimension(imageSpan, context.createAnnotation('imageHeight'), viewport),
      createAxisArrow({ name: 'Object', ...object }, layout, viewport),
      createAxisArrow({ name: 'Image', ...image }, layout, viewport),
      createCornerLabels('left', ['magnification'], context, viewport),
    ];
  });
};
