// With the mean m and the half difference h of the entry and exit angles, Snell's law at both faces
// gives n² = a²·cos² h + b²·sin² h, where a = sin m / sin(A/2) and b = cos m / cos(A/2).
import type { KnownValues, Solver } from '../../../../types/formula';
import type { Solution, SolutionNotice } from '../../../../types/solution';
import { asinDeg, cosDeg, sinDeg } from '../../../math/angles';
import { clampValue } from '../../../math/rounding';
import { computeMinimumDeviation } from '../../../optics/prism';
import { AIR_INDEX } from '../../../optics/snell';
import { isSameResult, removeAngleNoise } from '../../intermediateValues';
import { createIndeterminateSolution, createNoSolution } from '../../solutions';
import { addTerm, createStep, formatTex, substituteValues } from '../../steps';
import { formatResult } from '../../valueText';

type KnownId = 'refractiveIndex' | 'apexDeg' | 'deviationDeg';

const TWO_ENTRIES_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'Two solutions',
  message:
    'Light paths are reversible, so a ray that enters at either angle leaves at the other. The diagram shows the first.',
};

const MINIMUM_NOTICE: SolutionNotice = {
  tone: 'info',
  title: 'This is the minimum deviation',
  message: 'The ray crosses the prism symmetrically, so only one entry angle gives it.',
};

function createUnreachableDeviation(message: string): Solution {
  return createNoSolution('No ray has this deviation', message);
}

function solveWithoutBending({ deviationDeg }: KnownValues<KnownId>): Solution {
  const message = 'A prism of index 1 does not bend light.';
  return deviationDeg === 0
    ? createIndeterminateSolution('Any entry angle fits', message)
    : createUnreachableDeviation(message);
}

export const solveEntryFromDeviation: Solver<KnownId> = (values, context) => {
  const { refractiveIndex, apexDeg, deviationDeg } = values;
  const { roundValue, markUnknown } = context;
  if (refractiveIndex === AIR_INDEX) {
    return solveWithoutBending(values);
  }
  const minimum = computeMinimumDeviation(refractiveIndex, apexDeg);
  if (minimum.kind === 'totalInternalReflection') {
    return createUnreachableDeviation('Every ray is totally reflected at the second face.');
  }
  const meanDeg = (apexDeg + deviationDeg) / 2;
  const mean = substituteValues(formatTex`\frac{A + δ}{2}`, context);
  if (isSameResult(deviationDeg, minimum.deviationDeg) && meanDeg <= 90) {
    const steps = [createStep('Solve', 'θ_{in}', mean, markUnknown(meanDeg))];
    return { kind: 'solved', results: { entryDeg: meanDeg }, steps, notice: MINIMUM_NOTICE };
  }
  if (deviationDeg < minimum.deviationDeg) {
    return createUnreachableDeviation(
      `This prism turns every ray by at least ${formatResult(minimum.deviationDeg, '°')}.`,
    );
  }

  const sineRatio = roundValue(sinDeg(meanDeg) / sinDeg(apexDeg / 2));
  const cosineRatio = roundValue(cosDeg(meanDeg) / cosDeg(apexDeg / 2));
  const squaredSine = (sineRatio ** 2 - refractiveIndex ** 2) / (sineRatio ** 2 - cosineRatio ** 2);
  const halfDifferenceDeg = roundValue(asinDeg(Math.sqrt(clampValue(squaredSine, 0, 1))));
  const smallerDeg = removeAngleNoise(meanDeg - halfDifferenceDeg);
  const largerDeg = removeAngleNoise(meanDeg + halfDifferenceDeg);
  if (largerDeg > 90) {
    return createUnreachableDeviation('Even a ray that grazes a face is turned by less.');
  }

  const ratio = substituteValues(
    formatTex`\frac{a^2 − n^2}{a^2 − b^2}`,
    addTerm(addTerm(context, 'a', sineRatio), 'b', cosineRatio),
  );
  const steps = [
    createStep('Mean', formatTex`θ_m = \frac{A + δ}{2}`, mean, formatTex`${meanDeg}°`),
    createStep('Sines', formatTex`a = \frac{\sin ${meanDeg}°}{\sin(${apexDeg}°/2)} = ${sineRatio}`),
    createStep(
      'Cosines',
      formatTex`b = \frac{\cos ${meanDeg}°}{\cos(${apexDeg}°/2)} = ${cosineRatio}`,
    ),
    createStep('Formula', formatTex`θ_{in} = θ_m ± \sin^{-1}\sqrt{\frac{a^2 − n^2}{a^2 − b^2}}`),
    createStep('Substitute', formatTex`\sin^{-1}\sqrt{${ratio}} = ${halfDifferenceDeg}°`),
    createStep('Either', formatTex`${meanDeg}° − ${halfDifferenceDeg}°`, markUnknown(smallerDeg)),
    createStep('Or', formatTex`${meanDeg}° + ${halfDifferenceDeg}°`, markUnknown(largerDeg)),
  ];
  return {
    kind: 'solved',
    results: { entryDeg: smallerDeg },
    alternativeResults: { entryDeg: largerDeg },
    steps,
    notice: TWO_ENTRIES_NOTICE,
  };
};
