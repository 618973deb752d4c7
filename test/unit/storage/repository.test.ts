import fc from 'fast-check';
import { readCollection } from '../../../src/api/storage/repository';
import { INITIAL_DATA } from '../../../src/utils/records/collections';
import { FORMULA_IDS } from '../../../src/utils/formulas/formulas';
import { createIndexMedium } from '../../../src/utils/materials/media';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  createBoundarySimulation,
  createPrismSimulation,
  createSetup,
} from '../../support/recordFactories';
import { createSeededStorage } from '../../support/seededStorage';

const {
  setups: version1Setups,
  calculations: version1Calculations,
  ...unchangedCollections
} = storageVersion1;
const UNCHANGED_NAMES = Object.keys(unchangedCollections) as (keyof typeof unchangedCollections)[];

test('loads every set-up of version 1', async () => {
  const storage = createMemoryStorage({ setups: JSON.stringify(version1Setups) });

  expect(await readCollection(storage, 'setups')).toMatchObject({
    data: [
      { name: 'Demo 1', n2: 1.45, incidenceDeg: 30 },
      { name: 'Resin prism', nD: 1.56, apexDeg: 60 },
      version1Setups.data[2],
    ],
    problem: null,
  });
});

test.each(UNCHANGED_NAMES)('loads the %s of version 1 unchanged', async name => {
  const storage = createMemoryStorage({ [name]: JSON.stringify(storageVersion1[name]) });

  expect(await readCollection(storage, name)).toEqual({
    data: storageVersion1[name].data,
    problem: null,
  });
});

test('an absent key gives an empty collection and no problem', async () => {
  expect(await readCollection(createMemoryStorage(), 'setups')).toEqual({
    data: [],
    problem: null,
  });
});

test('accepts any name, index and angle that the user can enter', async () => {
  const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' });
  const media = fc.double({ min: 1, max: 5, noNaN: true }).map(createIndexMedium);
  const angles = fc.double({ min: 0, max: 90, maxExcluded: true, noNaN: true });

  await fc.assert(
    fc.asyncProperty(names, media, media, angles, async (name, top, bottom, angleDeg) => {
      const setups = [
        createSetup({ id: 'lab', name }, createBoundarySimulation(top, bottom, angleDeg)),
        createSetup({ id: 'prism', name }, createPrismSimulation(top, angleDeg)),
      ];

      const result = await readCollection(createSeededStorage({ setups }), 'setups');

      expect(result).toEqual({ data: setups, problem: null });
    }),
  );
});

test.each(FORMULA_IDS.filter(formulaId => formulaId !== 'snell'))(
  'accepts a calculation of the formula %s',
  async formulaId => {
    const data = [{ ...version1Calculations.data[1], formulaId, solveFor: 'n1' }];
    const storage = createMemoryStorage({ calculations: JSON.stringify({ version: 1, data }) });

    expect((await readCollection(storage, 'calculations')).data).toEqual(data);
  },
);

describe.each(['{"version":1,"da', '', 'null', '{}', '[]', '7', '{"version":1,"data":7}'])(
  'the corrupt text %p',
  text => {
    test.each(['setups', 'settings'] as const)('resets %s', async name => {
      const result = await readCollection(createMemoryStorage({ [name]: text }), name);

      expect(result).toEqual({ data: INITIAL_DATA[name], problem: 'reset' });
    });

    test('is copied to a backup key', async () => {
      const storage = createMemoryStorage({ setups: text });

      await readCollection(storage, 'setups');

      expect(storage.entries.get('setups.backup.1')).toBe(text);
    });
  },
);

test('corruption is reported once', async () => {
  const storage = createMemoryStorage({ setups: '{' });
  await readCollection(storage, 'setups');

  expect((await readCollection(storage, 'setups')).problem).toBeNull();
});

test('a second backup keeps the first', async () => {
  const storage = createMemoryStorage({ setups: 'second', 'setups.backup.1': 'first' });

  await readCollection(storage, 'setups');

  expect(Object.fromEntries(storage.entries)).toMatchObject({
    'setups.backup.1': 'first',
    'setups.backup.2': 'second',
  });
});

test('text that already has a backup is not backed up again', async () => {
  const storage = createMemoryStorage({ setups: '{', 'setups.backup.1': '{' });

  await readCollection(storage, 'setups');

  expect([...storage.entries.keys()]).toEqual(['setups', 'setups.backup.1']);
});

test('corrupt text whose backup fails counts as unreadable', async () => {
  const storage = createMemoryStorage({ setups: '{' });
  storage.faults.failWrites = true;

  expect(await readCollection(storage, 'setups')).toEqual({ data: null, problem: 'unreadable' });
});

describe.each([
  ['null', null],
  ['a missing field', { ...createSetup({ id: 'other' }), n2: undefined }],
  ['a number as text', { ...createSetup({ id: 'other' }), n2: '1.5' }],
  ['an index below 1', { ...createSetup({ id: 'other' }), n2: 0 }],
  ['an unknown experiment', { ...createSetup({ id: 'other' }), experimentId: 'mirror' }],
  ['an invalid date', createSetup({ id: 'other', createdAt: 'never' })],
  ['a duplicate ID', createSetup({ name: 'Copy' })],
])('a list with %s', (_description, invalidRecord) => {
  const text = JSON.stringify({ version: 2, data: [createSetup(), invalidRecord] });

  test('keeps its valid records', async () => {
    const result = await readCollection(createMemoryStorage({ setups: text }), 'setups');

    expect(result).toEqual({ data: [createSetup()], problem: 'repaired' });
  });

  test('is copied to a backup key', async () => {
    const storage = createMemoryStorage({ setups: text });

    await readCollection(storage, 'setups');

    expect(storage.entries.get('setups.backup.1')).toBe(text);
  });
});
