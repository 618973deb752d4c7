import { createMaterialMedium } from '../../../src/utils/materials/media';
import { searchSetups } from '../../../src/utils/records/searchSetups';
import {
  createBenchSimulation,
  createCustomMaterial,
  createPrismSimulation,
  createSetup,
} from '../../support/recordFactories';

const RESIN = createCustomMaterial();
const SETUPS = [
  createSetup({ id: 'boundary', name: 'Demo for Year 9' }),
  createSetup({ id: 'prism', name: 'Newton’s expérience' }, createPrismSimulation()),
  createSetup(
    { id: 'bench', name: 'Year 9 demo' },
    createBenchSimulation(createMaterialMedium(RESIN)),
  ),
];

function findIds(text: string, resin = RESIN): string[] {
  return searchSetups(SETUPS, text, new Map([[resin.id, resin]])).map(setup => setup.id);
}

test.each([
  ['a name, whatever its case and accents', " NEWTON'S experience ", ['prism']],
  ['an experiment', 'bench', ['bench']],
  ['a material', 'water', ['boundary']],
  ['the material of a Bench object', 'resin', ['bench']],
  ['words in any order', 'flint newton', ['prism']],
  ['a phrase before its separate words', 'year 9 demo', ['bench', 'boundary']],
  ['everything for blank text', '  ', ['boundary', 'prism', 'bench']],
  ['nothing for over-long text', `demo${' '.repeat(40_000)}`, []],
])('finds %s', (_description, text, expectedIds) => {
  expect(findIds(text)).toEqual(expectedIds);
});

test('finds a renamed material by the name that its row shows', () => {
  expect(findIds('jelly', { ...RESIN, name: 'Jelly' })).toEqual(['bench']);
});
