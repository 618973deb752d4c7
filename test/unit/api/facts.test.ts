import facts from '../../../src/api/data/facts.json';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import {
  computeIndexAtWavelength,
  REFERENCE_WAVELENGTH_NM,
} from '../../../src/utils/optics/dispersion';
import { computeBrewsterAngle, computeReflectance } from '../../../src/utils/optics/fresnel';
import { AIR_INDEX, computeCriticalAngle } from '../../../src/utils/optics/snell';
import {
  computeFrequency,
  computeLightSpeed,
  computeWavelengthInMedium,
  SPEED_OF_LIGHT,
} from '../../../src/utils/optics/waves';
import { computeRefractionDeg } from '../../support/angles';

const EQUATOR_LENGTH_M = 40_075_000;
const FIBRE_LENGTH_M = 1_000_000;
const INCIDENCE_ANGLES_DEG = Array.from({ length: 90 }, (_, index) => index);

function getIndex(materialId: string, wavelengthNm = REFERENCE_WAVELENGTH_NM): number {
  return computeIndexAtWavelength(getBuiltInMedium(materialId), wavelengthNm);
}

/** Returns the largest angle from the antisolar point after one reflection in a sphere. */
function computeRainbowAngle(refractiveIndex: number): number {
  const exitAnglesDeg = INCIDENCE_ANGLES_DEG.map(
    incidenceDeg =>
      4 * computeRefractionDeg(AIR_INDEX, refractiveIndex, incidenceDeg) - 2 * incidenceDeg,
  );
  return Math.max(...exitAnglesDeg);
}

/** Returns the reflectance of two parallel surfaces at normal incidence, without interference. */
function computePaneReflectance(refractiveIndex: number): number {
  const surfaceReflectance = computeReflectance(AIR_INDEX, refractiveIndex, 0);
  return (2 * surfaceReflectance) / (1 + surfaceReflectance);
}

const WATER_INDEX = getIndex('water');
const ICE_INDEX = getIndex('ice');
const CROWN_INDEX = getIndex('crown-glass');
const DIAMOND_INDEX = getIndex('diamond');
const SILICA_SPEED_M_PER_S = computeLightSpeed(getIndex('fused-silica'));

interface ComputedFigure {
  factId: string;
  value: number | null;
  significantDigits: number;
  /** The text that follows the number in the fact. */
  suffix: string;
}

