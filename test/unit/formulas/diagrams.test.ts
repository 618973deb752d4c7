import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { Scene } from '../../../src/types/scene';
import type { Solution } from '../../../src/types/solution';
import { createExampleInputs } from '../../../src/utils/formulas/form/formValues';
import { FORMULA_IDS } from '../../../src/utils/formulas/formulas';
import { getResultQuantities } from '../../../src/utils/formulas/quantities';
import { solveFormula } from '../../../src/utils/formulas/solveFormula';
import { formatQuantityResult } from '../../../src/utils/formulas/valueText';
import { measureSegment } from '../../../src/utils/math/vectors';
import { RED_LINE } from '../../../src/utils/optics/spectrum';
import { filterAnswers } from '../../../src/utils/scene/answers';
import { createViewport } from '../../../src/utils/scene/viewport';
import { getSceneElement } from '../../support/sceneElements';
import { solveProblem, type Problem } from './problems';

/** The diagram's size on a phone 320 wide. */
const VIEWPORT = createViewport({ width: 294, height: 196 }, 'standard');

function buildSolutionScene(solution: Solution | null): Scene {
  if (solution?.diagram === undefined) {
    throw new Error(`No diagram for the results ${JSON.stringify(solution?.results)}`);
  }
  return solution.diagram.buildScene(VIEWPORT);
}

function buildDiagramScene(...problem: Problem): Scene {
  return buildSolutionScene(solveProblem(...problem));
}

function measureRay({ rays }: Scene, id: string): ReturnType<typeof measureSegment> {
  return measureSegment(getSceneElement(rays, id));
}

function getLabelTexts({ labels }: Scene): string[] {
  return labels.map(label => label.text);
}

describe.each(FORMULA_IDS)('the diagram of the %s example', id => {
  const inputs = createExampleInputs(id);
  const solution = solveFormula(inputs);
  const [result = ''] = getResultQuantities(inputs).map(quantity =>
    formatQuantityResult(quantity, solution),
  );

  test('frames the main result, with the unit and precision of the form', () => {
    const framedLabels = buildSolutionScene(solution).labels.filter(
      ({ variant }) => variant === 'banner',
    );

    expect(framedLabels).toMatchObject([{ text: expect.stringContaining(`= ${result}`) }]);
  });

  test('hides the main result with the answers', () => {
    const scene = filterAnswers(buildSolutionScene(solution), 'rays');

    expect(getLabelTexts(scene).join()).not.toContain(result);
  });
});

test('a question keeps the refracted ray’s angle when it is given', () => {
  const scene = buildDiagramScene('snell', 'n2', { n1: 1, theta1: 45, theta2: 30 });

  expect(getLabelTexts(filterAnswers(scene, 'question'))).toContain('θ₂ = 30°');
});

test('depths in meters are labeled in meters', () => {
  const values = { refractiveIndex: 1.5, realDepth: 12 };
  const scene = buildDiagramScene('apparentDepth', 'apparentDepth', values, { lengthUnit: 'm' });

  expect(getLabelTexts(scene).join()).toMatch(/8\.000 m.*= 12 m/);
});

test('vacuum and air each have their own name', () => {
  const media = { n1: getBuiltInMedium('vacuum'), n2: getBuiltInMedium('air') };
  const inputs = { ...createExampleInputs('snell'), values: { n1: 1, theta1: 30, n2: 1 }, media };

  expect(getLabelTexts(buildSolutionScene(solveFormula(inputs)))).toEqual(
    expect.arrayContaining(['n₁ = 1.000 · Vacuum', 'n₂ = 1.000 · Air']),
  );
});

test('an angle from the surface is marked from the surface', () => {
  const values = { n1: 1, theta1: 20, n2: 1.5 };
  const { arcs } = buildDiagramScene('snell', 'theta2', values, { angleReference: 'surface' });

  expect(getSceneElement(arcs, 'theta1').sweepDeg).toBeCloseTo(20);
});

test('a fibre’s ray enters at the acceptance angle itself', () => {
  const scene = buildDiagramScene('fibre', 'acceptanceDeg', {
    coreIndex: 1.48,
    claddingIndex: 1.46,
  });

  expect(measureRay(scene, 'light-0').headingDeg).toBeCloseTo(14.03, 2);
});

test('a fibre’s steepest ray is reflected to the edge of the diagram', () => {
  const values = { coreIndex: 5, claddingIndex: 1, ambientIndex: 5 };
  const { rays } = buildDiagramScene('fibre', 'acceptanceDeg', values);

  expect(rays.at(-1)?.end.x).toBeGreaterThan(VIEWPORT.width);
});

