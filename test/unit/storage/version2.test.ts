import { COLLECTION_NAMES } from '../../../src/utils/records/collections';
import { createLink } from '../../../src/utils/sharing/createLinks';
import { decodeLink } from '../../../src/utils/sharing/decodeLink';
import { pickAllRecords } from '../../../src/utils/sharing/sharedRecords';
import linksVersion2 from '../../fixtures/linksVersion2.json';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import storageVersion2 from '../../fixtures/storageVersion2.json';
import { createHydratedStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';

const { settings, ...records } = Object.fromEntries(
  Object.entries(storageVersion2).map(([name, { data }]) => [name, data]),
);

async function loadFixture(fixture: object) {
  const entries = Object.entries(fixture).map(([name, value]) => [name, JSON.stringify(value)]);
  const store = await createHydratedStore(createMemoryStorage(Object.fromEntries(entries)));
  return store.getState();
}

test('the fixture has every collection', () => {
  expect(Object.keys(storageVersion2).sort()).toEqual([...COLLECTION_NAMES].sort());
});

test('the stored data of version 2 loads whole', async () => {
  expect(await loadFixture(storageVersion2)).toMatchObject({ ...records, settings });
});

test('the link of a set-up opens', () => {
  expect(decodeLink(linksVersion2.firstSetup)).toMatchObject({
    records: { setups: [storageVersion2.setups.data[0]], customMaterials: records.customMaterials },
  });
});

test('a numbered part with every kind of record opens', () => {
  expect(decodeLink(linksVersion2.allRecordsAsPart2Of3)).toMatchObject({
    records,
    part: { number: 2, count: 3 },
  });
});

test('records that were migrated from version 1 can be sent', async () => {
  const migratedRecords = pickAllRecords(await loadFixture(storageVersion1));

  expect(decodeLink(createLink(migratedRecords) ?? '')).toMatchObject({ records: migratedRecords });
});
