import type { Scene } from '../../../src/types/scene';
import { convertToDrawing } from '../../../src/utils/simulations/registry/figures';
import { createExampleInputs } from '../../../src/utils/formulas/form/formValues';
import { FORMULAS } from '../../../src/utils/formulas/formulas';
import { solveFormula } from '../../../src/utils/formulas/solveFormula';
import { measureSegment } from '../../../src/utils/math/vectors';
import { createViewport } from '../../../src/utils/scene/viewport';
import { getSceneElement } from '../../support/sceneElements';
import { solveProblem } from './problems';

type Problem = Parameters<typeof solveProblem>;

/** The diagram's size on a phone 320 wide. */
const VIEWPORT = createViewport({ width: 294, height: 156 }, 'standard');

function buildDiagramScene(...problem: Problem): Scene {
  const { diagram } = solveProblem(...problem);
  if (diagram === undefined) {
    throw new Error(`No diagram for ${JSON.stringify(problem)}`);
  }
  return convertToDrawing(diagram).buildScene(VIEWPORT);
}

function measureRay({ rays }: Scene, id: string): ReturnType<typeof measureSegment> {
  return measureSegment(getSceneElement(rays, id));
}

function getLabelTexts({ labels }: Scene): string[] {
  return labels.map(label => label.text);
}

test.each(Object.values(FORMULAS))('the example of $id has a diagram', ({ id }) => {
  expect(solveFormula(createExampleInputs(id))?.diagram).toBeDefined();
});

test('light in an index of 2 is drawn half as far as in a vacuum', () => {
  const scene = buildDiagramScene('lightSpeed', 'lightSpeed', { refractiveIndex: 2 });

  expect(measureRay(scene, 'lane1').length / measureRay(scene, 'lane0').length).toBeCloseTo(0.5);
});

test('a travel time is compared with that in a vacuum', () => {
  const scene = buildDiagramScene('travelTime', 'travelTime', {
    refractiveIndex: 1.5,
    pathLength: 3,
  });

  expect(getLabelTexts(scene)).toEqual(['10.01 ns', 'Vacuum', '15.01 ns', 'n = 1.500']);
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

test('the diagram of two colors names the one that is totally reflected', () => {
  const values = { theta1: 41, redIndex: 1.5, violetIndex: 1.55 };
  const scene = buildDiagramScene('twoWavelengthRefraction', null, values, { direction: 'outOf' });

  expect(getLabelTexts(scene)).toEqual(expect.arrayContaining(['red 79.77°', 'violet reflected']));
});

test('a 60° prism of index 1.5 under water is drawn with a deviation of 8.48°', () => {
  const values = { apexDeg: 60, refractiveIndex: 1.5, ambientIndex: 1.333 };
  const { rays } = buildDiagramScene('minimumDeviation', 'deviationDeg', values);
  const headingsDeg = rays.map(ray => measureSegment(ray).headingDeg);

  expect(Math.max(...headingsDeg) - Math.min(...headingsDeg)).toBeCloseTo(8.48, 1);
});

test('the diagram for an index solved from a critical angle shows a ray along the boundary', () => {
  for (let criticalAngleDeg = 20; criticalAngleDeg < 90; criticalAngleDeg++) {
    const { diagram } = solveProblem('criticalAngle', 'n1', { n2: 1, criticalAngleDeg });

    expect(diagram && convertToDrawing(diagram).description).toContain('to 90 degrees');
  }
});

test('a diagram names a solved index as the result shows it', () => {
  const { diagram } = solveProblem('snell', 'n1', { theta1: 30, n2: 1, theta2: 48.59 });

  expect(diagram).toMatchObject({ inputs: { media: { top: { name: 'n = 1.500' } } } });
});

test.each<[string, Problem]>([
  [
    'a prism of air under water',
    ['minimumDeviation', 'deviationDeg', { apexDeg: 60, refractiveIndex: 1, ambientIndex: 1.333 }],
  ],
  ['an index below 1', ['snell', 'n2', { n1: 1, theta1: 10, theta2: 40 }]],
  [
    'an angle beyond the limit of the canvas',
    ['slab', null, { n1: 1, n2: 1.5, theta1: 89.95, slabThickness: 1 }],
  ],
])('there is no diagram of %s', (_name, problem) => {
  expect(solveProblem(...problem).diagram).toBeUndefined();
});
