import { LESSONS } from '../../../src/api/lessons';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import { traceDepth } from '../../../src/utils/simulations/depth/depthModel';
import {
  computeRequiredPower,
  NORMAL_NEAR_POINT_CM,
  RETINA_DISTANCE_CM,
  SPECTACLE_DISTANCE_CM,
} from '../../../src/utils/simulations/eye/eyeOptics';
import { traceFibre } from '../../../src/utils/simulations/fibre/fibreModel';
import { traceLens } from '../../../src/utils/simulations/lens/lensModel';
import { traceRaindrop } from '../../../src/utils/simulations/raindrop/raindropModel';
import { toRadians } from '../../../src/utils/math/angles';
import { computeIndexAtWavelength } from '../../../src/utils/optics/dispersion';
import { computeBrewsterAngle, computeReflectance } from '../../../src/utils/optics/fresnel';
import {
  computeMinimumDeviation,
  solveIndexFromMinimumDeviation,
} from '../../../src/utils/optics/prism';
import { computeCriticalAngle, computeRefractionSine } from '../../../src/utils/optics/snell';
import {
  computeLensPower,
  computeMagnification,
  computeThinLensFocus,
  computeThinLensImage,
  getImageDistance,
} from '../../../src/utils/optics/thinLens';
import {
  computeFrequency,
  computeLightSpeed,
  computeWavelengthInMedium,
  SPEED_OF_LIGHT,
} from '../../../src/utils/optics/waves';
import { computeRefractionDeg } from '../../support/angles';

const water = getBuiltInMedium('water');
const crownGlass = getBuiltInMedium('crown-glass');
const flintGlass = getBuiltInMedium('flint-glass');
const WATER_INDEX = water.refractiveIndex;
const CROWN_INDEX = crownGlass.refractiveIndex;
const DIAMOND_INDEX = getBuiltInMedium('diamond').refractiveIndex;
const RED_INDEX = computeIndexAtWavelength(flintGlass, 700);
const VIOLET_INDEX = computeIndexAtWavelength(flintGlass, 400);

function computeEquilateralDeviation(refractiveIndex: number): number {
  const minimum = computeMinimumDeviation(refractiveIndex, 60);
  return minimum.kind === 'exited' ? minimum.deviationDeg : NaN;
}

/** Traces a lens so weakly curved that its thickness is negligible, and scales it to `radiusCm`. */
function computeThinFocalLengthCm(radiusCm: number): number {
  const media = { lens: crownGlass, surroundings: getBuiltInMedium('air') };
  const scale = 100;
  const { focus } = traceLens({ values: { faces: 'convex', radiusCm: radiusCm * scale }, media });
  return (focus?.focalLengthCm ?? NaN) / scale;
}

function traceWaterDrop(
  incidenceDeg: number,
  reflectionCount = 1,
): ReturnType<typeof traceRaindrop> {
  const entryHeight = Math.sin(toRadians(incidenceDeg));
  return traceRaindrop({ values: { entryHeight, reflectionCount }, media: { drop: water } });
}

/** Returns the power of a lens at `gapCm` from the eye that moves an object to `sharpDistanceCm`. */
function computePrescription(objectDistanceCm: number, sharpDistanceCm: number, gapCm = 0): number {
  const focus = computeThinLensFocus(objectDistanceCm - gapCm, gapCm - sharpDistanceCm);
  return focus.kind === 'finite' ? computeLensPower(focus.focalLength / 100) : NaN;
}

const candleImageCm = getImageDistance(computeThinLensImage(10, 15));
const pool = traceDepth({ values: { viewingDeg: 0, depthCm: 100 }, media: { liquid: water } });
const fibre = traceFibre({
  values: { entryDeg: 20 },
  media: { core: flintGlass, cladding: crownGlass },
});

/** A quotation from a lesson, with brackets round the number, and that number's computed value. */
type NumberClaim = [quotation: string, computedValue: number | null | undefined];

