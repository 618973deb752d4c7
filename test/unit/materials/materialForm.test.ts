import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import {
  CAUCHY_B_RANGE,
  createMaterialFormValues,
  materialFormSchema,
  parseMaterialForm,
} from '../../../src/utils/materials/materialForm';
import { createCustomMaterial } from '../../support/recordFactories';

const VALID_VALUES = { name: 'Test resin', nD: '1.56', cauchyB: '', description: '' };

test.each([
  ['a name of 40 emoji', { name: '💎'.repeat(40) }],
  ['an index of 1', { nD: '1' }],
  ['an index of 5', { nD: '5' }],
  ['a B of only spaces', { cauchyB: '  ' }],
  ['a description of 500 emoji', { description: '💎'.repeat(500) }],
])('accepts %s', (_description, values) => {
  expect(materialFormSchema.isValidSync({ ...VALID_VALUES, ...values })).toBe(true);
});

test.each([
  ['a name of zero-width characters', { name: '\u200B\u200D' }, 'Enter a name'],
  ['a name of 41 emoji', { name: '💎'.repeat(41) }, 'Use 40 characters or fewer'],
  ['a name with 40,000 spaces', { name: `1${' '.repeat(40_000)}x` }, 'Use 40 characters or fewer'],
  ['an index below 1', { nD: '0.8' }, 'n\u00A0≥\u00A01 for real media'],
  ['an index above 5', { nD: '5.01' }, 'Index must be from 1 to 5'],
  ['a B that is not a number', { cauchyB: 'abc' }, 'Enter a number'],
  ['a negative B', { cauchyB: '-0.001' }, 'B must be from 0 to 0.2'],
  ['a B given in nm²', { cauchyB: '4200' }, 'B must be from 0 to 0.2'],
  ['a long description', { description: 'a'.repeat(501) }, 'Use 500 characters or fewer'],
])('rejects %s', (_description, values, expectedMessage) => {
  expect(() => materialFormSchema.validateSync({ ...VALID_VALUES, ...values })).toThrow(
    expectedMessage,
  );
});

test('trims text and reads decimal commas', () => {
  const values = { name: ' Resin ', nD: '1,56', cauchyB: ',01', description: ' Clear\n' };

  expect(parseMaterialForm(values)).toEqual({
    name: 'Resin',
    nD: 1.56,
    cauchyB: 0.01,
    description: 'Clear',
  });
});

test.each([
  ['', 0.0042],
  ['0', 0],
])('a B of %p is stored as %p', (cauchyB, expectedB) => {
  expect(parseMaterialForm({ ...VALID_VALUES, cauchyB }).cauchyB).toBe(expectedB);
});

test('a blank B of a gas-like index is stored as 0', () => {
  expect(parseMaterialForm({ ...VALID_VALUES, nD: '1.0003' }).cauchyB).toBe(0);
});

test('the B of glass is shown for editing where it is not the default', () => {
  const material = createCustomMaterial({ nD: 1.0003, cauchyB: 0.0042 });

  expect(createMaterialFormValues(material).cauchyB).toBe('0.0042');
});

test('a very small B is shown for editing without an exponent', () => {
  expect(createMaterialFormValues(createCustomMaterial({ cauchyB: 1e-7 })).cauchyB).toBe(
    '0.0000001',
  );
});

test('the range of B includes every built-in material', () => {
  const highestB = Math.max(...BUILT_IN_MATERIALS.map(material => material.cauchyB));

  expect(highestB).toBeLessThanOrEqual(CAUCHY_B_RANGE.max);
});
