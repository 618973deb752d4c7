import fc from 'fast-check';
import { BUILT_IN_MATERIALS, findBuiltInMaterial } from '../../../src/api/builtInMaterials';
import type { Material } from '../../../src/types/material';
import {
  getTransmissionNotice,
  listMaterialProperties,
} from '../../../src/utils/materials/materialProperties';
import { projectChartPoint } from '../../../src/utils/scene/chart';
import {
  createDispersionChart,
  describeDispersionBasis,
  describeDispersionChart,
  hasDispersionChart,
} from '../../../src/utils/scene/dispersionChart';
import { createCustomMaterial } from '../../support/recordFactories';

function getMaterial(materialId: string): Material {
  const material = findBuiltInMaterial(materialId);
  if (material === undefined) {
    throw new Error(`Unknown materialId "${materialId}"`);
  }
  return material;
}

function isCurveInsidePlot(material: Material): boolean {
  const chart = createDispersionChart(material);
  return chart.series
    .flatMap(series => series.points)
    .map(point => projectChartPoint(point, chart, { x: 0, y: 0, width: 1, height: 1 }))
    .every(({ y }) => y > -1e-6 && y < 1 + 1e-6);
}

describe('the dispersion chart', () => {
  test.each([
    ['water', ['solid 400–700']],
    ['olive-oil', ['dashed 400–700']],
    ['emerald', ['dashed 400–700']],
    ['glycerol', ['dashed 400–590', 'solid 590–700']],
    ['methane', ['dashed 400–529', 'solid 529–658', 'dashed 658–700']],
  ])('of %s has the sections %p', (materialId, expectedSections) => {
    const sections = createDispersionChart(getMaterial(materialId)).series.map(
      ({ style, points }) => `${style} ${points[0]?.x}–${points.at(-1)?.x}`,
    );

    expect(sections).toEqual(expectedSections);
  });

  test('of a custom material is an estimate', () => {
    expect(createDispersionChart(createCustomMaterial()).series).toMatchObject([
      { style: 'dashed' },
    ]);
  });

  test.each([
    ['water', 'Fitted to measurements across the visible spectrum.'],
    ['glycerol', 'from 590 to 700 nm. The dashed line is an estimate.'],
    ['emerald', 'An estimate from the Abbe number.'],
    ['olive-oil', 'An estimate that uses the dispersion of ordinary glass'],
  ])('of %s has the caption %p', (materialId, expectedText) => {
    expect(describeDispersionBasis(getMaterial(materialId))).toContain(expectedText);
  });

  test.each(['air', 'germanium'])('is left out for %s', materialId => {
    expect(hasDispersionChart(getMaterial(materialId))).toBe(false);
  });

  test('is described by its two ends', () => {
    // 1.56 + 0.0042 (1/0.4² − 1/0.589²) and 1.56 + 0.0042 (1/0.7² − 1/0.589²)
    expect(describeDispersionChart(createCustomMaterial())).toContain(
      '1.574 for violet light and 1.556 for red light',
    );
  });

  test('contains the curve of every built-in material', () => {
    expect(BUILT_IN_MATERIALS.filter(material => !isCurveInsidePlot(material))).toEqual([]);
  });

  test('contains the curve of any custom material', () => {
    const figures = fc.record({
      nD: fc.double({ min: 1, max: 5, noNaN: true }),
      cauchyB: fc.double({ min: 0, max: 0.2, noNaN: true }),
    });

    fc.assert(
      fc.property(figures, overrides => isCurveInsidePlot(createCustomMaterial(overrides))),
    );
  });
});

describe('the properties', () => {
  test.each([
    ['water', 'Wavelength', '589 nm, yellow sodium light'],
    ['water', 'Formula', 'H₂O'],
    ['water', 'Conditions', '20 °C; distilled'],
    ['dry-air', 'Abbe number', '89.3'],
    ['dry-air', 'Source', 'Ciddor, Appl. Optics, 1996'],
    ['helium', 'Dispersion (B)', '0.00000007096 µm²'],
    ['polyethylene', 'Formula', '(C₂H₄)ₙ'],
    ['indium-phosphide', 'Wavelength', '1.55 µm, infrared'],
  ])('of %s include %s: %s', (materialId, label, value) => {
    expect(listMaterialProperties(getMaterial(materialId))).toContainEqual({ label, value });
  });

  test('omit what is unknown', () => {
    const labels = listMaterialProperties(createCustomMaterial()).map(property => property.label);

    expect(labels).toEqual(['Wavelength', 'Dispersion (B)']);
  });
});

describe('the transmission notice', () => {
  test('of germanium gives its index at 589 nm', () => {
    expect(getTransmissionNotice(getMaterial('germanium'))?.message).toContain('5.73');
  });

  test('of zinc selenide says that it absorbs blue light', () => {
    expect(getTransmissionNotice(getMaterial('zinc-selenide'))?.title).toContain('blue');
  });

  test('is absent for a clear material', () => {
    expect(getTransmissionNotice(getMaterial('water'))).toBeNull();
  });
});