const CLAIMS_BY_LESSON_ID: Record<string, NumberClaim[]> = {
  'speed-of-light': [
    ['result{[167]', (50 / computeLightSpeed(1)) * 1e9],
    ['result{[222]', (50 / computeLightSpeed(WATER_INDEX)) * 1e9],
    ['Water cuts the speed to [2.25]', computeLightSpeed(WATER_INDEX) / 1e8],
    ['lenses to [1.97]', computeLightSpeed(CROWN_INDEX) / 1e8],
    ['diamond to [1.24]', computeLightSpeed(DIAMOND_INDEX) / 1e8],
  ],
  'refractive-index': [
    ['result{[2.42]', SPEED_OF_LIGHT / 1.24e8],
    ['Water | [1.333]', WATER_INDEX],
    ['Olive oil | [1.468]', getBuiltInMedium('olive-oil').refractiveIndex],
    ['Crown glass | [1.522]', CROWN_INDEX],
    ['Diamond | [2.417]', DIAMOND_INDEX],
    ['1.522 ÷ 1.333 = [1.142]', computeLightSpeed(WATER_INDEX) / computeLightSpeed(CROWN_INDEX)],
    ['1 ÷ 1.142 = [0.876]', computeLightSpeed(CROWN_INDEX) / computeLightSpeed(WATER_INDEX)],
  ],
  'snells-law': [
    ['= [0.4223]', computeRefractionSine(1, CROWN_INDEX, 40)],
    ['result{[25.0]', computeRefractionDeg(1, CROWN_INDEX, 40)],
    ['gives [26.3]', 40 / CROWN_INDEX],
    ['shortcut gives [52.6]', 80 / CROWN_INDEX],
    ['true answer is [40.3]', computeRefractionDeg(1, CROWN_INDEX, 80)],
  ],
  'why-light-bends': [
    ['result{[488]', computeWavelengthInMedium(650, WATER_INDEX)],
    ['result{[4.61]', computeFrequency(650) / 1e14],
  ],
  'total-internal-reflection': [
    ['result{[41.1]', computeCriticalAngle(CROWN_INDEX, 1)],
    ['water and air it is [48.6]', computeCriticalAngle(WATER_INDEX, 1)],
    ['it is only [24.4]', computeCriticalAngle(DIAMOND_INDEX, 1)],
  ],
  'partial-reflection': [
    ['result{[53.1]', computeBrewsterAngle(1, WATER_INDEX)],
    [
      'refracted ray at [36.9]',
      computeRefractionDeg(1, WATER_INDEX, computeBrewsterAngle(1, WATER_INDEX)),
    ],
    ['Did you get [0.927]', toRadians(computeBrewsterAngle(1, WATER_INDEX))],
    ['[2.0]% for water', 100 * computeReflectance(1, WATER_INDEX, 0)],
    ['[4.3]% for crown glass', 100 * computeReflectance(1, CROWN_INDEX, 0)],
  ],
  dispersion: [
    ['[1.612] for red', RED_INDEX],
    ['[1.651] for violet', VIOLET_INDEX],
    ['= [32.5]', computeRefractionDeg(1, RED_INDEX, 60)],
    ['= [31.6]', computeRefractionDeg(1, VIOLET_INDEX, 60)],
    [
      'result{[0.9]',
      computeRefractionDeg(1, RED_INDEX, 60) - computeRefractionDeg(1, VIOLET_INDEX, 60),
    ],
  ],
  prisms: [
    ['prism, it is [39.1]', computeEquilateralDeviation(CROWN_INDEX)],
    ['minimum deviation is [48.2]', computeEquilateralDeviation(flintGlass.refractiveIndex)],
    ['result{[1.620]', solveIndexFromMinimumDeviation(48.2, 60)],
  ],
  'blocks-and-depth': [['result{[1.60]', (1.2 * pool.values.depthCm) / pool.apparentDepthCm]],
  'optical-fibres': [
    ['result{[33.7]', fibre.acceptanceDeg],
    ['critical angle is [70.0]', fibre.criticalAngleDeg],
    ['refracts there to [12.2]', fibre.trace.hits[0]?.outgoingDeg],
    ['= [77.8]', fibre.trace.hits[1]?.incidenceDeg],
  ],
  lenses: [
    ['result{[7.7]', computeThinFocalLengthCm(8)],
    ['result{[13]', 100 / computeThinFocalLengthCm(8)],
  ],
  images: [
    ['= \\frac{1}{[30]}', candleImageCm],
    ['result{[30]', candleImageCm],
    ['result{−[2]', -computeMagnification(15, candleImageCm)],
    ['If you got [0.033]', 1 / candleImageCm],
  ],
  'eye-and-spectacles': [
    ['[2] cm from the retina', RETINA_DISTANCE_CM],
    ['distant object needs [50] D', computeRequiredPower(Infinity)],
    ['giving [54] D', computeRequiredPower(25)],
    ['taken as [25] cm', NORMAL_NEAR_POINT_CM],
    ['result{−[2.0]', -computePrescription(Infinity, 50)],
    ['result{+[3.0]', computePrescription(25, 100)],
    ['about [1.5] cm from the eye', SPECTACLE_DISTANCE_CM],
    ['then need +[3.24] D', computePrescription(25, 100, SPECTACLE_DISTANCE_CM)],
  ],
  'rainbows-and-mirages': [
    ['= [40.5]', computeRefractionDeg(1, WATER_INDEX, 60)],
    ['result{[42]', traceWaterDrop(60).referenceRay.returnDeg],
    ['get about [40]°', traceWaterDrop(50).referenceRay.returnDeg],
    ['° and [39]°', traceWaterDrop(70).referenceRay.returnDeg],
    ['fainter bow at about [51]', traceWaterDrop(60, 2).rainbow?.angleDeg],
    ['about [6]% reflects', 100 * computeReflectance(WATER_INDEX, 1, 40.5)],
  ],
};

describe.each(LESSONS)('$id', ({ id, body }) => {
  const claims = CLAIMS_BY_LESSON_ID[id] ?? [];

  test.each(claims)('"%s" agrees with its computed value', (quotation, computedValue) => {
    const recomputedText = quotation.replace(/\[\d+\.?(\d*)\]/, (_, decimals: string) =>
      String(computedValue?.toFixed(decimals.length)),
    );

    expect(body).toContain(recomputedText);
  });

  test('every result of the worked example is recomputed', () => {
    const resultClaims = claims.filter(([quotation]) => quotation.startsWith('result{'));

    expect(body.match(/\\result\{/g)).toHaveLength(resultClaims.length);
  });
});
