import type { ProblemSource } from '../../../types/practice';
import { asinDeg } from '../../math/angles';
import { formatIndex } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { listRadiansMistakes, defineMistake, createInverseSineMistake } from '../numeric/mistakes';
import { createNumericTemplates } from '../numeric/numericTemplates';
import { describeWithIndex, SOLID_IDS } from '../problemMedia';

const createCriticalAngleMistake = defineMistake(
  'That is the critical angle',
  'It applies at the wall of the core. The question asks for the angle in the air, at the end of the fibre.',
);

const createInternalAngleMistake = defineMistake(
  'That is the angle inside the core',
  'The ray is also refracted as it enters the end of the fibre, so the angle in the air is larger.',
);

const createSquareRootMistake = defineMistake(
  'The square root is missing',
  'The difference of the squared indices is the square of the numerical aperture.',
);

const createSquaringMistake = defineMistake(
  'The indices were not squared',
  'Square each index before you subtract, and take the square root last.',
);

interface Fibre {
  description: string;
  values: { coreIndex: number; claddingIndex: number };
}

function pickFibre({ pickMedium, pickNumber }: ProblemSource): Fibre {
  const core = pickMedium(SOLID_IDS);
  const claddingIndex = roundToDecimals(core.refractiveIndex - pickNumber(0.02, 0.09, 0.01), 2);
  return {
    description: `An optical fibre has a core of ${describeWithIndex(core)} and a cladding of index ${formatIndex(claddingIndex)}.`,
    values: { coreIndex: core.refractiveIndex, claddingIndex },
  };
}

export const FIBRE_TEMPLATES = createNumericTemplates('fibre', {
  acceptanceAngle(source) {
    const { description, values } = pickFibre(source);
    const { coreIndex, claddingIndex } = values;
    const criticalAngleDeg = asinDeg(claddingIndex / coreIndex);
    const squaredAperture = coreIndex ** 2 - claddingIndex ** 2;
    return {
      question: source.pickItem([
        `${description} Find its acceptance angle in air, measured from the axis.`,
        `${description} Up to what angle from the axis can light enter from the air and still be guided?`,
      ]),
      hint: 'Find the numerical aperture from the two indices. In air, it is the sine of the acceptance angle.',
      unknownId: 'acceptanceDeg',
      values,
      mistakes: [
        createCriticalAngleMistake(criticalAngleDeg),
        createInternalAngleMistake(90 - criticalAngleDeg),
        createSquareRootMistake(asinDeg(squaredAperture)),
        createSquaringMistake(asinDeg(Math.sqrt(coreIndex - claddingIndex))),
        createInverseSineMistake(Math.sqrt(squaredAperture)),
        ...listRadiansMistakes(Math.asin(Math.sqrt(squaredAperture))),
      ],
    };
  },
  numericalAperture(source) {
    const { description, values } = pickFibre(source);
    const { coreIndex, claddingIndex } = values;
    return {
      question: source.pickItem([
        `${description} What is its numerical aperture?`,
        `${description} Find the numerical aperture that its data sheet should give.`,
      ]),
      hint: 'The numerical aperture depends only on the two indices. Square each one, subtract, then take the square root.',
      unknownId: 'numericalAperture',
      values,
      mistakes: [
        createSquareRootMistake(coreIndex ** 2 - claddingIndex ** 2),
        createSquaringMistake(Math.sqrt(coreIndex - claddingIndex)),
      ],
    };
  },
});
