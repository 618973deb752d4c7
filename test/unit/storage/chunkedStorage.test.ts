import { createChunkedStorage } from '../../../src/api/storage/chunkedStorage';
import { readCollection, writeCollection } from '../../../src/api/storage/repository';
import { createMaterialMedium } from '../../../src/utils/materials/media';
import {
  MAX_CUSTOM_MATERIAL_COUNT,
  MAX_SETUP_COUNT,
} from '../../../src/utils/records/recordLimits';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  createBoundarySimulation,
  createCustomMaterial,
  createSetup,
} from '../../support/recordFactories';

const MAX_ROW_BYTE_COUNT = 2_000_000;

/** Like Android's database, the rows hold UTF-8 and cannot exceed 2 MB. */
function createDatabase() {
  const rows = createMemoryStorage();
  const storage = createChunkedStorage({
    ...rows,
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        expect(Buffer.byteLength(value)).toBeLessThan(MAX_ROW_BYTE_COUNT);
        rows.entries.set(key, Buffer.from(value).toString());
      }
    },
  });
  return { rows: rows.entries, storage };
}

function createLongIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(36, '0'));
}

const LARGEST_MATERIAL = createCustomMaterial({
  id: '0'.repeat(36),
  name: '🌈'.repeat(40),
  description: '🌈'.repeat(500),
  nD: 1.2345678901234567,
  cauchyB: 0.0000012345678901234567,
});

test('stores a short value in one row', async () => {
  const { rows, storage } = createDatabase();

  await storage.setItem('setups', 'text');

  expect([...rows]).toEqual([['setups', 'text']]);
});

test.each([
  ['one full chunk of 3-byte characters', '光'.repeat(600_000)],
  ['several chunks', '光'.repeat(1_300_000)],
  ['an emoji across the end of a chunk', `x${'🌈'.repeat(400_000)}`],
])('reads back %s', async (_description, value) => {
  const { storage } = createDatabase();

  await storage.setItem('setups', value);

  expect((await storage.getItem('setups')) === value).toBe(true);
});

test('a shorter value leaves none of the previous text', async () => {
  const { rows, storage } = createDatabase();
  await storage.setItem('setups', 'x'.repeat(1_300_000));

  await storage.setItem('setups', 'text');

  expect([...rows.values()].join('')).toBe('text');
});

test('a truncated first chunk is backed up together with the second', async () => {
  const { rows, storage } = createDatabase();
  rows.set('setups', '{"version":1,"data":[');
  rows.set('setups.chunk.1', 'second chunk');

  await readCollection(storage, 'setups');

  expect(rows.get('setups.backup.1')).toBe('{"version":1,"data":[second chunk');
});

test('holds 2,000 set-ups with the longest names and numbers', async () => {
  const { storage } = createDatabase();
  const medium = createMaterialMedium(LARGEST_MATERIAL);
  const simulation = createBoundarySimulation(medium, medium, 48.606626391690284);
  const setups = createLongIds(MAX_SETUP_COUNT).map(id =>
    createSetup({ id, name: LARGEST_MATERIAL.name }, simulation),
  );

  await writeCollection(storage, 'setups', setups);

  expect((await readCollection(storage, 'setups')).data).toEqual(setups);
});

test('holds 500 materials with the longest names and descriptions', async () => {
  const { storage } = createDatabase();
  const materials = createLongIds(MAX_CUSTOM_MATERIAL_COUNT).map(id => ({
    ...LARGEST_MATERIAL,
    id,
  }));

  await writeCollection(storage, 'customMaterials', materials);

  expect((await readCollection(storage, 'customMaterials')).data).toEqual(materials);
});
