import fc from 'fast-check';
import { FACTS } from '../../../src/api/facts';
import { chooseFact } from '../../../src/utils/lessons/facts/chooseFact';

const FACT_IDS = FACTS.map(fact => fact.id);
const factId = fc.constantFrom(...FACT_IDS);
const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

test('never chooses the opening or the last fact of the previous launch', () => {
  fc.assert(
    fc.property(factId, factId, randomValue, (openingId, lastId, random) => {
      expect([openingId, lastId]).not.toContain(chooseFact(FACTS, [openingId, lastId], random).id);
    }),
  );
});

test('can choose any fact on the first launch', () => {
  const chosenIds = FACTS.map(
    (_, index) => chooseFact(FACTS, [null, null], (index + 0.5) / FACTS.length).id,
  );

  expect(chosenIds).toEqual(FACT_IDS);
});

test('chooses the only fact that has not been seen', () => {
  expect(chooseFact(FACTS, FACT_IDS.slice(0, -1), 0).id).toBe(FACT_IDS.at(-1));
});

test('chooses the fact seen longest ago when all have been seen', () => {
  expect(chooseFact(FACTS, FACT_IDS, 0.9).id).toBe(FACT_IDS[0]);
});
