import { BUILT_IN_MATERIALS, findBuiltInMaterial } from '../../../src/api/builtInMaterials';

const MATERIAL_COUNT = 132;
const MAX_VISIBLE_WAVELENGTH_NM = 700;

const opaqueMaterials = BUILT_IN_MATERIALS.filter(
  material => material.transmissionClass === 'opaque',
);

/** Counts terminal punctuation before a space or the end, which excludes decimal points. */
function countSentences(text: string): number {
  return text.match(/[.!?](?= |$)/g)?.length ?? 0;
}

describe('BUILT_IN_MATERIALS', () => {
  test('contains 132 materials', () => {
    expect(BUILT_IN_MATERIALS).toHaveLength(MATERIAL_COUNT);
  });

  test('has no duplicate ID', () => {
    const uniqueIds = new Set(BUILT_IN_MATERIALS.map(material => material.id));

    expect(uniqueIds.size).toBe(BUILT_IN_MATERIALS.length);
  });

  test('has no refractive index outside [1, 5]', () => {
    const invalidMaterials = BUILT_IN_MATERIALS.filter(({ nD }) => !(nD >= 1 && nD <= 5));

    expect(invalidMaterials).toEqual([]);
  });

  test('contains eight opaque materials', () => {
    expect(opaqueMaterials).toHaveLength(8);
  });

  test.each(opaqueMaterials)(
    'gives the index of opaque $id at an infrared wavelength',
    material => {
      expect(material.indexWavelengthNm).toBeGreaterThan(MAX_VISIBLE_WAVELENGTH_NM);
    },
  );

  test('describes every material in two or three sentences', () => {
    const invalidMaterials = BUILT_IN_MATERIALS.filter(
      material => ![2, 3].includes(countSentences(material.description)),
    );

    expect(invalidMaterials).toEqual([]);
  });

  test('has no duplicate description', () => {
    const uniqueDescriptions = new Set(BUILT_IN_MATERIALS.map(material => material.description));

    expect(uniqueDescriptions.size).toBe(BUILT_IN_MATERIALS.length);
  });
});

describe('findBuiltInMaterial', () => {
  test.each([
    { materialId: 'air', expectedIndex: 1 },
    { materialId: 'water', expectedIndex: 1.333 },
  ])(
    'returns $materialId with the textbook index $expectedIndex',
    ({ materialId, expectedIndex }) => {
      expect(findBuiltInMaterial(materialId)?.nD).toBe(expectedIndex);
    },
  );

  test('returns undefined for an unknown ID', () => {
    expect(findBuiltInMaterial('unknown')).toBeUndefined();
  });
});
