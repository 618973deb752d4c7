import { validateCollection } from '../../../src/utils/records/validateCollection';
import storageVersion1 from '../../fixtures/storageVersion1.json';

const [BOUNDARY_SETUP] = storageVersion1.setups.data;

test.each([
  ['one option', { ...BOUNDARY_SETUP?.options, showWavefronts: undefined }],
  ['all its options', undefined],
])('a set-up without %s is kept', (_description, options) => {
  const result = validateCollection('setups', [{ ...BOUNDARY_SETUP, options }], 1);

  expect(result).toMatchObject({ data: [{ name: 'Demo 1', n2: 1.45 }], problem: null });
});

test('a material with only a name and an index gets defaults', () => {
  const createdAt = '2027-01-04T18:00:00.000Z';
  const material = { id: 'resin', name: 'Resin', nD: 1.56, createdAt };

  expect(validateCollection('customMaterials', [material], 1).data).toEqual([
    { ...material, cauchyB: 0.0042, category: 'Custom', description: '', updatedAt: createdAt },
  ]);
});

test('a missing setting gets its default and keeps the others', () => {
  expect(validateCollection('settings', { theme: 'dark' }, 1)).toMatchObject({
    data: { theme: 'dark', precision: 1, showLaunchFact: true },
    problem: null,
  });
});

test('an invalid setting gets its default and keeps the others', () => {
  expect(validateCollection('settings', { theme: 'dark', precision: 7 }, 1)).toMatchObject({
    data: { theme: 'dark', precision: 1 },
    problem: 'repaired',
  });
});
