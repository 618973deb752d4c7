import fc from 'fast-check';
import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import { createSearchIndex } from '../../../src/utils/materials/searchIndex';
import { searchMaterials, type MaterialQuery } from '../../../src/utils/materials/searchMaterials';
import { createCustomMaterial } from '../../support/recordFactories';

const CUSTOM_NAMES = ['Résine époxy', 'Sample 10', 'Sample 2', 'Newton’s jelly', '(-)', '💎'];
const searchIndex = createSearchIndex([
  ...BUILT_IN_MATERIALS,
  ...CUSTOM_NAMES.map(name => createCustomMaterial({ id: name, name })),
]);

function searchNames(text: string, overrides?: Partial<MaterialQuery>): string[] {
  const query: MaterialQuery = { text, category: null, sortOrder: 'relevance', ...overrides };
  return searchMaterials(searchIndex, query).map(material => material.name);
}

describe('the best match', () => {
  test.each([
    ['perspex', 'Acrylic'],
    [' water ', 'Water'],
    ['wa', 'Water'],
    ['glass', 'Crown glass'],
    ['glass crown', 'Crown glass'],
    ['crownglass', 'Crown glass'],
    ['soda lime', 'Window glass'],
    ['NaCl', 'Rock salt'],
    ['H₂O', 'Water'],
    ['si', 'Silicon'],
    ['1,33', 'Water'],
    ['１．３３', 'Water'],
    ['1.52', 'Crown glass'],
    ['2.417', 'Diamond'],
    ['2.42', 'Diamond'],
    ['2.419', 'Diamond'],
    ['1.309', 'Ice'],
    ['n=1.33', 'Water'],
    ['n2 = 1.52', 'Crown glass'],
    ['index 2.42', 'Diamond'],
    ['gas', 'Air'],
    ['diamonds', 'Diamond'],
    ['1.49', 'Acrylic'],
    ['resine epoxy', 'Résine époxy'],
    ['diámond', 'Diamond'],
    ["newton's", 'Newton’s jelly'],
    ['(-)', '(-)'],
    ['💎', '💎'],
  ])('for %p is %p', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  test('for the name of any built-in material is that material', () => {
    const names = BUILT_IN_MATERIALS.map(material => material.name);

    expect(names.map(name => searchNames(name)[0])).toEqual(names);
  });
});

test('"ALUMINUM" matches the aliases in American spelling', () => {
  expect(searchNames('ALUMINUM')).toEqual([
    'Aluminium nitride',
    'Sapphire',
    'YAG (synthetic garnet)',
  ]);
});

test.each([
  ['semiconductor', 'Germanium'],
  ['semi', 'Germanium'],
  ['liquids', 'Ethanol'],
  ['gases', 'Helium'],
  ['glasses', 'Crown glass'],
])('%p matches the category of %s', (text, expectedName) => {
  expect(searchNames(text)).toContain(expectedName);
});

test('text of over 100 characters is not searched', () => {
  expect(searchNames('water'.padEnd(101))).toEqual([]);
});

test('an index matches the values that start with it or round to it', () => {
  const names = searchNames('1.33', { sortOrder: 'refractiveIndex' });

  expect(names).toEqual(['Heavy water', 'Methanol', 'Water', 'Sea water']);
});

test('a trailing zero narrows an index search', () => {
  expect(searchNames('1.5')).toContain('Crown glass');
  expect(searchNames('1.50')).not.toContain('Crown glass');
});

test.each(['unobtainium', '.*', '9.99', '-1.33'])('%p matches nothing', text => {
  expect(searchNames(text)).toEqual([]);
});

test('blank text matches every material', () => {
  expect(searchNames('  ')).toHaveLength(132 + CUSTOM_NAMES.length);
});

test('the category filter applies to a search', () => {
  expect(searchNames('water', { category: 'Crystal' })).toEqual(['Ice']);
});

test('numbers in names sort by value', () => {
  expect(searchNames('sample', { sortOrder: 'name' })).toEqual(['Sample 2', 'Sample 10']);
});

test('the order by index runs from air to germanium', () => {
  const names = searchNames('', { sortOrder: 'refractiveIndex' });

  expect([names[0], names.at(-1)]).toEqual(['Air', 'Germanium']);
});

test('the sort order never changes which materials match', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 4 }), text => {
      expect(searchNames(text).sort()).toEqual(searchNames(text, { sortOrder: 'name' }).sort());
    }),
  );
});