const COMPUTED_FIGURES: ComputedFigure[] = [
  {
    factId: 'ice-halo',
    // The symmetric ray meets both faces of a 60° prism at 30° inside.
    value: 2 * computeRefractionDeg(ICE_INDEX, AIR_INDEX, 30) - 60,
    significantDigits: 2,
    suffix: '°',
  },
  {
    factId: 'high-sun-rainbow',
    value: computeRainbowAngle(WATER_INDEX),
    significantDigits: 2,
    suffix: '°',
  },
  {
    factId: 'shallow-pool',
    value: 2 / WATER_INDEX,
    significantDigits: 2,
    suffix: ' m',
  },
  {
    factId: 'underwater-sunset',
    value: 90 - computeRefractionDeg(AIR_INDEX, WATER_INDEX, 90),
    significantDigits: 2,
    suffix: '°',
  },
  {
    factId: 'lake-mirror',
    value: 100 * computeReflectance(AIR_INDEX, WATER_INDEX, 0),
    significantDigits: 1,
    suffix: '%',
  },
  {
    factId: 'lake-mirror',
    value: 100 * computeReflectance(AIR_INDEX, WATER_INDEX, 85),
    significantDigits: 2,
    suffix: '%',
  },
  {
    factId: 'polarised-glare',
    value: computeBrewsterAngle(AIR_INDEX, WATER_INDEX),
    significantDigits: 2,
    suffix: '°',
  },
  {
    factId: 'silver-bubbles',
    value: computeCriticalAngle(WATER_INDEX, AIR_INDEX),
    significantDigits: 3,
    suffix: '°',
  },
  {
    factId: 'hidden-ice',
    value:
      computeReflectance(AIR_INDEX, ICE_INDEX, 0) / computeReflectance(WATER_INDEX, ICE_INDEX, 0),
    significantDigits: 1,
    suffix: ' times',
  },
  {
    factId: 'red-under-water',
    value: computeWavelengthInMedium(650, getIndex('water', 650)),
    significantDigits: 3,
    suffix: ' nm',
  },
  {
    factId: 'constant-frequency',
    value: computeFrequency(REFERENCE_WAVELENGTH_NM) / 1e12,
    significantDigits: 3,
    suffix: ' trillion',
  },
  {
    factId: 'slowed-by-air',
    value: (SPEED_OF_LIGHT - computeLightSpeed(getIndex('dry-air'))) / 1000,
    significantDigits: 2,
    suffix: ' km/s',
  },
  {
    factId: 'red-outruns-violet',
    value:
      (computeLightSpeed(getIndex('flint-glass', 700)) -
        computeLightSpeed(getIndex('flint-glass', 400))) /
      1000,
    significantDigits: 1,
    suffix: ' km/s',
  },
  {
    factId: 'diamond-speed',
    value: computeLightSpeed(DIAMOND_INDEX) / EQUATOR_LENGTH_M,
    significantDigits: 1,
    suffix: ' times',
  },
  {
    factId: 'diamond-critical-angle',
    value: computeCriticalAngle(DIAMOND_INDEX, AIR_INDEX),
    significantDigits: 3,
    suffix: '°',
  },
  {
    factId: 'window-mirror',
    value: 100 * computePaneReflectance(getIndex('window-glass')),
    significantDigits: 1,
    suffix: '%',
  },
  {
    factId: 'glass-corner',
    value: 90 - computeRefractionDeg(AIR_INDEX, CROWN_INDEX, 90),
    significantDigits: 2,
    suffix: '°',
  },
  {
    factId: 'underwater-magnifier',
    // By the lensmaker's equation, focal length is proportional to 1 / (relative index - 1).
    value: (CROWN_INDEX - 1) / (CROWN_INDEX / WATER_INDEX - 1),
    significantDigits: 2,
    suffix: ' times',
  },
  {
    factId: 'germanium-lens',
    value: (100 * computeLightSpeed(getIndex('germanium'))) / SPEED_OF_LIGHT,
    significantDigits: 2,
    suffix: '%',
  },
  {
    factId: 'fibre-delay',
    value: 100 * (1 - SILICA_SPEED_M_PER_S / SPEED_OF_LIGHT),
    significantDigits: 1,
    suffix: '%',
  },
  {
    factId: 'fibre-delay',
    value: (1000 * FIBRE_LENGTH_M) / SILICA_SPEED_M_PER_S,
    significantDigits: 1,
    suffix: ' thousandths',
  },
];

describe('facts', () => {
  test('contains at least 60 facts', () => {
    expect(facts.length).toBeGreaterThanOrEqual(60);
  });

  test('has no duplicate ID', () => {
    const uniqueIds = new Set(facts.map(fact => fact.id));

    expect(uniqueIds.size).toBe(facts.length);
  });

  test('has no text longer than the 150 characters that fit the launch card', () => {
    expect(facts.filter(fact => fact.text.length > 150)).toEqual([]);
  });

  test('names a source for every fact', () => {
    expect(facts.filter(fact => !fact.source)).toEqual([]);
  });
});

describe('computed facts', () => {
  test('has a row in COMPUTED_FIGURES for every computed fact', () => {
    const computedFacts = facts.filter(fact => fact.source.startsWith('Computed from'));
    const expectedIds = new Set(computedFacts.map(fact => fact.id));

    expect(new Set(COMPUTED_FIGURES.map(figure => figure.factId))).toEqual(expectedIds);
  });

  test.each(COMPUTED_FIGURES)(
    '$factId states the rounded value of $value',
    ({ factId, value, significantDigits, suffix }) => {
      const fact = facts.find(({ id }) => id === factId);
      const expectedNumber = value?.toLocaleString('en-GB', {
        maximumSignificantDigits: significantDigits,
      });

      expect(fact?.text).toContain(` ${expectedNumber}${suffix}`);
    },
  );
});
