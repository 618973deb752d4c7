import { asinDeg, sinDeg } from '../../math/angles';
import { formatAngle } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { computeMinimumDeviation } from '../../optics/prism';
import { AIR_INDEX } from '../../optics/snell';
import {
  listRadiansMistakes,
  defineMistake,
  createInvertedIndexMistake,
  createInverseSineMistake,
} from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, SOLID_IDS } from '../problemMedia';

const createThinPrismMistake = defineMistake(
  'That is the thin-prism formula',
  'δ = (n − 1)·A holds only for an apex of a few degrees. This prism needs the sines.',
);

const createEntryAngleMistake = defineMistake(
  'That is the entry angle',
  'You are one step short. The ray is bent equally at both faces, and the deviation is the sum of the two bends.',
);

const createSingleFaceMistake = defineMistake(
  'That is the bend at one face',
  'The ray is bent again, by the same amount, when it leaves the prism.',
);

const createHalvingMistake = defineMistake(
  'The angles were not halved',
  'Each face takes half of the apex angle and half of the deviation. The halves are inside the sines, so they do not cancel.',
);

export const MINIMUM_DEVIATION_TEMPLATES = createNumericTemplates('minimumDeviation', {
  deviation({ pickItem, pickMedium, pickNumber }) {
    const medium = pickMedium(SOLID_IDS);
    const { refractiveIndex } = medium;
    const apexDeg = pickNumber(30, 60, 5);
    const entryDeg = asinDeg(refractiveIndex * sinDeg(apexDeg / 2));
    return {
      question: pickItem([
        `A prism of ${describeWithIndex(medium)} has an apex angle of ${apexDeg}°. Find its angle of minimum deviation in air.`,
        `Sodium light passes symmetrically through a prism of ${describeWithIndex(medium)} whose faces meet at ${apexDeg}°. Through what angle is the ray turned in all?`,
      ]),
      hint: 'Inside the prism, the ray meets each face at half the apex angle. Use Snell’s law to find the angle outside, then add the bends at both faces.',
      unknownId: 'deviationDeg',
      values: { refractiveIndex, apexDeg, ambientIndex: AIR_INDEX },
      mistakes: [
        createThinPrismMistake((refractiveIndex - 1) * apexDeg),
        createInverseSineMistake(sinDeg(entryDeg)),
        createEntryAngleMistake(entryDeg),
        createSingleFaceMistake(entryDeg - apexDeg / 2),
        ...listRadiansMistakes(2 * Math.asin(refractiveIndex * Math.sin(apexDeg / 2)) - apexDeg),
      ],
    };
  },
  index({ pickItem, pickMedium, pickNumber }) {
    const apexDeg = pickNumber(30, 60, 5);
    const minimum = computeMinimumDeviation(pickMedium(SOLID_IDS).refractiveIndex, apexDeg);
    if (minimum.kind !== 'exited') {
      return null;
    }
    const deviationDeg = roundToDecimals(minimum.deviationDeg, 1);
    const deviation = formatAngle(deviationDeg, 1);
    const sumDeg = apexDeg + deviationDeg;
    return {
      question: pickItem([
        `On a spectrometer, a prism with an apex angle of ${apexDeg}° gives a minimum deviation of ${deviation}. Find its refractive index.`,
        `A student slowly turns a prism with an apex angle of ${apexDeg}° in a beam. The least that the beam is bent is ${deviation}. What is the prism’s refractive index?`,
      ]),
      hint: 'At minimum deviation, the angle outside each face is (A + δ)/2 and the angle inside is A/2. Apply Snell’s law to one face.',
      unknownId: 'refractiveIndex',
      values: { deviationDeg, apexDeg, ambientIndex: AIR_INDEX },
      mistakes: [
        createThinPrismMistake(sumDeg / apexDeg),
        createHalvingMistake(sinDeg(sumDeg) / sinDeg(apexDeg)),
        createInvertedIndexMistake(sinDeg(apexDeg / 2) / sinDeg(sumDeg / 2)),
        ...listRadiansMistakes(Math.sin(sumDeg / 2) / Math.sin(apexDeg / 2)),
      ],
    };
  },
});
