import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import { FORMULA_TOPICS } from '../../../src/utils/formulas/formulaTopics';
import { findNearestMaterials } from '../../../src/utils/formulas/nearestMaterials';
import { searchFormulas } from '../../../src/utils/formulas/searchFormulas';

function findFormulaIds(query: string): string[] {
  return searchFormulas(query).flatMap(({ formulas }) => formulas.map(({ id }) => id));
}

test.each([
  ['fish', 'apparentDepth'],
  ['dioptre', 'lensPower'],
  [' Diopters ', 'lensPower'],
  ['fibers', 'fibre'],
  ["snell's", 'snell'],
  ['angle of refraction', 'snell'],
  ['lens maker', 'lensmaker'],
  ['total internal reflection', 'criticalAngle'],
])('a search for "%s" finds %s', (query, formulaId) => {
  expect(findFormulaIds(query)).toContain(formulaId);
});

test('an empty search lists every topic', () => {
  expect(searchFormulas('')).toEqual(FORMULA_TOPICS);
});

test('a search without a match leaves no topic', () => {
  expect(searchFormulas('zebra')).toEqual([]);
});

test.each([
  [1.5, 'crown-glass'],
  [1.51, 'crown-glass'],
  [1.33, 'water'],
  [1.31, 'ice'],
])('the material nearest to an index of %d is %s', (refractiveIndex, materialId) => {
  expect(findNearestMaterials(BUILT_IN_MATERIALS, refractiveIndex)[0]?.id).toBe(materialId);
});
