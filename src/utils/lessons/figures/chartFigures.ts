import type { ChartData } from '../../../types/chart';
import type { LessonFigure } from '../../../types/lessonFigure';
import { createReflectanceData } from '../../simulations/boundary/boundaryCharts';
import { FLINT_GLASS, WATER } from '../../simulations/definition/defaultMedia';
import { WAVELENGTH_SLIDER } from '../../simulations/definition/instrumentTools';
import { createAxis, fitAxis, sampleCurve } from '../../scene/chart';
import { formatFixed, formatPercent, formatSpeed, SPEED_UNIT } from '../../text/formatting';
import { computeIndexAtWavelength, REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { computeReflectance } from '../../optics/fresnel';
import { AIR_INDEX } from '../../optics/snell';
import { computeLightSpeed } from '../../optics/waves';

function createPolarizationChart(): ChartData {
  const { refractiveIndex } = WATER;
  const sChart = createReflectanceData(AIR_INDEX, refractiveIndex, 's');
  const pChart = createReflectanceData(AIR_INDEX, refractiveIndex, 'p');
  const sSeries = sChart.series.map(
    series => ({ ...series, id: 's', color: 'refractionAngle', style: 'dashed' }) as const,
  );
  return { ...pChart, series: [...sSeries, ...pChart.series] };
}

export const REFLECTANCE_FIGURE: LessonFigure = {
  slider: { label: 'Angle of incidence', unit: '°', min: 0, max: 89, step: 1, initialValue: 75 },
  computeContent(incidenceDeg) {
    const { refractiveIndex } = WATER;
    const sReflectance = computeReflectance(AIR_INDEX, refractiveIndex, incidenceDeg, 's');
    const pReflectance = computeReflectance(AIR_INDEX, refractiveIndex, incidenceDeg, 'p');
    return {
      drawing: {
        kind: 'chart',
        title: 'Reflectance of water',
        legend: 'Dashed: s-polarised. Solid: p-polarised.',
        description:
          'Chart of reflectance against the angle of incidence. The s curve rises all the way. The p curve falls to zero at Brewster’s angle before it rises.',
        createData: createPolarizationChart,
        marker: { x: incidenceDeg, y: 100 * pReflectance },
      },
      caption: `The water reflects ${formatPercent(sReflectance)} of the s\u2011polarised light and ${formatPercent(pReflectance)} of the p\u2011polarised light.`,
    };
  },
};

function createFlintIndexChart(): ChartData {
  const points = sampleCurve(WAVELENGTH_SLIDER.range, wavelengthNm =>
    computeIndexAtWavelength(FLINT_GLASS, wavelengthNm),
  );
  const indices = points.map(point => point.y);
  return {
    xAxis: createAxis(WAVELENGTH_SLIDER.range, 100, ' nm'),
    yAxis: fitAxis(indices, 0.01),
    series: [{ id: 'index', points, color: 'spectrum', style: 'solid' }],
  };
}

export const DISPERSION_CURVE_FIGURE: LessonFigure = {
  slider: {
    ...WAVELENGTH_SLIDER.range,
    label: 'Wavelength',
    unit: ' nm',
    initialValue: REFERENCE_WAVELENGTH_NM,
  },
  computeContent(wavelengthNm) {
    const refractiveIndex = computeIndexAtWavelength(FLINT_GLASS, wavelengthNm);
    const speed = formatSpeed(computeLightSpeed(refractiveIndex));
    return {
      drawing: {
        kind: 'chart',
        title: 'Index of flint glass',
        legend: 'From violet on the left to red on the right.',
        description: 'Chart of the index against wavelength. It falls from violet to red.',
        createData: createFlintIndexChart,
        marker: { x: wavelengthNm, y: refractiveIndex },
      },
      caption: `The index is ${formatFixed(refractiveIndex, 3)} for this colour, which crosses the glass at ${speed} ${SPEED_UNIT}.`,
    };
  },
};
