import type { Solution } from '../../../src/types/solution';
import textbookCases from '../../fixtures/textbookCases.json';
import { solveProblem } from './problems';

type CaseInputs = (typeof textbookCases)[number]['inputs'];
type Answers = Record<string, number | undefined>;

function getResults(
  formulaId: Parameters<typeof solveProblem>[0],
  solveFor: string | null | undefined,
  values: Answers,
  choices?: Record<string, string>,
): Solution['results'] {
  const entries = Object.entries(values).filter(
    (entry): entry is [string, number] => entry[1] !== undefined,
  );
  return solveProblem(formulaId, solveFor ?? null, Object.fromEntries(entries), choices).results;
}

const SECONDS = { timeUnit: 's' };

/** Enters each kind of problem as a student would, and names the results as the fixture does. */
const SOLVERS: Record<string, (inputs: CaseInputs) => Answers> = {
  speed({ refractiveIndex }) {
    const { lightSpeed = NaN } = getResults('lightSpeed', 'lightSpeed', { refractiveIndex });
    return { speedMPerS: lightSpeed * 1e8 };
  },
  indexFromSpeed: ({ speedMPerS = NaN }) =>
    getResults('lightSpeed', 'refractiveIndex', { lightSpeed: speedMPerS / 1e8 }),
  travelTime({ refractiveIndex, distanceM: pathLength }) {
    const results = getResults(
      'travelTime',
      'travelTime',
      { refractiveIndex, pathLength },
      SECONDS,
    );
    return { timeS: results.travelTime };
  },
  travelDistance({ refractiveIndex, timeS: travelTime }) {
    const results = getResults(
      'travelTime',
      'pathLength',
      { refractiveIndex, travelTime },
      SECONDS,
    );
    return { distanceM: results.pathLength };
  },
  wavelengthRatio({ n1, n2 }) {
    const results = getResults('wavelength', 'wavelength2Nm', { n1, n2, wavelength1Nm: 1 });
    return { wavelengthRatio: results.wavelength2Nm };
  },
  indexFromWavelength({ wavelengthRatio: wavelength2Nm }) {
    const results = getResults('wavelength', 'n2', { n1: 1, wavelength1Nm: 1, wavelength2Nm });
    return { refractiveIndex: results.n2 };
  },
  snell({ n1, n2, theta1Deg: theta1, theta2Deg: theta2, solveFor }) {
    const results = getResults('snell', solveFor, { n1, n2, theta1, theta2 });
    return { n2: results.n2, theta2Deg: results.theta2 };
  },
  snellFromSurface({ n1, n2, surfaceAngleDeg: theta1 }) {
    const results = getResults(
      'snell',
      'theta2',
      { n1, n2, theta1 },
      { angleReference: 'surface' },
    );
    return { theta2Deg: results.theta2FromNormal, reflectionDeg: results.theta1FromNormal };
  },
  criticalAngle({ n1, n2 }) {
    const results = getResults('criticalAngle', 'criticalAngleDeg', { n1, n2 });
    return {
      criticalDeg: results.criticalAngleDeg,
      criticalFromSurfaceDeg: results.fromSurfaceDeg,
    };
  },
  indexFromCriticalAngle: ({ n2, criticalDeg }) =>
    getResults('criticalAngle', 'n1', { n2, criticalAngleDeg: criticalDeg }),
  twoColour({ theta1Deg: theta1, rays = [] }) {
    const [redIndex, violetIndex] = rays.map(({ n1, n2 }) => Math.max(n1, n2));
    const direction = rays[0]?.n1 === 1 ? 'into' : 'outOf';
    const values = { theta1, redIndex, violetIndex };
    const results = getResults('twoWavelengthRefraction', null, values, { direction });
    return {
      ...results,
      firstTheta2Deg: results.redAngleDeg,
      secondTheta2Deg: results.violetAngleDeg,
    };
  },
  prism: ({ refractiveIndex, apexDeg, entryDeg }) =>
    getResults('prism', 'exitDeg', { refractiveIndex, apexDeg, entryDeg }),
  minimumDeviation({ refractiveIndex, apexDeg, ambientIndex }) {
    const values = { refractiveIndex, apexDeg, ambientIndex };
    const results = getResults('minimumDeviation', 'deviationDeg', values);
    return { minimumDeviationDeg: results.deviationDeg };
  },
  indexFromMinimumDeviation: ({ apexDeg, minimumDeviationDeg: deviationDeg }) =>
    getResults('minimumDeviation', 'refractiveIndex', { apexDeg, deviationDeg }),
  brewster: ({ n1, n2 }) => ({
    brewsterDeg: getResults('brewster', 'brewsterAngleDeg', { n1, n2 }).brewsterAngleDeg,
  }),
  indexFromBrewster: ({ n1, brewsterDeg }) =>
    getResults('brewster', 'n2', { n1, brewsterAngleDeg: brewsterDeg }),
  apparentDepth({ refractiveIndex, realDepthCm, apparentDepthCm, solveFor }) {
    const values = { refractiveIndex, realDepth: realDepthCm, apparentDepth: apparentDepthCm };
    const results = getResults('apparentDepth', solveFor, values);
    return { ...results, apparentDepthCm: results.apparentDepth };
  },
  fibreAcceptance: ({ coreIndex, claddingIndex }) =>
    getResults('fibre', 'acceptanceDeg', { coreIndex, claddingIndex }),
  slab: ({ n1, n2, theta1Deg: theta1, thicknessCm: slabThickness }) => ({
    lateralShiftCm: getResults('slab', 'lateralShift', { n1, n2, theta1, slabThickness })
      .lateralShift,
  }),
};

test.each(textbookCases)(
  '$id gives the published answer',
  ({ kind, inputs, expected, tolerance }) => {
    const answers = SOLVERS[kind]?.(inputs);

    for (const [name, expectedValue] of Object.entries(expected)) {
      expect(Math.abs((answers?.[name] ?? NaN) - expectedValue)).toBeLessThanOrEqual(tolerance);
    }
  },
);
