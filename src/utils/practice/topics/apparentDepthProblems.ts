import { formatFixed } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { defineMistake, createInvertedIndexMistake } from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, LIQUID_IDS, SOLID_IDS, WATER_IDS } from '../problemMedia';

const createSwappedDepthsMistake = defineMistake(
  'The depths are swapped',
  'Seen from the air, things look nearer to the surface than they are, so the real depth is the larger one.',
);

const createShiftMistake = defineMistake(
  'That is the difference of the depths',
  'You found how far the image is raised. The question asks for a depth, measured down from the surface.',
);

export const APPARENT_DEPTH_TEMPLATES = createNumericTemplates('apparentDepth', {
  apparentDepth({ pickItem, pickMedium, pickNumber }) {
    const liquid = pickMedium(LIQUID_IDS);
    const { refractiveIndex } = liquid;
    const realDepth = pickNumber(8, 45);
    return {
      question: pickItem([
        `A coin lies under ${realDepth} cm of ${describeWithIndex(liquid)}. How deep does it appear to someone looking straight down?`,
        `A jar is filled to a depth of ${realDepth} cm with ${describeWithIndex(liquid)}. Seen from directly above, how far below the surface does its bottom seem to be?`,
      ]),
      hint: 'Rays bend away from the normal as they leave the liquid, so the bottom looks raised.',
      unknownId: 'apparentDepth',
      values: { refractiveIndex, realDepth },
      mistakes: [
        createSwappedDepthsMistake(realDepth * refractiveIndex),
        createShiftMistake(realDepth - realDepth / refractiveIndex),
      ],
    };
  },
  realDepth({ pickItem, pickMedium, pickNumber }) {
    const water = pickMedium(WATER_IDS);
    const { refractiveIndex } = water;
    const apparentDepth = pickNumber(12, 70, 2);
    return {
      question: pickItem([
        `A heron looks straight down into ${describeWithIndex(water)} and sees a fish that seems to be ${apparentDepth} cm below the surface. How deep is the fish really?`,
        `From directly above, a rock pool of ${describeWithIndex(water)} looks ${apparentDepth} cm deep. Find its real depth.`,
      ]),
      hint: 'You are given the apparent depth. Water is always deeper than it looks.',
      unknownId: 'realDepth',
      values: { refractiveIndex, apparentDepth },
      mistakes: [
        createSwappedDepthsMistake(apparentDepth / refractiveIndex),
        createShiftMistake(apparentDepth * (refractiveIndex - 1)),
      ],
    };
  },
  index({ pickItem, pickMedium, pickNumber }) {
    const realDepth = pickNumber(5, 12);
    const apparentDepth = roundToDecimals(realDepth / pickMedium(SOLID_IDS).refractiveIndex, 2);
    const apparentDepthText = `${formatFixed(apparentDepth, 2)} cm`;
    return {
      question: pickItem([
        `A clear block ${realDepth} cm thick rests on a newspaper. From above, the print seems to be ${apparentDepthText} below the top face. Find the block’s refractive index.`,
        `A travelling microscope is focused on the top of a slab ${realDepth} cm thick, then lowered by ${apparentDepthText} to focus on a mark underneath it. What is the slab’s refractive index?`,
      ]),
      hint: 'The thickness is the real depth, and the other distance is the apparent depth.',
      unknownId: 'refractiveIndex',
      values: { realDepth, apparentDepth },
      mistakes: [createInvertedIndexMistake(apparentDepth / realDepth)],
    };
  },
});
