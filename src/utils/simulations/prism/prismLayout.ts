import type { Rectangle, Size, Viewport } from '../../../types/geometry';
import { clampValue } from '../../math/rounding';
import { cosDeg } from '../../math/angles';
import type { PrismPlacement } from './prismDiagram';

const INSET_MARGIN = 8;
const PRISM_MARGIN = 9;
/** From this ratio of width to height, the inset is beside the prism. */
const SIDE_INSET_ASPECT_RATIO = 1.7;
const MIN_INSET_WIDTH_EM = 14;
/** The longest that a face grows, as a fraction of the stage's width. */
const MAX_FACE_FRACTION = 0.52;

export interface PrismLayout {
  /** The area for the prism and the source. It starts at the canvas's top left corner. */
  stage: Size;
  inset: Rectangle;
}

function computeSideLayout({ width, height, labelFontSize, buttonAreas }: Viewport): PrismLayout {
  const insetWidth = Math.min(width * 0.4, labelFontSize * 20);
  const insetHeight = Math.min(height * 0.6, insetWidth);
  const x = width - INSET_MARGIN - insetWidth;
  return {
    stage: { width: x, height: buttonAreas[0]?.y ?? height },
    inset: { x, y: INSET_MARGIN, width: insetWidth, height: insetHeight },
  };
}

function computeStackedLayout(viewport: Viewport): PrismLayout {
  const { width, height, labelFontSize: em, buttonAreas } = viewport;
  const insetHeight = clampValue(height * 0.36, em * 5.7, Math.min(em * 22, width * 0.6));

  function createLayout(left: number, bottom: number): PrismLayout {
    const y = bottom - insetHeight;
    const inset = { x: left, y, width: width - INSET_MARGIN - left, height: insetHeight };
    return { stage: { width, height: y }, inset };
  }

  const [buttons] = buttonAreas;
  if (buttons === undefined) {
    return createLayout(INSET_MARGIN, height - INSET_MARGIN);
  }
  const aboveButtons = createLayout(INSET_MARGIN, buttons.y - INSET_MARGIN / 2);
  const besideButtons = createLayout(2 * buttons.x + buttons.width, height - INSET_MARGIN);
  const hasSpareHeight = aboveButtons.stage.height >= width * MAX_FACE_FRACTION + 2 * PRISM_MARGIN;
  const isTooNarrow = besideButtons.inset.width < em * MIN_INSET_WIDTH_EM;
  return hasSpareHeight || isTooNarrow ? aboveButtons : besideButtons;
}

export function computePrismLayout(viewport: Viewport): PrismLayout {
  return viewport.width >= viewport.height * SIDE_INSET_ASPECT_RATIO
    ? computeSideLayout(viewport)
    : computeStackedLayout(viewport);
}

/** The base and the length of the faces stay fixed while `apexDeg` changes. */
export function computeStagePlacement(apexDeg: number, { width, height }: Size): PrismPlacement {
  const faceLength = Math.max(1, Math.min(height - 2 * PRISM_MARGIN, width * MAX_FACE_FRACTION));
  const baseY = (height + faceLength * 0.96) / 2;
  return { apex: { x: width * 0.47, y: baseY - faceLength * cosDeg(apexDeg / 2) }, faceLength };
}