// asin(1.5 · sin 60° / 1.333) = 77.04°.
test('a ray bends away from the normal in a block of lower index than its surroundings', () => {
  const values = { n1: 1.5, n2: 1.333, theta1: 60, slabThickness: 1e9 };
  const scene = buildDiagramScene('slab', 'lateralShift', values);

  expect(measureRay(scene, 'light-inner-0').headingDeg).toBeCloseTo(90 - 77.04, 1);
});

test.each<[Problem, number]>([
  [['apparentDepth', 'apparentDepth', { refractiveIndex: 1, observerIndex: 2, realDepth: 5 }], 2],
  [['layeredDepth', 'apparentDepth', { n1: 2, depth1: 4, n2: 1.5, depth2: 6 }], 0.6],
])('the image of %j is drawn at %d times the real depth', (problem, expectedRatio) => {
  const { markers, rays } = buildDiagramScene(...problem);
  const surfaceY = getSceneElement(rays, 'air-0-0').start.y;
  const measureDepth = (id: string): number => getSceneElement(markers, id).center.y - surfaceY;

  expect(measureDepth('coinImage') / measureDepth('coin')).toBeCloseTo(expectedRatio, 4);
});

test('a ray that grazes the first face of a 60° prism of index 1.5 leaves at 27.92°', () => {
  const values = { refractiveIndex: 1.5, apexDeg: 60, entryDeg: 90 };
  const { arcs } = buildDiagramScene('prism', 'exitDeg', values);

  expect(getSceneElement(arcs, 'exitDeg').sweepDeg).toBeCloseTo(27.92, 2);
});

test('a ray at the critical angle leaves a prism along its second face', () => {
  const scene = buildDiagramScene('prism', 'exitDeg', {
    refractiveIndex: 2,
    apexDeg: 30,
    entryDeg: 0,
  });
  const { start } = getSceneElement(scene.rays, 'exit');

  expect([start, measureRay(scene, 'exit').headingDeg]).toEqual([
    getSceneElement(scene.rays, 'segment0').end,
    expect.closeTo(75),
  ]);
});

test.each([
  [1.5, 8.48],
  [1, -15.94],
])(
  'a 60° prism of index %d under water has a deviation arc of %d°',
  (refractiveIndex, expectedDeg) => {
    const values = { apexDeg: 60, refractiveIndex, ambientIndex: 1.333 };
    const { arcs } = buildDiagramScene('minimumDeviation', 'deviationDeg', values);

    expect(getSceneElement(arcs, 'deviationDeg').sweepDeg).toBeCloseTo(expectedDeg, 1);
  },
);

test('light in an index of 2 is drawn half as far as in a vacuum', () => {
  const scene = buildDiagramScene('lightSpeed', 'lightSpeed', { refractiveIndex: 2 });

  expect(measureRay(scene, 'lane1').length / measureRay(scene, 'lane0').length).toBeCloseTo(0.5);
});

test('a travel time is compared with that in a vacuum', () => {
  const scene = buildDiagramScene('travelTime', 'travelTime', {
    refractiveIndex: 1.5,
    pathLength: 3,
  });

  expect(getLabelTexts(scene)).toEqual([
    '10.01 ns',
    expect.stringContaining('Vacuum'),
    't = 15.01 ns',
    'n = 1.500',
    'L = 3 m',
  ]);
});

test('crests in air are 1.5 times as far apart as in an index of 1.5', () => {
  const { rays } = buildDiagramScene('wavelength', 'wavelength1Nm', {
    n1: 1,
    n2: 1.5,
    wavelength2Nm: 400,
  });
  const measureSpacing = (laneId: string): number =>
    getSceneElement(rays, `${laneId}-crest1`).start.x - getSceneElement(rays, laneId).start.x;

  expect(measureSpacing('lane0') / measureSpacing('lane1')).toBeCloseTo(1.5);
});

test('infrared is not drawn as red', () => {
  const { rays } = buildDiagramScene('wavelength', 'wavelength2Nm', {
    n1: 1,
    n2: 1.5,
    wavelength1Nm: 1550,
  });

  expect(getSceneElement(rays, 'lane0').color).not.toBe(RED_LINE.color);
});

test('the diagram of two colors names the one that is totally reflected', () => {
  const values = { theta1: 41, redIndex: 1.5, violetIndex: 1.55 };
  const scene = buildDiagramScene('twoWavelengthRefraction', null, values, { direction: 'outOf' });

  expect(getLabelTexts(scene)).toEqual(
    expect.arrayContaining(['red = 79.77°', 'violet reflected']),
  );
});

test.each<[string, Problem]>([
  ['a ray that does not exist', ['snell', 'theta1', { n1: 1, n2: 1.5, theta2: 60 }]],
  ['an index below 1', ['snell', 'n2', { n1: 1, theta1: 10, theta2: 40 }]],
])('there is no diagram of %s', (_name, problem) => {
  expect(solveProblem(...problem).diagram).toBeUndefined();
});
