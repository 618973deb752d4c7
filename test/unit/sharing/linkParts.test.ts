import { createHash } from 'node:crypto';
import { importRecords } from '../../../src/store/records/importRecords';
import type { SharedRecords } from '../../../src/types/sharing';
import { createLinkParts } from '../../../src/utils/sharing/createLinks';
import { decodeLink } from '../../../src/utils/sharing/decodeLink';
import { pickAllRecords } from '../../../src/utils/sharing/sharedRecords';
import { createHydratedStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createCustomMaterial, createLargeData } from '../../support/recordFactories';

function createLinks(records: SharedRecords): string[] {
  const steps = createLinkParts(records);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value ?? [];
}

async function openLinks(links: string[]): Promise<SharedRecords> {
  const store = await createHydratedStore(createMemoryStorage());
  for (const result of links.map(decodeLink)) {
    await store.dispatch(importRecords(result.kind === 'valid' ? result.records : {}));
  }
  return pickAllRecords(store.getState());
}

test('a tenth of the maximum data fits one link', () => {
  expect(createLinks(createLargeData(0.1))).toHaveLength(1);
});

describe('the maximum data', () => {
  const records = createLargeData();
  const links = createLinks(records);

  test('arrives identical and in order', async () => {
    expect(await openLinks(links)).toEqual(records);
  });

  test('has numbered parts that each open alone', () => {
    expect(decodeLink(links[1] ?? '')).toMatchObject({
      kind: 'valid',
      part: { number: 2, count: links.length },
    });
  });
});

test('records that do not compress are divided further', async () => {
  const customMaterials = Array.from({ length: 200 }, (_, index) =>
    createCustomMaterial({
      id: `resin-${index}`,
      description: createHash('shake256', { outputLength: 375 })
        .update(`${index}`)
        .digest('base64'),
    }),
  );

  expect(await openLinks(createLinks({ customMaterials }))).toEqual({ customMaterials });
});
